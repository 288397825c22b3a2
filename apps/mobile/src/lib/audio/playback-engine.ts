import type { ContentItem } from '@therapist-finder/contract';
import { createStore } from 'zustand/vanilla';

import { hasReturned, type Conditions, type ConditionsState } from '../conditions/conditions';
import type { AudioSources, Layer } from './layer';
import { Layers } from './layers';
import type { ListeningStore } from './listening';
import { LockScreen, type FindCover } from './lock-screen';
import type { CreatePlayer, PlayerState } from './media-player';
import type { Place } from './place';
import { IDLE, NO_PROGRESS, setIfChanged, type PlaybackState } from './playback-state';
import { Queue } from './queue';
import { SavedPlaces } from './saved-places';
import { saveSelection } from './saved-selection';
import { hasSelection, isSelected, type AudioItem, type Selection } from './selection';
import { SleepTimer } from './sleep-timer';
import { setVolumes } from './volumes';

interface PlaybackParts {
  createPlayer: CreatePlayer;
  findCover: FindCover;
  sources: AudioSources;
  listening: ListeningStore;
  conditions: Conditions;
  /** The catalog. */
  items(): ContentItem[];
}

/** Plays the selection, and keeps the players, the timer and the lock screen in step with it. */
export class PlaybackEngine {
  readonly state = createStore<PlaybackState>(() => IDLE);
  /** In whole seconds, and in a store of its own, so that a tick reaches only what shows it. */
  readonly progress = createStore<Place>(() => NO_PROGRESS);

  protected readonly timer = new SleepTimer(() => this.refresh());
  protected readonly layers: Layers;
  protected readonly places: SavedPlaces;
  private readonly queue: Queue;
  private readonly lockScreen: LockScreen;

  constructor(protected readonly parts: PlaybackParts) {
    this.layers = new Layers({
      ...parts,
      shouldPlay: () => this.now.playing && !this.timer.isUp,
      isForeground: () => parts.conditions.getState().foreground,
      onStatus: (layer, previous) => this.handleStatus(layer, previous),
    });
    this.places = new SavedPlaces(parts.listening);
    this.queue = new Queue({ ...parts, timer: this.timer, places: this.places });
    this.lockScreen = new LockScreen(parts.findCover);
    parts.conditions.subscribe((now, before) => this.handleConditions(now, before));
  }

  resume(): void {
    if (!hasSelection(this.now)) return;
    const { item, outcome } = this.now;
    if (this.timer.needsRestart) this.timer.set(this.parts.listening.getState().timerMinutes);
    this.queue.restart();
    // After an item has ended, pause and play belong to the sounds that go on without it.
    const soundsGoOn = outcome === 'ended' && this.layers.live.length > 0;
    this.update({ playing: true, stoppedByTimer: false });
    if (item && !this.layers.liveTrack && !soundsGoOn) {
      this.startTrack(item, this.places.placeOf(item));
    }
    this.startSounds();
    this.noteTouch();
    this.refresh();
    for (const layer of this.layers.live) layer.play();
  }

  pause(): void {
    this.update({ playing: false });
    this.noteTouch();
    this.refresh();
    for (const layer of this.layers.live) layer.pause();
    this.savePlace();
  }

  /** Falls silent and forgets nothing, for when the account leaves the device. */
  close(): void {
    this.releaseAll();
    this.refresh();
    this.state.setState(IDLE);
    this.progress.setState(NO_PROGRESS);
  }

  seek(to: number): void {
    const { item, playing } = this.now;
    if (!item || item.loop) return;
    const track = this.layers.liveTrack;
    const { duration } = track?.place ?? this.progress.getState();
    const place = { position: Math.max(0, Math.min(to, duration - 1)), duration };
    track?.seek(place);
    this.places.save(item, place);
    this.showProgress(place);
    this.update({ outcome: null });
    this.noteTouch();
    if (playing && !track) this.resume();
    else this.replan();
  }

  /** The listener is awake. */
  noteTouch(): void {
    const track = this.layers.liveTrack;
    if (track) this.places.noteTouch(track.item, track.place);
  }

  protected get now(): PlaybackState {
    return this.state.getState();
  }

  protected update(changes: Partial<PlaybackState>): void {
    setIfChanged(this.state, changes);
  }

  protected showProgress({ position, duration }: Place): void {
    setIfChanged(this.progress, { position: Math.floor(position), duration: Math.round(duration) });
  }

  protected select({ item, sounds, mixName }: Selection): void {
    this.update({ item, sounds, mixName });
    saveSelection(this.parts.listening, this.now);
  }

