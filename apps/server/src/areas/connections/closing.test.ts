import { afterAll, describe, expect, test } from 'vitest';

import { soon } from '../../../test/soon';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const WORDS = { note: 'Secret reason', referral: 'Secret colleague' };

const change = (member, { params }, body) => member.attempt('changeConnection', { params, body });
const view = (member, { params }) => member.call('getConnection', { params });

async function requestFrom(region: string) {
  const [client, therapist] = [await server.signUp('client'), await server.listedTherapist()];
  const body = { therapist_id: therapist.id, request_message: 'Secret request', region };
  const { id } = await client.call('requestConnection', { body });
  return { client, therapist, params: { id } };
}

test('cancelling a request that has been accepted ends nothing, and says why', async () => {
  const pair = await server.activePair();
  const { status, body } = await change(pair.client, pair, { status: 'ended', from: 'pending' });
  expect([status, body.error.message]).toEqual([409, 'This request has already been accepted.']);
  expect((await view(pair.client, pair)).status).toBe('active');
  expect((await change(pair.client, pair, { status: 'ended', from: 'active' })).status).toBe(200);
});

test('a region, a reason and a referral reach both members and their exports, encrypted', async () => {
  const pair = await requestFrom(' us-tx ');
  await change(pair.therapist, pair, { status: 'declined', ...WORDS });
  for (const member of [pair.client, pair.therapist]) {
    const { connections } = await member.call('exportMe');
    expect(connections).toMatchObject([{ region: 'US-TX', ...WORDS }]);
  }
  expect(JSON.stringify(await server.query('table connections'))).not.toMatch(/Secret|US-TX/);
});

test('bad words and an unknown region are refused, and change nothing', async () => {
  const pair = await server.pendingPair();
  const fields = async (reply) => Object.keys((await reply).body.error.fields);
  const tooLong = { status: 'declined', note: 'x'.repeat(1001), referral: 'x'.repeat(301) };
  expect(await fields(change(pair.therapist, pair, tooLong))).toEqual(['note', 'referral']);
  expect(await fields(change(pair.therapist, pair, { status: 'active', ...WORDS }))).toEqual([
    'note',
  ]);
  const body = { therapist_id: pair.therapist.id, region: 'Narnia' };
  expect(await fields(pair.client.attempt('requestConnection', { body }))).toEqual(['region']);
  expect((await view(pair.client, pair)).status).toBe('pending');
});

test('a block looks like a decline that gave no reason', async () => {
  const [declined, blocked] = [await server.pendingPair(), await server.pendingPair()];
  await change(declined.therapist, declined, { status: 'declined', note: ' ' });
  await blocked.therapist.call('blockPeer', blocked);
  const [one, other] = await Promise.all(
    [declined, blocked].map(async (pair) =>
      JSON.stringify(await view(pair.client, pair)).replace(/"[\da-f-]{36}"|"[\d:.T-]+Z"/g, ''),
    ),
  );
  expect(one).toBe(other);
});

test.each([
  ['client', 'therapist'],
  ['therapist', 'client'],
])('a %s’s closing note is unseen on the %s’s devices until one shows it', async (by, to) => {
  const pair = await server.activePair();
  const device = await pair[to].connect();
  const unseen = () => device.heard('connection:updated').map((it) => it.note_unseen);
  const { body } = await change(pair[by], pair, { status: 'ended', note: 'Thank you' });
  expect(body).toMatchObject({ note: 'Thank you', note_unseen: false });

  await pair[by].call('markConnectionSeen', pair);
  expect((await view(pair[to], pair)).note_unseen).toBe(true);
  await pair[to].call('markConnectionSeen', pair);
  await soon(() => expect(unseen()).toEqual([true, false]));
});

describe('deleting an account', () => {
  const nothing = { note: null, referral: null };

  test('takes a client’s region, and the words of a request that was declined', async () => {
    const pair = await requestFrom('IE');
    await change(pair.therapist, pair, { status: 'declined', ...WORDS });
    await pair.client.call('deleteMe');
    const gone = { ...nothing, region: null, request_message: null };
    expect(await view(pair.therapist, pair)).toMatchObject(gone);
  });

  test('takes a therapist’s reason for declining, and leaves the client’s own words', async () => {
    const pair = await requestFrom('IE');
    await change(pair.therapist, pair, { status: 'declined', ...WORDS });
    await pair.therapist.call('deleteMe');
    const left = { ...nothing, region: 'IE', request_message: 'Secret request' };
    expect(await view(pair.client, pair)).toMatchObject(left);
  });

  test('leaves a closing note with the thread that it ends', async () => {
    const pair = await requestFrom('IE');
    await change(pair.therapist, pair, { status: 'active' });
    await change(pair.client, pair, { status: 'ended', note: 'Goodbye' });
    await pair.client.call('deleteMe');
    expect(await view(pair.therapist, pair)).toMatchObject({ note: 'Goodbye', region: null });
  });
});

test('rejecting a therapist tells their clients, and the operator how many chats go on', async () => {
  const { client, therapist } = await server.activePair();
  await server.settle();
  const phone = await client.connect();
  const printed = await server.operator('reject', therapist.email, 'The licence has lapsed.');
  expect(printed).toContain(`1 chat goes on`);
  expect(printed).toContain(`suspend ${therapist.email}`);
  await soon(() =>
    expect(phone.heard('connection:updated')).toMatchObject([
      { status: 'active', peer: { verification: 'rejected' } },
    ]),
  );
  expect(JSON.stringify(phone.events)).not.toContain('lapsed');
});
