import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../../../test/client';
import { createTestData, queryAt, TEST_DATABASE_URL } from '../../../test/databases';
import { spawnServer } from '../../../test/server-process';
import { soon } from '../../../test/soon';
import { newEmail, startTestServer } from '../../../test/test-server';

// Started together on an empty database, so they also race to migrate it.
const data = await createTestData();
const [one, two] = await Promise.all([1, 2].map(() => startTestServer({}, data)));
afterAll(() => Promise.all([one.close(), two.close()]).then(data.remove));

const onTwo = ({ token }) => apiClient(() => two.url, token);

test('members on different processes hear everything, and no text passes between them', async () => {
  const listener = new pg.Client(data.env.DATABASE_URL);
  await listener.connect();
  onTestFinished(() => listener.end());
  const relayed = [];
  await listener
    .on('notification', ({ payload }) => relayed.push(payload))
    .query('listen "socket.io#/"');

  const { id, client, therapist, change } = await one.activePair();
  const [phone, desk] = [await client.connect(), await onTwo(therapist).connect()];
  const bodies = ['好'.repeat(4000), ...Array(200).fill('Private words')];
  const sent = await Promise.all(bodies.map((body) => phone.send(id, body)));
  await soon(() => expect(desk.heard('message:new')).toEqual(sent));

  await desk.read(id, 2);
  desk.socket.emit('message:typing', { connection_id: id });
  await soon(() => expect(phone.heard('message:read')).toMatchObject([{ up_to: 2 }]));
  await soon(() => expect(phone.heard('message:typing')).toHaveLength(1));
  await change(client, 'ended');
  await soon(() => expect(desk.heard('connection:updated').at(-1).status).toBe('ended'));
  await therapist.call('signOut');
  await soon(() => expect(desk.socket.connected).toBe(false));

  expect(relayed.join()).toContain(id);
  expect(relayed.join()).not.toMatch(/Private|好|attachmentId/);
});

test('the same messages sent through two processes at once are stored once', async () => {
  const { id, client } = await one.activePair();
  const devices = [await client.connect(), await onTwo(client).connect()];
  for (let seq = 1; seq <= 50; seq++) {
    const [first, second] = await Promise.all(devices.map(({ send }) => send(id, 'Hi', `${seq}`)));
    expect([first.seq, second]).toEqual([seq, first]);
  }
});

test(
  'when the sender’s process is killed, the peer still hears each message once',
  { timeout: 180_000 },
  async () => {
    const { id, client, therapist } = await one.activePair();
    const child = await spawnServer(data.env);
    onTestFinished(() => child.stop('SIGKILL'));
    const [phone, desk] = [await child.as(client).connect(), await therapist.connect()];
    const texts = Array.from({ length: 500 }, (_, index) => `${index}`);
    const attempts = texts.map((text) => phone.send(id, text, text).catch(() => null));
    await soon(() => expect(desk.heard('message:new')).not.toEqual([]));
    await child.stop('SIGKILL');
    await Promise.all(attempts);

    const again = await onTwo(client).connect();
    const stored = await Promise.all(texts.map((text) => again.send(id, text, text)));
    expect(stored.map(({ seq }) => seq - 1)).toEqual(texts.map(Number));
    await soon(() =>
      expect(desk.heard('message:new').toSorted((a, b) => a.seq - b.seq)).toEqual(stored),
    );
  },
);

test('wrong guesses add up across processes', async () => {
  const email = newEmail();
  const code = await one.requestCode(email);
  const guess = ({ stranger }, code) =>
    stranger.attempt('signIn', { body: { email, code, role: 'client', display_name: 'Sample' } });
  const wrong = code === '000000' ? '111111' : '000000';
  await Promise.all([one, two, one, two, one].map((server) => guess(server, wrong)));
  expect((await guess(two, code)).status).toBe(422);
});

test('an unseen message brings one email, not one for each process', async () => {
  const pairs = await Promise.all(Array.from({ length: 10 }, () => one.pendingPair()));
  await one.query(`update connections set therapist_unseen_since = now() - interval '16 minutes'`);
  await Promise.all([one.settle(), two.settle()]);
  await soon(async () => expect(await one.query('table jobs')).toEqual([]));
  for (const { therapist } of pairs) {
    const mail = [one, two].flatMap((server) => server.mailTo(therapist.email));
    expect(mail.filter(({ subject }) => subject.includes('waiting'))).toHaveLength(1);
  }
});

test('a database owner who is no superuser can run it all', async () => {
  const name = `owner_${randomBytes(4).toString('hex')}`;
  await queryAt(TEST_DATABASE_URL, `create role ${name} login createrole password '${name}'`);
  await queryAt(TEST_DATABASE_URL, `create database ${name} owner ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), {
    username: name,
    password: name,
    pathname: name,
  });
  const DATA_DIR = join(data.env.DATA_DIR, name);
  const server = await startTestServer({ DATABASE_URL: url.href, DATA_DIR }, data);
  onTestFinished(async () => {
    await server.close();
    await queryAt(TEST_DATABASE_URL, `drop database ${name} with (force)`);
    await queryAt(TEST_DATABASE_URL, `drop role tf_app_${name}, tf_operator_${name}, ${name}`);
  });

  const { id, client } = await server.activePair();
  expect((await (await client.connect()).send(id, 'Hello')).seq).toBe(1);
  expect(await server.operator('sql', `update therapist_profiles set bio = 'A'`)).toContain(
    '1 row',
  );
  await expect(server.operator('sql', 'table messages')).rejects.toThrow('permission denied');
});
