import { MUSIC_CATEGORY, type ContentItem } from '@therapist-finder/contract';

export const SHELF_TITLES = {
  favourites: 'Favourites',
  stories: 'Bedtime stories',
  sounds: 'Sleep sounds',
  music: 'Calming music',
  meditation: 'Meditation',
  breathing: 'Breathing',
  exercises: 'Exercises',
} as const;

export type ShelfName = keyof typeof SHELF_TITLES;

export function shelfOf({ kind, category }: ContentItem): Exclude<ShelfName, 'favourites'> {
  if (kind === 'sleep_sound') return category === MUSIC_CATEGORY ? 'music' : 'sounds';
  if (kind === 'story') return 'stories';
  return kind === 'exercise' ? 'exercises' : kind;
}

/** Whether a looping sound can play under it. */
export function takesBackground(item: ContentItem): boolean {
  return shelfOf(item) === 'stories' || shelfOf(item) === 'music';
}

export function canBeBackground(item: ContentItem): boolean {
  return shelfOf(item) === 'sounds' && item.loop;
}
