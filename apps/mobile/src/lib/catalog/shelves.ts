import { MUSIC_CATEGORY, type ContentItem } from '@therapist-finder/contract';

import type { ShelfName } from '@/constants/shelves';

export function shelfOf({ kind, category }: ContentItem): Exclude<ShelfName, 'favourites'> {
  if (kind === 'sleep_sound') return category === MUSIC_CATEGORY ? 'music' : 'sounds';
  if (kind === 'story') return 'stories';
  return kind === 'exercise' ? 'exercises' : kind;
}

/** Whether a looping sound can play under it. */
export function takesBackground(item: ContentItem): boolean {
  return shelfOf(item) === 'stories' || shelfOf(item) === 'music';
}
