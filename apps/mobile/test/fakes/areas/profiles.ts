import { randomUUID } from 'node:crypto';

import { BYTE_LIMITS, changesCredentials, Refusal } from '@therapist-finder/contract';

import { requireRole } from '../state';
import { announceToPeers } from './connections';

const BACK_TO_REVIEW = { verification: 'pending', rejection_reason: null };

export function profiles(state) {
  function changeTherapist(caller, changes) {
    requireRole(caller, 'therapist');
    Object.assign(caller.therapist, changes);
    announceToPeers(state, caller.id);
    return caller;
  }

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

      setPhoto({ caller, body }) {
        if (body.byteLength > BYTE_LIMITS.photo) {
          throw new Refusal('too_large', 'Choose a photo of 10 MB or less.');
        }
        return changeTherapist(caller, { photo_url: `/media/photos/${randomUUID()}.webp` });
      },

      removePhoto: ({ caller }) => changeTherapist(caller, { photo_url: null }),

      resubmit({ caller }) {
        requireRole(caller, 'therapist');
        if (caller.therapist.verification !== 'rejected') {
          throw new Refusal('wrong_state', 'Only a rejected application can be sent again.');
        }
        return changeTherapist(caller, BACK_TO_REVIEW);
      },
    },
  };
}
