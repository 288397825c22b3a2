import type { AudioItem } from './layer';

/** What screens show. It changes when something happens, never on a progress tick. */
export interface PlaybackState {
  item: AudioItem | null;
  /** The sound that plays under the item. */
  background: AudioItem | null;
  /** Some layer is sounding, or about to. */
  playing: boolean;
  buffering: boolean;
  /** How the item itself stopped, while its background sound may go on. */
  outcome: 'ended' | 'failed' | null;
  backgroundFailed: boolean;
  /** When the sleep timer stops everything, in milliseconds since the epoch. */
  stopsAt: number | null;
  stoppedByTimer: boolean;
}

export const IDLE: PlaybackState = {
  item: null,
  background: null,
  playing: false,
  buffering: false,
  outcome: null,
  backgroundFailed: false,
  stopsAt: null,
  stoppedByTimer: false,
};

/** In whole seconds, and in a store of its own, so that a tick reaches only what shows it. */
export interface Progress {
  position: number;
  duration: number;
}

export const NO_PROGRESS: Progress = { position: 0, duration: 0 };
