// The playback controller on a simulated phone whose JavaScript timers never fire.
// A test file that uses it mocks expo-audio with ./fake-expo-audio.
import { onTestFinished, vi } from 'vitest';

import { createListeningStore } from '../../src/lib/audio/listening';
import { createPlayer } from '../../src/lib/audio/create-player';
import { Playback } from '../../src/lib/audio/playback';
import { Downloads } from '../../src/lib/downloads/downloads';
import { phone } from './fake-expo-audio';
import { MemoryMediaFiles } from './memory-media-files';
import { sampleContent } from './sample-content';

const TICK_SECONDS = 0.5;
const items = Object.values(sampleContent);

/** Lets queued events and promises run, with no time passing. */
export async function settled() {
  for (let turn = 0; turn < 40; turn++) await Promise.resolve();
}

export function setUpPlayback(os: 'android' | 'ios') {
  vi.useFakeTimers({ now: new Date('2030-01-31T22:00:00Z') });
  onTestFinished(() => void vi.useRealTimers());
  phone.reset({
    os,
    durationOf: (uri) => items.find((item) => uri.endsWith(item.audio_url))!.duration_sec,
  });
  const files = new MemoryMediaFiles();
  const network = { online: true };
  const listening = createListeningStore();
  const downloads = new Downloads({ files, urlOf: (path) => path, isOnline: () => network.online });
  const findAudio = (id: string) => items.find((item) => item.id === id);
  const playback = new Playback({ createPlayer, sources: downloads, listening, findAudio });

  /** Moves the clock without running any timer. Only the players' own events arrive. */
  async function pass(seconds: number, onTick?: () => void) {
    await settled();
    for (let left = seconds; left > 0; left -= TICK_SECONDS) {
      vi.setSystemTime(Date.now() + TICK_SECONDS * 1000);
      for (const player of phone.players) player.advance(TICK_SECONDS);
      await Promise.resolve();
      onTick?.();
    }
    await settled();
  }

  return { playback, listening, downloads, files, network, pass, now: playback.state.getState };
}

export function playerOf(item: { audio_url: string }) {
  return phone.players.find((player) => player.uri?.endsWith(item.audio_url))!;
}
