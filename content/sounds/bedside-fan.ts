import { cycle, wander } from '../synth/curves';
import { lowPass } from '../synth/filters';
import { noise } from '../synth/noise';
import { synthesised } from '../synth/recipe';
import { LOOP_SECONDS, mix, RATE, samplesIn, shape, type Stereo } from '../synth/signal';

const TURNS_PER_SECOND = 17.5;
const BLADE_HERTZ = 5 * TURNS_PER_SECOND;
const MOTOR_HERTZ = 100;
const SWEEP_SECONDS = 16;

function hum(fundamental: number, gains: number[]): Stereo {
  const partials = gains.map((gain, index) => ({
    gain,
    wave: cycle(fundamental * (index + 1), index * 0.37),
  }));
  const samples = Float32Array.from({ length: samplesIn(LOOP_SECONDS) }, (_, i) =>
    partials.reduce((sum, { gain, wave }) => sum + gain * wave(i / RATE), 0),
  );
  return [samples, samples];
}

/** Five blades chop the air over the motor's hum, and sound brighter as the head turns this way. */
export const bedsideFan = synthesised({
  file: import.meta.url,
  seed: 53,
  bitRate: 112,
  make(random) {
    const heading = cycle(1 / SWEEP_SECONDS);
    const facing = (time: number) => 1 - heading(time) ** 2;
    const [chop, wobble] = [cycle(BLADE_HERTZ), cycle(TURNS_PER_SECOND)];

    const flow = noise(random, {
      50: -4,
      170: 0,
      330: -3,
      520: -1,
      800: -7,
      1300: -8,
      4000: -20,
      11000: -36,
    });
    const air = shape(
      lowPass(flow, (time) => 2600 + 3200 * facing(time)),
      (time) => (0.9 + 0.14 * facing(time)) * (1 + 0.22 * chop(time) + 0.08 * wobble(time)),
      (time) => 0.22 * heading(time),
    );
    const blades = shape(
      hum(BLADE_HERTZ, [1, 0.75, 0.4, 0.25, 0.12, 0.07]),
      wander(random, 0.4, [0.85, 1.1]),
    );
    return mix([air, 0], [blades, -9], [hum(MOTOR_HERTZ, [1, 0.2, 0.3]), -19]);
  },
});
