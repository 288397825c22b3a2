import type { ItemSource } from '../pipeline/item';
import { bedsideFan } from './bedside-fan';
import { farThunder } from './far-thunder';
import { meadowCrickets } from './meadow-crickets';
import { brownNoise, pinkNoise, whiteNoise } from './noises';
import { slowTrain } from './slow-train';
import { treetopWind } from './treetop-wind';
import { winterWind } from './winter-wind';

// Neighbours differ, so that the first few on the shelf show the range.
const SHELF = [
  {
    slug: 'brown-noise',
    title: 'Brown Noise',
    category: 'Noise',
    description: 'A deep, even rumble, like a waterfall a long way off.',
    audio: brownNoise,
  },
  {
    slug: 'meadow-crickets',
    title: 'Meadow Crickets',
    category: 'Night',
    description: 'A warm, still field after dark, with crickets near and far.',
    audio: meadowCrickets,
  },
  {
    slug: 'slow-train',
    title: 'Slow Train',
    category: 'Night',
    description: 'The steady beat of the rails, heard from a bunk in the sleeping car.',
    audio: slowTrain,
  },
  {
    slug: 'treetop-wind',
    title: 'Treetop Wind',
    category: 'Wind',
    description: 'A breeze moves through tall trees in full leaf, one after another.',
    audio: treetopWind,
  },
  {
    slug: 'bedside-fan',
    title: 'Bedside Fan',
    category: 'Indoors',
    description: 'A table fan hums on its low setting, turning slowly from side to side.',
    audio: bedsideFan,
  },
  {
    slug: 'far-thunder',
    title: 'Faraway Thunder',
    category: 'Rain',
    description: 'Soft rain over open fields. The thunder is a low roll, and never comes closer.',
    audio: farThunder,
  },
  {
    slug: 'pink-noise',
    title: 'Pink Noise',
    category: 'Noise',
    description: 'A balanced, steady rush that softens voices and traffic.',
    audio: pinkNoise,
  },
  {
    slug: 'winter-wind',
    title: 'Winter Wind',
    category: 'Wind',
    description: 'Wind sings low around the eaves while you stay warm inside.',
    audio: winterWind,
  },
  {
    slug: 'white-noise',
    title: 'White Noise',
    category: 'Noise',
    description: 'A bright, even hush that covers small, sharp sounds.',
    audio: whiteNoise,
  },
];

export const sleepSounds: ItemSource[] = SHELF.map((sound) => ({
  ...sound,
  kind: 'sleep_sound',
  loop: true,
}));
