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
  type PlayerListener,
  type PlayerState,
} from './media-player';
import { positionIn, type Place } from './place';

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

/** Each platform spells waiting differently, and none may be taken for a pause. Null if unsure. */
function stateOf(
  player: AudioPlayer,
  status: AudioStatus,
  justFinished = false,
): PlayerState | null {
  const atEnd = status.duration > 0 && status.currentTime >= status.duration - END_MARGIN;
  // iOS announces the end only once, and may still count as playing then.
  if (justFinished && atEnd) return 'ended';
  // Early, since on Android each property of the player blocks on the main thread.
  if (status.timeControlStatus === 'playing' && status.isLoaded) return 'playing';
  if (status.playbackState === 'ended') return 'ended';
  if (status.playbackState === 'buffering' || !player.isLoaded) return 'waiting';
  if (status.timeControlStatus === 'waitingToPlayAtSpecifiedRate') return 'waiting';
  // A browser's player does not count as playing at 0, where it starts and where a loop wraps.
  if (!player.paused) return status.currentTime === 0 ? 'playing' : 'waiting';
  if (justFinished) return 'ended';
  // Not yet `ended`: were it unplugged headphones, the next story would start on the speaker.
  return atEnd && !status.loop ? null : 'paused';
}

export function createExpoPlayer(
  { onStatus, shouldPlay }: PlayerListener,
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
  let released = false;
  /** Null while it doesn't hold the lock screen. */
  let lockScreenSeekable: boolean | null = null;
  /** A place that is not reached yet. iOS can seek only once it has loaded. */
  let pendingSeek: { place: Place; started?: true } | null = null;

  function play() {
    if (pendingSeek) return;
    player.play();
    // During a call Android declines to play, and sends no event to say so.
    void Promise.resolve().then(() => report());
  }

  function seekWhenLoaded() {
    const target = pendingSeek;
    if (!target || target.started || !player.isLoaded) return;
    target.started = true;
    void player.seekTo(positionIn(player.duration, target.place), 0, 0).then(() => {
      if (pendingSeek !== target) return;
      pendingSeek = null;
      if (shouldPlay()) play();
    });
  }

  function report(event?: AudioStatus) {
    runOverdueTimers();
    if (released) return;
    // Events queue up behind taps, so only what the player says now can be acted on.
    const status = player.currentStatus;
    const { duration } = status;
    const position = pendingSeek ? positionIn(duration, pendingSeek.place) : status.currentTime;
    let state = pendingSeek ? 'waiting' : stateOf(player, status, event?.didJustFinish);
    if (event?.error) state = 'failed';
    seekWhenLoaded();
    if (state) onStatus({ state, position, duration });
  }

  const isPaused = () => stateOf(player, player.currentStatus) === 'paused';
  const subscription = player.addListener('playbackStatusUpdate', report);

  return {
    load({ uri, loop, startAt }) {
      pendingSeek = startAt.position > 0 ? { place: startAt } : null;
      // `replace` would otherwise carry on playing, from the start.
      player.pause();
      player.replace({ uri });
      player.loop = loop;
      player.volume = volume;
    },
    play,
    pause() {
      // On Android, pausing a player that a call has already paused would cancel its return.
      if (!isPaused()) player.pause();
    },
    seek(place) {
      pendingSeek = { place };
      seekWhenLoaded();
    },
    setVolume(next) {
      if (next !== volume) player.volume = volume = next;
    },
    isPaused: () => !pendingSeek && isPaused(),
    showOnLockScreen(info) {
      const wasSeekable = lockScreenSeekable;
      lockScreenSeekable = info?.seekable ?? null;
      if (!info) return player.clearLockScreenControls();
      const metadata = { title: info.title, artist: info.subtitle, artworkUrl: info.coverUri };
      if (info.seekable === wasSeekable) return player.updateLockScreenMetadata(metadata);
      player.setActiveForLockScreen(true, metadata, {
        isLiveStream: !info.seekable,
        showSeekBackward: info.seekable,
        showSeekForward: info.seekable,
        seekBackwardIntervalSeconds: SKIP_SECONDS,
        seekForwardIntervalSeconds: SKIP_SECONDS,
      });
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
