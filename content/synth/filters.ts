import { asCurve, type Curve, eachSide, type Mono, RATE, samplesIn, type Stereo } from './signal';

const RETUNE_EVERY = 16;

/** A state-variable filter, which stays stable and quiet while its frequency moves. */
export function filter(
  samples: Mono,
  pass: 'low' | 'band',
  hertz: number | Curve,
  q: number,
  runUp = 0,
): Mono {
  const hertzAt = asCurve(hertz);
  const output = new Float32Array(samples.length);
  // Scaled so that a band of noise keeps its power however narrow it is.
  const bandGain = 1 / Math.sqrt(q);
  let [g, scale, bandState, lowState] = [0, 0, 0, 0];
  for (let step = 0; step < runUp + samples.length; step++) {
    const i = step < runUp ? samples.length - runUp + step : step - runUp;
    if (step % RETUNE_EVERY === 0) {
      g = Math.tan((Math.PI * hertzAt(i / RATE)) / RATE);
      scale = 1 / (1 + g * (g + 1 / q));
    }
    const band = scale * (bandState + g * (samples[i]! - lowState));
    const low = lowState + g * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    output[i] = pass === 'low' ? low : band * bandGain;
  }
  return output;
}

// A filter hears the track's last second first, so it starts in the state that it will end in.
const RUN_UP = samplesIn(1);

export const lowPass = (track: Stereo, hertz: number | Curve) =>
  eachSide(track, (samples) => filter(samples, 'low', hertz, Math.SQRT1_2, RUN_UP));

export const bandPass = (track: Stereo, hertz: number | Curve, q: number) =>
  eachSide(track, (samples) => filter(samples, 'band', hertz, q, RUN_UP));
