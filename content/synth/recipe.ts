import type { AudioSource } from '../pipeline/item';
import { type Random, seededRandom } from './random';
import { RATE, type Stereo } from './signal';

export interface Recipe extends Pick<AudioSource, 'bitRate' | 'tonal'> {
  /** The recipe's own `import.meta.url`, so that an edit to it is noticed. */
  file: string;
  seed: number;
  make: (random: Random) => Stereo;
}

export const synthesised = ({ file, seed, make, ...encoding }: Recipe): AudioSource => ({
  ...encoding,
  inputs: [new URL(file)],
  render: () => ({ sampleRate: RATE, channels: make(seededRandom(seed)) }),
});
