import { winningMoodStamp, type MoodChange, type MoodEntry } from '@therapist-finder/contract';
import { and, eq, gte, isNotNull, lte } from 'drizzle-orm';

import type { Cipher } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { lockDiariesToWrite, nextChangeNumber, readChanges } from '../../platform/sync/changes';
import { moodEntries } from './schema';

type MoodRow = typeof moodEntries.$inferSelect;
type Wording = Pick<MoodRow, 'score' | 'tags' | 'note'>;

/** One person's moods. `tx` acts as that person. */
export function moodsOf(tx: Queryable, cipher: Cipher, user_id: string) {
  const isOwn = eq(moodEntries.user_id, user_id);
  const noteContext = (day: string) => `mood note:${user_id}:${day}`;

  function toChange({ id, day, score, tags, note, updated_at }: MoodRow): MoodChange {
    if (score === null) return { day, deleted: true, updated_at };
    const plainNote = note && cipher.decrypt(note, noteContext(day));
    return { id, user_id, day, score, tags, note: plainNote, updated_at };
  }

  return {
    /** Oldest first. */
    async between(from?: string, to?: string) {
      const rows = await tx
        .select()
        .from(moodEntries)
        .where(
          and(
            isOwn,
            isNotNull(moodEntries.score),
            from ? gte(moodEntries.day, from) : undefined,
            to ? lte(moodEntries.day, to) : undefined,
          ),
        )
        .orderBy(moodEntries.day);
      return rows.map(toChange) as MoodEntry[];
    },

    changes: (cursor?: string) =>
      readChanges(tx, moodEntries, { userId: user_id, cursor }, toChange),

    /** Writes a day unless something newer is there, and returns what then stands. */
    async set(day: string, { score, tags, note }: Wording, stamp?: string): Promise<MoodChange> {
      await lockDiariesToWrite(tx, user_id);
      const [standing] = await tx
        .select()
        .from(moodEntries)
        .where(and(isOwn, eq(moodEntries.day, day)));
      const updated_at = winningMoodStamp(standing?.updated_at, stamp);
      if (!updated_at) return toChange(standing!);

      const columns = {
        score,
        tags,
        note: note && cipher.encrypt(note, noteContext(day)),
        updated_at,
        change_number: await nextChangeNumber(tx, moodEntries, user_id),
      };
      const [written] = await tx
        .insert(moodEntries)
        .values({ user_id, day, ...columns })
        .onConflictDoUpdate({ target: [moodEntries.user_id, moodEntries.day], set: columns })
        .returning();
      return toChange(written!);
    },
  };
}
