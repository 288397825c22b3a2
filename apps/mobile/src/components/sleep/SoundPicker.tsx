import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Cover } from '@/components/wellbeing/Cover';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useCollection, useMixes } from '@/hooks/useCatalog';
import { useNeedsNetwork } from '@/hooks/useDownloads';
import { usePlayback } from '@/hooks/usePlayback';
import type { Mix } from '@/lib/audio/mixes';
import { hasAudio, MAX_SOUNDS, type AudioItem } from '@/lib/audio/selection';
import { playback } from '@/stores/playback';

const PAGE = 30;

function SoundChoice({ sound, isFull }: { sound: AudioItem; isFull: boolean }) {
  const isChosen = usePlayback(({ sounds }) => sounds.some(({ item }) => item.id === sound.id));
  const isAlone = usePlayback(({ item, sounds }) => !item && sounds.length === 1);
  const needsNetwork = useNeedsNetwork(sound);
  const isOutOfReach = !isChosen && (needsNetwork || isFull);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      disabled={isOutOfReach || (isChosen && isAlone)}
      className="flex-row items-center gap-3 py-1.5"
      onPress={() => playback.toggleSound(sound)}
    >
      <Cover item={sound} className="h-12 w-12 rounded-md" />
      <View className="flex-1">
        <Text tone={isOutOfReach ? 'quiet' : isChosen ? 'sage' : 'main'}>{sound.title}</Text>
        <Text variant="small" tone="quiet">
          {needsNetwork ? OFFLINE_AUDIO : sound.category}
        </Text>
      </View>
      {isChosen && <Icon name="checkmark-circle" size={24} color="action" />}
      {!isChosen && !isOutOfReach && <Icon name="add-circle-outline" size={24} color="quiet" />}
    </Touchable>
  );
}

function MixChoice({ mix }: { mix: Mix }) {
  const isChosen = usePlayback(({ mixName }) => mixName === mix.name);
  if (useNeedsNetwork(...mix.sounds.map(({ item }) => item))) return null;
  return (
    <Chip
      role="radio"
      label={mix.name}
      selected={isChosen}
      onPress={() => playback.setBackgroundMix(mix)}
    />
  );
}

function MixChoices() {
  const mixes = useMixes();
  if (mixes.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Mixes"
      showsHorizontalScrollIndicator={false}
      className="-mx-6 -my-2"
      contentContainerClassName="gap-2 px-6"
    >
      {mixes.map((mix) => (
        <MixChoice key={mix.name} mix={mix} />
      ))}
    </ScrollView>
  );
}

export function SoundPicker({ onClose }: { onClose(): void }) {
  const [shown, setShown] = useState(PAGE);
  const sounds = useCollection('sounds').filter(hasAudio);
  const count = usePlayback((state) => state.sounds.length);
  const hasItem = usePlayback(({ item }) => item !== null);
  const isFull = count >= MAX_SOUNDS;
  return (
    <Sheet
      title="Sounds"
      onClose={onClose}
      footer={
        <>
          <Text variant="caption" tone="second" aria-live="polite" className="text-center">
            {`${count} of ${MAX_SOUNDS} chosen${isFull ? '. Tap one to take it out.' : ''}`}
          </Text>
          <Button label="Done" compact onPress={onClose} />
        </>
      }
    >
      {hasItem && <MixChoices />}
      <View role="group" aria-label="Sounds">
        {sounds.slice(0, shown).map((sound) => (
          <SoundChoice key={sound.id} sound={sound} isFull={isFull} />
        ))}
      </View>
      {sounds.length > shown && (
        <Button label="Show more" variant="plain" onPress={() => setShown(shown + PAGE)} />
      )}
    </Sheet>
  );
}
