import { randomUUID } from 'node:crypto';

import { routes } from '@therapist-finder/contract';
import { afterAll, describe, expect, test } from 'vitest';

import { apiClient } from '../test/client';
import { soon } from '../test/soon';
import { startTestServer } from '../test/test-server';

const server = await startTestServer();
afterAll(server.close);

// A client and a therapist with something in every private table, and outsiders who want it.
const SECRET = 'Confidential';
const REGION = 'CH-ZG';
const DAY = '2030-01-31';
const { id, params, client, therapist, change } = await server.pendingPair(SECRET);
await change(therapist, 'active');
const [phone, desk] = [await client.connect(), await therapist.connect()];
await phone.send(id, SECRET, 'one');
const now = new Date().toISOString();
const entry = { id: randomUUID(), created_at: now, updated_at: now, base_updated_at: null };
await client.call('putJournalEntry', { body: { ...entry, title: SECRET, body: SECRET } });
await client.call('putMood', { params: { day: DAY }, body: { score: 3, note: SECRET } });

// The therapist has also declined a request, with every private field, and blocked its sender.
const pest = await server.signUp('client', { name: SECRET });
const asked = { therapist_id: therapist.id, request_message: SECRET, region: REGION };
const declined = { params: { id: (await pest.call('requestConnection', { body: asked })).id } };
const decline = { status: 'declined', note: SECRET, referral: SECRET };
await therapist.call('changeConnection', { ...declined, body: decline });
await therapist.call('blockPeer', declined);

// The client has saved someone whom the operator once rejected.
const saved = await server.listedTherapist({ format: ['in_person'], town: 'Cork' });
await server.operator('reject', saved.email, SECRET);
await server.operator('verify', saved.email);
await client.call('saveTherapist', { params: { id: saved.id } });

const OUTSIDERS = {
  'another client': async () => (await server.activePair()).client,
  'another therapist': async () => (await server.activePair()).therapist,
};

const theirs = (input = {}) => ({ input: { params, ...input }, statuses: [404] });
/** It acts on the caller's own data, or on what every signed-in person may see. */
const own = (input = {}, statuses = [200, 204]) => ({ input, statuses });
/** The same, for one role only. */
const ownByRole = (input = {}, otherwise = 200) => own(input, [otherwise, 204, 403]);

const PUBLIC = ['health', 'about', 'requestCode', 'signIn', 'finishSignOut'];

/** What an outsider gets when aiming each route at the pair's data. */
const RULES = {
  signOut: own(),
  confirmCode: own({ body: { code: await server.requestCode(client.email) } }, [422]),
  listSessions: own(),
  revokeSession: theirs({ params: { id: (await client.call('listSessions')).items[0].id } }),
  revokeOtherSessions: own(),
  getMe: own(),
  updateMe: own({ body: { display_name: 'Changed' } }),
  setPhoto: ownByRole({ body: Buffer.from('text') }, 422),
  removePhoto: ownByRole(),
  resubmit: ownByRole({}, 409),
  listTherapists: own(),
  getTherapist: own({ params: { id: client.id } }, [404]),
  listTowns: own({ query: { q: 'Cork' } }),
  listShortlist: own(),
  saveTherapist: ownByRole({ params: { id: client.id } }, 404),
  unsaveTherapist: own({ params: { id: saved.id } }),
  listConnections: own(),
  getConnection: theirs(),
  requestConnection: ownByRole({ body: { therapist_id: client.id } }, 404),
  changeConnection: theirs({ body: { status: 'ended', from: 'active', note: 'Sample' } }),
  markConnectionSeen: theirs(),
  waveOff: theirs({ body: {} }),
  reportPeer: theirs({ body: { reason: 'Sample' } }),
  blockPeer: theirs(),
  unblockPeer: theirs(),
  listBlocks: own(),
  removeBlock: own({ params: { id: pest.id } }),
  listMessages: theirs({ query: { connection_id: id } }),
  listContent: own(),
  listMoods: ownByRole(),
  listMoodChanges: ownByRole(),
  putMood: ownByRole({ params: { day: DAY }, body: { score: 1 } }),
  deleteMood: ownByRole({ params: { day: DAY } }),
  listJournalChanges: ownByRole(),
  putJournalEntry: theirs({ body: { ...entry, body: 'Changed' } }),
  deleteJournalEntry: theirs({ params: { id: entry.id } }),
  exportMe: own(),
  deleteMe: own(),
};

