import { changedCredentials, credentialsOf, isOpen, Refusal } from '@therapist-finder/contract';

import { closeRevokedSockets, requireRole } from '../state';
import { announceToPeers, connectionsOf, setStatus } from './connections';

function needsReview({ display_name, therapist }, edits) {
  if (therapist?.verification !== 'verified') return false;
  const edited = credentialsOf(edits.display_name ?? display_name, {
    ...therapist,
    ...edits.therapist,
  });
  return changedCredentials(credentialsOf(display_name, therapist), edited).length > 0;
}

export function profiles(state) {
  return {
    routes: {
      getMe: ({ caller }) => caller,

      updateMe({ caller, body }) {
        const { therapist, keep_verification, ...own } = body;
        if (therapist) requireRole(caller, 'therapist');
        if (needsReview(caller, body)) {
          if (keep_verification) throw new Refusal('needs_review', 'This needs a new review.');
          caller.therapist.verification = 'pending';
        }
        Object.assign(caller, own);
        if (therapist) Object.assign(caller.therapist, therapist);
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
