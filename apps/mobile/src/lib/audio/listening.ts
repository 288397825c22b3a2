import type { ContentItem } from '@therapist-finder/contract';
import { createStore } from 'zustand/vanilla';

import type { TimerMinutes } from './sleep-timer';

/** What the device remembers of someone's listening. None of it goes to the server. */
export interface Listening {
  version: 1;
  timerMinutes: TimerMinutes | null;
  /** The sound under stories and music. */
  backgroundId: string | null;
  /** From 0 to 1, as the slider shows it. */
  backgroundLevel: number;
  favouriteIds: string[];
  /** Newest first. A position is where to resume, and 0 for a loop. */
  recent: { id: string; position: number }[];
}

export const NO_LISTENING: Listening = {
  version: 1,
  timerMinutes: null,
  backgroundId: null,
  backgroundLevel: 0.5,
  favouriteIds: [],
  recent: [],
};

const MOST_RECENT = 100;

export const createListeningStore = () => createStore<Listening>(() => NO_LISTENING);
export type ListeningStore = ReturnType<typeof createListeningStore>;

export function resumePosition({ recent }: Listening, item: ContentItem): number {
  const position = recent.find(({ id }) => id === item.id)?.position ?? 0;
  // The operator may have swapped in a shorter recording since.
  return position < item.duration_sec ? position : 0;
}

export function rememberPosition(store: ListeningStore, id: string, position: number): void {
  const { recent } = store.getState();
  if (recent[0]?.id === id && recent[0].position === position) return;
  const others = recent.filter((entry) => entry.id !== id);
  store.setState({ recent: [{ id, position }, ...others].slice(0, MOST_RECENT) });
}

export function forgetPosition(store: ListeningStore, id: string): void {
  store.setState(({ recent }) => ({ recent: recent.filter((entry) => entry.id !== id) }));
}

export function toggleFavourite(store: ListeningStore, id: string): void {
  store.setState(({ favouriteIds }) => ({
    favouriteIds: favouriteIds.includes(id)
      ? favouriteIds.filter((other) => other !== id)
      : [id, ...favouriteIds],
  }));
}