const EVENTS = {
  'message:send': { connection_id: id, body: 'Hello', client_temp_id: 'one' },
  'message:read': { connection_id: id, up_to: 1 },
  'message:typing': { connection_id: id },
};

/** Each private table, and the column that ties a row to the pair. */
const PRIVATE_TABLES = {
  connections: `client_id = '${client.id}'`,
  messages: `connection_id = '${id}'`,
  mood_entries: `user_id = '${client.id}'`,
  journal_entries: `user_id = '${client.id}'`,
  shortlists: `client_id = '${client.id}'`,
};

const pairsData = () =>
  Promise.all([
    client.call('getMe'),
    therapist.call('getMe'),
    server.query('select from reports'),
    server.query('table blocks'),
    ...Object.entries(PRIVATE_TABLES).map(([table, rows]) =>
      server.query(`select * from ${table} where ${rows}`),
    ),
  ]);
const untouched = await pairsData();

test('every route and socket event has a rule here', () => {
  expect([...PUBLIC, ...Object.keys(RULES)].sort()).toEqual(Object.keys(routes).sort());
  expect(Object.keys(routes).filter((name) => routes[name].public)).toEqual(PUBLIC);
  expect(Object.keys(EVENTS)).toEqual(server.services.sockets.handledEvents());
});

describe.each(Object.entries(RULES))('%s', (route, { input, statuses }) => {
  test('is refused to a stranger', async () => {
    for (const token of [undefined, 'made-up']) {
      expect((await apiClient(() => server.url, token).attempt(route, input)).status).toBe(401);
    }
  });

  test.each(Object.keys(OUTSIDERS))('shows and changes nothing of theirs for %s', async (who) => {
    const { status, body } = await (await OUTSIDERS[who]()).attempt(route, input);
    expect(statuses).toContain(status);
    for (const secret of [SECRET, REGION, pest.id, client.email, therapist.email, client.id, id]) {
      expect(JSON.stringify(body ?? null)).not.toContain(secret);
    }
    expect(await pairsData()).toEqual(untouched);
  });
});

test('the members see neither each other’s email, nor the therapist a mood or journal', async () => {
  for (const [route, { input }] of Object.entries(RULES)) {
    if (routes[route].method !== 'GET') continue;
    const seenBy = async (member) => JSON.stringify((await member.attempt(route, input)).body);
    expect(await seenBy(client)).not.toContain(therapist.email);
    expect(await seenBy(therapist)).not.toMatch(new RegExp(`${client.email}|${entry.id}|${DAY}`));
  }
});

test('another client of the same therapist sees nothing of a decline or a block', async () => {
  expect((await client.attempt('getConnection', declined)).status).toBe(404);
  await client.call('removeBlock', { params: { id: pest.id } });
  await pest.call('removeBlock', { params: { id: therapist.id } });
  for (const member of [client, pest]) expect((await member.call('listBlocks')).items).toEqual([]);
  expect((await therapist.call('listBlocks')).items).toMatchObject([{ id: pest.id }]);
});

test('a client can neither see nor end their own wait for a reply', async () => {
  expect((await client.attempt('waveOff', { params, body: {} })).status).toBe(403);
  expect((await client.call('getConnection', { params })).waiting_since).toBeNull();
  expect((await therapist.call('getConnection', { params })).waiting_since).not.toBeNull();
});