  protected switchTo(selection: Selection): void {
    if (!this.now.playing && !isSelected(selection, this.now)) this.timer.set(null);
    this.savePlace();
    this.queue.stopPrefetching();
    this.layers.releaseTrack();
    this.layers.releaseSoundsExcept(selection.sounds);
    this.select(selection);
    this.update({ outcome: null });
  }

  protected changeSounds(selection: Selection): void {
    this.select(selection);
    this.layers.releaseSoundsExcept(selection.sounds);
    if (this.now.playing) this.startSounds();
    this.refresh();
  }

  private startSounds(): void {
    this.update({ failedSoundIds: [] });
    this.layers.startSounds(this.now.sounds);
  }

  private startTrack(item: AudioItem, place: Place): void {
    this.update({ outcome: null });
    this.layers.startTrack(item, place);
    this.places.save(item, place);
    this.showProgress(place);
  }

  private savePlace(): void {
    const track = this.layers.liveTrack;
    if (track) this.places.save(track.item, track.place);
  }

  private releaseAll(): void {
    this.savePlace();
    this.queue.stopPrefetching();
    // Released, not paused: a paused player would return after a call, or at a headset's button.
    this.layers.releaseAll();
    this.timer.set(null);
    this.update({ playing: false });
  }

  protected replan(): void {
    this.refresh();
    const track = this.layers.liveTrack;
    if (track?.state === 'playing') void this.queue.prefetch(track);
  }

  private handleConditions(now: ConditionsState, before: ConditionsState): void {
    if (hasReturned(now, before)) this.replan();
    if (now.foreground === before.foreground) return;
    this.noteTouch();
    if (!now.foreground) for (const layer of this.layers.live) layer.streamIfIdle();
  }

  /** Runs on every status from any layer. It is all that runs on a locked phone. */
  private handleStatus(layer: Layer, previous: PlayerState): void {
    const { state } = layer;
    if (this.timer.isUp) return this.refresh();

    if ((state === 'playing' || state === 'paused') && this.now.playing !== (state === 'playing')) {
      this.followSystem(layer);
    }
    if (layer === this.layers.track) this.handleTrackStatus(layer, previous);
    else if (!layer.isLive) {
      this.update({ failedSoundIds: [...this.now.failedSoundIds, layer.item.id] });
    }
    this.refresh();
  }

  /**
   * The lock screen, a call or a headset acted on one layer, and the others follow. It is no sign that
   * the listener is awake: on Android another app's chime does the same.
   */
  private followSystem(layer: Layer): void {
    const playing = layer.state === 'playing';
    this.update({ playing });
    for (const other of this.layers.live) if (other !== layer) other[playing ? 'play' : 'pause']();
    // Sounds that were added during the pause have no player yet.
    if (playing) this.startSounds();
  }

  private handleTrackStatus(track: Layer, previous: PlayerState): void {
    const { item, place, state } = track;
    if (state === 'ended') return this.handleTrackEnd(track);
    this.showProgress(place);
    if (state === previous) return this.places.saveIfMoved(item, place);
    this.places.save(item, place);
    if (state === 'failed') this.update({ outcome: 'failed' });
    if (state === 'playing') void this.queue.prefetch(track);
  }

  private handleTrackEnd({ item, place: { duration } }: Layer): void {
    this.places.noteEnd(item, duration);
    const { foreground, online } = this.parts.conditions.getState();
    const end = { position: duration, duration };
    const next = this.queue.takeNext({ item, place: end }, foreground && online);
    if (next) {
      this.select({ ...this.now, item: next });
      return this.startTrack(next, this.queue.startOf(next));
    }
    this.update({ outcome: 'ended' });
    this.showProgress({ position: Math.round(duration), duration });
    if (this.queue.endsInSilence(item)) this.releaseAll();
  }

  /** Obeys the timer, and brings volumes, the lock screen and screens into line with the layers. */
  protected refresh(): void {
    const track = this.layers.liveTrack;
    if (this.timer.isUp) {
      if (track) this.places.noteStop(track.item, track.place);
      this.update({ stoppedByTimer: true });
    }
    if (this.timer.isUp || this.layers.live.length === 0) this.releaseAll();

    setVolumes(this.layers, this.now, this.timer, this.queue.endsInSilence(this.now.item));
    this.lockScreen.update(this.layers, this.now, this.parts.conditions.getState().foreground);
    const leading = track ? [track] : this.layers.live;
    this.update({
      buffering: this.now.playing && leading.every(({ state }) => state === 'waiting'),
      stopsAt: this.timer.stopsAt,
      runsOutAt:
        track && this.queue.runsOutAt(track, this.layers.live.length > 1, this.now.runsOutAt),
    });
  }
}
