import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MUSIC_CATEGORY } from '@therapist-finder/contract';
import { beforeAll, describe, expect, test } from 'vitest';

import { RENDERED_FOLDER, starterCatalog } from '../catalog';
import { listCatalog } from '../pipeline/listing';
import { integratedLoudness, momentaryLoudness, truePeak } from '../pipeline/loudness';
import { PEAK_CEILING_DBFS, TARGET_LUFS } from '../pipeline/master';
import { staleOutputs } from '../pipeline/render-catalog';
import { decodeRendered } from './decode';
import { measureSeam, seamFaults } from './seam';

const rendered = (...parts) => path.join(RENDERED_FOLDER, ...parts);
const catalog = JSON.parse(readFileSync(rendered('catalog.json'), 'utf8'));
const withAudio = catalog.items.filter((item) => item.audio_file);
const ofKind = (kind) => catalog.items.filter((item) => item.kind === kind);
const wordsIn = ({ transcript }) => transcript.split(/\s+/).length;

describe('the rendered folder', () => {
  test('is up to date with its sources (if not, run `npm run content`)', async () => {
    const stale = await staleOutputs(RENDERED_FOLDER, starterCatalog);
    expect(stale.map(({ file }) => file)).toEqual([]);
    expect(catalog).toEqual(await listCatalog(RENDERED_FOLDER, starterCatalog.sources));
  });

  test('holds no audio or cover that the catalog has dropped', () => {
    const present = ['audio', 'covers'].flatMap((folder) =>
      readdirSync(rendered(folder)).map((file) => `${folder}/${file}`),
    );
    const listed = catalog.items.flatMap((item) => [item.audio_file, item.cover_file]);
    expect(present.filter((file) => !listed.includes(file))).toEqual([]);
  });

  test('keeps its audio within 130 MB', () => {
    const sizes = withAudio.map((item) => statSync(rendered(item.audio_file)).size);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(130e6);
  });

  test('has 16 looping sounds and 4 pieces of music', () => {
    const sounds = ofKind('sleep_sound');
    expect(sounds.filter((item) => item.loop)).toHaveLength(16);
    expect(sounds.filter((item) => item.category === MUSIC_CATEGORY)).toHaveLength(4);
  });

  test('has 7 loops of three to four minutes, each of its own length', () => {
    const long = ofKind('sleep_sound').filter((item) => item.loop && item.duration_sec >= 180);
    expect(new Set(long.map((item) => item.duration_sec)).size).toBe(7);
    for (const item of long) expect(item.duration_sec, item.title).toBeLessThanOrEqual(240);
  });

  test('has 4 stories of 3,000 words that last half an hour', () => {
    const long = ofKind('story').filter((item) => wordsIn(item) >= 3000);
    expect(long.filter((item) => item.duration_sec >= 30 * 60)).toHaveLength(4);
  });

  test.each(ofKind('story'))('tells $title at a pace for sleep, and suggests a loop', (story) => {
    const wordsAMinute = Math.round(wordsIn(story) / (story.duration_sec / 60));
    expect(wordsAMinute).toBeGreaterThanOrEqual(110);
    expect(wordsAMinute).toBeLessThanOrEqual(125);
    expect(catalog.items.find(({ id }) => id === story.suggested_sound_id)?.loop).toBe(true);
  });

  test.each([
    { kind: 'story', count: 12, shortest: 10, longest: 35 },
    { kind: 'meditation', count: 4, shortest: 5, longest: 10 },
  ])('has $count of the kind $kind, lasting $shortest to $longest minutes', (expected) => {
    const items = ofKind(expected.kind);
    expect(items).toHaveLength(expected.count);
    for (const item of items) {
      expect(item.duration_sec / 60, item.title).toBeGreaterThanOrEqual(expected.shortest);
      expect(item.duration_sec / 60, item.title).toBeLessThanOrEqual(expected.longest);
      expect(item.synthetic_voice, item.title).toBe(true);
    }
  });

  test('has 4 exercises, and 4 breathing guides of which one has no hold', () => {
    expect(ofKind('exercise')).toHaveLength(4);
    const holds = ofKind('breathing').map((item) => item.breathing_pattern.hold);
    expect(holds).toHaveLength(4);
    expect(holds).toContain(0);
  });

  test('gives every item a cover of its own', () => {
    const drawings = starterCatalog.sources.map(({ slug }) => starterCatalog.covers[slug]());
    expect(new Set(drawings).size).toBe(catalog.items.length);
  });
});

describe.each(withAudio.map((item) => [item.title, item]))('%s, decoded', (_, item) => {
  let pcm;
  beforeAll(async () => {
    pcm = await decodeRendered(item.audio_file);
    return () => (pcm = undefined);
  });

  test('is as long as the catalog says', () => {
    expect(Math.abs(pcm.channels[0].length / pcm.sampleRate - item.duration_sec)).toBeLessThan(1);
  });

  test('is at the common loudness, with room above its peaks', () => {
    expect(Math.abs(integratedLoudness(pcm) - TARGET_LUFS)).toBeLessThan(2);
    expect(truePeak(pcm)).toBeLessThan(PEAK_CEILING_DBFS);
  });

  if (item.loop) {
    test('is 90 seconds or more of stereo, and repeats with no click, silence or jump in level', () => {
      expect(item.duration_sec).toBeGreaterThanOrEqual(90);
      expect(pcm.channels).toHaveLength(2);
      expect(pcm.channels[0].subarray(0, 1000)).not.toEqual(pcm.channels[1].subarray(0, 1000));
      expect(seamFaults(measureSeam(pcm))).toEqual([]);
    });

    test('has nothing sudden', () => {
      const levels = momentaryLoudness(pcm);
      const halfSecondRises = levels.slice(5).map((level, i) => level - levels[i]);
      expect(Math.max(...halfSecondRises)).toBeLessThan(8);
      expect(Math.max(...levels)).toBeLessThan(TARGET_LUFS + 6);
    });
  }

  if (item.category === MUSIC_CATEGORY) {
    test('lasts four minutes or more, and fades in and out', () => {
      const levels = momentaryLoudness(pcm);
      expect(item.duration_sec).toBeGreaterThanOrEqual(240);
      expect(Math.max(...levels.slice(0, 10), ...levels.slice(-20))).toBeLessThan(TARGET_LUFS - 20);
    });
  }
});
