import { randomUUID } from 'node:crypto';

import {
  canTransition,
  closedBy,
  isOpen,
  Refusal,
  type ConnectionStatus,
  type RouteRequest,
} from '@therapist-finder/contract';
import { and, eq, inArray, isNull, notExists, sql } from 'drizzle-orm';

import { recordSeen } from '../alerts/queries';
import { deleted, suspended } from '../auth/sessions';
import type { Caller } from '../../platform/caller';
import type { Cipher } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { notFound } from '../../platform/http/refusals';
import { enqueueJob } from '../../platform/jobs/queries';
import { therapistDetailColumns } from '../profiles/queries';
import { profiles, therapistProfiles } from '../profiles/schema';
import { hasBlocked } from '../safety/queries';
import { involving, lockPeople, type Member } from './members';
import { encryptText } from './private-text';
import { connections, type ConnectionRow } from './schema';

export const IS_OPEN = inArray(connections.status, ['pending', 'active']);

async function readAccountState(tx: Queryable, id: string) {
  const { verification, listed, accepting } = therapistDetailColumns;
  const [person] = await tx
    .select({
      suspendedAt: profiles.suspended_at,
      therapist: { verification, listed, accepting },
    })
    .from(profiles)
    .leftJoin(therapistProfiles, eq(therapistProfiles.user_id, profiles.id))
    .where(eq(profiles.id, id));
  return person;
}

async function checkMayAsk(tx: Queryable, clientId: string, therapistId: string): Promise<void> {
  const client = await readAccountState(tx, clientId);
  if (!client) throw deleted();
  if (client.suspendedAt) throw suspended();

  const { therapist } = (await readAccountState(tx, therapistId)) ?? {};
  if (!therapist?.listed) throw notFound('therapist');

  const [open] = await tx
    .select({ status: connections.status })
    .from(connections)
    .where(and(eq(connections.client_id, clientId), IS_OPEN));
  if (open?.status === 'active')
    throw new Refusal('already_connected', 'You’re already connected.');
  if (open) throw new Refusal('request_pending', 'You already have a request pending.');

  if (await hasBlocked(tx, clientId, therapistId)) {
    throw new Refusal('not_accepting', 'You blocked this therapist. Unblock them to ask again.');
  }
  // A block reads exactly like a full list, so that nobody learns they have been blocked.
  if (!therapist.accepting || (await hasBlocked(tx, therapistId, clientId))) {
    throw new Refusal('not_accepting', 'This therapist is not taking new clients.');
  }
}

/** Returns the new connection's id. */
export async function requestConnection(
  tx: Queryable,
  cipher: Cipher,
  client: Caller,
  { therapist_id, request_message, region }: RouteRequest<'requestConnection'>['body'],
): Promise<string> {
  await lockPeople(tx, client.id, therapist_id);
  await checkMayAsk(tx, client.id, therapist_id);
  const id = randomUUID();
  await tx.insert(connections).values({
    id,
    client_id: client.id,
    therapist_id,
    request_message: encryptText(cipher, id, 'request_message', request_message),
    region: encryptText(cipher, id, 'region', region),
  });
  return id;
}

const LATER = sql`later_than(${connections.updated_at})`;

function refusalOf({ status }: ConnectionRow, to: ConnectionStatus): Refusal {
  const message =
    isOpen({ status }) && status !== to
      ? `This connection is ${status}, and you cannot make it ${to}.`
      : `This connection is already ${status}.`;
  return new Refusal('wrong_state', message);
}

/** The caller decided on a status that has since changed, and might now decide otherwise. */
function outOfDate({ status }: ConnectionRow): Refusal {
  const message =
    status === 'active'
      ? 'This request has already been accepted.'
      : `This connection is ${status}, so nothing was changed.`;
  return new Refusal('wrong_state', message);
}

/** `connection` must be locked, and `words` already encrypted. */
export async function changeStatus(
  tx: Queryable,
  caller: Member,
  connection: ConnectionRow,
  status: ConnectionStatus,
  words?: Pick<ConnectionRow, 'note' | 'referral'>,
): Promise<void> {
  if (status === 'active' && caller.role === 'therapist') {
    const { therapist } = (await readAccountState(tx, caller.id)) ?? {};
    if (therapist?.verification !== 'verified') {
      throw new Refusal('not_verified', 'You can accept requests once your profile is verified.');
    }
  }
  if (!canTransition(connection.status, status, caller.role)) throw refusalOf(connection, status);

  await tx
    .update(connections)
    .set({
      status,
      updated_at: LATER,
      ...words,
      note_unseen: connection.status === 'active' && Boolean(words?.note ?? words?.referral),
      ...(status === 'active' && { accepted_at: LATER }),
      ...(status === 'ended' && { ended_by: caller.role }),
    })
    .where(eq(connections.id, connection.id));
  await recordSeen(tx, caller, connection.id);
}

/** A change that a member asked for. `connection` must be locked. */
export async function applyChange(
  tx: Queryable,
  cipher: Cipher,
  caller: Member,
  connection: ConnectionRow,
  { status, from, note, referral }: RouteRequest<'changeConnection'>['body'],
): Promise<void> {
  if (from && from !== connection.status) throw outOfDate(connection);
  await changeStatus(tx, caller, connection, status, {
    note: encryptText(cipher, connection.id, 'note', note),
    referral: encryptText(cipher, connection.id, 'referral', referral),
  });
}

/** `connection` must be locked. Returns whether that cleared a closing note's mark. */
export async function markSeen(tx: Queryable, caller: Member, connection: ConnectionRow) {
  await recordSeen(tx, caller, connection.id);
  if (!connection.note_unseen || closedBy(connection) === caller.role) return false;
  await tx.update(connections).set({ note_unseen: false }).where(eq(connections.id, connection.id));
  return true;
}

/** For a suspension or a deletion, as the owner. The peers are told once it commits. */
export async function endConnectionsOf(tx: Queryable, userId: string): Promise<void> {
  await lockPeople(tx, userId);
  await tx.execute(sql`select end_connections(${userId}, '{pending,active}')`);
  await enqueueJob(tx, 'announce_person', userId);
}

/** Call it as the owner, just before deleting the person's profile in the same transaction. */
export async function leaveConnections(tx: Queryable, userId: string): Promise<void> {
  await endConnectionsOf(tx, userId);
  const asClient = eq(connections.client_id, userId);
  await tx.update(connections).set({ region: null }).where(asClient);
  // A request that was never accepted, and its answer, are not part of any conversation.
  const neverAccepted = isNull(connections.accepted_at);
  await tx.update(connections).set({ request_message: null }).where(and(asClient, neverAccepted));
  await tx
    .update(connections)
    .set({ note: null, referral: null })
    .where(and(involving(userId), neverAccepted));

  const peerId = sql`case when ${connections.client_id} = ${userId}
    then ${connections.therapist_id} else ${connections.client_id} end`;
  const peer = tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, peerId));
  await tx.delete(connections).where(and(involving(userId), notExists(peer)));
}
