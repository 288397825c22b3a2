import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterAll, expect, test } from 'vitest';

import { soon } from '../test/soon';
import { startTestServer } from '../test/test-server';

const server = await startTestServer();
afterAll(server.close);

test('a server that is stopping takes no new caller, and finishes the request in flight', async () => {
  const client = await server.signUp('client');
  const slow = request(`${server.url}/mood/2030-01-31`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${client.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const answered = once(slow, 'response').then(([response]) => json(response));

  const restarted = server.restart(() => answered);
  await soon(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
  slow.end(JSON.stringify({ score: 4 }));
  expect(await answered).toMatchObject({ score: 4 });
  await restarted;
  expect((await client.call('listMoods')).items).toMatchObject([{ score: 4 }]);
});
