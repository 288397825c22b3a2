import { gusts, wander } from '../synth/curves';
import { bubble, ring, scatter, tick } from '../synth/events';
import { lowPass } from '../synth/filters';
import { startAtLull } from '../synth/lull';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { blend, mix, tame } from '../synth/signal';
import { colour } from '../synth/spectrum';

const PANE_HERTZ = [830, 1270, 1910, 2480, 3350];

/** Heard from indoors: slates and boards pass only the drumming, and the skylight adds the detail. */
export const roofRain = synthesised({
  file: import.meta.url,
  seed: 13,
  bitRate: 128,
  make(random) {
    const sheets = gusts(random, 8, 0.2);

    const slates = scatter(random, { rate: (time) => 700 * sheets(time) ** 2, reach: 5 }, () =>
      tick(random, random.scale(150, 1100), random.scale(0.002, 0.005), 2),
    );
    const roof = colour(slates, { 70: -2, 190: 3, 300: -1, 440: 2, 900: -3, 2500: -13, 6000: -28 });

    const skylight = scatter(
      random,
      { rate: (time) => 26 * sheets(time) ** 2, reach: 4, across: [-0.7, -0.1] },
      () => {
        const pane = PANE_HERTZ.map((hertz) => ({
          hertz,
          decay: 0.005,
          gain: random.between(-1, 1),
        }));
        return blend([ring(pane, 0.0003), 0.3], [tick(random, 2400, 0.0008), 1]);
      },
    );

    const trickle = scatter(
      random,
      { rate: wander(random, 0.2, [4, 60]), reach: 3, across: [0.5, 0.75] },
      () => bubble(random.scale(480, 1700), random.between(0.03, 0.12)),
    );
    const downpipe = inRoom(random, trickle, { seconds: 0.25, level: 2, brightness: 2500 });

    const glass = lowPass(tame(skylight, 22), 6000);
    const attic = inRoom(random, glass, { seconds: 0.6, level: -6, brightness: 3500 });
    return startAtLull(mix([roof, 0], [attic, -10], [downpipe, -10]));
  },
});
