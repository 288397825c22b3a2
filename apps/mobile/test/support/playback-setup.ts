// The playback controller on a simulated phone whose JavaScript timers never fire.
// A test file that uses it mocks expo-audio with ./fake-expo-audio.
import { onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createPlayer } from '../../src/lib/audio/create-player';
import { createListeningStore } from '../../src/lib/audio/listening';
import { Playback } from '../../src/lib/audio/playback';
import { Downloads } from '../../src/lib/downloads/downloads';
import { phone } from './fake-expo-audio';
import { MemoryMediaFiles } from './memory-media-files';
import { moreContent, sampleContent } from './sample-content';

const TICK_SECONDS = 0.5;
const items = Object.values({ ...sampleContent, ...moreContent });

/** Lets queued events and promises run, with no time passing. */
export async function settled() {
  for (let turn = 0; turn < 200; turn++) await Promise.resolve();
}

export function setUpPlayback(os: 'android' | 'ios') {
  vi.useFakeTimers({ now: new Date('2030-01-31T22:00:00Z') });
  onTestFinished(() => void vi.useRealTimers());
  phone.reset({
    os,
    durationOf: (uri) => items.find((item) => uri.endsWith(item.audio_url))!.duration_sec,
  });
  const files = new MemoryMediaFiles();
  const covers = new Map<string, string>();
  const conditions = createStore(() => ({ online: true, foreground: true }));
  const listening = createListeningStore();
  const shared = { conditions, items: () => items };
  const downloads = new Downloads({ ...shared, files, urlOf: (path) => path });
  const startApp = () =>
    new Playback({
      ...shared,
      createPlayer,
      findCover: async (path) => covers.get(path),
      sources: downloads,
      listening,
    });
  const playback = startApp();

  /** Moves the clock without running any timer. Only the players' own events arrive. */
  async function pass(seconds: number, onTick?: () => void) {
    await settled();
    for (let left = seconds; left > 0; left -= TICK_SECONDS) {
      vi.setSystemTime(Date.now() + TICK_SECONDS * 1000);
      const isEnding = phone.players.some(
        ({ playing, position, duration }) => playing && position + TICK_SECONDS >= duration,
      );
      for (const player of phone.players) player.advance(TICK_SECONDS);
      // The next track loads in less than a tick.
      await (isEnding ? settled() : Promise.resolve());
      onTick?.();
    }
    await settled();
  }

  /** The app hears that it is leaving the foreground just before the lock takes hold. */
  function setLocked(locked: boolean) {
    if (!locked) phone.locked = false;
    conditions.setState({ foreground: !locked });
    phone.locked = locked;
  }

  function setOnline(online: boolean) {
    files.broken = !online;
    phone.setOnline(online);
    conditions.setState({ online });
  }

  const now = playback.state.getState;
  return {
    playback,
    startApp,
    listening,
    downloads,
    files,
    covers,
    pass,
    setLocked,
    setOnline,
    now,
  };
}

export function playerOf(item: { audio_url: string }) {
  return phone.players.find((player) => player.uri?.endsWith(item.audio_url))!;
}

/** The titles of what can be heard. */
export function audibleTitles() {
  return items.filter((item) => phone.audible().includes(playerOf(item))).map(({ title }) => title);
}
