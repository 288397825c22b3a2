import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { phone } from '../../../test/support/fake-expo-audio';
import { audibleTitles, settled, setUpPlayback } from '../../../test/support/playback-setup';
import { moreContent, sampleContent } from '../../../test/support/sample-content';
import { AFTER_STORY } from './listening';

vi.mock(
  'expo-audio',
  async () => (await import('../../../test/support/fake-expo-audio')).expoAudio,
);

const RUNS = { seed: 20300131, numRuns: 400 };
const HOUR = 3600;
const items = Object.values({ ...sampleContent, ...moreContent });
const sounds = items.filter(({ loop }) => loop);
const { story, rain, surf } = sampleContent;
const { fire } = moreContent;

const step = (name: string, ...args: fc.Arbitrary<unknown>[]) =>
  fc.tuple(fc.constant(name), ...args);
const indexIn = (list: unknown[]) => fc.nat(list.length - 1);

const TAPS = {
  play: ({ playback }, at) => playback.play(items[at]),
  toggleSound: ({ playback }, at) => playback.toggleSound(sounds[at]),
  setLevel: ({ playback }, at, percent) => playback.setLevel(sounds[at].id, percent / 100),
  toggle: ({ playback }) => playback.toggle(),
  stop: ({ playback }) => playback.stop(),
  seekToEnd: ({ playback }) => playback.seek(9999),
  setTimer: ({ playback }, minutes) => playback.setTimer(minutes),
  extendTimer: ({ playback }) => playback.extendTimer(),
  setAfterStory: ({ playback }, choice) => playback.setAfterStory(choice),
  removeDownloads: ({ downloads }) => downloads.removeAll(),
};

const EVENTS = {
  lock: ({ setLocked }) => setLocked(true),
  call: () => (phone.inCall ? phone.endCall() : phone.startCall()),
  unplug: () => phone.unplugHeadphones(),
  lockScreen: (_night, button) => phone.inCall || phone.pressOnLockScreen(button),
  network: ({ setOnline }) => setOnline(!phone.online),
  fetchesFail: ({ files }) => (files.broken = true),
  fail({ setLocked }, at, locked) {
    setLocked(locked);
    const loaded = phone.players.filter(({ isLoaded }) => isLoaded);
    loaded[at % loaded.length]?.fail();
  },
};

/** Each gives the seconds to live through, having skipped those in which nothing would happen. */
const WAITS = {
  wait: (_night, seconds) => seconds,
  sleepUntilTrackEnds({ setLocked }) {
    setLocked(true);
    const track = phone.players.find(({ playing, loop }) => playing && !loop);
    if (track) track.position = track.duration - 1;
    return 2;
  },
  sleepUntilDeadline({ setLocked, now }, secondsAfter) {
    setLocked(true);
    vi.setSystemTime(Math.max(Date.now(), (now().stopsAt ?? 0) - 20_000));
    return 20 + secondsAfter;
  },
};

const anyStep = fc.oneof(
  { weight: 4, arbitrary: step('play', indexIn(items)) },
  { weight: 3, arbitrary: step('toggleSound', indexIn(sounds)) },
  { weight: 2, arbitrary: step('lock') },
  { weight: 2, arbitrary: step('wait', fc.constantFrom(1, 40)) },
  { weight: 2, arbitrary: step('sleepUntilTrackEnds') },
  { weight: 2, arbitrary: step('sleepUntilDeadline', fc.constantFrom(-10, 2)) },
  step('setLevel', indexIn(sounds), fc.nat(100)),
  step('setTimer', fc.constantFrom(15, 30, null)),
  step('setAfterStory', fc.constantFrom(...AFTER_STORY)),
  step('lockScreen', fc.constantFrom('play', 'pause')),
  { weight: 2, arbitrary: step('fail', fc.nat(3), fc.boolean()) },
  ...['toggle', 'stop', 'seekToEnd', 'extendTimer', 'removeDownloads'].map((name) => step(name)),
  ...['call', 'unplug', 'network', 'fetchesFail'].map((name) => step(name)),
);

