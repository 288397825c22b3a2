import type { StoreApi } from 'zustand/vanilla';

import type { Place } from './place';
import { NO_SELECTION, type Selection } from './selection';

/** What screens show. It changes when something happens, never on a progress tick. */
export interface PlaybackState extends Selection {
  /** Whether the layers should be sounding. Nothing else holds this. */
  playing: boolean;
  buffering: boolean;
  /** How the item itself stopped, while its sounds may go on. */
  outcome: 'ended' | 'failed' | null;
  failedSoundIds: string[];
  /** When the sleep timer stops everything, in milliseconds since the epoch. */
  stopsAt: number | null;
  /** When the audio will run out, if that is before `stopsAt`. */
  runsOutAt: number | null;
  stoppedByTimer: boolean;
}

export const IDLE: PlaybackState = {
  ...NO_SELECTION,
  playing: false,
  buffering: false,
  outcome: null,
  failedSoundIds: [],
  stopsAt: null,
  runsOutAt: null,
  stoppedByTimer: false,
};

export const NO_PROGRESS: Place = { position: 0, duration: 0 };

/** A store tells its listeners of every `setState`, and most ticks change nothing. */
export function setIfChanged<State>(store: StoreApi<State>, changes: Partial<State>): void {
  const state = store.getState();
  for (const key in changes) if (changes[key] !== state[key]) return store.setState(changes);
}

/** The title of what wouldn't play, if anything. */
export function failedTitleOf({ item, outcome, sounds, failedSoundIds }: PlaybackState) {
  if (outcome === 'failed') return item?.title;
  return sounds.find((sound) => failedSoundIds.includes(sound.item.id))?.item.title;
}
