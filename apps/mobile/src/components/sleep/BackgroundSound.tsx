import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Cover } from '@/components/wellbeing/Cover';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useCollection } from '@/hooks/useCatalog';
import { useNeedsNetwork } from '@/hooks/useDownloads';
import { useListening, usePlayback } from '@/hooks/usePlayback';
import { hasAudio, type AudioItem } from '@/lib/audio/layer';
import { playback } from '@/stores/playback';

import { PlayerLink } from './PlayerLink';
import { Slider } from './Slider';

const PAGE = 30;

function Choice({ sound }: { sound: AudioItem | null }) {
  const isChosen = usePlayback(({ background }) => background?.id === sound?.id);
  const needsNetwork = useNeedsNetwork(sound);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      disabled={needsNetwork}
      className="flex-row items-center gap-3 py-1.5"
      onPress={() => playback.setBackground(sound)}
    >
      {sound ? (
        <Cover item={sound} className="h-12 w-12 rounded-md" />
      ) : (
        <View className="h-12 w-12 items-center justify-center rounded-md bg-raised">
          <Icon name="volume-mute-outline" />
        </View>
      )}
      <View className="flex-1">
        <Text tone={needsNetwork ? 'quiet' : isChosen ? 'sage' : 'main'}>
          {sound?.title ?? 'None'}
        </Text>
        {sound && (
          <Text variant="small" tone="quiet">
            {needsNetwork ? OFFLINE_AUDIO : sound.category}
          </Text>
        )}
      </View>
      {isChosen && <Icon name="checkmark-circle" size={24} color="action" />}
    </Touchable>
  );
}

function BackgroundVolume() {
  const percent = Math.round(useListening((state) => state.backgroundLevel) * 100);
  const change = (to: number) => playback.setBackgroundLevel(Math.round(to) / 100);
  return (
    <View className="flex-row items-center gap-3">
      <Icon name="volume-low" color="quiet" />
      <View className="flex-1">
        <Slider
          label="Background volume"
          value={percent}
          valueText={`${percent}%`}
          max={100}
          keyStep={5}
          onDrag={change}
          onCommit={change}
        />
      </View>
      <Icon name="volume-high" color="quiet" />
    </View>
  );
}

export function BackgroundSound() {
  const [isChoosing, setChoosing] = useState(false);
  const [shown, setShown] = useState(PAGE);
  const background = usePlayback((state) => state.background);
  const sounds = useCollection('sounds').filter(hasAudio);
  return (
    <>
      <PlayerLink
        icon="rainy-outline"
        label="Background sound"
        value={background?.title ?? 'None'}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet
          title="Background sound"
          footer={background && <BackgroundVolume />}
          onClose={() => setChoosing(false)}
        >
          <Text variant="caption" tone="second">
            It carries on afterwards, until you pause or the timer ends.
          </Text>
          <View role="radiogroup" aria-label="Background sound">
            {[null, ...sounds.slice(0, shown)].map((sound) => (
              <Choice key={sound?.id ?? 'none'} sound={sound} />
            ))}
          </View>
          {sounds.length > shown && (
            <Button label="Show more" variant="plain" onPress={() => setShown(shown + PAGE)} />
          )}
        </Sheet>
      )}
    </>
  );
}
