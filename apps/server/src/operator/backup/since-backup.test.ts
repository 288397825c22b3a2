import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { readDecisions, reapplyDecisions } from './since-backup';

const server = await startTestServer();
afterAll(server.close);

test('a block that is applied again looks like any declined request, as it did at first', async () => {
  const { client, therapist, params } = await server.pendingPair();
  const summary = await server.services.db.transaction(async (tx) => {
    const blocks = [{ blocker_id: therapist.id, peer_id: client.id, blocked_id: client.id }];
    return reapplyDecisions(tx, server.services.cipher, { ...(await readDecisions(tx)), blocks });
  });
  expect(summary).toContain('1 block');
  expect(await client.call('getConnection', { params })).toMatchObject({
    status: 'declined',
    blocked: false,
  });
});

test('a device that was signed out since the backup is still told to erase itself', async () => {
  const lost = await server.signUp('client');
  await (await server.signUp('client', { email: lost.email })).call('revokeOtherSessions');
  const { db, cipher } = server.services;
  const decisions = await readDecisions(db.owner);
  await server.query('update sessions set user_id = $1, revoked = false where revoked', lost.id);

  await db.transaction((tx) => reapplyDecisions(tx, cipher, decisions));
  expect((await lost.attempt('getMe')).body.error.erase).toBe(true);
});
