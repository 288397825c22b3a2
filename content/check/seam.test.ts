import { expect, test } from 'vitest';

import { momentaryLoudness } from '../pipeline/loudness';
import { decodeRendered } from './decode';
import { measureSeam, seamFaults } from './seam';

const decoded = (slug) => decodeRendered(`audio/${slug}.m4a`);
const cutAt = ({ sampleRate, channels }, seconds) => ({
  sampleRate,
  channels: channels.map((side) => side.subarray(0, Math.round(seconds * sampleRate))),
});

test('a loop that is cut short fails for its click', async () => {
  const seam = measureSeam(cutAt(await decoded('bedside-fan'), 64));
  expect(seamFaults(seam)).toContain('click');
});

test('a loop that is cut as a wave breaks fails for its jump in level', async () => {
  const shore = await decoded('long-shore');
  const levels = momentaryLoudness(shore);
  const seam = measureSeam(cutAt(shore, levels.indexOf(Math.max(...levels)) / 10));
  expect(seamFaults(seam)).toContain('jump');
});

test('a loop that starts with 10 ms of silence fails for its gap', async () => {
  const noise = await decoded('white-noise');
  for (const side of noise.channels) side.fill(0, 0, noise.sampleRate / 100);
  expect(seamFaults(measureSeam(noise))).toEqual(['gap']);
});
