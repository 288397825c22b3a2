import type { MoodChange } from '@therapist-finder/contract';
import { and, eq, sql } from 'drizzle-orm';

import type { Queries } from '../database/device-database';
import { replacing } from '../sync/replacing';
import type { Replica } from '../sync/replica';
import { findMoodRow, NO_MOOD } from './mood-log';
import { moodDays, type MoodRow } from './table';

function toRow(change: MoodChange): MoodRow {
  const { score, tags, note } = 'deleted' in change ? NO_MOOD : change;
  const { day, updated_at: updatedAt } = change;
  return { day, score, tags, note: note ?? '', updatedAt, syncState: 'synced' };
}

/** The newest wins, and the server's version wins a tie. */
async function adoptUnlessOlder(db: Queries, changes: MoodChange[]) {
  await db
    .insert(moodDays)
    .values(changes.map(toRow))
    .onConflictDoUpdate({
      ...replacing(moodDays, moodDays.day),
      setWhere: sql`excluded.updated_at >= ${moodDays.updatedAt}`,
    });
}

export const moodReplica: Replica<MoodChange> = {
  name: 'mood',
  table: moodDays,
  key: moodDays.day,
  fetchChanges: (api, query) => api.listMoodChanges({ query }),
  absorb: (tx, { items }) => adoptUnlessOlder(tx, items),

  async send({ api, db }, day) {
    const row = await findMoodRow(db, day);
    if (row?.syncState !== 'pending') return;
    const { score, tags, note, updatedAt: updated_at } = row;
    if (score !== null) {
      const body = { score, tags, note, updated_at };
      return adoptUnlessOlder(db, [await api.putMood({ params: { day }, body })]);
    }
    await api.deleteMood({ params: { day }, query: { updated_at } });
    await db
      .update(moodDays)
      .set({ syncState: 'synced' })
      .where(and(eq(moodDays.day, day), eq(moodDays.updatedAt, updated_at)));
  },
};