const anyNight = fc.record({
  timerMinutes: fc.constantFrom(15, 15, null),
  afterStory: fc.constantFrom(...AFTER_STORY),
  bedtime: fc.subarray(
    sounds.map(({ id }) => ({ id, level: 0.5 })),
    { maxLength: 3 },
  ),
  steps: fc.array(anyStep, { minLength: 10, maxLength: 40 }),
});

describe.each(['android', 'ios'] as const)('on %s, with JavaScript timers frozen', (os) => {
  test('whatever happens, the deadline holds, no player leaks and the service stays up', async () => {
    const seen = { deadlines: 0, lockedTrackChanges: 0, lockedFailures: 0 };

    const holds = fc.asyncProperty(anyNight, async ({ steps, bedtime, ...saved }) => {
      const night = setUpPlayback(os);
      const { playback, now } = night;
      night.listening.setState({ ...saved, backgrounds: { bedtime, other: [] } });
      /** As the listener was last told it. Only another tap can lift it once it has passed. */
      let deadline = Infinity;
      playback.state.subscribe((state, before) => {
        if (state.stoppedByTimer && !before.stoppedByTimer) seen.deadlines += 1;
        if (phone.locked && state.item !== before.item) seen.lockedTrackChanges += 1;
      });

      function check(rule: string, isKept: boolean) {
        if (!isKept) throw new Error(`Broken: ${rule}`);
      }
      const checkDeadline = () =>
        check(
          'nothing sounds after the deadline',
          Date.now() < deadline || !phone.audible().length,
        );
      function checkAll() {
        const { item, sounds, playing } = now();
        const total = phone.players.reduce((sum, { volume }) => sum + volume, 0);
        checkDeadline();
        check('no player leaks', phone.players.length <= sounds.length + Number(!!item));
        check('no mix clips', total < 1.000001);
        check('a pause is silent', playing || !phone.audible().length);
        check('the lock screen has controls', !playing || !!phone.lockScreenOwner());
        check('it may play while locked', !playing || phone.mayPlay());
      }

      for (const [name, ...args] of steps) {
        if (name in WAITS) {
          await night.pass(WAITS[name](night, ...args), checkAll);
        } else if (name in TAPS) {
          night.setLocked(false);
          TAPS[name](night, ...args);
          deadline = now().stopsAt ?? Infinity;
        } else {
          if (name === 'fail' && args[1] && phone.audible().length > 1) seen.lockedFailures += 1;
          EVENTS[name](night, ...args);
          // Before the app has heard of it, too.
          checkDeadline();
        }
        await settled();
        checkAll();
        const sounding = phone.players.filter(({ playing }) => playing);
        check(
          'playing means sound, or says that it waits',
          !now().playing || now().buffering || sounding.length > 0,
        );
      }
      playback.stop();
      night.downloads.close();
      expect(phone.players).toEqual([]);
    });

    await fc.assert(holds, RUNS);
    for (const [what, count] of Object.entries(seen)) expect(count, what).toBeGreaterThan(10);
  });

  test('eight hours, locked and offline: stories, then three sounds with no gap, in flat memory', async () => {
    setFlagsFromString('--expose-gc');
    const collect = runInNewContext('gc');
    const heap = () => (collect(), process.memoryUsage().heapUsed);
    const { playback, pass, setLocked, setOnline } = setUpPlayback(os);
    playback.setAfterStory('next');
    playback.play(story);
    for (const sound of [rain, surf, fire]) playback.toggleSound(sound);
    await pass(5);
    setOnline(false);
    setLocked(true);
    const claims = phone.lockScreenClaims;
    let gaps = 0;
    const countGaps = () => (gaps += Number(phone.audible().length < 3));

    await pass(HOUR, countGaps);
    expect(audibleTitles()).toEqual([rain.title, surf.title, fire.title]);
    const afterAnHour = heap();
    await pass(3 * HOUR, countGaps);
    phone.startCall();
    await pass(60);
    phone.endCall();
    await pass(4 * HOUR, countGaps);

    expect([gaps, phone.lockScreenClaims]).toEqual([0, claims]);
    // 150,000 ticks, so keeping even 7 bytes from each would show.
    expect(heap() - afterAnHour).toBeLessThan(1_000_000);
  });
});
