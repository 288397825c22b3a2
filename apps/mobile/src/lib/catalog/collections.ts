import { MUSIC_CATEGORY, type ContentItem } from '@therapist-finder/contract';

import type { CollectionName } from '@/constants/collections';

export function collectionOf({
  kind,
  category,
}: ContentItem): Exclude<CollectionName, 'favourites'> {
  if (kind === 'sleep_sound') return category === MUSIC_CATEGORY ? 'music' : 'sounds';
  if (kind === 'story') return 'stories';
  return kind === 'exercise' ? 'exercises' : kind;
}
