import { expect, test } from 'vitest';

import { msUntilNextGuess } from './guesses';

test('four wrong guesses are free, the waits then grow, and the tenth is the last', () => {
  const secondsAfter = (count: number) => msUntilNextGuess({ count, lastAt: 0 }, 0) / 1000;
  expect(Array.from({ length: 11 }, (_, count) => secondsAfter(count))).toEqual([
    0,
    0,
    0,
    0,
    0,
    30,
    60,
    300,
    900,
    3600,
    Infinity,
  ]);
});

test('no change of the clock brings back the guesses, or strands the owner', () => {
  const lastAt = 1e12;
  for (const now of [0, 2e12]) {
    expect(msUntilNextGuess({ count: 10, lastAt }, now)).toBe(Infinity);
    expect(msUntilNextGuess({ count: 9, lastAt }, now)).toBe(0);
  }
});