test('a saved therapist isn’t told, and their review shows to nobody else', async () => {
  const params = { id: saved.id };
  expect((await saved.call('listShortlist')).items).toEqual([]);
  const profile = await client.call('getTherapist', { params });
  expect((await client.call('listShortlist')).items).toEqual([profile]);
  expect(JSON.stringify(profile)).not.toMatch(/reject|missing_for_review/);
  await expect(server.operator('sql', 'table shortlists')).rejects.toThrow('permission denied');
});

describe('the tables, under the app’s role', () => {
  const as = (user, statement: string) =>
    server.services.db.asUser(user.id, async (tx) => (await tx.$client.query(statement)).rowCount);

  test.each(Object.entries(PRIVATE_TABLES))(
    '%s shows its rows to no outsider',
    async (table, rows) => {
      const read = `select from ${table} where ${rows}`;
      expect(await as(client, read)).toBe(1);
      expect(await as(therapist, read)).toBe(['connections', 'messages'].includes(table) ? 1 : 0);
      expect(await as({ id: '' }, read)).toBe(0);
      for (const outsider of Object.values(OUTSIDERS))
        expect(await as(await outsider(), read)).toBe(0);
    },
  );

  test('nobody writes into another’s thread, or as another person', async () => {
    const outsider = await OUTSIDERS['another client']();
    const insert = (
      sender,
    ) => `insert into messages (id, connection_id, sender_id, seq, body, client_temp_id)
      values (gen_random_uuid(), '${id}', '${sender.id}', 9, '', '')`;
    for (const [user, statement] of [
      [outsider, insert(outsider)],
      [outsider, insert(client)],
      [therapist, insert(client)],
      // A batch acts for all of its senders, and none of them gains another's thread by it.
      [{ id: `${client.id},${outsider.id}` }, insert(outsider)],
      [{ id: `${client.id},${outsider.id}` }, insert(therapist)],
      [
        outsider,
        `insert into connections (client_id, therapist_id) values ('${therapist.id}', '${id}')`,
      ],
      [
        outsider,
        `insert into blocks (blocker_id, peer_id) values ('${client.id}', '${therapist.id}')`,
      ],
    ]) {
      await expect(as(user, statement)).rejects.toThrow('row-level security');
    }
    expect(await as(outsider, `update connections set status = 'ended' where id = '${id}'`)).toBe(
      0,
    );
    expect(await as(client, 'update messages set read_at = now()')).toBe(0);
  });

  test.each([
    'select email from profiles',
    'table sessions',
    'table reports',
    'table reviews',
    'delete from listings',
    `update messages set body = ''`,
    'delete from messages',
    'update connections set therapist_id = client_id',
    'update connections set region = null',
    'update blocks set blocked_id = null',
    `update therapist_profiles set verification = 'verified'`,
  ])('even a member may not: %s', async (statement) => {
    await expect(as(client, statement)).rejects.toThrow('permission denied');
  });
});

describe('the socket', () => {
  test.each([undefined, 'made-up', { not: 'text' }])('refuses the token %j', async (token) => {
    await expect(apiClient(() => server.url, token).connect()).rejects.toMatchObject({
      status: 401,
    });
  });

  test.each(Object.keys(OUTSIDERS))('neither obeys nor informs %s', async (who) => {
    const { socket, events } = await (await OUTSIDERS[who]()).connect();
    const before = await pairsData();
    const tryAll = async () => {
      for (const [event, input] of Object.entries(EVENTS)) {
        expect((await socket.emitWithAck(event, input)).error.code).toBe('not_found');
      }
    };
    await tryAll();
    expect(await pairsData()).toEqual(before);

    const message = await phone.send(id, SECRET);
    await soon(() => expect(desk.events.at(-1)).toEqual(['message:new', message]));
    await tryAll();
    expect([events, desk.heard('message:typing'), phone.heard('message:read')]).toEqual([
      [],
      [],
      [],
    ]);
  });
});
