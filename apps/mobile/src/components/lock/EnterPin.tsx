import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { msUntilNextGuess, NO_WRONG_GUESSES } from '@/lib/lock/guesses';
import { checkPin, useAppLock } from '@/stores/app-lock';

import { PinPad } from './PinPad';
import { ResetPin } from './ResetPin';

/** Rounded, so that a screen reader isn't told of every second. */
function describeWait(waitMs: number): string {
  if (waitMs === Infinity)
    return 'Too many wrong PINs. Choose “Forgot your PIN?” to set a new one.';
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = waitMs <= 30_000 ? '30 seconds' : minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return `Too many wrong PINs. Try again in ${wait}.`;
}

function useWaitMs(): number {
  const wrongGuesses = useAppLock(({ lock }) => lock?.wrongGuesses ?? NO_WRONG_GUESSES);
  const [tick, setTick] = useState(() => ({ wrongGuesses, now: Date.now() }));
  const now = tick.wrongGuesses === wrongGuesses ? tick.now : wrongGuesses.lastAt;
  const waitMs = msUntilNextGuess(wrongGuesses, now);
  const isCounting = waitMs > 0 && waitMs < Infinity;
  useEffect(() => {
    if (!isCounting) return;
    const clock = setInterval(() => setTick({ wrongGuesses, now: Date.now() }), 1000);
    return () => clearInterval(clock);
  }, [isCounting, wrongGuesses]);
  return waitMs;
}

/** Lets the owner through: by the PIN, or by an emailed code and a new PIN. */
export function EnterPin({ extraKey, onPassed }: { extraKey?: ReactNode; onPassed(): void }) {
  const [isResetting, setResetting] = useState(() => {
    const sent = useAppLock.getState().lock?.resetCode;
    return sent !== undefined && sent.expiresAt > Date.now();
  });
  const waitMs = useWaitMs();
  const { mutate: check, data: wasRight } = useMutation({
    mutationFn: checkPin,
    onSuccess: (isRight) => isRight && onPassed(),
  });

  if (isResetting) return <ResetPin onReset={onPassed} onCancel={() => setResetting(false)} />;

  const prompt = wasRight === false ? 'That PIN isn’t right. Try again.' : 'Enter your PIN.';
  return (
    <>
      <PinPad
        message={waitMs > 0 ? describeWait(waitMs) : prompt}
        isError={waitMs > 0 || wasRight === false}
        disabled={waitMs > 0}
        extraKey={extraKey}
        onEntered={check}
      />
      <Button label="Forgot your PIN?" variant="plain" compact onPress={() => setResetting(true)} />
    </>
  );
}
