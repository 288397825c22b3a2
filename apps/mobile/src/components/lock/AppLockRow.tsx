import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBiometrics } from '@/hooks/useBiometrics';
import { useLockStatus } from '@/hooks/useLockStatus';
import { changeLock, lockNow, removeLock, useAppLock, type AppLock } from '@/stores/app-lock';

import { ChoosePin } from './ChoosePin';
import { EnterPin } from './EnterPin';

const TIMES_AWAY: Record<string, number> = {
  'At once': 0,
  'After 1 minute': 60_000,
  'After 5 minutes': 5 * 60_000,
  'After 15 minutes': 15 * 60_000,
};
const LABELS = Object.keys(TIMES_AWAY);

interface OptionsProps {
  lock: AppLock;
  onChangePin(): void;
  onClose(): void;
}

function LockOptions({ lock, onChangePin, onClose }: OptionsProps) {
  const biometrics = useBiometrics();
  const { mutate, variables, error } = useMutation({
    mutationFn: (change: () => Promise<void>) => change(),
  });
  return (
    <>
      <Section title="Lock when I leave the app">
        <ChipGroup
          single
          label="Lock when I leave the app"
          options={LABELS}
          chosen={LABELS.filter((label) => TIMES_AWAY[label] === lock.afterMs)}
          onChange={([label]) => label && mutate(() => changeLock({ afterMs: TIMES_AWAY[label] }))}
        />
      </Section>
      <RowGroup>
        {biometrics && (
          <SwitchRow
            icon="finger-print"
            label={`Unlock with ${biometrics}`}
            detail="For anyone set up on this phone"
            value={lock.biometrics}
            onChange={(on) => mutate(() => changeLock({ biometrics: on }))}
          />
        )}
        <Row icon="lock-closed-outline" label="Lock now" onPress={lockNow} />
        <Row icon="keypad-outline" label="Change PIN" onPress={onChangePin} />
        <Row
          icon="lock-open-outline"
          label="Turn off the lock"
          danger
          onPress={() => mutate(() => removeLock().then(onClose))}
        />
      </RowGroup>
      <ErrorNotice error={error} onRetry={() => mutate(variables!)} />
    </>
  );
}

export function AppLockRow() {
  const lock = useAppLock((state) => state.lock);
  const [step, setStep] = useState<'enter-pin' | 'choose-pin' | 'options'>();
  const close = () => setStep(undefined);
  const showOptions = () => setStep('options');
  // Otherwise the options would come back without the PIN, after unlocking by biometrics.
  if (useLockStatus() === 'locked' && step) close();

  return (
    <>
      <Row
        icon="lock-closed-outline"
        label="App lock"
        detail={lock ? 'On' : 'Off'}
        onPress={() => setStep(lock ? 'enter-pin' : 'choose-pin')}
      />
      {step && (
        <Sheet title={step === 'options' ? 'App lock is on' : 'App lock'} onClose={close}>
          {step === 'enter-pin' && <EnterPin onPassed={showOptions} />}
          {step === 'choose-pin' && (
            <>
              <ChoosePin onSaved={showOptions} />
              <Text variant="caption" tone="quiet" className="text-center">
                For this device only. An emailed code resets it.
              </Text>
            </>
          )}
          {step === 'options' && lock && (
            <LockOptions lock={lock} onChangePin={() => setStep('choose-pin')} onClose={close} />
          )}
        </Sheet>
      )}
    </>
  );
}
