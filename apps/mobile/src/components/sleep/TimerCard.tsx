import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useListening, usePlayback } from '@/hooks/usePlayback';
import { TIMER_MINUTES } from '@/lib/audio/sleep-timer';
import { formatTime } from '@/lib/dates';
import { playback } from '@/stores/playback';

function useTimerNote(isSet: boolean): string {
  const stopsAt = usePlayback((state) => state.stopsAt);
  const stoppedByTimer = usePlayback((state) => state.stoppedByTimer);
  if (stopsAt) return `Stops at ${formatTime(stopsAt)}`;
  if (!isSet) return '';
  return stoppedByTimer ? 'Stopped by the timer' : 'Starts when you play';
}

export function TimerCard() {
  const chosen = useListening((state) => state.timerMinutes);
  const note = useTimerNote(chosen !== null);
  return (
    <Card flush className="gap-1.5 px-4 pb-2.5 pt-4">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name="moon-outline" size={18} color="action" />
        <Text className="grow font-medium">Sleep timer</Text>
        <Text variant="caption" tone="quiet" aria-live="polite">
          {note}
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
    </Card>
  );
}
