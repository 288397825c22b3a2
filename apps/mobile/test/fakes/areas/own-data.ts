import { RATE_LIMITS } from '@therapist-finder/contract';

import { cutRevokedSockets, now } from '../state';
import { announceToPeers, connectionsOf, connectionView, endConnectionsOf } from './connections';
import { journalOf } from './journal';
import { moodsOf } from './mood';

export function ownData(state) {
  return {
    routes: {
      exportMe({ caller }) {
        state.spend(`exports ${caller.id}`, RATE_LIMITS.exports);
        const threads = connectionsOf(state, caller.id);
        return {
          format: 1,
          exported_at: now(),
          profile: caller,
          photo: null,
          reports: state.reports.filter(({ reporter_id }) => reporter_id === caller.id),
          connections: threads.map((thread) => connectionView(state, thread, caller.id)),
          messages: threads.flatMap(({ messages }) => messages),
          mood: moodsOf(state, caller.id),
          journal: journalOf(state, caller.id),
        };
      },

      deleteMe({ caller: { id } }) {
        endConnectionsOf(state, id);
        for (const connection of connectionsOf(state, id)) {
          if (connection.client_id === id && !connection.accepted_at)
            connection.request_message = null;
        }
        state.profiles.delete(id);
        for (const table of [state.moods, state.journal]) {
          for (const [key, { user_id }] of table) if (user_id === id) table.delete(key);
        }
        cutRevokedSockets(state);
        announceToPeers(state, id);
      },
    },
  };
}
