import { describe, expect, it } from 'vitest';

import { breathAt, lengthMs } from './pace';

const pattern = { inhale: 4, hold: 7, exhale: 8, cycles: 100 };

describe('the pace of breathing', () => {
  it.each([
    [0, { phase: 'inhale', cycle: 1, secondsLeft: 4, fullness: 0 }],
    [3999, { phase: 'inhale', secondsLeft: 1 }],
    [4000, { phase: 'hold', secondsLeft: 7, fullness: 1 }],
    [11_000, { phase: 'exhale', secondsLeft: 8, fullness: 1 }],
    [18_999, { phase: 'exhale', cycle: 1, secondsLeft: 1 }],
    [19_000, { phase: 'inhale', cycle: 2, secondsLeft: 4 }],
  ])('follows the pattern at %i ms', (elapsedMs, breath) => {
    expect(breathAt(pattern, elapsedMs)).toMatchObject(breath);
  });

  it('is at the same point in the last cycle as in the first', () => {
    const lastCycle = lengthMs(pattern) - 19_000;
    expect(breathAt(pattern, lastCycle + 2500)).toEqual({ ...breathAt(pattern, 2500), cycle: 100 });
  });

  it('skips a hold of no seconds', () => {
    expect(breathAt({ ...pattern, hold: 0 }, 4000).phase).toBe('exhale');
  });
});
