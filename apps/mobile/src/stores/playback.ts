import { hasAudio } from '@/lib/audio/layer';
import { openDeck } from '@/lib/audio/open-deck';
import { Playback } from '@/lib/audio/playback';

import { catalog } from './catalog';
import { downloads } from './downloads';
import { listening } from './listening';

export const playback = new Playback({
  openDeck,
  sources: downloads,
  listening,
  findAudio: (id) =>
    catalog
      .getState()
      .items?.filter(hasAudio)
      .find((item) => item.id === id),
});

export function isAudioPlaying(): boolean {
  return playback.state.getState().playing;
}
