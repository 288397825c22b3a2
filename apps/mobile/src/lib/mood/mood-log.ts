import { stampAfter } from '@therapist-finder/contract';
import { Mutex } from 'async-mutex';
import { desc, eq, isNotNull } from 'drizzle-orm';

import type { DeviceDatabase, Queries } from '../database/device-database';
import { putRows } from '../database/put-rows';
import { mergeMoods, unsentState } from './merge';
import { moodDays, type MoodFields, type MoodRow } from './table';

export interface Mood extends MoodFields {
  score: number;
}

export type LoggedMood = Mood & Pick<MoodRow, 'day' | 'updatedAt' | 'syncState'>;

export const NO_MOOD = { score: null, tags: [], note: '' };

export function findMoodRow(db: Queries, day: string): Promise<MoodRow | undefined> {
  return db.select().from(moodDays).where(eq(moodDays.day, day)).get();
}

/** Newest first. */
export async function listMoods(db: Queries): Promise<LoggedMood[]> {
  const { day, score, tags, note, updatedAt, syncState } = moodDays;
  const rows = await db
    .select({ day, score, tags, note, updatedAt, syncState })
    .from(moodDays)
    .where(isNotNull(moodDays.score))
    .orderBy(desc(moodDays.day));
  return rows as LoggedMood[];
}

export async function putMoodRows(db: Queries, rows: MoodRow[]): Promise<void> {
  await putRows(db, moodDays, moodDays.day, rows);
}

/**
 * Sets a day's one entry, or with null deletes it. Returns the stamp that it was given. With `shown`,
 * which is what the person edited, whatever a sync has changed since then is kept too.
 */
export function logMood(
  db: DeviceDatabase,
  day: string,
  mood: Mood | null,
  shown?: MoodFields,
): Promise<string> {
  return db.transact(async (tx) => {
    const before = await findMoodRow(tx, day);
    const updatedAt = stampAfter(before?.updatedAt, new Date().toISOString());
    const entered = { ...(mood ?? NO_MOOD), updatedAt };
    const fields = before && shown ? mergeMoods(shown, entered, before) : entered;
    const { base = null, unanswered = null } = before ?? {};
    const syncState = unsentState(fields);
    await putMoodRows(tx, [{ ...fields, day, updatedAt, syncState, base, unanswered }]);
    return updatedAt;
  });
}

/** Saves one form's changes in order, each as an edit of the last one saved or shown. */
export function createMoodSaver(db: DeviceDatabase, day: string) {
  const turns = new Mutex();
  let basis: MoodFields = NO_MOOD;
  return {
    /** The form now shows this, in place of what was entered. */
    startFrom: (stored: MoodFields) => void (basis = stored),
    save: (mood: Mood) =>
      turns.runExclusive(async () => {
        const stamp = await logMood(db, day, mood, basis);
        basis = mood;
        return stamp;
      }),
  };
}
