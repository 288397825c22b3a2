export const TIMER_MINUTES = [15, 30, 60] as const;
export type TimerMinutes = (typeof TIMER_MINUTES)[number];

export const EXTRA_MINUTES = 15;

const FADE_MS = 30_000;
// Deep enough that the final stop isn't heard in a quiet room.
const FADE_DEPTH_DB = 45;

/** Falls by the same number of decibels each second, which the ear takes as even. */
export function fadeGain(msLeft: number): number {
  if (msLeft >= FADE_MS) return 1;
  return msLeft <= 0 ? 0 : 10 ** ((-FADE_DEPTH_DB * (1 - msLeft / FADE_MS)) / 20);
}

/**
 * A deadline on the clock. It counts nothing and relies on no JavaScript timer, since those stop on
 * a locked Android phone: whoever hears from a player asks it how loud the audio should be.
 */
export class SleepTimer {
  /** Milliseconds since the epoch, or null when off. */
  stopsAt: number | null = null;
  private timeout?: ReturnType<typeof setTimeout>;

  /** `onDeadline` is for paused players, which send no status. It runs only where timers do. */
  constructor(private readonly onDeadline: () => void) {}

  set(minutes: TimerMinutes | null): void {
    this.stopAt(minutes && Date.now() + minutes * 60_000);
  }

  extend(): void {
    if (this.stopsAt !== null) this.stopAt(this.stopsAt + EXTRA_MINUTES * 60_000);
  }

  get msLeft(): number {
    return this.stopsAt === null ? Infinity : this.stopsAt - Date.now();
  }

  get isUp(): boolean {
    return this.msLeft <= 0;
  }

  /** Off, fading or up: a play in the app then starts a fresh timer. */
  get needsRestart(): boolean {
    return this.stopsAt === null || this.msLeft <= FADE_MS;
  }

  private stopAt(time: number | null): void {
    this.stopsAt = time;
    clearTimeout(this.timeout);
    if (time !== null) this.timeout = setTimeout(this.onDeadline, this.msLeft + 100);
  }
}
