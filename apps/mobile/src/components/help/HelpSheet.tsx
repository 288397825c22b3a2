import { regionName } from '@therapist-finder/contract';
import { useState } from 'react';

import { BreathPacer, PaceButton } from '@/components/breathing/BreathPacer';
import { RegionPicker } from '@/components/directory/RegionPicker';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBreathPace } from '@/hooks/useBreathPace';
import { useHelpCountry } from '@/hooks/useHelpCountry';

import { HelpNumbers } from './HelpNumbers';

// Not from the catalog, which a device that is signed out or offline may lack.
const SLOW_BREATHS = { inhale: 4, hold: 0, exhale: 6, cycles: 12 };

const TITLES = { numbers: 'Help now', country: 'Where are you?', breathing: 'Slow breaths' };

function Breathing() {
  const pace = useBreathPace(SLOW_BREATHS);
  return (
    <>
      <BreathPacer pattern={SLOW_BREATHS} pace={pace} />
      <PaceButton pace={pace} />
    </>
  );
}

/** Works offline, signed out and under the app lock. */
export function HelpSheet({ onClose }: { onClose(): void }) {
  const [step, setStep] = useState<keyof typeof TITLES>('numbers');
  const { country, choose } = useHelpCountry();
  const back = () => setStep('numbers');

  return (
    <Sheet
      title={TITLES[step]}
      onClose={onClose}
      footer={
        step !== 'numbers' && <Button label="Back to the numbers" variant="plain" onPress={back} />
      }
    >
      {step === 'numbers' && (
        <>
          <HelpNumbers country={country} />
          <RowGroup>
            <Row
              icon="leaf-outline"
              label="Take some slow breaths"
              onPress={() => setStep('breathing')}
            />
            <Row
              icon="location-outline"
              label={country ? regionName(country) : 'Choose your country'}
              detail={country && 'Change country'}
              onPress={() => setStep('country')}
            />
          </RowGroup>
          <Text variant="caption" tone="quiet" className="text-center">
            Nobody is told that you opened this.
          </Text>
        </>
      )}
      {step === 'country' && (
        <RegionPicker
          countriesOnly
          chosen={country ? [country] : []}
          onPick={(code) => {
            choose(code);
            back();
          }}
        />
      )}
      {step === 'breathing' && <Breathing />}
    </Sheet>
  );
}
