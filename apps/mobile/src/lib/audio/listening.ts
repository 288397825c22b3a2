import type { ContentItem } from '@therapist-finder/contract';
import { createStore } from 'zustand/vanilla';

import type { Place } from './place';
import type { TimerMinutes } from './sleep-timer';

export interface SavedSound {
  id: string;
  level: number;
}

export interface SavedMix {
  name: string;
  sounds: SavedSound[];
}

export interface SavedPlace extends Place {
  id: string;
}

export interface LastNight {
  /** When it stopped, in milliseconds since the epoch. */
  at: number;
  /** Where the story was when the listener last touched the phone. */
  touched: SavedPlace;
  stopped: SavedPlace;
}

export const AFTER_STORY = ['silence', 'sounds', 'next'] as const;
export type AfterStory = (typeof AFTER_STORY)[number];

/** What the device remembers of someone's listening. None of it goes to the server. */
export interface Listening {
  version: 2;
  timerMinutes: TimerMinutes | null;
  afterStory: AfterStory;
  /** The sounds that go under stories and music, and those that go under anything else. */
  backgrounds: { bedtime: SavedSound[]; other: SavedSound[] };
  /** What the mini player holds. */
  selection: { itemId: string | null; sounds: SavedSound[]; mixName: string | null };
  mixes: SavedMix[];
  favouriteIds: string[];
  /** Where to resume, newest first. */
  recent: SavedPlace[];
  /** Stories that have played to their end, longest ago first. */
  heardIds: string[];
  lastNight: LastNight | null;
}

export const NO_LISTENING: Listening = {
  version: 2,
  timerMinutes: null,
  afterStory: 'sounds',
  backgrounds: { bedtime: [], other: [] },
  selection: { itemId: null, sounds: [], mixName: null },
  mixes: [],
  favouriteIds: [],
  recent: [],
  heardIds: [],
  lastNight: null,
};

export interface ListeningV1 extends Pick<Listening, 'timerMinutes' | 'favouriteIds'> {
  version: 1;
  backgroundId: string | null;
  backgroundLevel: number;
  recent: { id: string; position: number }[];
}

/** `items` is the catalog that the device had then, which gives each position its length. */
export function upgradeListening(saved: Listening | ListeningV1, items: ContentItem[]): Listening {
  if (saved.version === 2) return saved;
  const { timerMinutes, favouriteIds, backgroundId, backgroundLevel, recent } = saved;
  const bedtime = backgroundId ? [{ id: backgroundId, level: backgroundLevel }] : [];
  return {
    ...NO_LISTENING,
    timerMinutes,
    favouriteIds,
    backgrounds: { bedtime, other: [] },
    recent: recent.map((place) => ({
      ...place,
      duration: items.find(({ id }) => id === place.id)?.duration_sec ?? 0,
    })),
  };
}

export const createListeningStore = () => createStore<Listening>(() => NO_LISTENING);
export type ListeningStore = ReturnType<typeof createListeningStore>;

export function toggleFavourite(store: ListeningStore, id: string): void {
  store.setState(({ favouriteIds }) => ({
    favouriteIds: favouriteIds.includes(id)
      ? favouriteIds.filter((other) => other !== id)
      : [id, ...favouriteIds],
  }));
}

/** Unheard stories first, each group in the order given. */
export function unheardFirst<Item extends ContentItem>(items: Item[], heardIds: string[]): Item[] {
  const heard = new Set(heardIds);
  return [...items].sort((a, b) => Number(heard.has(a.id)) - Number(heard.has(b.id)));
}
