import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';

import { Unreachable } from './api';
import { createHttpApi } from './http-api';

/** Something between the app and its server that answers every call with a page of its own. */
async function behindAPortal(status: number) {
  const portal = createServer((_request, reply) => reply.writeHead(status).end('<h1>Wi-Fi</h1>'));
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void portal.close());
  const onRejected = vi.fn();
  const url = `http://127.0.0.1:${portal.address().port}`;
  return { api: createHttpApi(url, { token: 'token', onRejected }), onRejected };
}

test('a portal’s 200 is not taken for success', async () => {
  const { api } = await behindAPortal(200);
  await expect(api.getMe()).rejects.toThrow(Unreachable);
  await expect(api.deleteMe()).rejects.toThrow(Unreachable);
});

test('a portal’s 401 signs nobody out', async () => {
  const { api, onRejected } = await behindAPortal(401);
  await expect(api.getMe()).rejects.toMatchObject({ isTemporary: true });
  expect(onRejected).not.toHaveBeenCalled();
});
