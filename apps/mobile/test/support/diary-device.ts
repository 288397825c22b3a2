import { randomUUID } from 'node:crypto';

import { openDraft } from '@/lib/journal/draft';
import { findEntryRow, listEntries } from '@/lib/journal/entries';
import { journalReplica } from '@/lib/journal/journal-replica';
import { moodReplica } from '@/lib/mood/mood-replica';
import { hasUnsentRows, syncReplica } from '@/lib/sync/replica';

import { memoryDatabase } from './memory-sql';

/** One of a person's devices, with a mood log and a journal that sync only when told to. */
export async function diaryDevice({ api, network }) {
  const db = await memoryDatabase();

  async function open(id?: string) {
    const draft = openDraft({ db, id, newId: randomUUID, onWrite() {} });
    await draft.refresh();
    return draft;
  }

  async function entries() {
    const summaries = await listEntries(db, '', 1000);
    const rows = await Promise.all(summaries.map(({ id }) => findEntryRow(db, id)));
    return rows
      .map(({ id, title, body, recovered }) => ({ id, title, body, recovered }))
      .sort((a, b) => a.id.localeCompare(b.id));
  }

  return {
    db,
    network,
    open,
    entries,
    bodies: async () => (await entries()).map(({ body }) => body).sort(),
    syncJournal: () => syncReplica({ api, db }, journalReplica),
    syncMoods: () => syncReplica({ api, db }, moodReplica),
    hasUnsentEntries: () => hasUnsentRows(db, journalReplica),
    async write(body: string, id?: string) {
      const draft = await open(id);
      draft.edit({ body });
      await draft.save();
      return (await entries()).find((entry) => entry.body === body)?.id;
    },
    remove: async (id: string) => (await open(id)).remove(),
  };
}

export async function twoDevices(server) {
  const person = server.addClient();
  const phone = await diaryDevice(person);
  const tablet = await diaryDevice(server.anotherDevice(person));
  return { person, phone, tablet };
}
