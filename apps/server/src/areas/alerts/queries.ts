import {
  REQUEST_OVERDUE_MS,
  ROLES,
  UNSEEN_EMAIL_DELAY_MS,
  type Role,
} from '@therapist-finder/contract';
import { and, eq, inArray, isNotNull, lt, not, sql, type SQL } from 'drizzle-orm';

import { messages } from '../chat/schema';
import type { Member } from '../connections/members';
import { connections, type ConnectionRow } from '../connections/schema';
import { fromNow } from '../../platform/database/columns';
import type { Queryable } from '../../platform/database/database';
import { enqueueJob } from '../../platform/jobs/queries';
import { profiles } from '../profiles/schema';

const SWEEP_SIZE = 200;

const columnsOf = (role: Role) => ({
  member: connections[`${role}_id`],
  readSeq: connections[`${role}_read_seq`],
  unread: connections[`${role}_unread`],
  unseenSince: connections[`${role}_unseen_since`],
  emailed: connections[`${role}_emailed`],
});

/**
 * The member has looked, so the next change can bring an email again. Messages that they still have
 * not read keep their own deadline, unless an email already went out for them.
 */
export async function recordSeen(tx: Queryable, member: Member, connectionId: string) {
  const { readSeq, unread, unseenSince, emailed } = columnsOf(member.role);
  const firstUnreadAt = sql`(
    select ${messages.created_at} from ${messages}
    where ${messages.connection_id} = ${connectionId} and ${messages.seq} > ${readSeq}
      and ${messages.sender_id} <> ${member.id} and ${messages.created_at} >= ${unseenSince}
    order by ${messages.seq} limit 1)`;
  await tx
    .update(connections)
    .set({
      [unseenSince.name]: sql`case when ${unread} > 0 and not ${emailed} then ${firstUnreadAt} end`,
      [emailed.name]: false,
    })
    .where(and(eq(connections.id, connectionId), isNotNull(unseenSince)));
}

/** Marks some of the connections that are `due`, and returns them. Processes skip each other's. */
function claim(tx: Queryable, due: SQL | undefined, mark: Partial<ConnectionRow>) {
  const some = tx
    .select({ id: connections.id })
    .from(connections)
    .where(due)
    .limit(SWEEP_SIZE)
    .for('no key update', { skipLocked: true });
  return tx.update(connections).set(mark).where(inArray(connections.id, some)).returning();
}

/** Queues the one email for everything that has waited long enough. */
export async function queueUnseenEmails(tx: Queryable): Promise<void> {
  for (const role of ROLES) {
    const { unseenSince, emailed } = columnsOf(role);
    const due = and(lt(unseenSince, fromNow(-UNSEEN_EMAIL_DELAY_MS)), not(emailed));
    const claimed = await claim(tx, due, { [emailed.name]: true });
    for (const { id } of claimed) await enqueueJob(tx, `mail_unseen_${role}`, id);
  }
}

export const IS_OVERDUE_REQUEST = and(
  eq(connections.status, 'pending'),
  lt(connections.created_at, fromNow(-REQUEST_OVERDUE_MS)),
);

/** Queues each overdue request's one reminder. Those that fall due together share an email. */
export async function queueReminders(tx: Queryable): Promise<void> {
  const due = and(IS_OVERDUE_REQUEST, not(connections.reminded));
  for (const { therapist_id } of await claim(tx, due, { reminded: true })) {
    await enqueueJob(tx, 'mail_reminder', therapist_id);
  }
}

/** The member, if they have still not looked. */
export async function findMemberWithUnseen(tx: Queryable, role: Role, connectionId: string) {
  const { member, emailed } = columnsOf(role);
  const [found] = await tx
    .select({ person: profiles, connection: connections })
    .from(connections)
    .innerJoin(profiles, eq(profiles.id, member))
    .where(and(eq(connections.id, connectionId), emailed));
  return found;
}
