import { gusts } from '../synth/curves';
import { ring, scatter, tick } from '../synth/events';
import { startAtLull } from '../synth/lull';
import { noise } from '../synth/noise';
import type { Random } from '../synth/random';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { blend, mix, tame } from '../synth/signal';
import { colour } from '../synth/spectrum';

/** A stretched skin's overtones, against its lowest note. */
const MEMBRANE = [1, 1.59, 2.14, 2.65, 3.16, 4.06];

function dropOnCanvas(random: Random, panel: number, weight: number) {
  const skin = MEMBRANE.map((ratio) => ({
    hertz: panel * ratio * random.between(0.93, 1.07),
    decay: (0.011 * weight) / Math.sqrt(ratio),
    // Where a drop lands decides which overtones it wakes.
    gain: random.between(-1, 1) / Math.sqrt(ratio),
  }));
  const slap = tick(random, random.scale(1100, 3400) / weight, 0.0018 * weight, 1.2);
  return blend([ring(skin, 0.0006), 0.5], [slap, 1]);
}

/** Each panel of a tent is a slack drum. A breeze shakes heavier drips from the tree above. */
export const tentRain = synthesised({
  file: import.meta.url,
  seed: 12,
  bitRate: 128,
  make(random) {
    const breeze = gusts(random, 7, 0.35);
    const panel = () => random.pick([148, 181, 226, 263]);

    const patter = scatter(random, { rate: (time) => 130 * breeze(time), reach: 5 }, () =>
      dropOnCanvas(random, panel() * 1.4, 0.7),
    );
    const drips = scatter(random, { rate: (time) => 6 * breeze(time) ** 3, reach: 2.5 }, () =>
      dropOnCanvas(random, panel(), 1.6),
    );
    const outside = noise(random, { 60: -3, 300: 0, 1200: -5, 4000: -15, 10000: -32 });

    const canvas = tame(mix([patter, 0], [drips, -7]), 18);
    const tent = inRoom(random, canvas, { seconds: 0.18, level: -11, brightness: 4000 });
    return startAtLull(colour(mix([tent, 0], [outside, -5]), { 70: 0, 3500: 0, 12000: -12 }));
  },
});
