import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Account } from '../account/account';
import { createJob } from '../jobs';
import type { StoredValue } from './stored-value';

/**
 * Keeps part of a store saved until the account leaves, with one write for a burst of changes. It is
 * for conveniences: a write that fails, as on a full disk, is dropped. Returns how to save now.
 */
export function saveOnChange<State, Value>(
  { db, signal }: Pick<Account, 'db' | 'signal'>,
  store: StoreApi<State>,
  stored: StoredValue<Value>,
  select: (state: State) => NonNullable<Value>,
): () => Promise<void> {
  const job = createJob({ signal }, () =>
    stored.write(db, select(store.getState())).catch(() => undefined),
  );
  const unsubscribe = store.subscribe((now, before) => {
    if (!shallow(select(now), select(before))) void job.request();
  });
  signal.addEventListener('abort', unsubscribe);
  return () => job.request();
}
