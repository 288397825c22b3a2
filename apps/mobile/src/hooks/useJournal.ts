import { useCallback, useEffect, useState } from 'react';

import type { Queries } from '@/lib/database/device-database';
import { listEntries, prepareForSearch } from '@/lib/journal/entries';
import { journalDiary } from '@/stores/diaries';

import { useAccount } from './useAccount';
import { useDiaryRead } from './useDiary';

const FIRST_PAGE = 40;

/** The entries that match `search`, newest first, read as far as the list has been scrolled. */
export function useJournal(search: string) {
  const [reach, setReach] = useState({ search, limit: FIRST_PAGE });
  const limit = reach.search === search ? reach.limit : FIRST_PAGE;
  const read = useCallback((db: Queries) => listEntries(db, search, limit), [search, limit]);
  const { data: entries, ...status } = useDiaryRead(journalDiary, read);

  const { db } = useAccount();
  const { isLoading } = status;
  useEffect(() => {
    // Should it fail, the first search is only slower.
    if (!isLoading) prepareForSearch(db).catch(() => undefined);
  }, [db, isLoading]);

  function loadMore() {
    if (entries?.length === limit) setReach({ search, limit: limit * 2 });
  }

  return { entries, loadMore, ...status };
}
