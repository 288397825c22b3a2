import { hasAudio } from '@/lib/audio/layer';
import { createPlayer } from '@/lib/audio/create-player';
import { Playback } from '@/lib/audio/playback';

import { catalog } from './catalog';
import { downloads } from './downloads';
import { listening } from './listening';

export const playback = new Playback({
  createPlayer,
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
