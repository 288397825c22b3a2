import { CONTENT_KINDS, type ContentItem } from '@therapist-finder/contract';
import { createStore } from 'zustand/vanilla';

import type { Account } from '../account/account';
import { reportIfBug } from '../bugs';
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
type CatalogStore = ReturnType<typeof createCatalogStore>;

const cached = storedValue<{ version: 1; items: ContentItem[] }>('catalog');

/** Shows the cached catalog at once, and returns how to refresh it from the server. */
export function openCatalog(
  store: CatalogStore,
  { api, db, signal }: Pick<Account, 'api' | 'db' | 'signal'>,
): () => Promise<void> {
  const restored = cached.read(db).then(
    (saved) => saved && !signal.aborted && store.setState({ items: saved.items }),
    () => undefined,
  );

  async function refresh() {
    store.setState({ error: null });
    try {
      const [listed] = await Promise.all([api.listContent(), restored]);
      // A newer server may have kinds that this app has no screen for.
      const items = listed.items.filter(({ kind }) => CONTENT_KINDS.includes(kind));
      if (signal.aborted || JSON.stringify(items) === JSON.stringify(store.getState().items))
        return;
      store.setState({ items });
      await cached.write(db, { version: 1, items });
    } catch (error) {
      reportIfBug(error);
      await restored;
      if (!signal.aborted) store.setState({ error });
    }
  }

  const job = createJob({ signal }, refresh);
  return () => job.request();
}
