import { useNavigation } from '@react-navigation/native';

import { useMixes } from '@/hooks/useCatalog';
import { useNeedsNetwork } from '@/hooks/useDownloads';
import { usePlayback } from '@/hooks/usePlayback';
import type { Mix } from '@/lib/audio/mixes';
import { playback } from '@/stores/playback';

import { CoverCard } from './CoverCard';
import { ShelfRow, useShelfCardWidth } from './Shelf';

function MixCard({ mix: { name, sounds } }: { mix: Mix }) {
  const navigation = useNavigation();
  const items = sounds.map(({ item }) => item);
  const isPlaying = usePlayback(
    ({ playing, item, mixName }) => playing && !item && mixName === name,
  );
  return (
    <CoverCard
      title={name}
      summary={`Loops · ${items.length} ${items.length === 1 ? 'sound' : 'sounds'}`}
      items={items}
      mark={isPlaying ? 'Playing' : undefined}
      needsNetwork={useNeedsNetwork(...items)}
      className={useShelfCardWidth()}
      onPress={() => {
        playback.playMix(sounds, name);
        navigation.navigate('Player');
      }}
    />
  );
}

export function MixShelf() {
  const mixes = useMixes();
  if (mixes.length === 0) return null;
  return (
    <ShelfRow title="Mixes">
      {mixes.map((mix) => (
        <MixCard key={mix.name} mix={mix} />
      ))}
    </ShelfRow>
  );
}
