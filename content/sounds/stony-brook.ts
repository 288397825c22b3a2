import { wander } from '../synth/curves';
import { bubble, scatter } from '../synth/events';
import { startAtLull } from '../synth/lull';
import { noise } from '../synth/noise';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { mix, shape, type Stereo } from '../synth/signal';

/** Each place where water folds over a stone makes bubbles of its own size, in its own spurts. */
const RIFFLES = [
  { hertz: 400, rate: 14, pan: -0.2, level: -8 },
  { hertz: 620, rate: 40, pan: 0.45, level: -3 },
  { hertz: 850, rate: 70, pan: -0.6, level: 0 },
  { hertz: 1200, rate: 110, pan: 0.15, level: 0 },
  { hertz: 1800, rate: 160, pan: 0.7, level: -2 },
  { hertz: 2700, rate: 260, pan: -0.4, level: -2.5 },
  { hertz: 4600, rate: 420, pan: 0.1, level: -6 },
];

/** Some hundred thousand single bubbles, over the rush of the water downstream. */
export const stonyBrook = synthesised({
  file: import.meta.url,
  seed: 22,
  bitRate: 128,
  make(random) {
    const riffles = RIFFLES.map(({ hertz, rate, pan, level }): [Stereo, number] => {
      const spurts = wander(random, random.between(0.07, 0.16), [0, 1.6]);
      const flow = wander(random, 2.5, [0.7, 1.3]);
      const bubbles = scatter(
        random,
        {
          rate: (time) => rate * flow(time) * spurts(time) ** 3,
          reach: 6,
          across: [pan - 0.2, pan + 0.2],
        },
        () => bubble(hertz * random.scale(0.65, 1.5), random.scale(0.02, 0.16)),
      );
      return [bubbles, level];
    });
    const rush = noise(random, { 90: -8, 500: 0, 1500: -3, 5000: -13, 12000: -27 });
    const babble = inRoom(random, mix(...riffles), { seconds: 0.45, level: -11, brightness: 5000 });
    return startAtLull(mix([babble, 0], [shape(rush, wander(random, 0.3, [0.9, 1.1])), -7]));
  },
});
