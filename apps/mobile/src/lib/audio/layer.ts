import type { ContentItem } from '@therapist-finder/contract';

import type { MediaPlayer, PlayerState, PlayerStatus, CreatePlayer } from './media-player';

/** A recording on the device, held open for a player. */
export interface OpenCopy {
  uri: string;
  close(): void;
}

/** Where a layer gets its audio. Each takes an item's `audio_url`. */
export interface AudioSources {
  has(path: string): boolean;
  open(path: string): Promise<OpenCopy | null>;
  /** Fetches it to the device, and says whether it is there now. Never rejects. */
  keep(path: string): Promise<boolean>;
  /** The copy on the device would not play. */
  markDamaged(path: string): void;
  streamUrl(path: string): string;
}

export type AudioItem = ContentItem & { audio_url: string };

export function hasAudio(item: ContentItem): item is AudioItem {
  return item.audio_url !== null;
}

// A loop is fetched before it starts, so that it is fetched once. On a slow line it streams meanwhile.
const LOOP_FETCH_WAIT_MS = 1500;

/** One item on one player. It plays from the device when it can, and moves there when a stream falters. */
export class Layer {
  state: PlayerState = 'waiting';
  duration: number;
  readonly player: MediaPlayer;

  private source: 'none' | 'stream' | 'device' = 'none';
  private copy: OpenCopy | null = null;
  private opening = false;
  private heard = false;
  private wanted = true;
  private released = false;
  private streamTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly item: AudioItem,
    public position: number,
    createPlayer: CreatePlayer,
    private readonly sources: AudioSources,
    private readonly onStatus: (layer: Layer, previous: PlayerState) => void,
  ) {
    this.duration = item.duration_sec;
    this.player = createPlayer((status) => this.receive(status));
  }

  /** A stream that ran dry comes back whenever the network does, however much later that is. */
  get isStalled(): boolean {
    return this.state === 'waiting' && this.source === 'stream' && this.heard;
  }

  start(): void {
    if (this.sources.has(this.item.audio_url)) {
      void this.moveToDevice();
    } else if (this.item.loop) {
      this.streamTimer = setTimeout(() => this.stream(), LOOP_FETCH_WAIT_MS);
      void this.keep();
    } else {
      this.stream();
    }
  }

  play(): void {
    this.wanted = true;
    if (this.source !== 'none') this.player.play();
  }

  pause(): void {
    this.wanted = false;
    // On Android, pausing a player that a call has already paused would cancel its return.
    if (!this.player.isPaused()) this.player.pause();
  }

  seek(position: number): void {
    this.position = position;
    if (this.source !== 'none') this.player.seek(position);
  }

  release(): void {
    this.released = true;
    clearTimeout(this.streamTimer);
    this.player.release();
    this.copy?.close();
  }

  private stream(): void {
    if (this.source !== 'none' || this.released) return;
    this.load('stream', this.sources.streamUrl(this.item.audio_url));
  }

  private async keep(): Promise<void> {
    if (!(await this.sources.keep(this.item.audio_url))) this.stream();
    else if (this.source === 'none' || this.isStalled) await this.moveToDevice();
  }

  private async moveToDevice(): Promise<void> {
    if (this.source === 'device' || this.opening || this.released) return;
    this.opening = true;
    const copy = await this.sources.open(this.item.audio_url);
    this.opening = false;
    if (this.released) return copy?.close();
    this.copy = copy;
    if (copy) this.load('device', copy.uri);
    else if (this.source === 'none') this.stream();
    else this.load('stream', this.sources.streamUrl(this.item.audio_url));
  }

  private load(source: 'stream' | 'device', uri: string): void {
    this.source = source;
    this.player.load({ uri, loop: this.item.loop, startAt: this.position });
    if (this.wanted) this.player.play();
  }

  private receive(status: PlayerStatus): void {
    if (this.source === 'none') return;
    const path = this.item.audio_url;
    let { state } = status;
    const hasRepeated = this.item.loop && status.position < this.position;

    if (state !== 'failed') this.position = status.position;
    if (status.duration > 0) this.duration = status.duration;
    if (state === 'playing' || state === 'paused') this.wanted = state === 'playing';

    if (this.source === 'device') {
      if (state === 'failed') this.sources.markDamaged(path);
    } else if (state === 'playing') {
      // A streamed loop is fetched again at every repeat. Anything else moves only if it has to.
      if (this.item.loop && this.sources.has(path)) void this.moveToDevice();
      // Not before it is heard, so that the fetch doesn't slow the start.
      else if (!this.heard || hasRepeated) void this.keep();
    } else if ((state === 'waiting' || state === 'failed') && this.sources.has(path)) {
      state = 'waiting';
      void this.moveToDevice();
    }
    this.heard ||= state === 'playing';

    const previous = this.state;
    this.state = state;
    this.onStatus(this, previous);
  }
}
