import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { starterItemSchema } from '@therapist-finder/contract';
import * as z from 'zod';

import type { Database } from '../../platform/database/database';
import { STARTER_URL } from './media';
import { contentItems, starterItemsLoaded } from './schema';

const catalogSchema = z.object({ version: z.literal(1), items: z.array(starterItemSchema) });

/** Adds the items that this database has never had. What the operator did to the others stands. */
export async function loadStarterCatalog(db: Database, folder: string): Promise<void> {
  const text = await readFile(join(folder, 'catalog.json'), 'utf8');
  const rows = catalogSchema
    .parse(JSON.parse(text))
    .items.map(({ audio_file, cover_file, ...item }, index) => ({
      ...item,
      audio_url: audio_file && STARTER_URL + audio_file,
      cover_url: STARTER_URL + cover_file,
      published: true,
      position: index + 1,
    }));

  await db.transaction(async (tx) => {
    const marked = await tx
      .insert(starterItemsLoaded)
      .values(rows.map(({ id }) => ({ id })))
      .onConflictDoNothing()
      .returning();
    const fresh = rows.filter((row) => marked.some(({ id }) => id === row.id));
    if (fresh.length > 0) await tx.insert(contentItems).values(fresh).onConflictDoNothing();
  });
}
