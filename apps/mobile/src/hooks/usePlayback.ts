import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Listening } from '@/lib/audio/listening';
import type { PlaybackState } from '@/lib/audio/playback-state';
import { mainItemsOf } from '@/lib/audio/selection';
import { listening } from '@/stores/listening';
import { playback } from '@/stores/playback';

export const usePlayback = <Part>(select: (state: PlaybackState) => Part) =>
  useStore(playback.state, select);

/** Whether this item is what plays: over any sounds, or as the only sound. */
export function useIsPlaying(id: string): boolean {
  return usePlayback((state) => {
    const [first, second] = mainItemsOf(state);
    return state.playing && !state.outcome && !second && first?.id === id;
  });
}

/** Changes every second, so it belongs in the smallest component that shows it. */
export const useProgress = () => useStore(playback.progress);

export const useListening = <Part>(select: (state: Listening) => Part) =>
  useStore(listening, select);

function everyFewSeconds(notify: () => void) {
  const interval = setInterval(notify, 5000);
  return () => clearInterval(interval);
}

/** For display only. The stop itself doesn't depend on this. */
export function useMinutesUntil(time: number): number {
  return useSyncExternalStore(everyFewSeconds, () =>
    Math.max(1, Math.ceil((time - Date.now()) / 60_000)),
  );
}
