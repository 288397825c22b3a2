import type { Role } from '@therapist-finder/contract';
import { eq, or } from 'drizzle-orm';

import { lockNames, type Queryable } from '../../platform/database/database';
import { notFound } from '../../platform/http/refusals';
import { connections, type ConnectionRow } from './schema';

export interface Member {
  id: string;
  role: Role;
}

export type Members = Pick<ConnectionRow, 'client_id' | 'therapist_id'>;

export const peerOf = ({ client_id, therapist_id }: Members, userId: string) =>
  userId === client_id ? therapist_id : client_id;

export const involving = (userId: string) =>
  or(eq(connections.client_id, userId), eq(connections.therapist_id, userId));

/** Keeps a request from slipping past a block, suspension or deletion that is under way. */
export const lockPeople = (tx: Queryable, ...userIds: string[]) =>
  lockNames(tx, ...userIds.map((id) => `person ${id}`));

export function requireConnection<Row>([row]: Row[]): Row {
  if (!row) throw notFound('conversation');
  return row;
}

const byId = (tx: Queryable, id: string) =>
  tx.select().from(connections).where(eq(connections.id, id));

/** Call it inside `asUser`, where row-level security makes someone else's connection not found. */
export async function findConnection(tx: Queryable, id: string): Promise<ConnectionRow> {
  return requireConnection(await byId(tx, id));
}

/** The same, held against every other change and message until the transaction ends. */
export async function lockConnection(tx: Queryable, id: string): Promise<ConnectionRow> {
  return requireConnection(await byId(tx, id).for('no key update'));
}
