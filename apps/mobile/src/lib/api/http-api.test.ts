import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';

import { Unreachable } from './api';
import { createHttpApi } from './http-api';
import { readRefusal } from './read-refusal';

/** Answers every call in the same way: by default with a page, as a captive portal does. */
async function answering(status: number, body = '<h1>Wi-Fi</h1>') {
  const portal = createServer((_request, reply) => reply.writeHead(status).end(body));
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void portal.close());
  const onRejected = vi.fn();
  const url = `http://127.0.0.1:${portal.address().port}`;
  return { api: createHttpApi(url, { token: 'token', onRejected }), onRejected };
}

test('a portal’s 200 is not taken for success', async () => {
  const { api } = await answering(200);
  await expect(api.getMe()).rejects.toThrow(Unreachable);
  await expect(api.deleteMe()).rejects.toThrow(Unreachable);
});

test('a portal’s 401 signs nobody out', async () => {
  const { api, onRejected } = await answering(401);
  await expect(api.getMe()).rejects.toMatchObject({ isTemporary: true });
  expect(onRejected).not.toHaveBeenCalled();
});

test.each([
  [409, { isTemporary: false, endsSession: false }],
  [401, { isTemporary: false, endsSession: true }],
  [429, { isTemporary: true, endsSession: false }],
  [507, { isTemporary: true, endsSession: false }],
])('a newer server’s error code is handled by its status, %i', async (status, expected) => {
  const error = { code: 'brand_new', message: 'Fit to show.', hint: 'A new field' };
  const { api } = await answering(status, JSON.stringify({ error }));
  await expect(api.getMe()).rejects.toMatchObject({
    ...expected,
    message: 'Fit to show.',
    detail: { hint: 'A new field' },
  });
});

test('on the socket, a newer server’s error code is temporary only with a wait', () => {
  const error = { code: 'brand_new', message: 'Fit to show.' };
  expect(readRefusal(error).isTemporary).toBe(false);
  expect(readRefusal({ ...error, retry_after: 5 }).isTemporary).toBe(true);
});
