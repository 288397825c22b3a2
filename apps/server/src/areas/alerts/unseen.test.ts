import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

/** Makes everything older, as if time had passed, and lets the server act on it. */
async function wait(minutes: number) {
  const earlier = (column: string) => `${column} = ${column} - interval '${minutes} minutes'`;
  await server.query(`update messages set ${earlier('created_at')}`);
  await server.query(
    `update connections set ${earlier('client_unseen_since')}, ${earlier('therapist_unseen_since')}`,
  );
  await server.settle();
}

const alertsTo = ({ email }) =>
  server.mailTo(email).filter(({ subject }) => subject.includes('waiting'));

async function quietThread() {
  const pair = await server.activePair();
  await pair.client.call('markConnectionSeen', pair);
  return { ...pair, phone: await pair.client.connect(), desk: await pair.therapist.connect() };
}

test('an unseen request, then its unseen answer, each bring one neutral email', async () => {
  const { client, therapist, change } = await server.pendingPair('Private words');
  await wait(14);
  expect(alertsTo(therapist)).toEqual([]);
  await wait(2);
  await wait(60);
  expect(alertsTo(therapist)).toHaveLength(1);
  const [{ subject, text }] = alertsTo(therapist);
  expect(subject + text).not.toMatch(/private|sample|therap|client|request/i);

  await change(therapist, 'declined');
  await wait(16);
  expect([alertsTo(client).length, alertsTo(therapist).length]).toEqual([1, 1]);
});

test('a request that was seen, answered or withdrawn brings none', async () => {
  const pairs = await Promise.all([1, 2, 3].map(() => server.pendingPair()));
  const [seen, answered, withdrawn] = pairs;
  await seen.therapist.call('markConnectionSeen', seen);
  await answered.change(answered.therapist, 'active');
  await withdrawn.change(withdrawn.client, 'ended');
  await wait(16);
  expect(pairs.flatMap(({ therapist }) => alertsTo(therapist))).toEqual([]);
});

test('messages bring no second email until the person has looked', async () => {
  const { id, client, therapist, phone, desk } = await quietThread();
  const countAfterAnother = async () => {
    await phone.send(id, 'Hello');
    await wait(16);
    return alertsTo(therapist).length;
  };
  expect([await countAfterAnother(), await countAfterAnother()]).toEqual([1, 1]);
  await desk.read(id, 2);
  expect(await countAfterAnother()).toBe(2);
  expect(alertsTo(client)).toEqual([]);
});

test('a message that is still unread after a look keeps its own deadline', async () => {
  const { id, therapist, phone, desk } = await quietThread();
  await phone.send(id, 'First');
  await wait(10);
  await phone.send(id, 'Second');
  await desk.read(id, 1);
  await wait(10);
  expect(alertsTo(therapist)).toEqual([]);
  await wait(6);
  expect(alertsTo(therapist)).toHaveLength(1);
});

test('reading, the switch in Settings and a block each prevent it', async () => {
  const threads = await Promise.all([1, 2, 3].map(quietThread));
  for (const { id, desk } of threads) await desk.send(id, 'Hello');
  const [read, off, blocked] = threads;
  await read.phone.read(read.id, 1);
  await off.client.call('updateMe', { body: { email_alerts: false } });
  await blocked.client.call('blockPeer', blocked);
  await wait(16);
  expect(threads.flatMap(({ client }) => alertsTo(client))).toEqual([]);
});

test('a pending email survives a restart', async () => {
  const { therapist } = await server.pendingPair();
  await server.restart();
  await wait(16);
  expect(alertsTo(therapist)).toHaveLength(1);
});

test('an unseen closing note brings an email, and an ending without one does not', async () => {
  const [noted, bare] = [await quietThread(), await quietThread()];
  await noted.client.call('changeConnection', { ...noted, body: { status: 'ended', note: 'Bye' } });
  await bare.change(bare.client, 'ended');
  await wait(16);
  const people = [noted.therapist, noted.client, bare.therapist];
  expect(people.map((person) => alertsTo(person).length)).toEqual([1, 0, 0]);
});

test('a request that waits three days brings its therapist one neutral reminder', async () => {
  const pairs = await Promise.all([1, 2, 3].map(() => server.pendingPair('Private words')));
  const [waiting, answered, off] = pairs;
  await waiting.therapist.call('markConnectionSeen', waiting);
  await answered.change(answered.therapist, 'active');
  await off.therapist.call('updateMe', { body: { email_alerts: false } });
  async function remindersAfter(hours: number) {
    await server.query(`update connections set created_at = created_at - interval '${hours} h'`);
    await server.settle();
    return pairs.flatMap(({ therapist }) =>
      server.mailTo(therapist.email).filter(({ subject }) => subject.includes('reminder')),
    );
  }
  expect(await remindersAfter(71)).toEqual([]);
  await remindersAfter(2);
  const [{ to, subject, text }, ...others] = await remindersAfter(100);
  expect([to, others]).toEqual([waiting.therapist.email, []]);
  expect(subject + text).not.toMatch(/private|sample|therap|client|request/i);
});
