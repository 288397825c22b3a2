import { expect, it } from 'vitest';

import { fitPauses } from './perform';
import { SAMPLE_RATE } from './voice';

it('reaches a length by its pauses alone, keeping their proportions', () => {
  const samples = new Float32Array(2 * SAMPLE_RATE);
  const spoken = [1, 3].map((rest) => ({ samples, rest }));
  const fitted = fitPauses(spoken, 10);
  expect(fitted.map(({ rest }) => rest)).toEqual([1.5, 4.5]);
  for (const phrase of fitted) expect(phrase.samples).toBe(samples);
});
