import { describe, expect, test, vi } from 'vitest';

import { phone } from '../../../test/support/fake-expo-audio';
import {
  audibleTitles,
  playerOf,
  settled,
  setUpPlayback,
} from '../../../test/support/playback-setup';
import { moreContent, sampleContent } from '../../../test/support/sample-content';

vi.mock(
  'expo-audio',
  async () => (await import('../../../test/support/fake-expo-audio')).expoAudio,
);

const { story, rain, music } = sampleContent;
const { harp, tale, fable, saga } = moreContent;
const MINUTE = 60;

describe.each(['android', 'ios'] as const)('on %s, locked and offline', (os) => {
  /** Starts an item, and puts the phone down in airplane mode five seconds later. */
  async function goToBed(item, listeningState = {}, sounds = []) {
    const night = setUpPlayback(os);
    night.listening.setState(listeningState);
    night.playback.play(item);
    for (const sound of sounds) night.playback.toggleSound(sound);
    await night.pass(5);
    night.setOnline(false);
    night.setLocked(true);

    /** What is heard, in order, and for how many seconds since the start. */
    async function listen(seconds: number) {
      const heard = { titles: [] as string[], seconds: 5 };
      await night.pass(seconds, () => {
        const title = audibleTitles().join(' + ');
        if (title) heard.seconds += 0.5;
        if (title && title !== heard.titles.at(-1)) heard.titles.push(title);
      });
      return { ...heard, seconds: Math.round(heard.seconds) };
    }
    return { ...night, listen };
  }

  test('music goes round its shelf until the timer, on one player', async () => {
    const { listen, now } = await goToBed(harp, { timerMinutes: 15 });
    expect(now().runsOutAt).toBeNull();
    const titles = [harp.title, music.title, harp.title, music.title];
    expect(await listen(20 * MINUTE)).toEqual({ titles, seconds: 15 * MINUTE });
    expect(phone.lockScreenClaims).toBe(1);
  });

  test('with no timer, music plays its shelf once', async () => {
    const { listen } = await goToBed(music);
    expect((await listen(20 * MINUTE)).titles).toEqual([music.title, harp.title]);
    expect(phone.players).toEqual([]);
  });

  if (os === 'ios') {
    test('the next piece starts when the end is announced before the stop', async () => {
      const { listen } = await goToBed(music);
      phone.announcesEndEarly = true;
      expect((await listen(20 * MINUTE)).titles).toEqual([music.title, harp.title]);
      expect(phone.players).toEqual([]);
    });
  }

  test('the next unheard story follows, and the lock screen names it', async () => {
    const saved = { timerMinutes: 60, afterStory: 'next', heardIds: [tale.id] };
    const { listen, listening } = await goToBed(story, saved);
    expect((await listen(45 * MINUTE)).titles).toEqual([story.title, fable.title, saga.title]);
    expect(phone.lockScreenOwner().lockScreen.title).toBe(saga.title);
    expect(listening.getState().heardIds).toEqual([tale.id, story.id, fable.id]);
  });

  test('a story that was left part-way waits for the new ones, and then carries on from its place', async () => {
    const recent = [{ id: tale.id, position: 400, duration: 780 }];
    const saved = { timerMinutes: 60, afterStory: 'next', heardIds: [saga.id], recent };
    const { listen } = await goToBed(story, saved);
    expect((await listen(42 * MINUTE)).titles).toEqual([story.title, fable.title, tale.title]);
    expect(playerOf(tale).position).toBe(405);
  });

  test('when all are heard, the one heard longest ago follows', async () => {
    const heardIds = [saga.id, tale.id, fable.id, story.id];
    const { listen } = await goToBed(story, { timerMinutes: 30, afterStory: 'next', heardIds });
    expect((await listen(30 * MINUTE)).titles).toEqual([story.title, saga.title]);
  });

  test('with no timer, stories stop within the hour, and the sounds go on', async () => {
    const { listen } = await goToBed(story, { afterStory: 'next' }, [rain]);
    expect((await listen(60 * MINUTE)).titles).toEqual([
      `${story.title} + ${rain.title}`,
      `${rain.title} + ${tale.title}`,
      `${rain.title} + ${fable.title}`,
      rain.title,
    ]);
  });

  test('before silence the sounds fade with the story, and the label says when', async () => {
    const { pass, now } = await goToBed(story, { timerMinutes: 30, afterStory: 'silence' }, [rain]);
    expect(now().runsOutAt).toBe(Date.parse('2030-01-31T22:12:00Z'));
    await pass(705);
    expect(20 * Math.log10(playerOf(rain).volume / 0.2)).toBeCloseTo(-30);
    expect(playerOf(story).volume).toBe(0.8);
    await pass(10);
    expect(phone.players).toEqual([]);
  });

  test('the label counts only the stories that are on the device', async () => {
    const { playback, downloads, setOnline, setLocked, pass, now } = setUpPlayback(os);
    await downloads.cache(story.id);
    setOnline(false);
    playback.setAfterStory('next');
    playback.setTimer(30);
    playback.play(story);
    await pass(1);
    expect(now().runsOutAt).toBe(Date.parse('2030-01-31T22:12:00Z'));
    setLocked(true);
    setOnline(true);
    await pass(1);
    expect(now().runsOutAt).toBeNull();
  });

  test('the label counts a story once when no other can be kept', async () => {
    const { playback, downloads, files, setLocked, pass, now } = setUpPlayback(os);
    await downloads.cache(tale.id);
    files.broken = true;
    playback.setAfterStory('next');
    playback.setTimer(60);
    playback.play(story);
    await pass(1);
    expect(now().runsOutAt).toBe(Date.parse('2030-01-31T22:25:00Z'));
    setLocked(true);
    await pass(25 * MINUTE);
    expect(phone.players).toEqual([]);
  });

  test('tomorrow, one tap returns to where the listener last touched the phone', async () => {
    const { playback, pass, setLocked, listening } = await goToBed(story);
    await pass(5 * MINUTE - 5);
    setLocked(false);
    setLocked(true);
    await pass(MINUTE);
    // Another app's chime, which the listener sleeps through.
    phone.startCall();
    await pass(1);
    phone.endCall();
    await pass(7 * MINUTE);
    setLocked(false);
    const { touched, stopped } = listening.getState().lastNight;
    expect([touched.position, stopped.position]).toEqual([5 * MINUTE, 720]);

    playback.play(story, touched);
    await settled();
    expect(playerOf(story)).toMatchObject({ position: 5 * MINUTE, playing: true });
  });

  test('the timer’s stop in a later story keeps both places', async () => {
    const { pass, listening } = await goToBed(story, { timerMinutes: 15, afterStory: 'next' });
    await pass(15 * MINUTE);
    expect(listening.getState().lastNight).toMatchObject({
      touched: { id: story.id, position: 5 },
      stopped: { id: tale.id, position: 3 * MINUTE },
    });
  });

  test('someone who was awake at the end gets no card', async () => {
    const { playback, pass, setLocked, listening } = await goToBed(story);
    setLocked(false);
    await pass(700);
    playback.noteTouch();
    await pass(30);
    expect(listening.getState()).toMatchObject({ lastNight: null, heardIds: [story.id] });
  });
});

test('headphones unplugged in a story’s last moment don’t start the next on an iPhone’s speaker', async () => {
  const { playback, pass } = setUpPlayback('ios');
  playback.setAfterStory('next');
  playback.play(story);
  await pass(719.5);
  phone.unplugHeadphones();
  await pass(5);
  expect(phone.audible()).toEqual([]);
});
