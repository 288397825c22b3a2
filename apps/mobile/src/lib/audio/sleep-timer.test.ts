import { describe, expect, test, vi } from 'vitest';

import { setUpPlayback, playerOf, settled } from '../../../test/support/playback-setup';
import { phone } from '../../../test/support/fake-expo-audio';
import { sampleContent } from '../../../test/support/sample-content';

vi.mock(
  'expo-audio',
  async () => (await import('../../../test/support/fake-expo-audio')).expoAudio,
);

const { story, rain, surf, meditation } = sampleContent;
const MINUTE = 60;

describe.each(['android', 'ios'] as const)('on %s, with JavaScript timers frozen', (os) => {
  async function rainFor15Minutes() {
    const night = setUpPlayback(os);
    night.playback.play(rain);
    await settled();
    night.playback.setTimer(15);
    return night;
  }

  test('Acceptance check 10: a sound fades evenly and stops after 15 minutes', async () => {
    const { pass, now } = await rainFor15Minutes();
    const player = playerOf(rain);
    expect(now().stopsAt).toBe(Date.parse('2030-01-31T22:15:00Z'));

    await pass(14.5 * MINUTE);
    expect(player.volume).toBe(1);
    const decibels: number[] = [];
    await pass(29.5, () => decibels.push(20 * Math.log10(player.volume)));
    decibels.forEach((level, step) => expect(level).toBeCloseTo(-0.75 * (step + 1)));
    expect(player.playing).toBe(true);

    await pass(0.5);
    expect(player.playing).toBe(false);
    expect(player.lockScreen).toBeNull();
    expect(phone.players).toEqual([]);
    expect(now()).toMatchObject({ playing: false, stoppedByTimer: true, stopsAt: null });
  });

  test('playback returns after a call', async () => {
    const { playback, pass } = await rainFor15Minutes();
    playback.play(story);
    playback.toggleSound(surf);
    await pass(MINUTE);
    phone.startCall();
    await pass(5 * MINUTE);
    expect(playback.state.getState().playing).toBe(false);
    phone.endCall();
    await settled();
    expect(phone.audible()).toHaveLength(2);
  });

  test('nothing is heard after a call that outlasts the timer, even for an instant', async () => {
    const { pass, now } = await rainFor15Minutes();
    await pass(MINUTE);
    phone.startCall();
    await pass(20 * MINUTE);
    phone.endCall();
    expect(playerOf(rain).playing).toBe(true);
    expect(phone.audible()).toEqual([]);
    await settled();
    expect(phone.players).toEqual([]);
    expect(now().stoppedByTimer).toBe(true);
  });

  test('a stream that stalls past the deadline stays silent when the network returns', async () => {
    const { playback, files, pass } = setUpPlayback(os);
    files.broken = true;
    playback.setTimer(15);
    playback.play(story);
    await pass(MINUTE);
    const player = playerOf(story);
    player.starved = true;
    player.emit();
    await pass(60 * MINUTE);
    player.starved = false;
    expect(phone.audible()).toEqual([]);
    await pass(0.5);
    expect(phone.players).toEqual([]);
  });

  test.each([30, null] as const)('choosing %s in the fade restores the volume', async (minutes) => {
    const { playback, pass } = await rainFor15Minutes();
    await pass(15 * MINUTE - 10);
    expect(playerOf(rain).volume).toBeLessThan(0.1);
    playback.setTimer(minutes);
    expect(playerOf(rain).volume).toBe(1);
    await pass(20 * MINUTE);
    expect(phone.audible()).toHaveLength(1);
  });

  test.each([15 * MINUTE - 10, 16 * MINUTE])(
    'a play in the app %i seconds in is at full volume, with a fresh timer',
    async (seconds) => {
      const { playback, pass, now } = await rainFor15Minutes();
      await pass(seconds);
      playback.pause();
      playback.resume();
      await settled();
      expect(playerOf(rain)).toMatchObject({ playing: true, volume: 1 });
      expect(now().stopsAt).toBe(Date.now() + 15 * 60_000);
    },
  );

  test('the deadline survives a pause and a change of track', async () => {
    const { playback, pass, now } = await rainFor15Minutes();
    const { stopsAt } = now();
    await pass(5 * MINUTE);
    playback.pause();
    await pass(MINUTE);
    playback.resume();
    playback.play(story);
    await pass(9 * MINUTE - 1);
    expect(now()).toMatchObject({ stopsAt, playing: true });
    await pass(1);
    expect(phone.players).toEqual([]);
  });

  test('a different item after a pause gets the whole timer', async () => {
    const { playback, pass, now } = await rainFor15Minutes();
    await pass(MINUTE);
    playback.pause();
    await pass(13 * MINUTE);
    playback.play(meditation);
    await pass(4 * MINUTE);
    expect(phone.audible()).toEqual([playerOf(meditation)]);
    expect(now().stopsAt).toBe(Date.now() + 11 * 60_000);
  });

  test('each “+15 min” moves the deadline, and one in the fade restores the volume', async () => {
    const { playback, pass, now } = await rainFor15Minutes();
    await pass(15 * MINUTE - 10);
    playback.extendTimer();
    playback.extendTimer();
    expect(playerOf(rain).volume).toBe(1);
    expect(now().stopsAt).toBe(Date.parse('2030-01-31T22:45:00Z'));
    await pass(30 * MINUTE + 10);
    expect(phone.players).toEqual([]);
  });

  test('the next night takes one tap: the same timer, mix and place in the story', async () => {
    const { playback, pass, now } = await rainFor15Minutes();
    await pass(10 * MINUTE);
    playback.play(story);
    playback.toggleSound(surf);
    playback.setLevel(surf.id, 0.8);
    await pass(6 * MINUTE);
    playback.stop();

    playback.play(story);
    await settled();
    expect(now().stopsAt).toBe(Date.now() + 15 * 60_000);
    expect(playerOf(story).position).toBeCloseTo(5 * MINUTE, -0.5);
    expect(playerOf(surf)).toMatchObject({ playing: true, volume: expect.closeTo(0.64 / 1.64) });
  });
});

test('where timers do run, a paused player is closed at the deadline', async () => {
  const { playback, now } = setUpPlayback('ios');
  playback.setTimer(15);
  playback.play(rain);
  await settled();
  playback.pause();
  await vi.advanceTimersByTimeAsync(16 * 60_000);
  expect(phone.players).toEqual([]);
  expect(now().stopsAt).toBeNull();
});
