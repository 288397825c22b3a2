import { randomUUID } from 'node:crypto';

import { canTransition, RATE_LIMITS, Refusal } from '@therapist-finder/contract';
import { and, eq } from 'drizzle-orm';

import type { Caller } from '../auth/sessions';
import { changeStatus, IS_OPEN } from '../connections/lifecycle';
import { findConnection, lockPeople, peerOf, type Members } from '../connections/members';
import { connections } from '../connections/schema';
import { viewConnection } from '../connections/views';
import type { Queryable } from '../db/database';
import type { Api } from '../http/api';
import { enqueueJob } from '../jobs/queries';
import { profiles } from '../profiles/schema';
import type { Services } from '../services';
import { personalLimit } from '../system/limits';
import { blockBy } from './queries';
import { blocks, reports } from './schema';

const between = ({ client_id, therapist_id }: Members) =>
  and(eq(connections.client_id, client_id), eq(connections.therapist_id, therapist_id));

/** Returns the peer's id, once neither of the two can be deleted or send a request meanwhile. */
async function holdPeer(tx: Queryable, caller: Caller, members: Members): Promise<string> {
  const peerId = peerOf(members, caller.id);
  await lockPeople(tx, caller.id, peerId);
  if ((await tx.$count(profiles, eq(profiles.id, peerId))) === 0) {
    throw new Refusal('wrong_state', 'This person has deleted their account.');
  }
  return peerId;
}

/** Returns the id of the connection that the block closed, if one was open. */
async function block(tx: Queryable, caller: Caller, members: Members) {
  const blocked_id = await holdPeer(tx, caller, members);
  await tx.insert(blocks).values({ blocker_id: caller.id, blocked_id }).onConflictDoNothing();
  const [open] = await tx
    .select()
    .from(connections)
    .where(and(between(members), IS_OPEN))
    .for('no key update');
  if (!open) return undefined;
  // To the other side it looks like any other ending, or any other declined request.
  const status = canTransition(open.status, 'ended', caller.role) ? 'ended' : 'declined';
  await changeStatus(tx, caller, open, status);
  return open.id;
}

async function unblock(tx: Queryable, caller: Caller, members: Members) {
  await tx.delete(blocks).where(blockBy(caller.id, peerOf(members, caller.id)));
  return undefined;
}

export function safetyRoutes(api: Api, services: Services): void {
  const { db, cipher, live } = services;
  const reportLimit = personalLimit(services, 'reports', RATE_LIMITS.reports);

  async function changeBlock(caller: Caller, id: string, change: typeof block) {
    const { view, closedId, shared } = await db.asUser(caller.id, async (tx) => {
      const members = await findConnection(tx, id);
      return {
        closedId: await change(tx, caller, members),
        view: await viewConnection(tx, cipher, caller, id),
        shared: await tx.select({ id: connections.id }).from(connections).where(between(members)),
      };
    });
    for (const { id } of shared) {
      await live.connectionChanged(id, id === closedId ? [caller.id, view.peer.id] : [caller.id]);
    }
    return view;
  }

  api.handle('blockPeer', ({ caller, params }) => changeBlock(caller, params.id, block));
  api.handle('unblockPeer', ({ caller, params }) => changeBlock(caller, params.id, unblock));

  api.handle('reportPeer', async ({ caller, params, body }) => {
    const members = await db.asUser(caller.id, (tx) => findConnection(tx, params.id));
    await db.transaction(async (tx) => {
      const id = randomUUID();
      const reported_id = await holdPeer(tx, caller, members);
      await reportLimit(caller.id).spend(tx);
      await tx.insert(reports).values({ id, reporter_id: caller.id, reported_id, ...body });
      await enqueueJob(tx, 'mail_report', id);
    });
  });
}
