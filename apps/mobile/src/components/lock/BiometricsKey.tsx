import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { passesBiometrics } from '@/lib/lock/biometrics';
import { forgiveGuesses, unlock } from '@/stores/app-lock';

import { PAD_KEY } from './PinPad';

async function tryToUnlock() {
  if (!(await passesBiometrics())) return;
  await forgiveGuesses();
  unlock();
}

/** Asks once by itself, if `asksAtOnce`, and again at each press. */
export function BiometricsKey({ name, asksAtOnce }: { name: string; asksAtOnce: boolean }) {
  const { mutate, isPending } = useMutation({ mutationFn: tryToUnlock });
  useEffect(() => {
    if (asksAtOnce && AppState.currentState !== 'background') mutate();
  }, [asksAtOnce, mutate]);
  return (
    <Touchable aria-label={`Use ${name}`} className={PAD_KEY} onPress={() => isPending || mutate()}>
      <Icon name={name === 'Face ID' ? 'scan-outline' : 'finger-print'} size={28} color="sage" />
    </Touchable>
  );
}
