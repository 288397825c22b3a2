import type { ContentItem } from '@therapist-finder/contract';
import { useStore } from 'zustand';

import type { CatalogState } from '@/lib/catalog/catalog';
import { catalog } from '@/stores/wellbeing';

export function useCatalog(): CatalogState {
  return useStore(catalog);
}

/** Undefined while the catalog loads, and for an item that is no longer published. */
export function useCatalogItem(id: string | null): ContentItem | undefined {
  return useStore(catalog, ({ items }) => items?.find((item) => item.id === id));
}
