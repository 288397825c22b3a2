import { ease, swell, wander } from '../synth/curves';
import { paced, scatter, tick } from '../synth/events';
import { lowPass } from '../synth/filters';
import { startAtLull } from '../synth/lull';
import { noise } from '../synth/noise';
import type { Random } from '../synth/random';
import { synthesised } from '../synth/recipe';
import { mix, place, shape, silence, tame } from '../synth/signal';

const SECONDS = 238.4;
const ROLL_SECONDS = 24;

/**
 * Miles of air take away the crack. What is left arrives from each bend of the bolt in turn, so it
 * comes in lumps, and the last of it has come farthest and is deepest.
 */
function roll(random: Random) {
  const body = noise(random, { 32: 0, 90: 0, 250: -7, 900: -22 }, ROLL_SECONDS);
  const lumps = wander(random, 0.9, [0.5, 1], ROLL_SECONDS);
  const grain = wander(random, 0.11, [0.6, 1], ROLL_SECONDS);
  const arrival = swell(random.between(3, 4.5), random.between(3, 4.5));
  const heading = random.between(-0.4, 0.4);
  return shape(
    lowPass(body, (time) => 90 + 380 * arrival(time) * lumps(time)),
    (time) => arrival(time) * lumps(time) * grain(time) * ease((ROLL_SECONDS - time) / 4),
    (time) => heading * (1 - time / 10),
  );
}

/** Soft rain over open country, under a storm that never comes closer. */
export const farThunder = synthesised({
  file: import.meta.url,
  seed: 14,
  bitRate: 128,
  make(random) {
    const thunder = silence(SECONDS);
    for (const time of paced(random, 9, 0.3, SECONDS)) {
      place(thunder, time - 6, roll(random), { gain: random.between(0.7, 1) });
    }
    const fields = noise(
      random,
      { 60: -8, 300: -3, 900: 0, 2500: -5, 6000: -15, 12000: -30 },
      SECONDS,
    );
    const drops = scatter(random, { rate: 260, reach: 8, seconds: SECONDS }, () =>
      tick(random, random.scale(900, 4200), random.scale(0.0006, 0.002), 1.5),
    );
    const rain = mix([fields, 0], [lowPass(tame(drops, 18), 6000), -6]);
    const showers = shape(rain, wander(random, 10, [0.85, 1.1], SECONDS));
    return startAtLull(mix([showers, 0], [thunder, -2]));
  },
});
