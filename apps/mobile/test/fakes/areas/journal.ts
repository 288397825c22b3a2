import { createHash } from 'node:crypto';

import { removeJournalEntry, toJournalChange, writeJournalEntry } from '@therapist-finder/contract';

import { changesSince, ownRecords, record } from '../changes';

const fingerprint = (text: string) =>
  createHash('sha256')
    .update(text)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

export const journalOf = (state, accountId: string) =>
  ownRecords(state.journal, accountId).filter(({ deleted }) => !deleted);

export function journal(state) {
  /** By entry id. */
  state.journal = new Map();

  const storeOf = ({ id: userId }) => {
    const update = async (entry) =>
      void record(state.journal, entry.id, { ...entry, user_id: userId });
    return {
      userId,
      epoch: state.epoch,
      fingerprint,
      find: async (id) =>
        state.journal.get(id)?.user_id === userId ? state.journal.get(id) : undefined,
      insert: async (entry) => !state.journal.has(entry.id) && update(entry).then(() => true),
      update,
    };
  };

  return {
    routes: {
      listJournalChanges(request) {
        const page = changesSince(state, state.journal, request);
        return { ...page, items: page.items.map((item) => toJournalChange(item, item.user_id)) };
      },
      putJournalEntry: ({ caller, body }) => writeJournalEntry(storeOf(caller), body),
      deleteJournalEntry: ({ caller, params, query }) =>
        removeJournalEntry(storeOf(caller), { ...params, ...query }),
    },
  };
}
