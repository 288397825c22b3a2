import type { Layer } from './layer';
import type { Layers } from './layers';
import { msLeftIn } from './place';
import type { PlaybackState } from './playback-state';
import { fadeGain, type SleepTimer } from './sleep-timer';

/** Sets each layer's volume from its level and the fade. */
export function setVolumes(
  layers: Layers,
  { item, sounds, playing }: PlaybackState,
  timer: SleepTimer,
  soundsEndWithItem: boolean,
): void {
  // The volumes never add up to more than 1, so no recordings can clip. The item counts after its
  // end too, or the sounds would jump. Levels are squared, so that a slider's steps sound even.
  const total = sounds.reduce((sum, { level }) => sum + level ** 2, item ? 1 : 0);

  function setVolume(layer: Layer | null | undefined, level: number, msLeft: number) {
    if (!layer) return;
    // What the system may start by itself waits in silence, in case that is after the deadline.
    const isHeld = timer.stopsAt !== null && (!playing || layer.isWaitingForStream);
    layer.player.setVolume(isHeld ? 0 : (fadeGain(msLeft) * level ** 2) / Math.max(1, total));
  }

  const { track, liveTrack } = layers;
  const itemLeft = liveTrack && soundsEndWithItem ? msLeftIn(liveTrack.place) : Infinity;
  setVolume(track, 1, timer.msLeft);
  for (const sound of sounds) {
    setVolume(layers.sounds.get(sound.item.id), sound.level, Math.min(timer.msLeft, itemLeft));
  }
}
