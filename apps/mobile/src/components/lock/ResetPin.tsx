import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { CodeForm } from '@/components/sign-in/CodeForm';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { askForCode } from '@/lib/account/sent-code';
import { changeLock, useAppLock } from '@/stores/app-lock';

import { ChoosePin } from './ChoosePin';

// The address isn't shown: whoever holds the phone sees this.
const WHERE = 'the address you signed in with';

export function ResetPin({ onReset, onCancel }: { onReset(): void; onCancel(): void }) {
  const { api } = useAccount();
  const { email } = useProfile();
  const [openedAt] = useState(Date.now);
  const sent = useAppLock(({ lock }) => lock?.resetCode);
  const [isConfirmed, setConfirmed] = useState(false);

  const send = async () => changeLock({ resetCode: await askForCode(api, email) });
  const { mutate, isPending, error } = useMutation({ mutationFn: send });

  async function confirm(code: string) {
    await api.confirmCode({ body: { code } });
    setConfirmed(true);
  }

  if (isConfirmed) return <ChoosePin onSaved={onReset} />;
  return (
    <>
      {sent && sent.expiresAt > openedAt ? (
        <CodeForm sent={sent} sentTo={WHERE} onResend={send} onSubmit={confirm} />
      ) : (
        <>
          <Text tone="second" className="text-center">
            We’ll email a code to {WHERE}. Enter it to choose a new PIN. Nothing is erased.
          </Text>
          <OfflineNotice text="You’re offline. Sending a code needs a connection." />
          <Button label="Email me a code" busy={isPending} onPress={mutate} />
          <ErrorNotice error={error} onRetry={mutate} />
        </>
      )}
      <Button label="Use my PIN" variant="plain" compact onPress={onCancel} />
    </>
  );
}
