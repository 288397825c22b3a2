import { beforeEach, expect, test } from 'vitest';

import { isSecondTap } from './double-tap';

let now = 0;
beforeEach(() => void (now += 10_000));

const tap = (afterMs, { x = 100, repeatable = false } = {}) =>
  isSecondTap({ timeStamp: (now += afterMs), nativeEvent: { pageX: x, pageY: 200 } }, repeatable);

test.each([120, 300])('a tap %i ms after another, in about the same place, is ignored', (gap) => {
  expect([tap(0), tap(gap, { x: 112 }), tap(gap)]).toEqual([false, true, true]);
});

test('a later tap counts, and so does a quick one elsewhere', () => {
  expect([tap(0), tap(450), tap(120, { x: 160 })]).toEqual([false, false, false]);
});

test('a repeatable control takes quick taps, unless it has just come under the finger', () => {
  const repeatable = true;
  expect([tap(0, { repeatable }), tap(120, { repeatable })]).toEqual([false, false]);
  expect([tap(1000), tap(120, { repeatable })]).toEqual([false, true]);
  expect([tap(1000, { repeatable }), tap(120)]).toEqual([false, true]);
});

test('presses by keyboard always count', () => {
  const key = { timeStamp: now, nativeEvent: { pageX: 0, pageY: 0 } };
  expect([isSecondTap(key), isSecondTap(key), isSecondTap(undefined)]).not.toContain(true);
});
