import { cycle, wander } from '../synth/curves';
import { paced, ring, tick } from '../synth/events';
import { lowPass } from '../synth/filters';
import { noise } from '../synth/noise';
import type { Random } from '../synth/random';
import { synthesised } from '../synth/recipe';
import { inRoom } from '../synth/room';
import { blend, LOOP_SECONDS, mix, place, shape, silence, tame } from '../synth/signal';

const RAIL_METRES = 18.3;
const RAILS_PER_LOOP = 56;
const METRES_PER_SECOND = (RAIL_METRES * RAILS_PER_LOOP) / LOOP_SECONDS;

/** The next carriage's two axles, then the two beneath the listener, then the carriage's far end. */
const AXLES = [
  { metres: 0, gain: 0.55, pan: -0.45, pitch: 1.12 },
  { metres: 2.1, gain: 0.65, pan: -0.35, pitch: 1 },
  { metres: 5.9, gain: 0.85, pan: 0.05, pitch: 1.06 },
  { metres: 8, gain: 1, pan: 0.15, pitch: 0.92 },
  { metres: 18.6, gain: 0.16, pan: 0.6, pitch: 0.85 },
  { metres: 20.7, gain: 0.14, pan: 0.65, pitch: 0.8 },
];

/** A wheel drops into a joint: a thud through the floor, and a short clack of steel. */
function wheelOnJoint(random: Random, pitch: number) {
  const floor = [68, 104, 163, 247, 372].map((hertz) => ({
    hertz: hertz * pitch * random.between(0.96, 1.04),
    decay: 0.4 / Math.sqrt(hertz),
    gain: random.between(0.5, 1),
  }));
  return blend(
    [ring(floor, 0.005), 0.33],
    [tick(random, 480 * pitch, 0.022, 1.6), 0.9],
    [tick(random, 1250 * pitch, 0.011, 2.5), 0.35],
  );
}

/** Inside a sleeping car on jointed track. The rhythm comes from the spacing of its axles. */
export const slowTrain = synthesised({
  file: import.meta.url,
  seed: 52,
  bitRate: 112,
  make(random) {
    const joints = silence();
    const track = wander(random, 9, [0.7, 1]);
    for (const reached of paced(random, RAILS_PER_LOOP, 0.006)) {
      const gap = track(reached) * random.between(0.8, 1);
      for (const { metres, gain, pan, pitch } of AXLES) {
        const time = reached + metres / METRES_PER_SECOND;
        place(joints, time, wheelOnJoint(random, pitch), { gain: gain * gap, pan });
      }
    }
    const sway = cycle(RAILS_PER_LOOP / LOOP_SECONDS / 2);
    const body = noise(random, { 35: 0, 85: 2, 160: -3, 420: -9, 1000: -20, 5000: -42 });
    const rumble = shape(body, wander(random, 1.4, [0.88, 1.1]), (time) => 0.12 * sway(time));
    const steel = noise(random, { 300: -8, 640: 0, 900: -5, 1400: -6, 7000: -28 });
    const rolling = shape(steel, wander(random, 5, [0.6, 1.1]));
    const knocks = inRoom(random, lowPass(tame(joints, 20), 2200), {
      seconds: 0.4,
      level: -4,
      brightness: 2000,
    });
    return mix([knocks, -1], [rumble, 0], [rolling, -9]);
  },
});
