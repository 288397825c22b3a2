import { moodWriteSchema, stampAfter } from '@therapist-finder/contract';
import { desc, eq, isNotNull } from 'drizzle-orm';

import type { DeviceDatabase, Queries } from '../database/device-database';
import { replacing } from '../sync/replacing';
import { moodDays, type MoodRow } from './table';

export interface Mood {
  score: number;
  tags: string[];
  note: string;
}

export type LoggedMood = Mood & Pick<MoodRow, 'day' | 'updatedAt' | 'syncState'>;

export const NO_MOOD = { score: null, tags: [], note: '' };

export async function findMoodRow(db: Queries, day: string): Promise<MoodRow | undefined> {
  const [row] = await db.select().from(moodDays).where(eq(moodDays.day, day));
  return row;
}

/** Newest first. */
export async function listMoods(db: Queries): Promise<LoggedMood[]> {
  const rows = await db
    .select()
    .from(moodDays)
    .where(isNotNull(moodDays.score))
    .orderBy(desc(moodDays.day));
  return rows as LoggedMood[];
}

/** Sets a day's one entry, or with null deletes it. Returns the stamp that it was given. */
export function logMood(db: DeviceDatabase, day: string, mood: Mood | null): Promise<string> {
  return db.transact(async (tx) => {
    const before = await findMoodRow(tx, day);
    const { score, tags, note } = mood ?? NO_MOOD;
    const updatedAt = stampAfter(before?.updatedAt, new Date().toISOString());
    const syncState = !mood || moodWriteSchema.safeParse(mood).success ? 'pending' : 'held';
    await tx
      .insert(moodDays)
      .values({ day, score, tags, note, updatedAt, syncState })
      .onConflictDoUpdate(replacing(moodDays, moodDays.day));
    return updatedAt;
  });
}
