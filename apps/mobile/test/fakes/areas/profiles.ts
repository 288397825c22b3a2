import { changesCredentials, isOpen } from '@therapist-finder/contract';

import { closeRevokedSockets, requireRole } from '../state';
import { announceToPeers, connectionsOf, setStatus } from './connections';

const BACK_TO_REVIEW = { verification: 'pending', rejection_reason: null };

export function profiles(state) {
  return {
    routes: {
      getMe: ({ caller }) => caller,

      updateMe({ caller, body }) {
        const { therapist, ...own } = body;
        if (therapist) requireRole(caller, 'therapist');
        const needsReview = changesCredentials(caller, body);
        Object.assign(caller, own);
        if (caller.therapist)
          Object.assign(caller.therapist, therapist, needsReview && BACK_TO_REVIEW);
        announceToPeers(state, caller.id);
        return caller;
      },

      deleteMe({ caller: { id } }) {
        for (const open of connectionsOf(state, id).filter(isOpen)) setStatus(state, open, 'ended');
        state.profiles.delete(id);
        closeRevokedSockets(state);
        announceToPeers(state, id);
      },
    },
  };
}
