import { afterAll, expect, test } from 'vitest';

import { soon } from '../../../test/soon';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

async function thread(request?: string) {
  const pair = await server.pendingPair(request);
  const { client, therapist, params } = pair;
  const waitingSince = async () => (await therapist.call('listConnections')).items[0].waiting_since;
  expect(await waitingSince()).toBeNull();
  const { created_at } = (await pair.change(therapist, 'active')).body;
  const waveOff = (up_to?: number) => therapist.attempt('waveOff', { params, body: { up_to } });
  const [phone, desk] = [await client.connect(), await therapist.connect()];
  return { ...pair, created_at, waitingSince, waveOff, phone, desk };
}

test('a client waits from their oldest unanswered message, read or not, until answered', async () => {
  const { id, phone, desk, waitingSince } = await thread();
  expect(await waitingSince()).toBeNull();
  const first = await phone.send(id, 'One');
  await phone.send(id, 'Two');
  await desk.read(id, 2);
  expect(await waitingSince()).toBe(first.created_at);

  await desk.send(id, 'An answer');
  expect(await waitingSince()).toBeNull();
  const next = await phone.send(id, 'Three');
  expect(await waitingSince()).toBe(next.created_at);
});

test('an accepted request’s message counts, until answered or waved off', async () => {
  const [answered, waved] = [await thread('Help'), await thread('Help')];
  await answered.phone.send(answered.id, 'Are you there?');
  for (const { waitingSince, created_at } of [answered, waved]) {
    expect(await waitingSince()).toBe(created_at);
  }
  await answered.desk.send(answered.id, 'Yes');
  await waved.waveOff();
  expect([await answered.waitingSince(), await waved.waitingSince()]).toEqual([null, null]);
});

test('waving off spares what the therapist had not seen, and never goes back or ahead', async () => {
  const { id, phone, waveOff, waitingSince } = await thread();
  await phone.send(id, 'Thanks');
  const unseen = await phone.send(id, 'One more thing');
  expect((await waveOff(1)).body.waiting_since).toBe(unseen.created_at);
  await waveOff(99);
  expect((await waveOff(1)).body.waiting_since).toBeNull();
  const later = await phone.send(id, 'And another');
  expect(await waitingSince()).toBe(later.created_at);
});

test('waving off reaches the therapist’s other devices, and never the client', async () => {
  const { id, phone, desk, waveOff } = await thread('Help');
  await waveOff();
  await soon(() =>
    expect(desk.heard('connection:updated')).toMatchObject([{ waiting_since: null }]),
  );
  await desk.send(id, 'Hello');
  await soon(() => expect(phone.events.map(([name]) => name)).toEqual(['message:new']));
});

test('nobody waits in a connection that has ended', async () => {
  const { client, change, waveOff, waitingSince } = await thread('Help');
  await change(client, 'ended');
  expect([await waitingSince(), (await waveOff()).status]).toEqual([null, 409]);
});
