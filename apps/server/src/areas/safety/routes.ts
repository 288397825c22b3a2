import { randomUUID } from 'node:crypto';

import { RATE_LIMITS, Refusal } from '@therapist-finder/contract';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Caller } from '../../platform/caller';
import type { Cipher } from '../../platform/cipher';
import { pushConnection } from '../connections/announcements';
import { findConnection, lockPeople, peerOf, type Members } from '../connections/members';
import { connections } from '../connections/schema';
import { viewConnection } from '../connections/views';
import type { Queryable } from '../../platform/database/database';
import type { Api } from '../../platform/http/api';
import { enqueueJob } from '../../platform/jobs/queries';
import { profiles } from '../profiles/schema';
import type { Services } from '../../platform/services';
import { createPersonalLimit } from '../../platform/limits/limits';
import { addBlock, between, removeBlock } from './blocking';
import { readBlocks } from './queries';
import { reasonContext, reports } from './schema';

/** Returns the peer's id, once neither of the two can be deleted or send a request meanwhile. */
async function lockPeer(tx: Queryable, caller: Caller, members: Members): Promise<string> {
  const peerId = peerOf(members, caller.id);
  await lockPeople(tx, caller.id, peerId);
  if ((await tx.$count(profiles, eq(profiles.id, peerId))) === 0) {
    throw new Refusal('wrong_state', 'This person has deleted their account.');
  }
  return peerId;
}

/** Whether the same report is already open, as it is when the reply to it was lost. */
async function isRepeat(tx: Queryable, cipher: Cipher, by: string, about: string, text: string) {
  const open = await tx
    .select()
    .from(reports)
    .where(
      and(eq(reports.reporter_id, by), eq(reports.reported_id, about), isNull(reports.resolved_at)),
    );
  return open.some(({ id, reason }) => cipher.decrypt(reason, reasonContext(id)) === text);
}

export function safetyRoutes(api: Api, services: Services): void {
  const { db, cipher, background } = services;
  const limitReports = createPersonalLimit(
    services,
    { key: 'reports', wording: 'reports' },
    RATE_LIMITS.reports,
  );

  // A report's words may name the person who has deleted their account.
  background.addUpkeep(() =>
    db.owner
      .delete(reports)
      .where(and(isNull(reports.reported_id), isNotNull(reports.resolved_at))),
  );

  /** The peer hears only of the connection that a block closed. */
  async function pushShared(caller: Caller, peerId: string, closedId?: string) {
    const shared = await db.asUser(caller.id, (tx) =>
      tx.select({ id: connections.id }).from(connections).where(between(caller.id, peerId)),
    );
    for (const { id } of shared) {
      await pushConnection(services, id, id === closedId ? [caller.id, peerId] : [caller.id]);
    }
  }

  api.handle('blockPeer', async ({ caller, params }) => {
    const { closedId, view } = await db.asUser(caller.id, async (tx) => {
      const peerId = await lockPeer(tx, caller, await findConnection(tx, params.id));
      const closedId = await addBlock(tx, caller, peerId);
      return { closedId, view: await viewConnection(tx, cipher, caller, params.id) };
    });
    await pushShared(caller, view.peer.id, closedId);
    return view;
  });

  api.handle('unblockPeer', async ({ caller, params }) => {
    const view = await db.asUser(caller.id, async (tx) => {
      await removeBlock(tx, caller.id, peerOf(await findConnection(tx, params.id), caller.id));
      return viewConnection(tx, cipher, caller, params.id);
    });
    await pushShared(caller, view.peer.id);
    return view;
  });

  api.handle('listBlocks', async ({ caller }) => ({
    items: await db.asUser(caller.id, (tx) => readBlocks(tx, caller.id)),
    next: null,
  }));

  api.handle('removeBlock', async ({ caller, params }) => {
    await db.asUser(caller.id, (tx) => removeBlock(tx, caller.id, params.id));
    await pushShared(caller, params.id);
  });

  api.handle('reportPeer', async ({ caller, params, body }) => {
    const members = await db.asUser(caller.id, (tx) => findConnection(tx, params.id));
    await db.transaction(async (tx) => {
      const id = randomUUID();
      const reported_id = await lockPeer(tx, caller, members);
      if (await isRepeat(tx, cipher, caller.id, reported_id, body.reason)) return;
      await limitReports(tx, caller.id);
      const reason = cipher.encrypt(body.reason, reasonContext(id));
      await tx.insert(reports).values({ id, reporter_id: caller.id, reported_id, reason });
      await enqueueJob(tx, 'mail_report', id);
    });
  });
}
