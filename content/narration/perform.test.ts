import { expect, it } from 'vitest';

import { findCommaGap } from './perform';
import { SAMPLE_RATE } from './voice';

it('opens a sentence at the comma, not at a consonant beside it or at a later comma', () => {
  const at = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
  const speech = Float32Array.from({ length: at(3) }, (_, i) => Math.sin(i / 20))
    .fill(0, at(0.8), at(0.86))
    .fill(0.003, at(0.95), at(1.08))
    .fill(0, at(2), at(2.2));
  const cut = findCommaGap(speech, at(1.25));
  expect(cut).toBeGreaterThan(at(0.97));
  expect(cut).toBeLessThan(at(1.06));
});
