import { afterAll, expect, test } from 'vitest';

import { soon } from '../../../test/soon';
import { newEmail, startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const anotherDevice = ({ email }) => server.signUp('client', { email });
const refusalOf = async (device) => (await device.attempt('getMe')).body.error;
const idOf = async (device) =>
  (await device.call('listSessions')).items.find(({ current }) => current).id;

const idleFor = (days: number, user) =>
  server.query(
    `update sessions set last_used_at = last_used_at - make_interval(days => $1) where user_id = $2`,
    days,
    user.id,
  );

test('signing out revokes that token only', async () => {
  const phone = await server.signUp('client');
  const tablet = await anotherDevice(phone);
  expect((await phone.attempt('signOut')).status).toBe(204);
  expect((await refusalOf(phone)).code).toBe('unauthorized');
  expect((await tablet.attempt('getMe')).status).toBe(200);
});

test('a token expires after thirty days unused, counted from its last use', async () => {
  const user = await server.signUp('client');
  const statusAfter = async (days: number) => {
    await idleFor(days, user);
    return (await user.attempt('getMe')).status;
  };
  expect([await statusAfter(29), await statusAfter(29), await statusAfter(31)]).toEqual([
    200, 200, 401,
  ]);
  expect(await refusalOf(user)).not.toHaveProperty('erase');
  expect((await (await anotherDevice(user)).call('listSessions')).items).toHaveLength(1);
});

test('a socket ends when its token expires, and sending on it is use', async () => {
  const { client, therapist, id } = await server.activePair();
  const [sender, listener] = [await client.connect(), await therapist.connect()];
  for (const days of [29, 2]) {
    await Promise.all([idleFor(days, client), idleFor(days, therapist)]);
    await sender.send(id, 'Hello');
    await server.services.background.runNow('socket expiry');
  }
  await soon(() => expect(listener.socket.connected).toBe(false));
  await expect(therapist.connect()).rejects.toMatchObject({ status: 401 });
  expect((await sender.send(id, 'Still here')).seq).toBe(3);
});

test('a deleted account’s token says so, and no longer names its device', async () => {
  const email = newEmail();
  const user = await server.signUp('therapist', { email });
  const body = { email, code: await server.requestCode(email), device_label: 'Sample’s phone' };
  await server.stranger.call('signIn', { body });
  await user.call('deleteMe');
  expect((await refusalOf(user)).code).toBe('account_deleted');
  expect(JSON.stringify(await server.query('table sessions'))).not.toContain('Sample’s phone');
});

test('devices are listed with plain labels, latest first', async () => {
  const program = await server.signUp('client');
  const { email } = program;
  const signIn = async (extra, headers) => {
    const body = { email, code: await server.requestCode(email), ...extra };
    await server.stranger.call('signIn', { body, headers });
  };
  await signIn({ device_label: ' iPhone\n' });
  const firefox =
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';
  await signIn({}, { 'user-agent': firefox });

  const times = { created_at: expect.any(String), last_used_at: expect.any(String) };
  const device = (label, current = false) => ({ id: expect.any(String), label, current, ...times });
  expect((await program.call('listSessions')).items).toEqual([
    device('Firefox on Windows'),
    device('iPhone'),
    device('Unknown device', true),
  ]);
});

test('a lost device is signed out by its owner alone, and is told to erase itself', async () => {
  const lost = await server.signUp('client');
  const [tablet, stranger] = [await anotherDevice(lost), await server.signUp('client')];
  const [{ socket }, params] = [await lost.connect(), { id: await idOf(lost) }];

  expect((await stranger.attempt('revokeSession', { params })).status).toBe(404);
  expect((await lost.attempt('getMe')).status).toBe(200);
  await tablet.call('revokeSession', { params });

  await soon(() => expect(socket.connected).toBe(false));
  expect(await refusalOf(lost)).toMatchObject({ code: 'unauthorized', erase: true });
  expect((await tablet.call('listSessions')).items).toMatchObject([{ current: true }]);
});

test('signing out all others reaches an expired one too, and spares the caller', async () => {
  const expired = await server.signUp('client');
  await idleFor(31, expired);
  const [lost, tablet] = [await anotherDevice(expired), await anotherDevice(expired)];
  const { socket } = await tablet.connect();
  await tablet.call('revokeOtherSessions');

  for (const device of [expired, lost]) expect((await refusalOf(device)).erase).toBe(true);
  expect([(await tablet.attempt('getMe')).status, socket.connected]).toEqual([200, true]);
});
