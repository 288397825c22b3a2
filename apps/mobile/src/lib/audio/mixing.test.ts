import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';

import { phone } from '../../../test/support/fake-expo-audio';
import {
  audibleTitles,
  playerOf,
  settled,
  setUpPlayback,
} from '../../../test/support/playback-setup';
import { moreContent, sampleContent } from '../../../test/support/sample-content';
import { listMixes } from './mixes';

vi.mock(
  'expo-audio',
  async () => (await import('../../../test/support/fake-expo-audio')).expoAudio,
);

const { story, rain, surf, meditation } = sampleContent;
const { fire, wind } = moreContent;
const volumes = (...items) => items.map((item) => Number(playerOf(item).volume.toFixed(3)));

describe.each(['android', 'ios'] as const)('on %s', (os) => {
  async function storyOverThreeSounds() {
    const night = setUpPlayback(os);
    night.playback.play(story);
    for (const sound of [rain, surf, fire]) night.playback.toggleSound(sound);
    await night.pass(5);
    expect(phone.audible()).toHaveLength(4);
    return night;
  }

  test('sounds mix alone, three at most, and the last one stays', async () => {
    const { playback } = setUpPlayback(os);
    playback.play(rain);
    for (const sound of [surf, fire, wind]) playback.toggleSound(sound);
    await settled();
    expect(audibleTitles()).toEqual([rain.title, surf.title, fire.title]);
    for (const sound of [rain, surf, fire]) playback.toggleSound(sound);
    expect(phone.players).toEqual([playerOf(fire)]);
    expect(playerOf(fire).lockScreen).toMatchObject({ title: fire.title });
  });

  test('each has its own level, and together they never pass full scale', async () => {
    const { playback } = await storyOverThreeSounds();
    playback.setLevel(rain.id, 1);
    playback.setLevel(surf.id, 0);
    playback.setLevel(fire.id, Math.SQRT1_2);
    expect(volumes(story, rain, surf, fire)).toEqual([0.4, 0.4, 0, 0.2]);
  });

  test('the sounds get no louder when the story ends', async () => {
    const { pass } = await storyOverThreeSounds();
    const before = volumes(rain, surf, fire);
    await pass(720);
    expect(phone.audible()).toHaveLength(3);
    expect(volumes(rain, surf, fire)).toEqual(before);
  });

  test('the lock screen, a call and unplugged headphones act on all four', async () => {
    const { setLocked } = await storyOverThreeSounds();
    setLocked(true);
    for (const [act, sounding] of [
      [() => phone.pressOnLockScreen('pause'), 0],
      [() => phone.pressOnLockScreen('play'), 4],
      [phone.startCall, 0],
      [phone.endCall, 4],
      [phone.unplugHeadphones, 0],
    ] as const) {
      act();
      await settled();
      expect(phone.audible()).toHaveLength(sounding);
    }
  });

  test('a sound added in a pause joins when the lock screen resumes', async () => {
    const { playback, setLocked } = setUpPlayback(os);
    playback.play(rain);
    await settled();
    playback.pause();
    playback.toggleSound(fire);
    await settled();
    expect(phone.audible()).toEqual([]);
    setLocked(true);
    phone.pressOnLockScreen('play');
    await settled();
    expect(audibleTitles()).toEqual([rain.title, fire.title]);
  });

  test('a meditation remembers sounds of its own, and a mix goes under it turned down', async () => {
    const { playback, now } = await storyOverThreeSounds();
    playback.play(meditation);
    expect(now().sounds).toEqual([]);
    const sounds = [
      { item: wind, level: 1 },
      { item: fire, level: 0.5 },
    ];
    playback.setBackgroundMix({ name: 'Cabin', sounds });
    playback.play(story);
    playback.play(meditation);
    expect(now().sounds.map(({ level }) => level)).toEqual([0.5, 0.25]);
  });

  test('after a restart the last mix waits, paused, and one tap plays it offline', async () => {
    const { playback, startApp, setOnline } = await storyOverThreeSounds();
    playback.setLevel(fire.id, 0.3);
    playback.close();
    setOnline(false);

    const restarted = startApp();
    restarted.restore();
    expect(phone.players).toEqual([]);
    expect(restarted.progress.getState()).toEqual({ position: 5, duration: 720 });
    restarted.toggle();
    await settled();
    expect(phone.audible()).toHaveLength(4);
    expect(restarted.state.getState().sounds.map(({ level }) => level)).toEqual([0.5, 0.5, 0.3]);
  });
});

test('the starter catalog has six ready-made mixes, less any whose sound is withdrawn', () => {
  const file = new URL('../../../../../content/rendered/catalog.json', import.meta.url);
  const items = JSON.parse(readFileSync(file, 'utf8')).items.map((item) => ({
    ...item,
    audio_url: item.audio_file,
  }));
  expect(listMixes([], items)).toHaveLength(6);
  const withoutHearth = items.filter(({ title }) => title !== 'Hearth');
  expect(listMixes([], withoutHearth)).toHaveLength(4);
});
