import { useNavigation } from '@react-navigation/native';
import type { ContentItem } from '@therapist-finder/contract';

import { hasAudio } from '@/lib/audio/layer';
import { playback } from '@/stores/playback';

/** Audio starts on the tap itself, so that bedtime takes one. */
export function useOpenItem(): (item: ContentItem) => void {
  const navigation = useNavigation();
  return (item) => {
    if (item.kind === 'breathing') return navigation.navigate('Breathing', { itemId: item.id });
    if (!hasAudio(item)) return navigation.navigate('Exercise', { itemId: item.id });
    playback.play(item);
    navigation.navigate('Player');
  };
}
