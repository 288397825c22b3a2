import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import type { DirectoryFilters, RouteReply, Therapist } from '@therapist-finder/contract';

import { SHORTEST_HINT } from '@/lib/directory/suggestions';

import { useAccount } from './useAccount';
import { SHORTLIST } from './useShortlist';

const DIRECTORY = 'directory';

export function useDirectory(filters: DirectoryFilters, enabled = true) {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: [DIRECTORY, filters],
    queryFn: ({ pageParam }) => api.listTherapists({ query: { ...filters, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    // Coming back to the tab looks again.
    enabled: useIsFocused() && enabled,
  });
  return { query, therapists: query.data?.pages.flatMap((page) => page.items) };
}

/** Towns that begin with the text. They are only hints, so a failure shows as none. */
export function useTowns(q: string): string[] {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ['towns', q],
    queryFn: () => api.listTowns({ query: { q } }),
    enabled: q.length >= SHORTEST_HINT,
  });
  return data?.items ?? [];
}

/** Starts from the directory's copy, so a profile opens at once and also offline. */
export function useTherapist(id: string) {
  const { api } = useAccount();
  const cache = useQueryClient();
  return useQuery({
    queryKey: ['therapist', id],
    queryFn: () => api.getTherapist({ params: { id } }),
    enabled: useIsFocused(),
    initialData: () =>
      cache
        .getQueriesData<InfiniteData<RouteReply<'listTherapists'>>>({ queryKey: [DIRECTORY] })
        .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
        .concat(cache.getQueryData<Therapist[]>(SHORTLIST) ?? [])
        .find((therapist) => therapist.id === id),
  });
}
