import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCatalogItem } from '@/hooks/useCatalog';
import { useNeedsNetwork } from '@/hooks/useDownloads';
import { usePlayback } from '@/hooks/usePlayback';
import { hasAudio, MAX_SOUNDS, type Sound } from '@/lib/audio/selection';
import { playback } from '@/stores/playback';

import { MixActions } from './MixActions';
import { PlayerRow } from './PlayerLink';
import { Slider } from './Slider';
import { SoundPicker } from './SoundPicker';

function Level({ sound: { item, level } }: { sound: Sound }) {
  const percent = Math.round(level * 100);
  const change = (to: number) => playback.setLevel(item.id, Math.round(to) / 100);
  return (
    <View className="flex-row items-center gap-3 px-4">
      <Text aria-hidden variant="caption" tone="second" numberOfLines={2} className="w-2/5">
        {item.title}
      </Text>
      <View className="flex-1">
        <Slider
          label={`${item.title} volume`}
          value={percent}
          valueText={`${percent}%`}
          max={100}
          keyStep={5}
          onDrag={change}
          onCommit={change}
        />
      </View>
    </View>
  );
}

/** The sound that the catalog suggests for this story, while none is chosen. */
function Suggestion() {
  const sound = useCatalogItem(usePlayback(({ item }) => item?.suggested_sound_id ?? null));
  if (useNeedsNetwork(sound) || !sound || !hasAudio(sound)) return null;
  return (
    <Button
      label={`Try it with ${sound.title}`}
      variant="secondary"
      compact
      className="mx-4 mb-4"
      onPress={() => playback.toggleSound(sound)}
    />
  );
}

export function Mixer() {
  const [isChoosing, setChoosing] = useState(false);
  const sounds = usePlayback((state) => state.sounds);
  const action = sounds.length < MAX_SOUNDS ? 'Add a sound' : 'Change';
  return (
    <Card flush>
      <PlayerRow
        icon="rainy-outline"
        label="Sounds"
        value={action}
        onPress={() => setChoosing(true)}
      />
      {sounds.length === 0 ? (
        <Suggestion />
      ) : (
        <View className="pb-2">
          {sounds.map((sound) => (
            <Level key={sound.item.id} sound={sound} />
          ))}
          <MixActions />
        </View>
      )}
      {isChoosing && <SoundPicker onClose={() => setChoosing(false)} />}
    </Card>
  );
}
