export const COLLECTION_TITLES = {
  favourites: 'Favourites',
  stories: 'Bedtime stories',
  sounds: 'Sleep sounds',
  music: 'Calming music',
  meditation: 'Meditation',
  breathing: 'Breathing',
  exercises: 'Exercises',
} as const;

export type CollectionName = keyof typeof COLLECTION_TITLES;
