import { randomUUID } from 'node:crypto';

import { winningMoodStamp } from '@therapist-finder/contract';

import { changesSince, ownRecords, record } from '../changes';

export const moodsOf = (state, accountId: string) =>
  ownRecords(state.moods, accountId)
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => a.day.localeCompare(b.day));

export function mood(state) {
  /** By account id and day. */
  state.moods = new Map();

  function set({ id: user_id }, day, fields, stamps) {
    const key = `${user_id} ${day}`;
    const standing = state.moods.get(key);
    const updated_at = winningMoodStamp(standing?.updated_at, stamps);
    if (!updated_at) return standing;
    const id = standing?.id ?? randomUUID();
    return record(state.moods, key, { ...fields, id, user_id, day, updated_at });
  }

  return {
    routes: {
      listMoods: ({ caller, query: { from, to } }) => ({
        items: moodsOf(state, caller.id).filter(
          ({ day }) => day >= (from ?? day) && day <= (to ?? day),
        ),
        next: null,
      }),
      listMoodChanges: (request) => changesSince(state, state.moods, request),
      putMood: ({ caller, params, body }) =>
        set(caller, params.day, { score: body.score, tags: body.tags, note: body.note }, body),
      deleteMood: ({ caller, params, query }) => set(caller, params.day, { deleted: true }, query),
    },
  };
}
