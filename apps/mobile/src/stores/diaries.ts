import { createStore } from 'zustand/vanilla';

import type { AccountService } from '@/lib/account/account';
import { journalReplica } from '@/lib/journal/journal-replica';
import { moodReplica } from '@/lib/mood/mood-replica';
import { hasUnsentRows, syncReplica, type Replica } from '@/lib/sync/replica';
import { startSyncLoop, type SyncLoop } from '@/lib/sync/sync-loop';

interface DiaryState {
  /** Goes up whenever the rows on the device may have changed. */
  revision: number;
  /** The last revision that a sync caused. */
  syncRevision: number;
  /** Why the last sync failed, if it did. */
  failure?: unknown;
}

function createDiary<Change>(replica: Replica<Change>) {
  const state = createStore<DiaryState>(() => ({ revision: 0, syncRevision: 0 }));
  const reviseBySync = () =>
    state.setState(({ revision }) => ({ revision: revision + 1, syncRevision: revision + 1 }));
  const editors = new Set<{ save(): Promise<unknown> }>();
  let loop: SyncLoop | undefined;

  const service: AccountService = {
    start(account) {
      if (account.role !== 'client') return () => {};
      loop = startSyncLoop(
        account,
        () => syncReplica(account, replica, reviseBySync),
        (failure) => state.setState({ failure }),
      );
      return () => {
        loop = undefined;
        state.setState({ failure: undefined });
      };
    },
    async flush() {
      await Promise.all([...editors].map((editor) => editor.save()));
    },
    hasUnsentWork: (db) => hasUnsentRows(db, replica),
  };

  return {
    name: replica.name,
    state,
    service,
    /** Those that are open, which may hold typing that is not saved yet. */
    editors,
    sync: async () => loop?.now(),
    noteWrite() {
      state.setState(({ revision }) => ({ revision: revision + 1 }));
      loop?.soon();
    },
  };
}

/** The mood log or the journal: private, written on the device first, and synced. */
export type Diary = ReturnType<typeof createDiary>;

export const moodDiary = createDiary(moodReplica);
export const journalDiary = createDiary(journalReplica);
