import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { requestCode, useSignInProgress } from '@/stores/sign-in';

// An address gets few codes an hour, and each cancels the last, so the mail gets time to arrive.
const WAIT_SECONDS = 30;

export function ResendCode() {
  const { email, codeSentAt } = useSignInProgress();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => requestCode(email),
  });
  const [now, setNow] = useState(codeSentAt);
  const secondsLeft = WAIT_SECONDS - Math.max(0, Math.floor((now - codeSentAt) / 1000));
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
      {isSuccess && (
        <Notice
          role="status"
          variant="sage"
          text="We sent a new code. Only the newest one works."
        />
      )}
      <ErrorNotice error={error} onRetry={mutate} />
    </>
  );
}
