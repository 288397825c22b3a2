import { fade, swell, wander } from '../synth/curves';
import { bubble, paced, scatter } from '../synth/events';
import { bandPass } from '../synth/filters';
import { startAtLull } from '../synth/lull';
import { noise } from '../synth/noise';
import type { Random } from '../synth/random';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { type Curve, mix, place, shape, silence, tame } from '../synth/signal';

const SECONDS = 209.6;
const LAP_SECONDS = 5;

/** A ripple slides up the stones, traps a few big pockets of air, and trickles back. */
function lap(random: Random) {
  const rise = random.between(0.9, 1.3);
  const [push, fold, drain] = [swell(rise, 0.5), swell(0.6, 0.3), swell(0.6, 0.6)];
  const bubbles = (rate: Curve, low: number, high: number) =>
    scatter(random, { rate, reach: 3, across: [-0.4, 0.4], seconds: LAP_SECONDS }, () =>
      bubble(random.scale(low, high), random.scale(0.03, 0.15)),
    );

  const water = noise(random, { 120: 0, 700: 0, 6000: -18 }, LAP_SECONDS);
  const wobble = wander(random, 0.06, [0.55, 1.1], LAP_SECONDS);
  const slosh = shape(
    bandPass(water, (time) => 330 + 800 * push(time - 0.1), 1.1),
    (time) => push(time) * wobble(time),
  );
  const glugs = bubbles((time) => 26 * fold(time - rise + 0.6), 190, 620);
  const splash = bubbles((time) => 170 * fold(time - rise + 0.5), 600, 3200);
  const trickle = bubbles((time) => 35 * drain(time - rise), 900, 3800);
  const whole = mix([slosh, 0], [glugs, -3], [splash, -4], [trickle, -10]);
  return shape(whole, fade(LAP_SECONDS, 0.05, 1));
}

/** Small waves reach the posts on either side in sets, and echo under the boards. */
export const lakeJetty = synthesised({
  file: import.meta.url,
  seed: 23,
  bitRate: 128,
  make(random) {
    const sets = wander(random, 6, [0.7, 1], SECONDS);
    const laps = silence(SECONDS);
    for (const { count, pan, gain } of [
      { count: 81, pan: -0.4, gain: 1 },
      { count: 68, pan: 0.5, gain: 0.7 },
    ]) {
      for (const time of paced(random, count, 0.25, SECONDS)) {
        place(laps, time, lap(random), { gain: gain * sets(time) * random.between(0.75, 1), pan });
      }
    }
    const ripples = wander(random, 0.8, [60, 400], SECONDS);
    const shoreline = scatter(random, { rate: ripples, reach: 4, seconds: SECONDS }, () =>
      bubble(random.scale(350, 2400), 0.08),
    );
    const air = noise(random, { 50: 0, 200: 0, 1000: -10, 8000: -30 }, SECONDS);
    const jetty = inRoom(random, tame(laps, 17), { seconds: 0.5, level: -7, brightness: 2500 });
    return startAtLull(mix([jetty, 0], [shoreline, -7.5], [air, -5.5]));
  },
});
