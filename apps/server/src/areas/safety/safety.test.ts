import { afterAll, describe, expect, test } from 'vitest';

import { soon } from '../../../test/soon';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer({ CONTACT_EMAIL: 'clinic@example.org' });
afterAll(server.close);

const ask = (client, { id }) => client.attempt('requestConnection', { body: { therapist_id: id } });
const hashesKept = () =>
  server.query(`select address_hash from blocks where address_hash is not null
    union select address_hash from reports where address_hash is not null`);

async function rejoin(person) {
  await person.call('deleteMe');
  return server.signUp(person.role, { email: person.email, name: 'Sample new name' });
}

describe('deleting an account and joining again', () => {
  test('keeps nothing of someone who is neither blocked nor under an open report', async () => {
    const { client, therapist, params } = await server.pendingPair();
    await therapist.call('reportPeer', { params, body: { reason: 'Dealt with' } });
    await server.query('update reports set resolved_at = now()');
    await client.call('deleteMe');
    expect(await hashesKept()).toEqual([]);
  });

  test('keeps a hash only until the block is lifted and the report resolved', async () => {
    const { client, therapist, params } = await server.pendingPair();
    await therapist.call('reportPeer', { params, body: { reason: 'Threats' } });
    await therapist.call('blockPeer', { params });
    await client.call('deleteMe');
    expect(await hashesKept()).toHaveLength(1);

    await therapist.call('unblockPeer', { params });
    await server.query('update reports set resolved_at = now()');
    await server.services.background.runNow('upkeep');
    expect(await hashesKept()).toEqual([]);
  });

  test('sheds no block, however often, and tells the blocker nothing of the new account', async () => {
    const { client, therapist, params } = await server.pendingPair();
    await therapist.call('blockPeer', { params });
    const second = await rejoin(client);
    expect((await ask(second, therapist)).body.error.code).toBe('not_accepting');
    const third = await rejoin(second);
    expect((await ask(third, therapist)).body.error.code).toBe('not_accepting');

    const { items } = await therapist.call('listBlocks');
    expect(items).toMatchObject([{ id: client.id, display_name: 'Deleted user', deleted: true }]);
    expect(await therapist.call('getConnection', { params })).toMatchObject({ blocked: true });
    const exported = await therapist.call('exportMe');
    expect(exported.blocks).toEqual(items);
    expect(JSON.stringify(exported)).not.toMatch(new RegExp(`${third.id}|new name`));

    await therapist.call('removeBlock', { params: { id: client.id } });
    expect((await ask(third, therapist)).status).toBe(200);
  });

  test('keeps a blocked therapist out of the client’s Find', async () => {
    const { client, therapist, params } = await server.pendingPair();
    await client.call('blockPeer', { params });
    const again = await rejoin(therapist);
    await server.query(
      `update therapist_profiles set verification = 'verified', specialties = '{Sleep}' where user_id = $1`,
      again.id,
    );
    const found = async (viewer) =>
      (await viewer.call('listTherapists', { query: { q: 'new name' } })).items.length;
    expect([await found(client), await found(await server.signUp('client'))]).toEqual([0, 1]);
  });

  test('leaves an open report naming the new account, and tells the operator', async () => {
    const { client, therapist, params } = await server.pendingPair();
    await therapist.call('reportPeer', { params, body: { reason: 'Abuse' } });
    await server.settle();
    const mailed = server.mailTo('clinic@example.org').length;
    await rejoin(client);
    expect(await server.operator('reports')).toContain(
      `${client.email}, client, Sample new name (deleted the reported account, then joined again)`,
    );
    await server.settle();
    expect(server.mailTo('clinic@example.org').slice(mailed)).toMatchObject([
      { subject: 'A report is waiting' },
    ]);
  });
});

test('a report that is sent again is filed once, unless its words differ', async () => {
  const { client, params } = await server.pendingPair();
  const report = (reason) => client.call('reportPeer', { params, body: { reason } });
  await Promise.all(['Rude', 'Rude', ' Rude '].map(report));
  await report('Rude again');
  const { reports } = await client.call('exportMe');
  expect(reports.map(({ reason }) => reason)).toEqual(['Rude', 'Rude again']);
});

test('lifting a block from the list reaches the blocker’s devices, and not the other’s', async () => {
  const { client, therapist, params } = await server.pendingPair();
  await therapist.call('blockPeer', { params });
  const [phone, desk] = [await client.connect(), await therapist.connect()];
  await therapist.call('removeBlock', { params: { id: client.id } });
  await soon(() => expect(desk.heard('connection:updated')).toMatchObject([{ blocked: false }]));
  expect([phone.events, (await therapist.call('listBlocks')).items]).toEqual([[], []]);
});
