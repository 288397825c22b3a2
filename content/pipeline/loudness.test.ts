import { expect, test } from 'vitest';

import { fromDecibels, integratedLoudness, truePeak } from './loudness';
import { master, TARGET_LUFS } from './master';

/** A stereo tone that holds each `[dBFS, seconds]` in turn. */
function tone(spans, { sampleRate = 48_000, hertz = 1000, phase = 0 } = {}) {
  const gains = spans.flatMap(([level, seconds]) =>
    Array(seconds * sampleRate).fill(fromDecibels(level)),
  );
  const samples = Float32Array.from(
    gains,
    (gain, i) => gain * Math.sin((2 * Math.PI * hertz * i) / sampleRate + phase),
  );
  return { sampleRate, channels: [samples, samples] };
}

test.each([48_000, 24_000])('a 1 kHz tone at -23 dBFS reads -23 LUFS at %i Hz', (sampleRate) => {
  expect(integratedLoudness(tone([[-23, 2]], { sampleRate }))).toBeCloseTo(-23, 1);
});

test('silences and quiet stretches are left out of the loudness', () => {
  const loudness = integratedLoudness(
    tone([
      [-Infinity, 2],
      [-40, 3],
      [-23, 15],
    ]),
  );
  expect(Math.abs(loudness + 23)).toBeLessThan(0.1);
});

test('a peak that falls between samples is found', () => {
  // Every sample of this tone is 3 dB under its crest.
  const peak = truePeak(tone([[-6, 1]], { hertz: 12_000, phase: Math.PI / 4 }));
  expect(Math.abs(peak + 6)).toBeLessThan(0.3);
});

test('mastering reaches the target, and refuses silence and sudden peaks', () => {
  expect(integratedLoudness(master(tone([[-40, 2]])))).toBeCloseTo(TARGET_LUFS, 2);
  expect(() => master(tone([[-Infinity, 2]]))).toThrow('silent');

  const clicked = tone([[-40, 2]]);
  clicked.channels[0][1000] = 0.5;
  expect(() => master(clicked)).toThrow('too high');
});
