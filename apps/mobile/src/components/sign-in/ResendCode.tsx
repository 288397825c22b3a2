import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import type { SentCode } from '@/lib/account/sent-code';

// An address gets few codes an hour, so the mail gets time to arrive.
const WAIT_SECONDS = 30;

export function ResendCode({ sent, onResend }: { sent: SentCode; onResend(): Promise<void> }) {
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: () => onResend() });
  const [now, setNow] = useState(Date.now);
  const secondsLeft = WAIT_SECONDS - Math.max(0, Math.floor((now - sent.sentAt) / 1000));
  const waiting = secondsLeft > 0;

  useEffect(() => {
    if (!waiting) return;
    const clock = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(clock);
  }, [waiting]);

  return (
    <>
      <Button
        label={waiting ? `Send a new code in ${secondsLeft} s` : 'Send a new code'}
        variant="plain"
        disabled={waiting}
        busy={isPending}
        onPress={mutate}
      />
      {isSuccess && !sent.refusal && (
        <Notice role="status" variant="sage" text="We sent a new code." />
      )}
      <ErrorNotice error={error} onRetry={mutate} />
    </>
  );
}
