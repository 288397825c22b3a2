import { DELETED_USER_NAME } from '@therapist-finder/contract';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/Confirmation';
import { Row } from '@/components/ui/Rows';
import { useAccount } from '@/hooks/useAccount';
import { forgetDeletedAccount } from '@/stores/session-lifecycle';

const CONSEQUENCES = {
  client: 'Your profile, moods and journal will be erased, and your connection will end.',
  therapist: 'Your profile and photo will be erased, and all your connections will end.',
};
const MESSAGES_STAY = `Messages you sent stay with the people you wrote to, under “${DELETED_USER_NAME}”.`;

export function DeleteAccountRow() {
  const { api, role } = useAccount();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Row icon="trash-outline" label="Delete account" danger onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Delete your account?"
          text={`${CONSEQUENCES[role]} ${MESSAGES_STAY}\n\nThis can’t be undone. To keep a copy, export your data first.`}
          confirmLabel="Delete my account"
          danger
          onConfirm={() => api.deleteMe().then(forgetDeletedAccount)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
