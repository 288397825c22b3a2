import { useIsFocused } from '@react-navigation/native';

import { ConfirmSheet } from '@/components/ui/Confirmation';
import { signIn } from '@/stores/session-lifecycle';
import { abandonHeldSession } from '@/stores/sign-in';
import { useSignInProgress } from '@/stores/sign-in-progress';

export function OthersWorkWarning() {
  const session = useSignInProgress(({ heldSession }) => heldSession);
  if (!useIsFocused() || !session) return null;
  return (
    <ConfirmSheet
      title="Erase another account’s writing?"
      text="Someone else used the app on this device, and some of their writing was never sent. To keep it, they need to sign in here first."
      confirmLabel="Erase it and sign in"
      danger
      onConfirm={() => signIn(session)}
      onClose={abandonHeldSession}
    />
  );
}
