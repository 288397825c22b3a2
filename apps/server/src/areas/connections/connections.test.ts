import { canTransition, CONNECTION_STATUSES, ROLES } from '@therapist-finder/contract';
import { afterAll, describe, expect, test } from 'vitest';

import { soon } from '../../../test/soon';
import { startTestServer } from '../../../test/test-server';
import { leaveConnections } from './lifecycle';

const server = await startTestServer();
afterAll(server.close);

const ask = (client, { id }) => client.attempt('requestConnection', { body: { therapist_id: id } });
const lastUpdate = (device) => device.heard('connection:updated').at(-1);

test('exactly the listed transitions are allowed', async () => {
  const pair = await server.pendingPair();
  for (const from of CONNECTION_STATUSES) {
    for (const to of CONNECTION_STATUSES) {
      for (const by of ROLES) {
        await server.query('update connections set status = $1 where id = $2', from, pair.id);
        const { status } = await pair.change(pair[by], to);
        expect([from, to, by, status]).toEqual([
          from,
          to,
          by,
          canTransition(from, to, by) ? 200 : 409,
        ]);
      }
    }
  }
});

test('the list pages through connections that share a time, each once', async () => {
  const { client, therapist } = await server.pendingPair();
  await server.query(
    `insert into connections (client_id, therapist_id, status)
     select $1, $2, 'ended' from generate_series(1, 120)`,
    client.id,
    therapist.id,
  );
  const first = await therapist.call('listConnections');
  const last = await therapist.call('listConnections', { query: { cursor: first.next } });
  expect(new Set([...first.items, ...last.items].map(({ id }) => id)).size).toBe(121);
  expect([last.items.length, last.next]).toEqual([21, null]);
  expect((await therapist.attempt('listConnections', { query: { cursor: 'x' } })).status).toBe(422);
});

describe('races', () => {
  test('of simultaneous requests one stands, and the database itself allows no second', async () => {
    const client = await server.signUp('client');
    const therapists = await Promise.all([1, 2, 3, 4].map(() => server.listedTherapist()));
    const replies = await Promise.all(therapists.map((therapist) => ask(client, therapist)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    await expect(
      server.query('insert into connections (client_id, therapist_id) values ($1, $1)', client.id),
    ).rejects.toThrow('one_open_connection_per_client');
  });

  test('accept, decline, cancel, end and send at once always leave a legal state', async () => {
    const [client, therapist] = [await server.signUp('client'), await server.listedTherapist()];
    const [phone, desk] = [await client.connect(), await therapist.connect()];
    for (let round = 0; round < 24; round++) {
      const { id } = (await ask(client, therapist)).body;
      const change = (member, status) => async () =>
        (await member.attempt('changeConnection', { params: { id }, body: { status } })).body;
      const chatter = (device) => async () => {
        const replies = [];
        while (replies.length < 8) replies.push(await device.send(id, 'Hello'));
        return replies;
      };
      const moves = [
        change(therapist, 'active'),
        change(therapist, 'ended'),
        chatter(phone),
        change(client, 'ended'),
        chatter(desk),
        change(therapist, 'declined'),
      ];
      const turn = round % 2 ? 0 : (round / 2) % moves.length;
      const shuffled = [...moves.slice(turn), ...moves.slice(0, turn)];
      const replies = (await Promise.all(shuffled.map((move) => move()))).flat();

      const changes = replies.filter(({ status }) => status);
      changes.sort((one, other) => one.updated_at.localeCompare(other.updated_at));
      const history = changes.map(({ status }) => status).join();
      expect(['active,ended', 'ended', 'declined']).toContain(history);
      for (const { error } of replies.filter(({ error }) => error)) {
        expect(['wrong_state', 'not_active']).toContain(error.code);
      }
      // What the closing reply counted is all there is: nothing slipped in after it.
      const sent = replies.filter(({ seq }) => seq).sort((one, other) => one.seq - other.seq);
      const { items } = await client.call('listMessages', { query: { connection_id: id } });
      expect([items, sent.length]).toEqual([sent, changes.at(-1).last_seq]);
      if (history !== 'active,ended') expect(sent).toEqual([]);
      await soon(() => expect(lastUpdate(phone).status).toBe(changes.at(-1).status));
    }
  });
});

describe('peers', () => {
  test('hear of a new name or away note, whether set in the app or by SQL', async () => {
    const { client, therapist } = await server.activePair();
    const phone = await client.connect();
    await therapist.call('updateMe', { body: { display_name: 'Sample renamed' } });
    await soon(() => expect(lastUpdate(phone).peer.display_name).toBe('Sample renamed'));
    await server.query(
      `update therapist_profiles set away_note = 'Away' where user_id = $1`,
      therapist.id,
    );
    await soon(() => expect(lastUpdate(phone).peer.away_note).toBe('Away'));
  });

  test('keep the thread of a deleted member, until they too are deleted', async () => {
    const { id, client, therapist } = await server.activePair();
    const [phone, desk] = [await client.connect(), await therapist.connect()];
    const hello = await phone.send(id, 'Hello');
    const remove = (user) =>
      server.services.db.transaction(async (tx) => {
        await leaveConnections(tx, user.id);
        await tx.$client.query('delete from profiles where id = $1', [user.id]);
      });

    await remove(client);
    await soon(() =>
      expect(lastUpdate(desk)).toMatchObject({
        status: 'ended',
        last_message: hello,
        peer: { id: client.id, display_name: 'Deleted user', deleted: true },
      }),
    );
    await soon(() => expect(phone.socket.connected).toBe(false));
    await remove(therapist);
    expect(await server.query('select from messages where connection_id = $1', id)).toEqual([]);
  });
});

describe('a block', () => {
  test('closes what is open, and looks like a decline and a full list to the blocked', async () => {
    const { client, therapist, params, change } = await server.activePair();
    await change(client, 'ended');
    const second = (await ask(client, therapist)).body;
    const phone = await client.connect();

    expect((await therapist.call('blockPeer', { params })).blocked).toBe(true);
    await soon(() =>
      expect(phone.heard('connection:updated')).toMatchObject([
        { id: second.id, status: 'declined', blocked: false },
      ]),
    );
    const full = await server.listedTherapist({ accepting: false });
    expect((await ask(client, therapist)).body).toEqual((await ask(client, full)).body);

    await client.call('unblockPeer', { params });
    expect((await ask(client, therapist)).status).toBe(409);
    await therapist.call('unblockPeer', { params });
    expect((await ask(client, therapist)).status).toBe(200);
  });
});
