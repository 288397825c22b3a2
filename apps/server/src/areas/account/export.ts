import type { Connection, DataExport } from '@therapist-finder/contract';
import { eq, inArray } from 'drizzle-orm';

import type { Caller } from '../../platform/caller';
import { messages } from '../chat/schema';
import { decryptMessage } from '../chat/stored-message';
import type { Cipher } from '../../platform/cipher';
import { involving } from '../connections/members';
import { connections } from '../connections/schema';
import { viewConnections } from '../connections/views';
import type { Queryable } from '../../platform/database/database';
import { journalOf } from '../journal/queries';
import { moodsOf } from '../mood/queries';
import { readProfile } from '../profiles/queries';
import { photos } from '../profiles/schema';
import { readBlocks } from '../safety/queries';
import { reasonContext } from '../safety/report-reason';
import { reports } from '../safety/schema';
import type { Store } from '../../platform/store/store';

async function allConnections(tx: Queryable, cipher: Cipher, caller: Caller) {
  const all: Connection[] = [];
  let cursor: string | undefined;
  do {
    const page = await viewConnections(tx, cipher, caller, cursor);
    all.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return all;
}

async function allMessages(tx: Queryable, cipher: Cipher, caller: Caller) {
  const threads = tx.select({ id: connections.id }).from(connections).where(involving(caller.id));
  const rows = await tx
    .select()
    .from(messages)
    .where(inArray(messages.connection_id, threads))
    .orderBy(messages.connection_id, messages.seq);
  return rows.map((row) => decryptMessage(cipher, row));
}

async function allReports(tx: Queryable, cipher: Cipher, caller: Caller) {
  const rows = await tx
    .select()
    .from(reports)
    .where(eq(reports.reporter_id, caller.id))
    .orderBy(reports.created_at);
  return rows.map(({ id, reason, created_at }) => ({
    reason: cipher.decrypt(reason, reasonContext(id)),
    created_at,
  }));
}

export async function exportAccount({ db, cipher }: Store, caller: Caller): Promise<DataExport> {
  const [photo] = await db.owner.select().from(photos).where(eq(photos.user_id, caller.id));
  return {
    format: 1,
    exported_at: new Date().toISOString(),
    profile: await readProfile(db.owner, caller.id),
    photo: photo ? `data:image/jpeg;base64,${photo.jpeg.toString('base64')}` : null,
    reports: await allReports(db.owner, cipher, caller),
    ...(await db.asUser(caller.id, async (tx) => ({
      connections: await allConnections(tx, cipher, caller),
      messages: await allMessages(tx, cipher, caller),
      blocks: await readBlocks(tx, caller.id),
      mood: await moodsOf(tx, cipher, caller.id).between(),
      journal: await journalOf(tx, cipher, caller.id).all(),
    }))),
  };
}
