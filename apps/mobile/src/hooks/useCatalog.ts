import type { ContentItem } from '@therapist-finder/contract';
import { useStore } from 'zustand';

import type { CollectionName } from '@/constants/collections';
import { unheardFirst } from '@/lib/audio/listening';
import { listMixes, type Mix } from '@/lib/audio/mixes';
import type { Place } from '@/lib/audio/place';
import { findAudio } from '@/lib/audio/saved-selection';
import type { AudioItem } from '@/lib/audio/selection';
import type { CatalogState } from '@/lib/catalog/catalog';
import { collectionOf } from '@/lib/catalog/collections';
import { catalog } from '@/stores/catalog';

import { useListening } from './usePlayback';

export function useCatalog(): CatalogState {
  return useStore(catalog);
}

const useItems = () => useStore(catalog, (state) => state.items) ?? [];

/** Undefined while the catalog loads, and for an item that is no longer published. */
export function useCatalogItem(id: string | null): ContentItem | undefined {
  return useStore(catalog, ({ items }) => items?.find((item) => item.id === id));
}

export function useCollection(collection: CollectionName): ContentItem[] {
  const items = useItems();
  const ids = useListening((state) => (collection === 'favourites' ? state.favouriteIds : null));
  const heardIds = useListening((state) => state.heardIds);
  if (ids) return ids.flatMap((id) => items.find((item) => item.id === id) ?? []);
  return unheardFirst(
    items.filter((item) => collectionOf(item) === collection),
    heardIds,
  );
}

export function useMixes(): Mix[] {
  const own = useListening((state) => state.mixes);
  return listMixes(own, useItems());
}

/** What was last heard and not finished, newest first. */
export function useRecentAudio(): { item: AudioItem; place: Place }[] {
  const items = useItems();
  return useListening((state) => state.recent).flatMap((place) => {
    const item = findAudio(items, place.id);
    return item ? { item, place } : [];
  });
}
