import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { takesBackground } from '../catalog/collections';
import type { PlayerState, CreatePlayer } from './media-player';
import { Layer, type AudioItem, type AudioSources } from './layer';
import { forgetPosition, rememberPosition, resumePosition, type ListeningStore } from './listening';
import { IDLE, NO_PROGRESS, type PlaybackState, type Progress } from './playback-state';
import { SleepTimer, type TimerMinutes } from './sleep-timer';

const REMEMBER_EVERY = 10;

export interface PlaybackParts {
  createPlayer: CreatePlayer;
  sources: AudioSources;
  listening: ListeningStore;
  findAudio(id: string): AudioItem | undefined;
}

/** Everything that is heard: an item, the sound under it, and the timer that stops both. */
export class Playback {
  readonly state = createStore<PlaybackState>(() => IDLE);
  readonly progress = createStore<Progress>(() => NO_PROGRESS);

  private readonly timer = new SleepTimer();
  private main: Layer | null = null;
  private under: Layer | null = null;
  private lockScreenOwner: Layer | null = null;
  private lockScreenItem: AudioItem | null = null;
  private deadlineTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly parts: PlaybackParts) {}

  /** Starts an item where it was left, with the remembered background sound and timer. */
  play(item: AudioItem): void {
    const open = this.main?.item;
    if (open?.id !== item.id || open.audio_url !== item.audio_url) this.cue(item);
    this.resume();
  }

  /** Makes an item the current one, ready for `resume`. */
  cue(item: AudioItem): void {
    this.dropMain();
    const { backgroundId } = this.parts.listening.getState();
    const remembered = backgroundId && takesBackground(item) && this.parts.findAudio(backgroundId);
    this.update({ item, outcome: null, backgroundFailed: false, background: remembered || null });
    this.showProgress(resumePosition(this.parts.listening.getState(), item), item.duration_sec);
  }

  resume(): void {
    const { item, outcome, playing } = this.state.getState();
    if (!item) return;
    if (this.timer.isSpent) this.armTimer(this.parts.listening.getState().timerMinutes);
    // After a story has ended, pause and play belong to the sound that goes on without it.
    const needsMain = !this.main && !(outcome === 'ended' && this.under && !playing);
    this.update({ playing: true, stoppedByTimer: false });
    if (needsMain) this.openMain(item);
    this.openBackground();
    this.refresh();
    for (const layer of this.layers) layer.play();
  }

  pause(): void {
    this.update({ playing: false });
    this.refresh();
    for (const layer of this.layers) layer.pause();
    this.remember();
  }

  toggle(): void {
    if (this.state.getState().playing) this.pause();
    else this.resume();
  }

  /** Closes the player. The choice of timer and mix stays for next time. */
  stop(): void {
    this.silence();
    this.state.setState(IDLE);
    this.progress.setState(NO_PROGRESS);
  }

  seek(to: number): void {
    const { item, playing } = this.state.getState();
    if (!item || item.loop) return;
    const { duration } = this.progress.getState();
    const position = Math.max(0, Math.min(to, duration - 1));
    this.main?.seek(position);
    rememberPosition(this.parts.listening, item.id, position);
    this.showProgress(position, duration);
    if (this.main) return;
    this.update({ outcome: null });
    if (playing) this.resume();
  }

  skip(seconds: number): void {
    this.seek(this.progress.getState().position + seconds);
  }

  setTimer(timerMinutes: TimerMinutes | null): void {
    this.parts.listening.setState({ timerMinutes });
    // With nothing open the choice waits, and its time starts with the next play.
    this.armTimer(this.layers.length > 0 ? timerMinutes : null);
    this.refresh();
  }

  setBackground(sound: AudioItem | null): void {
    this.parts.listening.setState({ backgroundId: sound?.id ?? null });
    const { item, playing } = this.state.getState();
    if (!item || !takesBackground(item)) return;
    this.update({ background: sound, backgroundFailed: false });
    if (playing) this.openBackground();
    else if (this.under?.item.id !== sound?.id) this.dropBackground();
    this.refresh();
  }

  setBackgroundLevel(backgroundLevel: number): void {
    this.parts.listening.setState({ backgroundLevel });
    this.refresh();
  }

  private get layers(): Layer[] {
    return [this.main, this.under].filter((layer) => layer !== null);
  }

  private update(changes: Partial<PlaybackState>): void {
    const next = { ...this.state.getState(), ...changes };
    if (!shallow(next, this.state.getState())) this.state.setState(next);
  }

  private showProgress(position: number, duration: number): void {
    const next = { position: Math.floor(position), duration: Math.round(duration) };
    if (!shallow(next, this.progress.getState())) this.progress.setState(next);
  }

  private openLayer(item: AudioItem, startAt: number): Layer {
    const { createPlayer, sources } = this.parts;
    const layer = new Layer(item, startAt, createPlayer, sources, (...status) =>
      this.handleStatus(...status),
    );
    layer.start();
    return layer;
  }

  private openMain(item: AudioItem): void {
    const startAt = resumePosition(this.parts.listening.getState(), item);
    this.main = this.openLayer(item, startAt);
    this.update({ outcome: null });
    this.showProgress(startAt, item.duration_sec);
    this.remember();
  }

  private openBackground(): void {
    const { background } = this.state.getState();
    if (this.under?.item.id === background?.id) return;
    this.dropBackground();
    if (background) this.under = this.openLayer({ ...background, loop: true }, 0);
    this.update({ backgroundFailed: false });
  }

  private dropMain(): void {
    this.remember();
    this.main?.release();
    this.main = null;
  }

  private dropBackground(): void {
    this.under?.release();
    this.under = null;
  }

  private remember(): void {
    if (!this.main) return;
    const { item, position } = this.main;
    rememberPosition(this.parts.listening, item.id, item.loop ? 0 : position);
  }

  private armTimer(minutes: TimerMinutes | null): void {
    this.timer.set(minutes);
    clearTimeout(this.deadlineTimer);
    // A paused player sends no status. It is silent already, so this only closes it, if timers run.
    if (minutes) this.deadlineTimer = setTimeout(() => this.expireIfUp(), this.timer.msLeft + 100);
  }

  private silence(): void {
    this.dropMain();
    this.dropBackground();
    this.lockScreenOwner = null;
    this.armTimer(null);
  }

  private expireIfUp(): boolean {
    if (!this.timer.isUp) return false;
    const stoppedByTimer = this.layers.length > 0;
    // Released, not paused: a paused player would return after a call, or at a headset's button.
    this.silence();
    this.update({ playing: false, buffering: false, stopsAt: null, stoppedByTimer });
    return true;
  }

  /** Runs on every status from either layer. It is all that runs on a locked phone. */
  private handleStatus(layer: Layer, previous: PlayerState): void {
    if (this.expireIfUp()) return;
    const { playing } = this.state.getState();
    const { state } = layer;

    if (state === 'ended' || state === 'failed') {
      this.finish(layer, state);
    } else if (state !== 'waiting' && playing !== (state === 'playing')) {
      // The lock screen, a call or a headset acted on one layer, and the other follows.
      this.update({ playing: !playing });
      for (const other of this.layers) if (other !== layer) other[playing ? 'pause' : 'play']();
    }

    if (layer === this.main && !layer.item.loop) {
      this.showProgress(layer.position, layer.duration);
      const saved = resumePosition(this.parts.listening.getState(), layer.item);
      if (state !== previous || Math.abs(layer.position - saved) >= REMEMBER_EVERY) this.remember();
    }
    this.refresh();
  }

  private finish(layer: Layer, outcome: 'ended' | 'failed'): void {
    if (layer === this.under) {
      this.dropBackground();
      return this.update({ backgroundFailed: true });
    }
    this.dropMain();
    this.update({ outcome });
    if (outcome === 'failed') return;
    forgetPosition(this.parts.listening, layer.item.id);
    this.showProgress(Math.round(layer.duration), layer.duration);
  }

  /** Brings volumes, the lock screen and what screens show into line with the layers. */
  private refresh(): void {
    const playing = this.state.getState().playing && this.layers.length > 0;
    const { stopsAt, gain } = this.timer;
    const { backgroundLevel } = this.parts.listening.getState();
    for (const layer of this.layers) {
      // What the system may restart by itself waits in silence, in case that is after the deadline.
      const held = stopsAt !== null && (!playing || layer.isStalled);
      const level = layer === this.under ? backgroundLevel ** 2 : 1;
      layer.player.setVolume(held ? 0 : gain * level);
    }
    this.claimLockScreen();
    const buffering = playing && (this.main ?? this.under)?.state === 'waiting';
    this.update({ playing, buffering, stopsAt });
  }

  /** The background sound outlasts a story, and ownership can't safely move while locked. */
  private claimLockScreen(): void {
    const owner = this.under ?? this.main;
    const { item } = this.state.getState();
    if (!owner || !item || (owner === this.lockScreenOwner && item === this.lockScreenItem)) return;
    if (this.lockScreenOwner === this.main && owner !== this.main) {
      this.main?.player.showOnLockScreen(null);
    }
    this.lockScreenOwner = owner;
    this.lockScreenItem = item;
    owner.player.showOnLockScreen({
      title: item.title,
      subtitle: this.under ? `With ${this.under.item.title}` : item.category,
      coverUrl: item.cover_url ? this.parts.sources.streamUrl(item.cover_url) : undefined,
      seekable: !owner.item.loop,
    });
  }
}
