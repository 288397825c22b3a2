import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useListening, usePlayback } from '@/hooks/usePlayback';
import type { PlaybackState } from '@/lib/audio/playback-state';
import { EXTRA_MINUTES, TIMER_MINUTES } from '@/lib/audio/sleep-timer';
import { formatClockTime } from '@/lib/dates';
import { playback } from '@/stores/playback';

function noteFor({ stopsAt, runsOutAt, stoppedByTimer }: PlaybackState): string {
  if (runsOutAt) return `Ends early, at ${formatClockTime(runsOutAt)}`;
  if (stopsAt) return `Stops at ${formatClockTime(stopsAt)}`;
  return stoppedByTimer ? 'Stopped by the timer' : 'Starts when you play';
}

export function TimerCard() {
  const chosen = useListening((state) => state.timerMinutes);
  const note = usePlayback(noteFor);
  const isRunning = usePlayback(({ stopsAt }) => stopsAt !== null);
  return (
    <Card flush className="gap-1.5 px-4 pb-2.5 pt-4">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name="moon-outline" size={18} color="action" />
        <Text className="grow font-medium">Sleep timer</Text>
        <Text variant="caption" tone="quiet" aria-live="polite">
          {chosen ? note : ''}
        </Text>
      </View>
      <View role="radiogroup" aria-label="Sleep timer" className="flex-row flex-wrap gap-x-1.5">
        {[null, ...TIMER_MINUTES].map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={minutes ? `${minutes} min` : 'Off'}
            selected={minutes === chosen}
            tight
            className="grow"
            onPress={() => playback.setTimer(minutes)}
          />
        ))}
      </View>
      {isRunning && (
        <Button
          label={`+${EXTRA_MINUTES} min`}
          variant="plain"
          compact
          repeatable
          className="-my-1.5"
          onPress={() => playback.extendTimer()}
        />
      )}
    </Card>
  );
}
