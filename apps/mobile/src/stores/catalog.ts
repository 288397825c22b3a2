import type { ContentItem } from '@therapist-finder/contract';
import { Image } from 'expo-image';

import type { Account } from '@/lib/account/account';
import { mediaUrl } from '@/lib/api/media-url';
import { createCatalogStore, openCatalog, type PrepareCatalog } from '@/lib/catalog/catalog';
import { onReturn } from '@/lib/conditions/conditions';

export const catalog = createCatalogStore();

export const catalogItems = (): ContentItem[] => catalog.getState().items ?? [];

let refresh: (() => Promise<void>) | undefined;

export async function refreshCatalog(): Promise<void> {
  await refresh?.();
}

catalog.subscribe(({ items }, before) => {
  if (!items || items === before.items) return;
  const covers = items.flatMap(({ cover_url }) => (cover_url ? [mediaUrl(cover_url)] : []));
  if (covers.length > 0) void Image.prefetch(covers, 'disk');
});

export function startCatalog(account: Account, prepare: PrepareCatalog): void {
  refresh = openCatalog(catalog, account, prepare);
  void refresh();
  account.signal.addEventListener('abort', onReturn(account.conditions, refreshCatalog));
}
