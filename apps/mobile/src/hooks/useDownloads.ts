import type { ContentItem } from '@therapist-finder/contract';
import { useStore } from 'zustand';

import { isServerOutOfReach } from '@/lib/catalog/catalog';
import { statusOf, type DownloadStatus } from '@/lib/downloads/downloads-state';
import { catalog } from '@/stores/catalog';
import { downloads } from '@/stores/downloads';

import { useOnline } from './useConditions';

export const useKeptFiles = () => useStore(downloads.state, ({ kept }) => kept);

export const useDownloadRequests = () => useStore(downloads.state, ({ requests }) => requests);

/** Of an item, or of a mix's sounds together. */
export function useDownload(ids: string[]): DownloadStatus {
  return useStore(downloads.state, (state) => statusOf(state, ids));
}

export function useCanReachServer(): boolean {
  const isOutOfReach = useStore(catalog, isServerOutOfReach);
  return useOnline() && !isOutOfReach;
}

/** Whether any of these recordings is neither on the device nor within reach. */
export function useNeedsNetwork(...items: (ContentItem | null | undefined)[]): boolean {
  const isMissing = useStore(downloads.state, ({ kept }) =>
    items.some((item) => item?.audio_url && !kept[item.id]),
  );
  return !useCanReachServer() && isMissing;
}
