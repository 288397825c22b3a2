import type { ContentItem } from '@therapist-finder/contract';
import { useStore } from 'zustand';

import { downloads } from '@/stores/downloads';

import { useOnline } from './useConditions';

export const useKeptFiles = () => useStore(downloads.state, ({ kept }) => kept);

/** A number is the percentage fetched so far. */
export function useDownload(path: string | null): 'none' | 'done' | 'failed' | number {
  return useStore(downloads.state, ({ kept, requested }) => {
    if (path === null) return 'none';
    return requested[path] ?? (kept[path]?.pinned ? 'done' : 'none');
  });
}

export function useNeedsNetwork(item: ContentItem | null | undefined): boolean {
  const path = item?.audio_url ?? null;
  const isMissing = useStore(downloads.state, ({ kept }) => path !== null && !kept[path]);
  return !useOnline() && isMissing;
}
