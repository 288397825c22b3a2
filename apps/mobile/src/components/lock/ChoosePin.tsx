import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { describeError } from '@/lib/api/describe-error';
import { PIN_DIGITS } from '@/lib/lock/pin';
import { setPin } from '@/stores/app-lock';

import { PinPad } from './PinPad';

/** Asks for a new PIN twice, and saves it. */
export function ChoosePin({ onSaved }: { onSaved(): void }) {
  const [first, setFirst] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const { mutate: save } = useMutation({
    mutationFn: setPin,
    onSuccess: () => onSaved(),
    onError: (error) => setProblem(describeError(error)),
  });

  function enter(pin: string) {
    setFirst(first ? undefined : pin);
    setProblem(first && pin !== first ? 'Those didn’t match. Choose a PIN again.' : undefined);
    if (pin === first) save(pin);
  }

  const prompt = first ? 'Enter it once more.' : `Choose a new PIN of ${PIN_DIGITS} digits.`;
  return <PinPad message={problem ?? prompt} isError={Boolean(problem)} onEntered={enter} />;
}
