import { MUSIC_CATEGORY } from '@therapist-finder/contract';

import type { ItemSource } from '../pipeline/item';
import { bronzeBowls } from './bronze-bowls';
import { feltKeys } from './felt-keys';
import { lanternGlow } from './lantern-glow';
import { willowHarp } from './willow-harp';

const SHELF = [
  {
    slug: 'felt-keys',
    title: 'Felt Keys',
    description: 'A slow waltz on a muted piano, growing softer and slower as it goes.',
    audio: feltKeys,
  },
  {
    slug: 'lantern-glow',
    title: 'Lantern Glow',
    description: 'Warm chords melt into one another, with no beat to follow.',
    audio: lanternGlow,
  },
  {
    slug: 'willow-harp',
    title: 'Willow Harp',
    description: 'A rocking lullaby for harp that winds down to a few last notes.',
    audio: willowHarp,
  },
  {
    slug: 'bronze-bowls',
    title: 'Bronze Bowls',
    description: 'Singing bowls ring out one at a time over a low, steady hum.',
    audio: bronzeBowls,
  },
];

export const calmingMusic: ItemSource[] = SHELF.map((piece) => ({
  ...piece,
  kind: 'sleep_sound',
  category: MUSIC_CATEGORY,
}));
