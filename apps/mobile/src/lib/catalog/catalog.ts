import { CONTENT_KINDS, Refusal, type ContentItem } from '@therapist-finder/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../account/account';
import { Unreachable } from '../api/api';
import { storedValue } from '../database/stored-value';
import { createJob } from '../jobs';

export interface CatalogState {
  /** Null until the device or the server has given a list. */
  items: ContentItem[] | null;
  /** Why the last refresh failed. The cached items still stand. */
  error: unknown;
}

export const NO_CATALOG: CatalogState = { items: null, error: null };

export const createCatalogStore = () => createStore<CatalogState>(() => NO_CATALOG);

const cached = storedValue<{ version: 1; items: ContentItem[] }>('catalog');

export function isServerOutOfReach({ error }: CatalogState): boolean {
  return (
    error instanceof Unreachable ||
    (error instanceof Refusal && error.detail.code === 'unavailable')
  );
}

/** Reads whatever else must be known before an item can be played. It gets the cached items. */
export type PrepareCatalog = (cachedItems: ContentItem[]) => Promise<unknown>;

/** Returns how to refresh it. The first refresh shows the cached catalog before it asks the server. */
export function openCatalog(
  store: StoreApi<CatalogState>,
  { api, db, signal, conditions }: Pick<Account, 'api' | 'db' | 'signal' | 'conditions'>,
  prepare: PrepareCatalog,
): () => Promise<void> {
  let isOpen = false;
  let onDevice: ContentItem[] | undefined;
  const show = (changes: Partial<CatalogState>) => signal.aborted || store.setState(changes);

  async function open() {
    const saved = await cached.read(db);
    await prepare(saved?.items ?? []);
    isOpen = true;
    onDevice = saved?.items;
    if (saved) show({ items: saved.items });
  }

  async function refresh() {
    if (!isOpen) await open();
    // A newer server may have kinds that this app has no screen for.
    const items = (await api.listContent()).items.filter(({ kind }) =>
      CONTENT_KINDS.includes(kind),
    );
    const differsFrom = (other: unknown) => JSON.stringify(items) !== JSON.stringify(other);
    show(differsFrom(store.getState().items) ? { items, error: null } : { error: null });
    if (differsFrom(onDevice)) await cached.write(db, { version: 1, items });
    onDevice = items;
  }

  const job = createJob(
    { signal },
    () =>
      refresh().catch((error: unknown) => {
        show({ error });
        throw error;
      }),
    // Otherwise the return of the network or the listener is what refreshes it.
    () => conditions.getState().online && conditions.getState().foreground,
  );
  return () => {
    // With nothing else on screen, a retry shows as loading.
    if (!store.getState().items) show({ error: null });
    return job.request();
  };
}
