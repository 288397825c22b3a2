import type { Pcm } from './item';

// Loudness and true peak as ITU-R BS.1770 defines them.

const STEP_SECONDS = 0.1;
const MOMENTARY_STEPS = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

export const toDecibels = (amplitude: number) => 20 * Math.log10(amplitude);
export const fromDecibels = (decibels: number) => 10 ** (decibels / 20);

const toLufs = (power: number) => -0.691 + 10 * Math.log10(power);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The standard's two filters (a shelf for the head, then a high-pass), at any sample rate. */
function kWeighting(sampleRate: number): (sample: number) => number {
  const section = (hertz: number, q: number, top: (k: number, a0: number) => number[]) => {
    const k = Math.tan((Math.PI * hertz) / sampleRate);
    const a0 = 1 + k / q + k * k;
    const [b0 = 0, b1 = 0, b2 = 0] = top(k, a0);
    return { b0, b1, b2, a1: (2 * (k * k - 1)) / a0, a2: (1 - k / q + k * k) / a0, z1: 0, z2: 0 };
  };
  const high = fromDecibels(3.99984);
  const band = high ** 0.49967 / 0.70718;
  const shelf = section(1681.974, 0.70718, (k, a0) =>
    [high + band * k + k * k, 2 * (k * k - high), high - band * k + k * k].map((b) => b / a0),
  );
  const highPass = section(38.1355, 0.50033, () => [1, -2, 1]);
  const run = (filter: typeof shelf, input: number) => {
    const output = filter.b0 * input + filter.z1;
    filter.z1 = filter.b1 * input - filter.a1 * output + filter.z2;
    filter.z2 = filter.b2 * input - filter.a2 * output;
    return output;
  };
  // The offset keeps long silences from decaying into denormal numbers, which are very slow.
  return (sample) => run(highPass, run(shelf, sample + 1e-12));
}

/** The weighted power of each 400 ms, every 100 ms. */
function momentaryPowers({ sampleRate, channels }: Pcm): number[] {
  const step = Math.round(sampleRate * STEP_SECONDS);
  const powers = new Array<number>(Math.floor(channels[0]!.length / step)).fill(0);
  for (const samples of channels) {
    const weigh = kWeighting(sampleRate);
    for (let block = 0; block < powers.length; block++) {
      let energy = 0;
      for (let i = block * step; i < (block + 1) * step; i++) energy += weigh(samples[i]!) ** 2;
      powers[block]! += energy / step;
    }
  }
  return powers
    .slice(MOMENTARY_STEPS - 1)
    .map((_, i) => mean(powers.slice(i, i + MOMENTARY_STEPS)));
}

/** The loudness of each 400 ms, every 100 ms, in LUFS. */
export const momentaryLoudness = (pcm: Pcm) => momentaryPowers(pcm).map(toLufs);

/** The loudness of the whole, leaving out its silences, in LUFS. */
export function integratedLoudness(pcm: Pcm): number {
  const audible = momentaryPowers(pcm).filter((power) => toLufs(power) > ABSOLUTE_GATE_LUFS);
  const gate = toLufs(mean(audible)) + RELATIVE_GATE_LU;
  return toLufs(mean(audible.filter((power) => toLufs(power) > gate)));
}

const REACH = 8;
const BETWEEN_SAMPLES = [0.25, 0.5, 0.75].map((offset) =>
  Float64Array.from({ length: 2 * REACH }, (_, tap) => {
    const angle = Math.PI * (tap - REACH + 1 - offset);
    return (Math.sin(angle) / angle) * (0.5 + 0.5 * Math.cos(angle / REACH));
  }),
);

/** The highest point of the waveform, between samples too, in dBFS. */
export function truePeak({ channels }: Pcm): number {
  let peak = 0;
  for (const samples of channels) {
    for (let i = 0; i < samples.length; i++) {
      const level = Math.abs(samples[i]!);
      if (level > peak) peak = level;
      // A new peak can only hide next to a sample that is already high.
      if (Math.max(level, Math.abs(samples[i + 1] ?? 0)) <= peak / 2) continue;
      for (const taps of BETWEEN_SAMPLES) {
        let value = 0;
        for (let tap = 0; tap < taps.length; tap++) {
          value += taps[tap]! * (samples[i + tap - REACH + 1] ?? 0);
        }
        peak = Math.max(peak, Math.abs(value));
      }
    }
  }
  return toDecibels(peak);
}
