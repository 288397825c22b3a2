import type { Place } from './place';

/** `waiting` means it should be heard, but has nothing to play yet. */
export type PlayerState = 'waiting' | 'playing' | 'paused' | 'ended' | 'failed';

export interface PlayerStatus extends Place {
  state: PlayerState;
}

export interface Recording {
  uri: string;
  loop: boolean;
  startAt: Place;
}

export interface LockScreenInfo {
  title: string;
  subtitle: string;
  coverUri?: string;
  seekable: boolean;
}

/** One of the platform's players. */
export interface MediaPlayer {
  /** Replaces what is loaded, keeping the volume and the lock screen. It then needs a `play`. */
  load(recording: Recording): void;
  play(): void;
  pause(): void;
  seek(place: Place): void;
  setVolume(volume: number): void;
  /** Asked of the player itself, so it can be ahead of the last status. */
  isPaused(): boolean;
  showOnLockScreen(info: LockScreenInfo | null): void;
  /** For good: afterwards nothing, the operating system included, can make it sound. */
  release(): void;
}

export interface PlayerListener {
  /** Called from native code on each change, and steadily while playing. */
  onStatus(status: PlayerStatus): void;
  /** Asked when a seek ends. */
  shouldPlay(): boolean;
}

export type CreatePlayer = (listener: PlayerListener) => MediaPlayer;

export const SKIP_SECONDS = 15;
