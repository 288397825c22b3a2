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

/** Whether a looping sound can play under it. */
export function takesBackground(item: ContentItem): boolean {
  return collectionOf(item) === 'stories' || collectionOf(item) === 'music';
}
