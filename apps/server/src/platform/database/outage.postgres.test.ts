import { once } from 'node:events';
import { connect, createServer, Socket, type AddressInfo } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createTestData } from '../../../test/databases';
import { soon } from '../../../test/soon';
import { startTestServer } from '../../../test/test-server';

/** A loopback link to the test database that can be cut. */
async function linkTo(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const open = new Set<Socket>();
  let isUp = true;
  const link = createServer((near) => {
    if (!isUp) return near.destroy();
    const far = connect(Number(port || 5432), hostname);
    for (const end of [near, far]) open.add(end.on('error', () => {}));
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(link, 'listening');
  const host = `127.0.0.1:${(link.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    setUp(value: boolean) {
      isUp = value;
      for (const end of open) end.destroy();
    },
    close: () => link.close(),
  };
}

test('while the database is down callers are told to retry, and all recovers unaided', async () => {
  const data = await createTestData();
  const link = await linkTo(data.env.DATABASE_URL);
  const server = await startTestServer({ DATABASE_URL: link.url }, data);
  onTestFinished(() => server.close().then(link.close).then(data.remove));
  const { id, client, therapist } = await server.activePair();
  const phone = await client.connect();

  const underWay = Array.from({ length: 20 }, () => client.attempt('listConnections'));
  await Promise.race(underWay);
  link.setUp(false);
  for (const { status } of await Promise.all(underWay)) expect([200, 503]).toContain(status);
  for (const route of ['health', 'getMe']) expect((await client.attempt(route)).status).toBe(503);
  expect((await phone.send(id, 'Hello', 'one')).error.code).toBe('unavailable');
  await expect(therapist.connect()).rejects.toMatchObject({ detail: { code: 'unavailable' } });

  // Other processes may have published events meanwhile, so devices are sent to reconnect and catch up.
  const dropped = new Promise((resolve) => phone.socket.on('disconnect', resolve));
  link.setUp(true);
  expect(await dropped).toBe('transport close');
  const [again, desk] = [await client.connect(), await therapist.connect()];
  const hello = await again.send(id, 'Hello', 'one');
  await soon(() => expect(desk.heard('message:new')).toEqual([{ ...hello, seq: 1 }]));
});

test('an idle connection is probed within seconds, so that a silent loss is noticed', async () => {
  const setKeepAlive = vi.spyOn(Socket.prototype, 'setKeepAlive');
  onTestFinished(() => setKeepAlive.mockRestore());
  const server = await startTestServer();
  onTestFinished(server.close);
  expect(setKeepAlive).toHaveBeenCalledWith(true, 10_000);
  expect(setKeepAlive).not.toHaveBeenCalledWith(true, 0);
});
