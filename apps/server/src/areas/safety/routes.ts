import { randomUUID } from 'node:crypto';

import { RATE_LIMITS, Refusal } from '@therapist-finder/contract';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Caller } from '../../platform/caller';
import { pushConnection } from '../connections/announcements';
import { findConnection, lockPeople, peerOf, type Members } from '../connections/members';
import { connections } from '../connections/schema';
import { viewConnection } from '../connections/views';
import type { Queryable } from '../../platform/database/database';
import type { Api } from '../../platform/http/api';
import { enqueueJob } from '../../platform/jobs/queries';
import { profiles } from '../profiles/schema';
import type { Services } from '../../platform/services';
import { personalLimit } from '../../platform/limits/limits';
import { addBlock, between } from './blocking';
import { blockBy } from './queries';
import { reasonContext } from './report-reason';
import { blocks, reports } from './schema';

/** Returns the peer's id, once neither of the two can be deleted or send a request meanwhile. */
async function lockPeer(tx: Queryable, caller: Caller, members: Members): Promise<string> {
  const peerId = peerOf(members, caller.id);
  await lockPeople(tx, caller.id, peerId);
  if ((await tx.$count(profiles, eq(profiles.id, peerId))) === 0) {
    throw new Refusal('wrong_state', 'This person has deleted their account.');
  }
  return peerId;
}

/** Returns the id of the connection that the block closed, if one was open. */
async function block(tx: Queryable, caller: Caller, members: Members) {
  return (await addBlock(tx, caller, await lockPeer(tx, caller, members))).closedId;
}

async function unblock(tx: Queryable, caller: Caller, members: Members) {
  await tx.delete(blocks).where(blockBy(caller.id, peerOf(members, caller.id)));
  return undefined;
}

export function safetyRoutes(api: Api, services: Services): void {
  const { db, cipher, background } = services;
  const reportLimit = personalLimit(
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

  async function changeBlock(caller: Caller, id: string, change: typeof block) {
    const { view, closedId, shared } = await db.asUser(caller.id, async (tx) => {
      const members = await findConnection(tx, id);
      return {
        closedId: await change(tx, caller, members),
        view: await viewConnection(tx, cipher, caller, id),
        shared: await tx
          .select({ id: connections.id })
          .from(connections)
          .where(between(members.client_id, members.therapist_id)),
      };
    });
    for (const { id } of shared) {
      await pushConnection(services, id, id === closedId ? [caller.id, view.peer.id] : [caller.id]);
    }
    return view;
  }

  api.handle('blockPeer', ({ caller, params }) => changeBlock(caller, params.id, block));
  api.handle('unblockPeer', ({ caller, params }) => changeBlock(caller, params.id, unblock));

  api.handle('reportPeer', async ({ caller, params, body }) => {
    const members = await db.asUser(caller.id, (tx) => findConnection(tx, params.id));
    await db.transaction(async (tx) => {
      const id = randomUUID();
      const reported_id = await lockPeer(tx, caller, members);
      await reportLimit(caller.id).spend(tx);
      const reason = cipher.encrypt(body.reason, reasonContext(id));
      await tx.insert(reports).values({ id, reporter_id: caller.id, reported_id, reason });
      await enqueueJob(tx, 'mail_report', id);
    });
  });
}
