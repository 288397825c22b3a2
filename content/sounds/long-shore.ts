import { fade, swell, wander } from '../synth/curves';
import { bubble, paced, scatter } from '../synth/events';
import { lowPass } from '../synth/filters';
import { startAtLull } from '../synth/lull';
import { noise } from '../synth/noise';
import type { Random } from '../synth/random';
import { synthesised } from '../synth/recipe';
import { mix, place, shape, silence } from '../synth/signal';

const SECONDS = 222.4;
const WAVE_SECONDS = 20;

/** A wave gathers, breaks along the beach from one side, runs up the sand, and drains in foam. */
function wave(random: Random) {
  const gather = random.between(2.6, 3.6);
  const direction = random.pick([-1, 1]) * random.between(0.25, 0.5);
  const sweep = (time: number) => direction * Math.tanh((time - gather - 0.5) / 2);
  const churn = wander(random, 0.16, [0.82, 1.1], WAVE_SECONDS);
  const [breaking, running, draining] = [swell(gather, 1.3), swell(2, 2.4), swell(3, 1.8)];

  const water = noise(random, { 45: 0, 250: 0, 900: -6, 5000: -20 }, WAVE_SECONDS);
  const crest = shape(
    lowPass(water, (time) => 220 + 2600 * breaking(time) ** 3),
    (time) => breaking(time) * churn(time),
    sweep,
  );
  const spray = noise(random, { 300: -4, 900: 0, 3000: -5, 12000: -20 }, WAVE_SECONDS);
  const runUp = (time: number) => running(time - gather + 0.7);
  const wash = shape(
    lowPass(spray, (time) => 2500 + 6000 * runUp(time)),
    runUp,
    sweep,
  );
  const foam = scatter(
    random,
    { rate: (time) => 2500 * draining(time - gather - 1.5) ** 2, reach: 4, seconds: WAVE_SECONDS },
    () => bubble(random.scale(1800, 8000), 0.05),
  );
  return shape(mix([crest, 0], [wash, -2], [foam, -11]), fade(WAVE_SECONDS, 0.5, 4));
}

/** Twenty-one waves to a loop, each its own, over the steady roar of the surf farther out. */
export const longShore = synthesised({
  file: import.meta.url,
  seed: 21,
  bitRate: 112,
  make(random) {
    const waves = silence(SECONDS);
    for (const time of paced(random, 21, 0.12, SECONDS)) {
      place(waves, time - 4.5, wave(random), { gain: random.between(0.65, 1) });
    }
    const sea = noise(random, { 40: 0, 200: 0, 700: -7, 2500: -20, 9000: -38 }, SECONDS);
    return startAtLull(mix([waves, 0], [shape(sea, wander(random, 5, [0.8, 1.1], SECONDS)), -6.5]));
  },
});
