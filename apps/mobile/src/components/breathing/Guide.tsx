import type { BreathingPattern, ContentItem } from '@therapist-finder/contract';
import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useBreathPace } from '@/hooks/useBreathPace';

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

export function Guide({ item, pattern }: { item: ContentItem; pattern: BreathingPattern }) {
  const { stage, breath, clock, toggle } = useBreathPace(pattern);
  const { icon, action, prompt = PHASES[breath.phase] } = STAGES[stage];
  const isRunning = stage === 'running';
  const cycles = pattern.cycles === 1 ? '1 cycle' : `${pattern.cycles} cycles`;

  return (
    <StackScreen
      title={item.title}
      footer={
        <Button label={action} variant={isRunning ? 'secondary' : 'primary'} onPress={toggle} />
      }
    >
      {isRunning && <KeptAwake />}
      <View className="grow items-center justify-center gap-2">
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
      <Text variant="caption" tone="quiet" className="text-center">
        {item.description}
      </Text>
    </StackScreen>
  );
}
