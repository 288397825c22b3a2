import type { BreathingPattern } from '@therapist-finder/contract';
import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { useBreathPace } from '@/hooks/useBreathPace';

import { GlowingCircle } from './GlowingCircle';

const PHASES = { inhale: 'Breathe in', hold: 'Hold', exhale: 'Breathe out' };

const STAGES = {
  ready: { prompt: 'Get comfortable', icon: 'leaf', action: 'Begin' },
  running: { prompt: undefined, icon: undefined, action: 'Pause' },
  paused: { prompt: 'Paused', icon: 'pause', action: 'Resume' },
  finished: { prompt: 'Well done', icon: 'checkmark', action: 'Go again' },
} as const;

function describePattern({ inhale, hold, exhale }: BreathingPattern): string {
  return [`In for ${inhale}`, hold && `hold for ${hold}`, `out for ${exhale}`]
    .filter(Boolean)
    .join(', ');
}

function KeptAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

type Pace = ReturnType<typeof useBreathPace>;

export function PaceButton({ pace: { stage, toggle } }: { pace: Pace }) {
  const variant = stage === 'running' ? 'secondary' : 'primary';
  return <Button label={STAGES[stage].action} variant={variant} onPress={toggle} />;
}

export function BreathPacer({ pattern, pace }: { pattern: BreathingPattern; pace: Pace }) {
  const { stage, breath, clock } = pace;
  const { icon, prompt = PHASES[breath.phase] } = STAGES[stage];
  const isRunning = stage === 'running';
  const cycles = pattern.cycles === 1 ? '1 cycle' : `${pattern.cycles} cycles`;

  return (
    <View className="grow items-center justify-center gap-2">
      {isRunning && <KeptAwake />}
      <GlowingCircle pattern={pattern} clock={clock}>
        {icon ? (
          <Icon name={icon} size={44} color="on-action" />
        ) : (
          <Text aria-hidden variant="display" tone="on-action">
            {breath.secondsLeft}
          </Text>
        )}
      </GlowingCircle>
      <Text aria-live="polite" variant="title" className="mt-2 text-center">
        {prompt}
      </Text>
      <Text tone="second" className="text-center">
        {isRunning || stage === 'paused' ? `Cycle ${breath.cycle} of ${pattern.cycles}` : cycles}
      </Text>
      <Text variant="captionStrong" tone="sage" className="text-center">
        {describePattern(pattern)}
      </Text>
    </View>
  );
}
