/** `waiting` means it should be heard, but has nothing to play yet. */
export type PlayerState = 'waiting' | 'playing' | 'paused' | 'ended' | 'failed';

export interface PlayerStatus {
  state: PlayerState;
  /** In seconds, like every time in this folder that isn't marked otherwise. */
  position: number;
  /** 0 until it is known. */
  duration: number;
}

export interface Recording {
  uri: string;
  loop: boolean;
  startAt: number;
}

export interface LockScreenInfo {
  title: string;
  subtitle: string;
  coverUrl?: string;
  seekable: boolean;
}

/** One of the platform's players. */
export interface MediaPlayer {
  /** Replaces what is loaded, keeping the volume and the lock screen. It then needs a `play`. */
  load(recording: Recording): void;
  play(): void;
  pause(): void;
  seek(position: number): void;
  setVolume(volume: number): void;
  /** Asked of the player itself, so it can be ahead of the last status. */
  isPaused(): boolean;
  showOnLockScreen(card: LockScreenInfo | null): void;
  /** For good: afterwards nothing, the operating system included, can make it sound. */
  release(): void;
}

/** `onStatus` is called from native code on each change, and steadily while playing. */
export type CreatePlayer = (onStatus: (status: PlayerStatus) => void) => MediaPlayer;

export const SKIP_SECONDS = 15;
