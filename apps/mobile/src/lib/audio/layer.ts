import type { CreatePlayer, MediaPlayer, PlayerState, PlayerStatus } from './media-player';
import type { Place } from './place';
import type { AudioItem } from './selection';

/** A recording on the device, held open for a player. */
export interface OpenCopy {
  uri: string;
  close(): void;
}

/** Where a layer gets its audio, by the item's id. */
export interface AudioSources {
  has(id: string): boolean;
  open(id: string): Promise<OpenCopy | null>;
  /** Fetches it unless the device has the present recording, and says if it does. Never rejects. */
  cache(id: string): Promise<boolean>;
  /** The copy on the device would not play. */
  markDamaged(id: string): void;
  streamUrl(path: string): string;
}

export interface LayerContext {
  createPlayer: CreatePlayer;
  sources: AudioSources;
  shouldPlay(): boolean;
  isForeground(): boolean;
  onStatus(layer: Layer, previous: PlayerState): void;
}

// A loop is fetched before it starts, so that it is fetched once. On a slow line it streams meanwhile.
const LOOP_FETCH_WAIT_MS = 1500;

/** One item's time on a layer. What is still pending for an earlier one finds it replaced. */
interface Run {
  item: AudioItem;
  source: 'none' | 'stream' | 'device';
  copy?: OpenCopy | null;
  isOpening?: boolean;
  hasSounded?: boolean;
  streamTimer?: ReturnType<typeof setTimeout>;
}

/** One player. It plays from the device when it can, and moves there when a stream falters. */
export class Layer {
  readonly player: MediaPlayer;
  state: PlayerState = 'waiting';
  place: Place;
  private run: Run;

  constructor(
    private readonly context: LayerContext,
    item: AudioItem,
    place: Place,
  ) {
    const { createPlayer, shouldPlay } = context;
    this.player = createPlayer({ shouldPlay, onStatus: (status) => this.handleStatus(status) });
    this.player.setVolume(0);
    this.place = place;
    this.run = { item, source: 'none' };
    this.begin();
  }

  get item(): AudioItem {
    return this.run.item;
  }

  get isLive(): boolean {
    return this.state !== 'ended' && this.state !== 'failed';
  }

  /** A stream with nothing to play starts whenever the network allows, however much later. */
  get isWaitingForStream(): boolean {
    return this.state !== 'playing' && this.run.source === 'stream';
  }

  /** Plays another item, or the same again, on the same player. Only this is safe while locked. */
  restart(item: AudioItem, place: Place): void {
    this.endRun(item);
    this.state = 'waiting';
    this.place = place;
    this.begin();
  }

  /** Stops waiting for a loop's copy. A phone that is locked in silence may suspend the app. */
  streamIfIdle(): void {
    if (this.run.source === 'none' && !this.run.isOpening) this.stream();
  }

  play(): void {
    if (this.isLoaded) this.player.play();
  }

  pause(): void {
    if (this.isLoaded) this.player.pause();
  }

  seek(place: Place): void {
    this.place = place;
    if (this.isLoaded) this.player.seek(place);
  }

  release(): void {
    this.player.release();
    this.endRun(this.item);
  }

  private get isLoaded(): boolean {
    return this.isLive && this.run.source !== 'none';
  }

  private endRun(next: AudioItem): void {
    clearTimeout(this.run.streamTimer);
    this.run.copy?.close();
    this.run = { item: next, source: 'none' };
  }

  private begin(): void {
    if (this.context.sources.has(this.item.id)) {
      void this.moveToDevice();
    } else if (this.item.loop && this.context.isForeground()) {
      this.run.streamTimer = setTimeout(() => this.streamIfIdle(), LOOP_FETCH_WAIT_MS);
      void this.cache();
    } else {
      this.stream();
    }
  }

  private stream(): void {
    this.load('stream', this.context.sources.streamUrl(this.item.audio_url));
  }

  private async cache(): Promise<void> {
    const { run } = this;
    const isKept = await this.context.sources.cache(run.item.id);
    if (run !== this.run || !this.isLive) return;
    if (!isKept) this.streamIfIdle();
    else if (run.source === 'none' || this.state === 'waiting') await this.moveToDevice();
  }

  private async moveToDevice(): Promise<void> {
    const { run } = this;
    if (run.source === 'device' || run.isOpening) return;
    run.isOpening = true;
    const copy = await this.context.sources.open(run.item.id);
    run.isOpening = false;
    if (run !== this.run) return copy?.close();
    run.copy = copy;
    if (!this.isLive) return;
    if (copy) this.load('device', copy.uri);
    else this.stream();
  }

  private load(source: Run['source'], uri: string): void {
    this.run.source = source;
    this.player.load({ uri, loop: this.item.loop, startAt: this.place });
    if (this.context.shouldPlay()) this.player.play();
  }

  private handleStatus({ state, position, duration }: PlayerStatus): void {
    if (!this.isLoaded) return;
    const { run } = this;
    const { sources } = this.context;
    const { id, loop } = run.item;
    const hasRepeated = loop && position < this.place.position;
    if (state !== 'failed') this.place = { position, duration: duration || this.place.duration };

    if (run.source === 'device') {
      if (state === 'failed') sources.markDamaged(id);
    } else if (sources.has(id)) {
      // A streamed loop is fetched again at every repeat. Anything else moves only if it has to.
      if (state === 'failed') state = 'waiting';
      if (state === 'waiting' || (state === 'playing' && loop)) void this.moveToDevice();
    } else if (hasRepeated || (state === 'waiting' && this.state === 'playing')) {
      void this.cache();
    }
    // Not before it sounds, so that the fetch doesn't slow the start.
    if (state === 'playing' && !run.hasSounded) {
      run.hasSounded = true;
      void this.cache();
    }

    const previous = this.state;
    this.state = state;
    this.context.onStatus(this, previous);
  }
}
