import { noise } from '../synth/noise';
import { synthesised } from '../synth/recipe';
import type { Spectrum } from '../synth/spectrum';

const steadyNoise = (seed: number, spectrum: Spectrum) =>
  synthesised({
    file: import.meta.url,
    seed,
    bitRate: 112,
    make: (random) => noise(random, spectrum),
  });

/** Falls 6 dB an octave, from where headphones begin to play. */
export const brownNoise = steadyNoise(61, { 30: 0, 50: 0, 12800: -48 });

/** Falls 3 dB an octave, so that every octave holds the same power. */
export const pinkNoise = steadyNoise(62, { 25: 0, 12800: -27 });

/** Level, but for the top octave, which is eased because it turns shrill on small speakers. */
export const whiteNoise = steadyNoise(63, { 25: 0, 8000: 0, 15000: -6 });
