import {
  foldForSearch,
  MUSIC_CATEGORY,
  type ContentItem,
  type ContentKind,
} from '@therapist-finder/contract';
import { asc, desc, eq } from 'drizzle-orm';

import type { Queryable } from '../../platform/database/database';
import type { Media } from './media';
import { contentItems } from './schema';

const KIND_NAMES: Record<ContentKind, string> = {
  meditation: 'Meditation',
  breathing: 'Breathing',
  exercise: 'Exercise',
  sleep_sound: 'Sound',
  story: 'Story',
};

function categoryOf(kind: ContentKind, typed: string | null): string {
  const category = typed?.trim() || KIND_NAMES[kind];
  return foldForSearch(category) === foldForSearch(MUSIC_CATEGORY) ? MUSIC_CATEGORY : category;
}

/** Read afresh each time, since operators edit the table directly. */
export async function listPublished(db: Queryable, media: Media): Promise<ContentItem[]> {
  const rows = await db
    .select()
    .from(contentItems)
    .where(eq(contentItems.published, true))
    .orderBy(asc(contentItems.position), desc(contentItems.created_at), asc(contentItems.title));

  const sounds = rows.filter(({ kind }) => kind === 'sleep_sound');

  return Promise.all(
    rows.map(async ({ position, created_at, ...row }) => {
      const category = categoryOf(row.kind, row.category);
      return {
        ...row,
        category,
        loop: row.loop ?? (row.kind === 'sleep_sound' && category !== MUSIC_CATEGORY),
        suggested_sound_id: sounds.find(({ id }) => id === row.suggested_sound_id)?.id ?? null,
        steps: row.steps?.filter(Boolean) ?? null,
        audio_url: row.audio_url && (await media.addressOf(row.audio_url)),
        cover_url: row.cover_url && (await media.addressOf(row.cover_url)),
      };
    }),
  );
}
