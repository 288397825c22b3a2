import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { openDraft } from '@/lib/journal/draft';
import { journalDiary } from '@/stores/diaries';

import { useAccount } from './useAccount';

/** Opens an entry, or a new one, for as long as the screen lasts. A later `id` is ignored. */
export function useJournalDraft(id: string | undefined) {
  const { db } = useAccount();
  const [draft] = useState(() =>
    openDraft({ db, id, newId: randomUUID, onWrite: journalDiary.noteWrite }),
  );

  useEffect(() => {
    journalDiary.editors.add(draft);
    const stopFollowing = journalDiary.state.subscribe((now, before) => {
      if (now.syncRevision !== before.syncRevision) void draft.refresh();
    });
    void draft.refresh();
    if (draft.state.getState().phase === 'loading') void journalDiary.sync();
    return () => {
      stopFollowing();
      journalDiary.editors.delete(draft);
      void draft.save().then(journalDiary.sync);
    };
  }, [draft]);

  return { draft, ...useStore(draft.state) };
}
