import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeEach, expect, it, vi } from 'vitest';

import { createVoice } from './voice';

const delivery = { voice: 'af_heart', speed: 0.8 };

let folder, generate, load;
beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'speech-'));
  generate = vi.fn(async (text, { speed }) => ({ audio: Float32Array.of(text.length, speed) }));
  load = vi.fn(async () => ({ generate }));
  return () => rm(folder, { recursive: true });
});

it('loads no model for a sentence that an earlier run spoke', async () => {
  const first = await createVoice(folder, load)('Rest.', delivery);
  expect(first).toEqual(Float32Array.of(5, 0.8));
  expect(await createVoice(folder, load)('Rest.', delivery)).toEqual(first);
  expect(load).toHaveBeenCalledTimes(1);
});

it('speaks again for other words, another voice or another speed', async () => {
  const speak = createVoice(folder, load);
  await speak('Rest.', delivery);
  await speak('Sleep.', delivery);
  await speak('Rest.', { ...delivery, voice: 'bf_emma' });
  await speak('Rest.', { ...delivery, speed: 0.9 });
  expect(generate).toHaveBeenCalledTimes(4);
  expect(load).toHaveBeenCalledTimes(1);
});

it('refuses a sentence that the model would cut short', async () => {
  const sentence = 'and on '.repeat(60);
  await expect(createVoice(folder, load)(sentence, delivery)).rejects.toThrow('400 characters');
});
