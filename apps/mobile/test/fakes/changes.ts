import { randomUUID } from 'node:crypto';

import { CHANGES_PER_PAGE } from '@therapist-finder/contract';

/** In the order that they were last changed. */
export const ownRecords = (table: Map<string, object>, accountId: string) =>
  [...table.values()].filter(({ user_id }) => user_id === accountId);

/** Stores a mood or a journal entry as its owner's latest change. */
export function record(table: Map<string, object>, key: string, fields) {
  const change_number = (ownRecords(table, fields.user_id).at(-1)?.change_number ?? 0) + 1;
  table.delete(key);
  return table.set(key, { ...fields, change_number }).get(key);
}

export function changesSince(state, table, { caller, query: { cursor = '0' } }) {
  const own = ownRecords(table, caller.id);
  const after = +cursor > (own.at(-1)?.change_number ?? 0) ? 0 : +cursor;
  const newer = own.filter(({ change_number }) => change_number > after);
  const items = newer.slice(0, CHANGES_PER_PAGE);
  const next = String(items.at(-1)?.change_number ?? after);
  return { items, next, more: newer.length > items.length, epoch: state.epoch };
}

/** Backs up the moods and journals. Returns how to restore them, which begins a new epoch. */
export function backUpDiaries(state) {
  const [moods, journal] = [[...state.moods], [...state.journal]];
  return () => {
    Object.assign(state, { moods: new Map(moods), journal: new Map(journal), epoch: randomUUID() });
  };
}
