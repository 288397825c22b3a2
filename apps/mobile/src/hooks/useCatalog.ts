import type { ContentItem } from '@therapist-finder/contract';
import { useStore } from 'zustand';

import type { CollectionName } from '@/constants/collections';
import { hasAudio, type AudioItem } from '@/lib/audio/layer';
import type { CatalogState } from '@/lib/catalog/catalog';
import { collectionOf } from '@/lib/catalog/collections';
import { catalog } from '@/stores/catalog';
import { listening } from '@/stores/listening';

export function useCatalog(): CatalogState {
  return useStore(catalog);
}

/** Undefined while the catalog loads, and for an item that is no longer published. */
export function useCatalogItem(id: string | null): ContentItem | undefined {
  return useStore(catalog, ({ items }) => items?.find((item) => item.id === id));
}

export function useCollection(collection: CollectionName): ContentItem[] {
  const items = useStore(catalog, (state) => state.items) ?? [];
  const ids = useStore(listening, (state) =>
    collection === 'favourites' ? state.favouriteIds : null,
  );
  if (ids) return ids.flatMap((id) => items.find((item) => item.id === id) ?? []);
  return items.filter((item) => collectionOf(item) === collection);
}

/** What was last heard and not finished, newest first. */
export function useRecentAudio(): { item: AudioItem; position: number }[] {
  const items = (useStore(catalog, (state) => state.items) ?? []).filter(hasAudio);
  return useStore(listening, (state) => state.recent).flatMap(({ id, position }) => {
    const item = items.find((other) => other.id === id);
    return item ? { item, position } : [];
  });
}
