import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { starterItemSchema, type StarterItem } from '@therapist-finder/contract';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import type { Database, Queryable } from '../../platform/database/database';
import { STARTER_URL } from './media';
import { contentItems, starterItemsLoaded, type ColumnDigests } from './schema';

const catalogSchema = z.object({ version: z.literal(1), items: z.array(starterItemSchema) });

/** The first 12 hex digits of SHA-256. Stored digests were made this way, so it never changes. */
function digestOf(value: unknown): string | undefined {
  if (value === null) return undefined;
  // The database returns an object's keys in an order of its own.
  const text = JSON.stringify(typeof value === 'object' ? Object.entries(value).sort() : value);
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}

function toStarter({ id, kind, audio_file, cover_file, ...rest }: StarterItem, index: number) {
  const refreshed = { ...rest, position: index + 1 };
  const digests: ColumnDigests = Object.fromEntries(
    Object.entries(refreshed)
      .map(([column, value]) => [column, digestOf(value)])
      .filter(([, digest]) => digest),
  );
  const audio_url = audio_file && STARTER_URL + audio_file;
  const row = { ...refreshed, id, kind, audio_url, cover_url: STARTER_URL + cover_file };
  return { row, refreshed, digests };
}

type Starter = ReturnType<typeof toStarter>;

/** Updates the columns that still hold what an earlier release put there. */
async function refresh(tx: Queryable, { row, refreshed, digests }: Starter, loaded: ColumnDigests) {
  await tx.update(starterItemsLoaded).set({ digests }).where(eq(starterItemsLoaded.id, row.id));

  const isItem = eq(contentItems.id, row.id);
  const [stored] = await tx.select().from(contentItems).where(isItem).for('update');
  // With a recording of the operator's own, our length and words don't describe it.
  if (stored?.audio_url !== row.audio_url) return;
  const unedited = Object.entries(refreshed).filter(
    ([column]) => digestOf(stored[column as keyof typeof refreshed]) === loaded[column],
  );
  if (unedited.length > 0) {
    await tx.update(contentItems).set(Object.fromEntries(unedited)).where(isItem);
  }
}

/**
 * Adds the items that this database has never had, and brings the others up to date. Whatever the
 * operator edited, replaced, unpublished or deleted stays so.
 */
export async function loadStarterCatalog(db: Database, folder: string): Promise<void> {
  const text = await readFile(join(folder, 'catalog.json'), 'utf8');
  const starters = catalogSchema.parse(JSON.parse(text)).items.map(toStarter);

  await db.transaction(async (tx) => {
    const marked = await tx
      .insert(starterItemsLoaded)
      .values(starters.map(({ row, digests }) => ({ id: row.id, digests })))
      .onConflictDoNothing()
      .returning();
    const fresh = starters
      .filter(({ row }) => marked.some(({ id }) => id === row.id))
      .map(({ row }) => ({ ...row, published: true }));
    if (fresh.length > 0) await tx.insert(contentItems).values(fresh).onConflictDoNothing();

    // Locked, so that processes that start together run one at a time.
    const loaded = await tx
      .select()
      .from(starterItemsLoaded)
      .orderBy(starterItemsLoaded.id)
      .for('update');
    for (const { id, digests } of loaded) {
      const starter = starters.find(({ row }) => row.id === id);
      if (starter && !isDeepStrictEqual(starter.digests, digests)) {
        await refresh(tx, starter, digests);
      }
    }
  });
}
