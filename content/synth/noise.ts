import type { Random } from './random';
import { blend, eachSide, LOOP_SECONDS, type Mono, samplesIn, type Stereo } from './signal';
import { colour, type Spectrum } from './spectrum';

export function whiteSamples(random: Random, seconds: number): Mono {
  const samples = new Float32Array(samplesIn(seconds));
  for (let i = 0; i < samples.length; i++) samples[i] = random.between(-1, 1);
  return samples;
}

/**
 * Stereo noise of a given spectrum. The sides have a little in common: wholly unrelated ones sound
 * hollow in headphones.
 */
export function noise(random: Random, spectrum: Spectrum, seconds = LOOP_SECONDS): Stereo {
  const common = whiteSamples(random, seconds);
  const sides: Stereo = [whiteSamples(random, seconds), whiteSamples(random, seconds)];
  return colour(
    eachSide(sides, (own) => blend([own, 0.85], [common, 0.53])),
    spectrum,
  );
}
