import type { ItemSource } from '../pipeline/item';
import { bedsideFan } from './bedside-fan';
import { farThunder } from './far-thunder';
import { gardenRain } from './garden-rain';
import { hearth } from './hearth';
import { lakeJetty } from './lake-jetty';
import { longShore } from './long-shore';
import { meadowCrickets } from './meadow-crickets';
import { brownNoise, pinkNoise, whiteNoise } from './noises';
import { roofRain } from './roof-rain';
import { slowTrain } from './slow-train';
import { stonyBrook } from './stony-brook';
import { tentRain } from './tent-rain';
import { treetopWind } from './treetop-wind';
import { winterWind } from './winter-wind';

// Neighbours differ, so that the first few on the shelf show the range.
const SHELF = [
  {
    slug: 'garden-rain',
    title: 'Garden Rain',
    category: 'Rain',
    description: 'Steady rain on broad leaves, with the odd drop landing in a puddle.',
    audio: gardenRain,
  },
  {
    slug: 'long-shore',
    title: 'Long Shore',
    category: 'Water',
    description: 'Slow waves break along a wide beach and drain away through the sand.',
    audio: longShore,
  },
  {
    slug: 'hearth',
    title: 'Hearth',
    category: 'Indoors',
    description: 'A log fire that has settled for the night, all low flame and soft crackle.',
    audio: hearth,
  },
  {
    slug: 'brown-noise',
    title: 'Brown Noise',
    category: 'Noise',
    description: 'A deep, even rumble, like a waterfall a long way off.',
    audio: brownNoise,
  },
  {
    slug: 'stony-brook',
    title: 'Stony Brook',
    category: 'Water',
    description: 'Shallow water chatters over stones, just beside you.',
    audio: stonyBrook,
  },
  {
    slug: 'meadow-crickets',
    title: 'Meadow Crickets',
    category: 'Night',
    description: 'A warm, still field after dark, with crickets near and far.',
    audio: meadowCrickets,
  },
  {
    slug: 'tent-rain',
    title: 'Under Canvas',
    category: 'Rain',
    description: 'Rain patters on the tent, and the tree above lets go a few heavier drops.',
    audio: tentRain,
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
    slug: 'lake-jetty',
    title: 'Lakeside',
    category: 'Water',
    description: 'Small ripples lap and gurgle under a wooden jetty.',
    audio: lakeJetty,
  },
  {
    slug: 'pink-noise',
    title: 'Pink Noise',
    category: 'Noise',
    description: 'A balanced, steady rush that softens voices and traffic.',
    audio: pinkNoise,
  },
  {
    slug: 'roof-rain',
    title: 'Attic Rain',
    category: 'Rain',
    description: 'Rain drums on the roof overhead, taps the skylight and runs down the gutter.',
    audio: roofRain,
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
