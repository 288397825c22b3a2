import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { findEntries } from '@/lib/chat/search';
import { chat } from '@/stores/chat';
import { readConversation } from '@/stores/conversation';

/** Searches what the device has at once, and again when the rest has been fetched. */
export function useConversationSearch(id: string, words: string[]) {
  const fetched = useQuery({
    queryKey: ['history', id],
    queryFn: async () => ((await chat().fetchHistory(id)) ? Date.now() : 0),
    gcTime: 0,
  });
  const index = useQuery({
    queryKey: ['search index', id, fetched.data ?? 0],
    queryFn: () => readConversation(id),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return {
    results: index.data && words.length > 0 ? findEntries(index.data, words) : undefined,
    isLoading: fetched.isPending || index.isPending || index.isPlaceholderData,
    /** Why some messages could not be searched. */
    error: fetched.error ?? index.error,
    retry: () => void Promise.all([fetched.refetch(), index.refetch()]),
  };
}
