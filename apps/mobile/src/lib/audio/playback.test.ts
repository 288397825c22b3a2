import { describe, expect, test, vi } from 'vitest';

import { setUpPlayback, playerOf, settled } from '../../../test/support/playback-setup';
import { phone } from '../../../test/support/fake-expo-audio';
import { sampleContent } from '../../../test/support/sample-content';
import { statusOf } from '../downloads/downloads-state';
import { upgradeListening } from './listening';

vi.mock(
  'expo-audio',
  async () => (await import('../../../test/support/fake-expo-audio')).expoAudio,
);

const underStory = (...sounds) => ({
  backgrounds: { bedtime: sounds.map(({ id }) => ({ id, level: 0.5 })), other: [] },
});
const { story, rain, surf, meditation } = sampleContent;

describe.each(['android', 'ios'] as const)('on %s', (os) => {
  async function storyOverRain() {
    const night = setUpPlayback(os);
    night.listening.setState(underStory(rain));
    night.playback.play(story);
    await night.pass(5);
    expect(phone.audible()).toHaveLength(2);
    return night;
  }

  test('a story resumes where it was left, and nothing starts after its end', async () => {
    const { playback, pass, now, listening } = setUpPlayback(os);
    playback.play(story);
    await pass(100);
    expect(phone.lockScreenOwner()?.lockScreen).toMatchObject({
      title: story.title,
      isLiveStream: false,
    });
    playback.play(rain);
    await pass(5);
    playback.play(story);
    await settled();
    expect(playerOf(story)).toMatchObject({ position: 100, playing: true });

    await pass(620);
    expect(phone.players).toEqual([]);
    expect(now()).toMatchObject({ playing: false, outcome: 'ended' });
    expect(listening.getState().recent.map(({ id }) => id)).toEqual([rain.id]);
    playback.resume();
    await settled();
    expect(playerOf(story)).toMatchObject({ position: 0, playing: true });
  });

  test('a story that has ended shows no time left, whatever its exact length', async () => {
    const { playback, pass } = setUpPlayback(os);
    phone.durationOf = () => 9.9;
    playback.play(story);
    await pass(11);
    expect(playback.progress.getState()).toEqual({ position: 10, duration: 10 });
  });

  test('skips stay within the recording, and leave a pause paused', async () => {
    const { playback, pass } = setUpPlayback(os);
    playback.play(story);
    await pass(5);
    phone.pressOnLockScreen('pause');
    await settled();
    playback.skip(-15);
    playback.skip(15);
    playback.skip(15);
    await settled();
    expect(playerOf(story)).toMatchObject({ position: 30, playing: false });
    playback.seek(9999);
    await settled();
    expect(playerOf(story).position).toBe(719);
  });

  test('the background sound owns the lock screen from the start, and outlasts the story', async () => {
    const { playback, pass, now } = await storyOverRain();
    expect(playerOf(rain).lockScreen).toMatchObject({ title: story.title, isLiveStream: true });
    await pass(800);
    expect(phone.audible()).toEqual([playerOf(rain)]);
    expect(phone.lockScreenClaims).toBe(1);
    expect(now()).toMatchObject({ playing: true, outcome: 'ended' });

    playback.pause();
    playback.resume();
    await settled();
    expect(phone.audible()).toEqual([playerOf(rain)]);
  });

  test('the lock screen pauses and resumes both layers', async () => {
    const { now } = await storyOverRain();
    phone.pressOnLockScreen('pause');
    await settled();
    expect([phone.audible().length, now().playing]).toEqual([0, false]);
    phone.pressOnLockScreen('play');
    await settled();
    expect([phone.audible().length, now().playing]).toEqual([2, true]);
  });

  test('unplugging headphones pauses every layer, even one that is buffering', async () => {
    const { pass, now } = await storyOverRain();
    playerOf(story).starved = true;
    phone.unplugHeadphones();
    await settled();
    playerOf(story).starved = false;
    await pass(5);
    expect([phone.audible().length, now().playing]).toEqual([0, false]);
  });

  test('a quick pause and play ends up playing', async () => {
    const { playback } = await storyOverRain();
    playback.pause();
    playback.resume();
    await settled();
    expect(phone.audible()).toHaveLength(2);
  });

  test('the background sound can be changed and removed, and stays out of a meditation', async () => {
    const { playback } = await storyOverRain();
    playback.toggleSound(rain);
    playback.toggleSound(surf);
    await settled();
    expect(phone.players).toEqual([playerOf(story), playerOf(surf)]);
    playback.toggleSound(surf);
    expect(phone.lockScreenOwner()).toBe(playerOf(story));
    playback.toggleSound(surf);
    playback.play(meditation);
    await settled();
    expect(phone.players).toEqual([playerOf(meditation)]);
  });

  test('a background sound that can’t be had leaves the story playing', async () => {
    const { playback, listening, files, now } = setUpPlayback(os);
    files.broken = true;
    phone.unplayable = (uri) => uri === rain.audio_url;
    listening.setState(underStory(rain));
    playback.play(story);
    await settled();
    expect(phone.audible()).toEqual([playerOf(story)]);
    expect(phone.lockScreenOwner()).toBe(playerOf(story));
    expect(now().failedSoundIds).toEqual([rain.id]);
  });

  test('a loop is fetched once, and plays from the device', async () => {
    const { playback, files, pass } = setUpPlayback(os);
    playback.play(rain);
    await pass(300);
    playback.stop();
    playback.play(rain);
    await settled();
    expect(files.fetched).toEqual([rain.audio_url]);
    expect(playerOf(rain)).toMatchObject({ uri: `file://${rain.audio_url}`, playing: true });
  });

  test('on a slow line a loop streams until its copy arrives', async () => {
    const { playback, files, pass } = setUpPlayback(os);
    const arrive = files.hold();
    playback.play(rain);
    await vi.advanceTimersByTimeAsync(2000);
    await pass(10);
    expect(playerOf(rain)).toMatchObject({ uri: rain.audio_url, playing: true });
    arrive();
    await pass(0.5);
    expect(playerOf(rain)).toMatchObject({
      uri: `file://${rain.audio_url}`,
      position: 10.5,
      playing: true,
    });
  });

  test('a loop that could not be kept at first is kept at its next repeat', async () => {
    const { playback, files, pass } = setUpPlayback(os);
    files.broken = true;
    playback.play(rain);
    await pass(30);
    files.broken = false;
    await pass(120);
    expect(playerOf(rain)).toMatchObject({ uri: `file://${rain.audio_url}`, playing: true });
  });

  test('a streamed story carries on from its copy when the network goes', async () => {
    const { playback, pass } = setUpPlayback(os);
    playback.play(story);
    await pass(200);
    playerOf(story).emit({ error: 'Source error' });
    await settled();
    expect(playerOf(story)).toMatchObject({
      uri: `file://${story.audio_url}`,
      position: 200,
      playing: true,
    });
    expect(phone.lockScreenClaims).toBe(1);
  });

  test('a failure waits for a retry, which keeps the place and replaces a damaged copy', async () => {
    const { playback, downloads, files, pass, now } = setUpPlayback(os);
    downloads.download([story.id]);
    await settled();
    playback.play(story);
    await pass(42);
    playerOf(story).emit({ error: 'Source error' });
    await pass(60);
    expect(now()).toMatchObject({ outcome: 'failed', playing: false });

    playback.resume();
    await settled();
    expect(playerOf(story)).toMatchObject({ uri: story.audio_url, position: 42, playing: true });
    expect([files.fetched.length, files.files.size]).toEqual([2, 1]);
    expect(statusOf(downloads.state.getState(), [story.id])).toBe('done');
  });

  test('a phone that is locked just after a tap on a new sound streams it at once', async () => {
    const { playback, files, pass, setLocked } = setUpPlayback(os);
    files.hold();
    playback.play(rain);
    setLocked(true);
    await pass(1);
    expect(phone.audible()).toEqual([playerOf(rain)]);
  });

  test('a sound that fails while locked keeps the lock screen until the app is in front', async () => {
    const { pass, setLocked, now } = await storyOverRain();
    setLocked(true);
    playerOf(rain).fail();
    await pass(5);
    expect(phone.audible()).toEqual([playerOf(story)]);
    expect(phone.lockScreenOwner()).toBe(playerOf(rain));
    expect(now().failedSoundIds).toEqual([rain.id]);
    setLocked(false);
    expect(phone.lockScreenOwner()).toBe(playerOf(story));
  });

  test('the lock screen gets a cover only from a file', async () => {
    const { playback, covers } = setUpPlayback(os);
    covers.set('/kept.webp', 'file:///cache/kept.webp');
    playback.play({ ...story, cover_url: '/kept.webp' });
    await settled();
    expect(playerOf(story).lockScreen.artworkUrl).toBe('file:///cache/kept.webp');
    playback.play({ ...meditation, cover_url: '/missing.webp' });
    await settled();
    expect(playerOf(meditation).lockScreen.artworkUrl).toBeUndefined();
  });

  test('a file’s own length counts, however wrong the catalog’s is', async () => {
    const { playback, pass } = setUpPlayback(os);
    const mislabelled = { ...story, duration_sec: 2 };
    playback.play(mislabelled);
    await pass(100);
    expect(playback.progress.getState()).toEqual({ position: 100, duration: 720 });
    playback.stop();
    playback.play(mislabelled);
    await settled();
    expect(playerOf(story)).toMatchObject({ position: 100, playing: true });
  });

  test('after an upgrade the background sound stays, and a place keeps its share of a new recording', async () => {
    const { playback, listening } = setUpPlayback(os);
    const released = {
      version: 1,
      timerMinutes: 30,
      backgroundId: surf.id,
      backgroundLevel: 0.8,
      favouriteIds: [rain.id],
      recent: [{ id: story.id, position: 600 }],
    };
    listening.setState(upgradeListening(released, [{ ...story, duration_sec: 800 }]));
    playback.play(story);
    await settled();
    expect(playerOf(story)).toMatchObject({ position: 540, playing: true });
    expect(playerOf(surf).volume / playerOf(story).volume).toBeCloseTo(0.64);
    expect(listening.getState()).toMatchObject({ timerMinutes: 30, favouriteIds: [rain.id] });
  });

  test('progress ticks leave the playback state alone', async () => {
    const { playback, pass } = await storyOverRain();
    playback.setTimer(30);
    playback.setAfterStory('silence');
    const [onState, onProgress] = [vi.fn(), vi.fn()];
    playback.state.subscribe(onState);
    playback.progress.subscribe(onProgress);
    await pass(60);
    expect(onState).not.toHaveBeenCalled();
    expect(onProgress).toHaveBeenCalledTimes(60);
  });
});

test('a play that Android declines during a call is shown as paused', async () => {
  const { playback, pass, now } = setUpPlayback('android');
  playback.play(rain);
  await pass(1);
  playback.pause();
  await settled();
  phone.startCall();
  playback.resume();
  await settled();
  expect(now().playing).toBe(false);
});
