import { Image } from 'expo-image';

import type { Account } from '@/lib/account/account';
import { mediaUrl } from '@/lib/api/media-url';
import { createCatalogStore, NO_CATALOG, openCatalog } from '@/lib/catalog/catalog';
import { onReturn } from '@/lib/conditions/conditions';

export const catalog = createCatalogStore();

let refresh: (() => Promise<void>) | undefined;

export async function refreshCatalog(): Promise<void> {
  await refresh?.();
}

catalog.subscribe(({ items }, before) => {
  if (!items || items === before.items) return;
  const covers = items.flatMap(({ cover_url }) => (cover_url ? [mediaUrl(cover_url)] : []));
  if (covers.length > 0) void Image.prefetch(covers, 'disk');
});

export function startCatalog(account: Account): void {
  refresh = openCatalog(catalog, account);
  void refresh();
  account.signal.addEventListener('abort', onReturn(account.conditions, refreshCatalog));
}

export function stopCatalog(): void {
  refresh = undefined;
  catalog.setState(NO_CATALOG);
}
