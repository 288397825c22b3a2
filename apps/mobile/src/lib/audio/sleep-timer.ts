export const TIMER_MINUTES = [15, 30, 60] as const;
export type TimerMinutes = (typeof TIMER_MINUTES)[number];

const FADE_MS = 30_000;
// Deep enough that the final stop isn't heard in a quiet room.
const FADE_DEPTH_DB = 45;

/**
 * A deadline on the clock. It counts nothing and relies on no JavaScript timer, since those stop on
 * a locked Android phone: whoever hears from the player asks it how loud the audio should be.
 */
export class SleepTimer {
  /** Milliseconds since the epoch, or null when off. */
  stopsAt: number | null = null;

  set(minutes: TimerMinutes | null): void {
    this.stopsAt = minutes && Date.now() + minutes * 60_000;
  }

  get msLeft(): number {
    return this.stopsAt === null ? Infinity : this.stopsAt - Date.now();
  }

  get isUp(): boolean {
    return this.msLeft <= 0;
  }

  /** Off, fading or up: a play in the app then starts a fresh timer. */
  get isSpent(): boolean {
    return this.stopsAt === null || this.msLeft <= FADE_MS;
  }

  /** Falls by the same number of decibels each second, which the ear takes as even. */
  get gain(): number {
    const left = this.msLeft;
    if (left >= FADE_MS) return 1;
    return left <= 0 ? 0 : 10 ** ((-FADE_DEPTH_DB * (1 - left / FADE_MS)) / 20);
  }
}
