import { expect, test, vi } from 'vitest';

import { memoryDatabase } from '../../../test/support/memory-sql';
import { sampleContent } from '../../../test/support/sample-content';
import { Unreachable } from '../api/api';
import { createCatalogStore, openCatalog } from './catalog';

test('the network’s return is not lost on a refresh that was already failing', async () => {
  const items = Object.values(sampleContent);
  let timeOut;
  const listContent = vi
    .fn(async () => ({ items }))
    .mockReturnValueOnce(new Promise((_, reject) => (timeOut = reject)));
  const store = createCatalogStore();
  const { signal } = new AbortController();
  const refresh = openCatalog(store, { api: { listContent }, db: await memoryDatabase(), signal });

  void refresh();
  await vi.waitFor(() => expect(listContent).toHaveBeenCalled());
  const onReturn = refresh();
  timeOut(new Unreachable());
  await onReturn;
  expect(store.getState()).toEqual({ items, error: null });
});
