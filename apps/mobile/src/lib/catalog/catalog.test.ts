import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { memoryDatabase } from '../../../test/support/memory-sql';
import { sampleContent } from '../../../test/support/sample-content';
import { Unreachable } from '../api/api';
import { createCatalogStore, isServerOutOfReach, openCatalog } from './catalog';

const items = Object.values(sampleContent);

async function setUp(listContent, prepare = async () => {}) {
  const life = new AbortController();
  onTestFinished(() => life.abort());
  const store = createCatalogStore();
  const conditions = createStore(() => ({ online: true, foreground: true }));
  const db = await memoryDatabase();
  const account = { api: { listContent }, db, signal: life.signal, conditions };
  return { store, account, refresh: openCatalog(store, account, prepare) };
}

test('the network’s return is not lost on a refresh that was already failing', async () => {
  let timeOut;
  const listContent = vi
    .fn(async () => ({ items }))
    .mockReturnValueOnce(new Promise((_, reject) => (timeOut = reject)));
  const { store, refresh } = await setUp(listContent);

  void refresh();
  await vi.waitFor(() => expect(listContent).toHaveBeenCalled());
  const onReturn = refresh();
  timeOut(new Unreachable());
  await onReturn;
  expect(store.getState()).toEqual({ items, error: null });
});

test('a refresh that fails is tried again unasked, and the server is out of reach till then', async () => {
  const listContent = vi.fn(async () => ({ items })).mockRejectedValueOnce(new Unreachable());
  const { store, refresh } = await setUp(listContent);
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  await refresh();
  expect(isServerOutOfReach(store.getState())).toBe(true);
  await vi.advanceTimersByTimeAsync(1000);
  expect(store.getState()).toEqual({ items, error: null });
});

test('a retry reads the device again if the first read failed', async () => {
  const prepare = vi.fn(async () => {}).mockRejectedValueOnce(new Error('disk I/O error'));
  const { store, refresh } = await setUp(async () => ({ items }), prepare);
  await refresh();
  expect(store.getState()).toEqual({ items: null, error: expect.any(Error) });
  await refresh();
  expect(store.getState()).toEqual({ items, error: null });
});

test('a catalog that the device failed to save is saved by the next refresh', async () => {
  const listContent = vi.fn(async () => ({ items }));
  const { account, refresh } = await setUp(listContent);
  vi.spyOn(account.db, 'insert').mockImplementationOnce(() => {
    throw new Error('The disk is full.');
  });
  await refresh();
  await refresh();

  listContent.mockRejectedValue(new Unreachable());
  const restarted = createCatalogStore();
  await openCatalog(restarted, account, async () => {})();
  expect(restarted.getState().items).toEqual(items);
});
