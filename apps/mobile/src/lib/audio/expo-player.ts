import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';

import { runOverdueTimers } from '../timers';
import {
  SKIP_SECONDS,
  type MediaPlayer,
  type PlayerState,
  type PlayerStatus,
} from './media-player';

// iOS can report the stop at the end of a recording before it reports the end.
const END_MARGIN = 0.5;

export function allowBackgroundAudio(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // With plain `doNotMix`, another app's music would come back on when our timer stops.
    interruptionMode: 'doNotMixPersistent',
  });
}

/** Each platform spells waiting differently, and none may be mistaken for a pause. */
function stateOf(player: AudioPlayer, status: AudioStatus): PlayerState {
  if (status.playbackState === 'ended') return 'ended';
  if (status.playbackState === 'buffering' || !player.isLoaded) return 'waiting';
  if (status.timeControlStatus === 'playing') return 'playing';
  // A browser's player does not count as playing at 0, where it starts and where a loop wraps.
  if (!player.paused) return status.currentTime === 0 ? 'playing' : 'waiting';
  const atEnd = status.duration > 0 && status.currentTime >= status.duration - END_MARGIN;
  return atEnd && !status.loop ? 'ended' : 'paused';
}

export function createExpoPlayer(
  onStatus: (status: PlayerStatus) => void,
  tickMs: number,
): MediaPlayer {
  const player = createAudioPlayer(null, {
    updateInterval: tickMs,
    // A change of source while locked must not give up the audio session: it may not be had back.
    keepAudioSessionActive: true,
    // Handed to AirPlay, a loop plays once and falls silent.
    allowsExternalPlayback: false,
  });
  let volume = 1;
  let wanted = false;
  let released = false;
  /** A starting position that is not reached yet. iOS can seek only once it has loaded. */
  let pendingSeek: { position: number; seeking: boolean } | null = null;

  function seekWhenLoaded() {
    const target = pendingSeek;
    if (!target || target.seeking || !player.isLoaded) return;
    target.seeking = true;
    void player.seekTo(target.position, 0, 0).then(() => {
      if (pendingSeek !== target) return;
      pendingSeek = null;
      if (wanted) player.play();
    });
  }

  function report(event?: AudioStatus) {
    if (released) return;
    runOverdueTimers();
    // Events queue up behind taps, so only what the player says now can be acted on.
    const status = player.currentStatus;
    let state = pendingSeek ? 'waiting' : stateOf(player, status);
    if (event?.error) state = 'failed';
    else if (event?.didJustFinish) state = 'ended';
    else seekWhenLoaded();
    if (state === 'playing' || state === 'paused') wanted = state === 'playing';
    onStatus({
      state,
      position: pendingSeek?.position ?? status.currentTime,
      duration: status.duration,
    });
  }

  const subscription = player.addListener('playbackStatusUpdate', report);

  return {
    load({ uri, loop, startAt }) {
      pendingSeek = startAt > 0 ? { position: startAt, seeking: false } : null;
      // `replace` would otherwise carry on playing, from the start.
      if (wanted) player.pause();
      wanted = false;
      player.replace({ uri });
      player.loop = loop;
      player.volume = volume;
    },
    play() {
      wanted = true;
      if (pendingSeek) return;
      player.play();
      // During a call Android declines to play, and sends no event to say so.
      void Promise.resolve().then(() => report());
    },
    pause() {
      wanted = false;
      player.pause();
    },
    seek(position) {
      pendingSeek = { position, seeking: false };
      seekWhenLoaded();
    },
    setVolume(next) {
      if (next !== volume) player.volume = volume = next;
    },
    isPaused: () => (pendingSeek ? !wanted : stateOf(player, player.currentStatus) === 'paused'),
    showOnLockScreen(card) {
      if (!card) return player.clearLockScreenControls();
      player.setActiveForLockScreen(
        true,
        { title: card.title, artist: card.subtitle, artworkUrl: card.coverUrl },
        {
          isLiveStream: !card.seekable,
          showSeekBackward: card.seekable,
          showSeekForward: card.seekable,
          seekBackwardIntervalSeconds: SKIP_SECONDS,
          seekForwardIntervalSeconds: SKIP_SECONDS,
        },
      );
    },
    release() {
      released = true;
      pendingSeek = null;
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
