import { gusts, wander } from '../synth/curves';
import { scatter, tick } from '../synth/events';
import { bandPass, lowPass } from '../synth/filters';
import { noise } from '../synth/noise';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { mix, shape, type Stereo } from '../synth/signal';

const SECONDS = 219.2;

/** The same gust reaches each tree a little later. */
const TREES = [
  { pan: -0.7, lag: 0, leafHertz: 2600 },
  { pan: 0, lag: 1.3, leafHertz: 1900 },
  { pan: 0.7, lag: 2.7, leafHertz: 3300 },
];

/** Leaves brush together more often and more brightly as the wind rises, over the sough of the wood. */
export const treetopWind = synthesised({
  file: import.meta.url,
  seed: 31,
  bitRate: 128,
  make(random) {
    const wind = gusts(random, 6, 0.32, SECONDS);

    const crowns = TREES.map(({ pan, lag, leafHertz }): [Stereo, number] => {
      const branches = wander(random, 0.35, [0.88, 1.12], SECONDS);
      const speed = (time: number) => wind(time - lag) * branches(time);
      const leaves = scatter(
        random,
        {
          rate: (time) => 420 * speed(time) ** 2,
          reach: 3,
          across: [pan - 0.25, pan + 0.25],
          seconds: SECONDS,
        },
        () => tick(random, leafHertz * random.scale(0.5, 2), random.scale(0.002, 0.007), 1.3),
      );
      return [
        shape(
          lowPass(leaves, (time) => 5500 * speed(time)),
          (time) => speed(time) ** 0.7,
        ),
        0,
      ];
    });
    const air = noise(random, { 50: 0, 400: 0, 4000: -10 }, SECONDS);
    const sough = shape(
      bandPass(air, (time) => 520 * wind(time - 0.6), 0.8),
      (time) => wind(time - 0.6) ** 0.8,
    );
    const rustle = inRoom(random, mix(...crowns), { seconds: 0.9, level: -9, brightness: 7000 });
    return mix([rustle, 0], [sough, -1]);
  },
});
