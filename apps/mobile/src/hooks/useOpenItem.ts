import { useNavigation } from '@react-navigation/native';
import type { ContentItem } from '@therapist-finder/contract';

import type { Place } from '@/lib/audio/place';
import { opensInPlayer } from '@/lib/audio/selection';
import { playback } from '@/stores/playback';

/** Audio starts on the tap itself, so that bedtime takes one. */
export function useOpenItem(): (item: ContentItem, from?: Place) => void {
  const navigation = useNavigation();
  return (item, from) => {
    const itemId = item.id;
    if (item.kind === 'breathing') return navigation.navigate('Breathing', { itemId });
    if (!opensInPlayer(item)) return navigation.navigate('Exercise', { itemId });
    playback.play(item, from);
    navigation.navigate('Player');
  };
}
