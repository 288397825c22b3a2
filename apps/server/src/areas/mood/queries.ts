import {
  winningMoodStamp,
  type MoodChange,
  type MoodEntry,
  type MoodStamps,
} from '@therapist-finder/contract';
import { and, eq, gte, isNotNull, lte } from 'drizzle-orm';

import type { Cipher } from '../../platform/cipher';
import type { Queryable } from '../../platform/database/database';
import { lockDiariesToWrite, nextChangeNumber, readChanges } from '../diaries/changes';
import { moodEntries } from './schema';

type MoodRow = typeof moodEntries.$inferSelect;
type Rating = Pick<MoodEntry, 'score' | 'tags'>;
type Mood = Rating & Pick<MoodEntry, 'note'>;

/** Ratings are padded to this length, so that the length of one does not give its tags away. */
const RATING_LENGTH = 128;

/** One person's moods. `tx` acts as that person. */
export function createMoodLog(tx: Queryable, cipher: Cipher, user_id: string) {
  const isOwn = eq(moodEntries.user_id, user_id);
  const contextOf = (column: 'rating' | 'note', day: string) => `mood ${column}:${user_id}:${day}`;

  function toChange({ id, day, rating, note, updated_at }: MoodRow): MoodChange {
    if (rating === null) return { day, deleted: true, updated_at };
    const { score, tags } = JSON.parse(cipher.decrypt(rating, contextOf('rating', day))) as Rating;
    const plainNote = note && cipher.decrypt(note, contextOf('note', day));
    return { id, user_id, day, score, tags, note: plainNote, updated_at };
  }

  function encrypt(day: string, { score, tags, note }: Mood) {
    const rating = JSON.stringify({ score, tags }).padEnd(RATING_LENGTH);
    return {
      rating: cipher.encrypt(rating, contextOf('rating', day)),
      note: note && cipher.encrypt(note, contextOf('note', day)),
    };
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
            isNotNull(moodEntries.rating),
            from ? gte(moodEntries.day, from) : undefined,
            to ? lte(moodEntries.day, to) : undefined,
          ),
        )
        .orderBy(moodEntries.day);
      return rows.map(toChange) as MoodEntry[];
    },

    changes: (cursor?: string) =>
      readChanges(tx, moodEntries, { userId: user_id, cursor }, toChange),

    /** Writes a day, or deletes it given null, unless what is there outranks it. Returns what is stored. */
    async set(day: string, mood: Mood | null, stamps: MoodStamps): Promise<MoodChange> {
      await lockDiariesToWrite(tx, user_id);
      const [stored] = await tx
        .select()
        .from(moodEntries)
        .where(and(isOwn, eq(moodEntries.day, day)));
      const updated_at = winningMoodStamp(stored?.updated_at, stamps);
      if (!updated_at) return toChange(stored!);

      const columns = {
        ...(mood ? encrypt(day, mood) : { rating: null, note: null }),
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
