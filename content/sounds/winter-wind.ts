import { gusts, wander } from '../synth/curves';
import { bandPass, lowPass } from '../synth/filters';
import { noise } from '../synth/noise';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { mix, shape, type Stereo } from '../synth/signal';

const SECONDS = 203.2;

/** Air sheds eddies behind an edge at a rate in step with its speed, so each edge sings a sliding note. */
const EDGES = [
  { hertz: 255, pan: -0.45, lag: 0, level: 0 },
  { hertz: 395, pan: 0.5, lag: 0.9, level: -1 },
  { hertz: 640, pan: -0.1, lag: 0.4, level: -7 },
];

/** Wind around a house: singing eaves, a chimney that holds one low note, and snow on the glass. */
export const winterWind = synthesised({
  file: import.meta.url,
  seed: 32,
  bitRate: 112,
  make(random) {
    const wind = gusts(random, 7, 0.28, SECONDS);
    const air = () => noise(random, { 80: 0, 1500: 0, 4000: -20 }, SECONDS);

    const eaves = EDGES.map(({ hertz, pan, lag, level }): [Stereo, number] => {
      const eddy = wander(random, 1.7, [0.95, 1.05], SECONDS);
      const speed = (time: number) => wind(time - lag) * eddy(time);
      const note = bandPass(air(), (time) => hertz * speed(time) ** 0.8, 16);
      return [shape(note, (time) => speed(time) ** 1.5, pan), level];
    });
    const chimney = shape(bandPass(air(), 118, 7), wind);
    const walls = noise(random, { 35: 0, 120: 0, 500: -8, 5000: -26 }, SECONDS);
    const buffeting = shape(
      lowPass(walls, (time) => 750 * wind(time) ** 1.5),
      wind,
    );
    const snow = noise(random, { 1500: -6, 3500: 0, 10000: -12 }, SECONDS);
    const drift = shape(
      snow,
      (time) => wind(time - 1) ** 3,
      wander(random, 4, [-0.5, 0.5], SECONDS),
    );

    const singing = inRoom(random, mix(...eaves), { seconds: 1.2, level: -5, brightness: 3000 });
    return mix([singing, -1], [chimney, -11], [buffeting, 0], [drift, -19]);
  },
});
