import { once } from 'node:events';
import { request } from 'node:http';

import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const picture = (width = 900, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

describe('a photo', () => {
  test.each([
    ['17 megapixels', picture(5000, 4000).png({ progressive: true, compressionLevel: 1 })],
    ['long and thin', picture(17_000, 10).png()],
  ])('that would take much memory is refused: %s', async (reason, image) => {
    const therapist = await server.signUp('therapist');
    const body = await image.toBuffer();
    await expect(therapist.call('setPhoto', { body })).rejects.toThrow(reason);
  });

  test.each([false, true])('of 9248x6936 is taken (progressive: %s)', async (progressive) => {
    const therapist = await server.signUp('therapist');
    const body = await picture(9248, 6936).jpeg({ progressive }).toBuffer();
    expect((await therapist.attempt('setPhoto', { body })).status).toBe(200);
  });

  /** Sends an upload's headers, and none of its body. */
  function startUpload({ token }) {
    const headers = { authorization: `Bearer ${token}`, 'content-length': 1e6 };
    const upload = request(`${server.url}/me/photo`, { method: 'PUT', headers });
    upload.on('error', () => {}).flushHeaders();
    return upload;
  }

  test('from a client is refused before it is read', async () => {
    const upload = startUpload(await server.signUp('client'));
    expect((await once(upload, 'response'))[0].statusCode).toBe(403);
    upload.destroy();
  });

  test('is not held up by someone else’s stalled uploads, or by one’s own abandoned ones', async () => {
    const [staller, other] = [await server.signUp('therapist'), await server.signUp('therapist')];
    const body = await picture().jpeg().toBuffer();
    const stalled = Array.from({ length: 12 }, () => startUpload(staller));
    await staller.call('getMe');
    await other.call('setPhoto', { body });
    for (const upload of stalled) upload.destroy();
    await staller.call('setPhoto', { body });
  });
});
