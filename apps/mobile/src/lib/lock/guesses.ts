const MINUTE_MS = 60_000;

/** The wait after each wrong PIN in a row, in minutes. After the tenth, only an emailed code helps. */
const WAITS = [0, 0, 0, 0, 0.5, 1, 5, 15, 60];

export interface WrongGuesses {
  count: number;
  lastAt: number;
}

export const NO_WRONG_GUESSES: WrongGuesses = { count: 0, lastAt: 0 };

/**
 * How long until a PIN may be tried, or Infinity. Changing the phone's clock skips a wait, which is
 * why the guesses also run out.
 */
export function msUntilNextGuess({ count, lastAt }: WrongGuesses, now: number): number {
  if (count > WAITS.length) return Infinity;
  const waitMs = (WAITS[count - 1] ?? 0) * MINUTE_MS;
  return now < lastAt ? 0 : Math.max(0, lastAt + waitMs - now);
}
