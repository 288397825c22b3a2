import { searchTextSchema, type DirectoryFilters } from '@therapist-finder/contract';
import { useState } from 'react';
import { useDebounce, useDebouncedCallback } from 'use-debounce';

import { withFilter, type Suggestion } from '@/lib/directory/suggestions';
import { chooseRegion, useRegionStore } from '@/stores/region';

import { useDirectory } from './useDirectory';

const TYPING_PAUSE_MS = 120;
/** The last results stay this long under a new search, so that a quick answer doesn't flicker. */
const OLD_RESULTS_MS = 300;

/** Find's search, filters and results. The region is kept on the device, and the rest is not. */
export function useFind() {
  const { region, shouldAsk } = useRegionStore();
  const [chosen, setChosen] = useState<DirectoryFilters>({});
  const [search, setSearch] = useState('');
  const [typed, setTyped] = useState('');
  const setTypedAfterPause = useDebouncedCallback(setTyped, TYPING_PAUSE_MS);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const parsed = searchTextSchema.safeParse(typed);
  const q = parsed.data || undefined;
  const filters = { ...chosen, region };
  const { query, therapists } = useDirectory({ ...filters, q }, parsed.success);
  const isSearching = query.isPlaceholderData && parsed.success;
  const [isSlow] = useDebounce(isSearching, OLD_RESULTS_MS);
  const isNarrowed = Boolean(typed.trim()) || Object.values(chosen).some(Boolean);

  function setFilters({ region: newRegion, ...rest }: DirectoryFilters) {
    if (newRegion !== region) chooseRegion(newRegion);
    setChosen(rest);
  }

  function type(text: string) {
    setSearch(text);
    setTypedAfterPause(text);
  }

  function replaceSearch(text: string) {
    type(text);
    setTypedAfterPause.flush();
  }

  function refresh() {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  return {
    query,
    therapists: !parsed.success ? [] : isSearching && isSlow ? undefined : therapists,
    search,
    setSearch: type,
    q,
    searchProblem: parsed.error?.issues[0]?.message,
    filters,
    setFilters,
    isNarrowed,
    isSearching,
    isRefreshing,
    refresh,
    shouldAskRegion: shouldAsk && !isNarrowed,

    takeSuggestion({ filter, rest }: Suggestion) {
      setFilters(withFilter(filters, filter));
      replaceSearch(rest);
    },

    /** Where the client is goes last, since they would have to say it again. */
    clear() {
      if (!isNarrowed) return region ? chooseRegion() : refresh();
      setChosen({});
      replaceSearch('');
    },
  };
}
