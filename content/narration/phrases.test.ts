import { expect, it } from 'vitest';

import { phrasesOf } from './phrases';
import { SAMPLE_RATE } from './voice';

const at = (seconds: number) => Math.round(seconds * SAMPLE_RATE);

// Three seconds with a hush at each end, a consonant's at 0.8 s, and a comma's at 1.5 s.
const speech = Float32Array.from({ length: at(3) }, (_, i) => Math.sin(i / 20))
  .fill(0.003, 0, at(0.3))
  .fill(0, at(0.8), at(0.9))
  .fill(0.003, at(1.5), at(1.9))
  .fill(0.003, at(2.5));

it('cuts a sentence at its pause, not at a consonant, and trims its ends', () => {
  const [first, second, ...others] = phrasesOf(speech);
  expect(others).toEqual([]);
  expect(first.samples.length / SAMPLE_RATE).toBeCloseTo(1.36);
  expect(first.pause).toBeCloseTo(0.4, 1);
  expect(second.samples.length / SAMPLE_RATE).toBeCloseTo(0.76);
  expect(second.pause).toBeUndefined();
});

it('keeps every sounding sample, and joins without a step', () => {
  const phrases = phrasesOf(speech).map(({ samples }) => samples);
  const sounding = (samples) => [...samples].filter((value) => Math.abs(value) > 0.01);
  expect(phrases.flatMap(sounding)).toEqual(sounding(speech));
  expect(phrases.flatMap((samples) => [samples[0], samples.at(-1)])).toEqual([0, 0, 0, 0]);
});
