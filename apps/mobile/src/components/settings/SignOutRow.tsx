import { useMutation } from '@tanstack/react-query';

import { ConfirmSheet } from '@/components/ui/Confirmation';
import { Row } from '@/components/ui/Rows';
import { hasUnsentWork, signOut } from '@/stores/session-lifecycle';

const ALL_SENT = {
  text: 'This removes your data from this device. Your messages and entries will be back when you sign in again.',
  confirmLabel: 'Sign out',
};
const SOME_UNSENT = {
  text: 'Some of your writing is only on this device, such as a draft or something written offline. Signing out erases it for good.',
  confirmLabel: 'Erase it and sign out',
  danger: true,
};

export function SignOutRow() {
  const {
    mutate: ask,
    data: unsent,
    isSuccess,
    isError,
    reset,
  } = useMutation({ mutationFn: hasUnsentWork });
  return (
    <>
      <Row icon="log-out-outline" label="Sign out" onPress={ask} />
      {(isSuccess || isError) && (
        <ConfirmSheet
          title="Sign out?"
          {...(unsent === false ? ALL_SENT : SOME_UNSENT)}
          onConfirm={signOut}
          onClose={reset}
        />
      )}
    </>
  );
}
