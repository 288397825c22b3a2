import { ease } from './curves';
import { filter } from './filters';
import { whiteSamples } from './noise';
import type { Random } from './random';
import { amplify, blend, eachSide, mix, type Stereo } from './signal';
import { convolve } from './spectrum';

export interface Room {
  /** How long an echo takes to fall by 60 dB. */
  seconds: number;
  /** The echoes' loudness in dB, against the direct sound. */
  level: number;
  /** Where the walls and the air start to soak up treble, in Hz. */
  brightness: number;
}

/**
 * Adds reverberation: a dense tail of echoes that dulls as it dies away. Keep steady noise out of
 * it, since fixed echoes make that sound as if it came down a pipe.
 */
export function inRoom(
  random: Random,
  track: Stereo,
  { seconds, level, brightness }: Room,
): Stereo {
  const echoes = eachSide(track, (near, side) => {
    const dulling = (time: number) => brightness / (1 + (3 * time) / seconds);
    const tail = amplify(
      filter(whiteSamples(random, seconds), 'low', dulling, 0.6),
      (time) => ease((time / seconds) * 60) * 1000 ** (-time / seconds),
    );
    return convolve(blend([near, 1], [track[1 - side]!, 0.5]), tail);
  });
  return mix([track, 0], [echoes, level]);
}
