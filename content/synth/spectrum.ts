import FFT from 'fft.js';

import { fromDecibels } from '../pipeline/loudness';
import { eachSide, type Mono, RATE, type Stereo, TURN } from './signal';

/** Levels in dB by frequency in Hz, joined by straight lines across the octaves between. */
export type Spectrum = Record<number, number>;

/** Circular convolution, block by block. */
export function convolve(samples: Mono, response: Mono): Mono {
  const size = 2 ** Math.ceil(Math.log2(response.length * 2));
  const fft = new FFT(size);
  const transform = (block: Mono) => {
    const padded = new Float64Array(size);
    padded.set(block);
    const bins = new Float64Array(2 * size);
    fft.realTransform(bins, padded);
    fft.completeSpectrum(bins);
    return bins;
  };
  const weights = transform(response);
  const output = new Float32Array(samples.length);
  const result = new Float64Array(2 * size);
  const hop = size - response.length;
  for (let start = 0; start < samples.length; start += hop) {
    const bins = transform(samples.subarray(start, start + hop));
    for (let i = 0; i < bins.length; i += 2) {
      const real = bins[i]! * weights[i]! - bins[i + 1]! * weights[i + 1]!;
      bins[i + 1] = bins[i]! * weights[i + 1]! + bins[i + 1]! * weights[i]!;
      bins[i] = real;
    }
    fft.inverseTransform(result, bins);
    for (let i = 0; i < size; i++) output[(start + i) % output.length]! += result[2 * i]!;
  }
  return output;
}

const TAPS = 8192;
const SKIRT_DB_PER_OCTAVE = 24;

function levelAt(points: [hertz: number, decibels: number][], hertz: number): number {
  const above = points.find(([at]) => at >= hertz);
  const below = points.findLast(([at]) => at < hertz);
  if (above && below) {
    const progress = Math.log(hertz / below[0]) / Math.log(above[0] / below[0]);
    return below[1] + (above[1] - below[1]) * progress;
  }
  const [edge, level] = (above ?? below)!;
  return level - SKIRT_DB_PER_OCTAVE * Math.abs(Math.log2(hertz / edge));
}

function responseOf(spectrum: Spectrum): Mono {
  const points = Object.entries(spectrum).map(([at, level]): [number, number] => [+at, level]);
  const bins = new Float64Array(2 * TAPS);
  for (let bin = 1; bin < TAPS; bin++) {
    bins[2 * bin] = fromDecibels(levelAt(points, (Math.min(bin, TAPS - bin) * RATE) / TAPS));
  }
  const impulse = new Float64Array(2 * TAPS);
  new FFT(TAPS).inverseTransform(impulse, bins);
  return Float32Array.from(
    { length: TAPS },
    (_, i) => impulse[2 * ((i + TAPS / 2) % TAPS)]! * (0.5 - 0.5 * Math.cos((TURN * i) / TAPS)),
  );
}

/** Gives a track a tone colour. Beyond the spectrum's first and last points it falls steeply. */
export function colour(track: Stereo, spectrum: Spectrum): Stereo {
  const response = responseOf(spectrum);
  return eachSide(track, (samples) => {
    const delayed = convolve(samples, response);
    const output = new Float32Array(samples.length);
    output.set(delayed.subarray(TAPS / 2));
    output.set(delayed.subarray(0, TAPS / 2), output.length - TAPS / 2);
    return output;
  });
}
