import { BEGINNING_OF_TIME, stampAfter, type MoodChange } from '@therapist-finder/contract';
import { eq, inArray } from 'drizzle-orm';

import type { Api } from '../api/api';
import { isRowRefusal, type Replica, type SyncContext } from '../sync/replica';
import { isSameMood, mergeMoods, unsentState } from './merge';
import { findMoodRow, NO_MOOD, putMoodRows } from './mood-log';
import { moodDays, type MoodRow, type MoodVersion } from './table';

function toVersion(change: MoodChange): MoodVersion {
  const { score, tags, note } = 'deleted' in change ? NO_MOOD : change;
  return { score, tags, note: note ?? '', updatedAt: change.updated_at };
}

function syncedRow(day: string, version: MoodVersion): MoodRow {
  return { day, ...version, syncState: 'synced', base: version, unanswered: null };
}

/** A row with unsent changes, once the server turns out to hold `theirs`. */
function rebase(row: MoodRow, theirs: MoodVersion): MoodRow {
  const { base } = row;
  // An unedited row is unsent only after a restore, when `theirs` may not have grown from it.
  const common = base && row.updatedAt !== base.updatedAt ? base : NO_MOOD;
  const { score, tags, note } =
    base && theirs.updatedAt <= base.updatedAt ? row : mergeMoods(common, row, theirs);
  const merged = { score, tags, note };
  if (isSameMood(merged, theirs)) return syncedRow(row.day, theirs);
  const updatedAt = stampAfter(theirs.updatedAt, row.updatedAt);
  return { ...row, ...merged, updatedAt, syncState: unsentState(merged), base: theirs };
}

/** Resolves to what stands on the server afterwards. */
async function request(api: Api, { day, base }: MoodRow, version: MoodVersion) {
  const { score, tags, note, updatedAt: updated_at } = version;
  const stamps = { updated_at, base_updated_at: base?.updatedAt ?? BEGINNING_OF_TIME };
  if (score !== null) {
    return toVersion(
      await api.putMood({ params: { day }, body: { score, tags, note, ...stamps } }),
    );
  }
  await api.deleteMood({ params: { day }, query: stamps });
  const [survivor] = (await api.listMoods({ query: { from: day, to: day } })).items;
  // The deletion that stands may be another device's, so its stamp is left for the next fetch.
  return survivor ? toVersion(survivor) : { ...NO_MOOD, updatedAt: stamps.base_updated_at };
}

/** Resolves to whether the version stands. */
async function sendVersion({ api, db }: SyncContext, sent: MoodRow, version: MoodVersion) {
  const standing = await request(api, sent, version).catch(async (error: unknown) => {
    if (isRowRefusal(error)) {
      await db.update(moodDays).set({ unanswered: null }).where(eq(moodDays.day, sent.day));
    }
    throw error;
  });
  const stands = isSameMood(standing, version);
  await db.transact(async (tx) => {
    const row = (await findMoodRow(tx, sent.day))!;
    const base = stands ? standing : row.base;
    await putMoodRows(tx, [rebase({ ...row, base, unanswered: null }, standing)]);
  });
  return stands;
}

export const moodReplica: Replica<MoodChange> = {
  name: 'mood',
  table: moodDays,
  key: moodDays.day,
  fetchChanges: (api, query) => api.listMoodChanges({ query }),

  async absorb(tx, { items }) {
    const days = items.map(({ day }) => day);
    const rows = await tx.select().from(moodDays).where(inArray(moodDays.day, days));
    const unsent = new Map(
      rows.filter((row) => row.syncState !== 'synced').map((row) => [row.day, row]),
    );
    await putMoodRows(
      tx,
      items.map((change) => {
        const row = unsent.get(change.day);
        if (!row) return syncedRow(change.day, toVersion(change));
        // The change may be this device's own write. Repeating that is answered with what stands.
        return row.unanswered ? row : rebase(row, toVersion(change));
      }),
    );
  },

  async send(context, day) {
    const earlier = await findMoodRow(context.db, day);
    if (earlier?.unanswered) await sendVersion(context, earlier, earlier.unanswered);

    for (;;) {
      const row = await context.db.transact(async (tx) => {
        const latest = await findMoodRow(tx, day);
        if (latest?.syncState !== 'pending') return undefined;
        const { score, tags, note, updatedAt } = latest;
        const sending = { ...latest, unanswered: { score, tags, note, updatedAt } };
        await putMoodRows(tx, [sending]);
        return sending;
      });
      if (!row || (await sendVersion(context, row, row.unanswered))) return;
    }
  },
};
