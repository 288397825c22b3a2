import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import type { DirectoryFilters, RouteReply } from '@therapist-finder/contract';

import { useAccount } from './useAccount';

const DIRECTORY = 'directory';

export function useDirectory(filters: DirectoryFilters) {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: [DIRECTORY, filters],
    queryFn: ({ pageParam }) => api.listTherapists({ query: { ...filters, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    // Coming back to the tab looks again.
    enabled: useIsFocused(),
  });
  return { query, therapists: query.data?.pages.flatMap((page) => page.items) };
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
        .find((therapist) => therapist.id === id),
  });
}
