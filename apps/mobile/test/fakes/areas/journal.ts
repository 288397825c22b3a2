import { createHash } from 'node:crypto';

import {
  journalEntryNotFound,
  settleJournalRemoval,
  settleJournalWrite,
  toJournalChange,
} from '@therapist-finder/contract';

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

  function settle({ id: user_id }, rule, input) {
    const before = state.journal.get(input.id);
    if (before && before.user_id !== user_id) throw journalEntryNotFound();
    const { standing, recovered } = rule(before, input, { epoch: state.epoch, fingerprint });
    if (standing !== before) record(state.journal, input.id, { ...standing, user_id });
    if (recovered && !state.journal.has(recovered.id)) {
      record(state.journal, recovered.id, { ...recovered, user_id });
    }
    return toJournalChange(standing, user_id);
  }

  return {
    routes: {
      listJournalChanges(request) {
        const page = changesSince(state, state.journal, request);
        return { ...page, items: page.items.map((item) => toJournalChange(item, item.user_id)) };
      },
      putJournalEntry: ({ caller, body }) => settle(caller, settleJournalWrite, body),
      deleteJournalEntry: ({ caller, params, query }) =>
        settle(caller, settleJournalRemoval, { ...params, ...query }),
    },
  };
}
