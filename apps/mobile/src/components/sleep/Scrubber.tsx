import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useProgress } from '@/hooks/usePlayback';
import { SKIP_SECONDS } from '@/lib/audio/media-player';
import { clockLabel } from '@/lib/catalog/labels';
import { playback } from '@/stores/playback';

import { Slider } from './Slider';

const STEADY_DIGITS = { fontVariant: ['tabular-nums' as const] };

export function Scrubber() {
  const { position, duration } = useProgress();
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = Math.floor(dragged ?? position);
  return (
    <Slider
      label="Position"
      value={dragged ?? position}
      valueText={`${clockLabel(shown)} of ${clockLabel(duration)}`}
      max={Math.max(1, duration)}
      keyStep={SKIP_SECONDS}
      onDrag={setDragged}
      onCommit={(to) => {
        playback.seek(to);
        setDragged(null);
      }}
    >
      <View className="pointer-events-none -mt-2 flex-row justify-between">
        <Text variant="small" tone="quiet" style={STEADY_DIGITS}>
          {clockLabel(shown)}
        </Text>
        <Text variant="small" tone="quiet" style={STEADY_DIGITS}>
          −{clockLabel(duration - shown)}
        </Text>
      </View>
    </Slider>
  );
}
