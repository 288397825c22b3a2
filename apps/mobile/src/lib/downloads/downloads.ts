import type { ContentItem } from '@therapist-finder/contract';
import { createStore } from 'zustand/vanilla';

import type { AudioSources, OpenCopy } from '../audio/layer';
import { without } from '../without';
import type { MediaFiles } from './media-files.types';

export interface KeptFile {
  name: string;
  bytes: number;
  /** Asked for by name, so never cleared to make room. */
  pinned: boolean;
  usedAt: number;
}

/** Each is keyed by an item's `audio_url`, which changes whenever the recording does. */
export interface DownloadsState {
  kept: Record<string, KeptFile>;
  /** Downloads that were asked for and aren't whole: their percentage, or that they failed. */
  requested: Record<string, number | 'failed'>;
}

/** Recordings that were only played are cleared beyond this, longest unused first. */
export const PLAYED_BUDGET_BYTES = 250_000_000;

const NO_DOWNLOADS: DownloadsState = { kept: {}, requested: {} };

export interface DownloadsParts {
  files: MediaFiles;
  urlOf(path: string): string;
  isOnline(): boolean;
}

/** The recordings on the device: those downloaded on request, and those kept because they played. */
export class Downloads implements AudioSources {
  readonly state = createStore<DownloadsState>(() => NO_DOWNLOADS);

  private readonly transfers = new Map<string, { stop: AbortController; done: Promise<boolean> }>();
  private readonly damaged = new Set<string>();
  /** How many players hold each open. */
  private readonly inUse = new Map<string, number>();
  private namesMade = 0;

  constructor(private readonly parts: DownloadsParts) {}

  /** Takes up a saved index, less what the system has cleared, and removes files it doesn't list. */
  async restore(saved: DownloadsState['kept']): Promise<void> {
    const present = new Set(await this.parts.files.names());
    const kept = Object.entries(saved).filter(([, file]) => present.delete(file.name));
    this.state.setState({ kept: Object.fromEntries(kept) });
    await Promise.all([...present].map((name) => this.parts.files.remove(name)));
  }

  streamUrl(path: string): string {
    return this.parts.urlOf(path);
  }

  has(path: string): boolean {
    // A copy that once failed to play is still worth a try when there is no other.
    return !!this.fileOf(path) && !(this.damaged.has(path) && this.parts.isOnline());
  }

  markDamaged(path: string): void {
    this.damaged.add(path);
  }

  async open(path: string): Promise<OpenCopy | null> {
    const file = this.fileOf(path);
    const copy = file && (await this.parts.files.open(file.name).catch(() => null));
    if (!copy) {
      this.forget(path);
      return null;
    }
    this.amend(path, { usedAt: Date.now() });
    this.countUse(path, 1);
    return {
      uri: copy.uri,
      close: () => {
        copy.close();
        this.countUse(path, -1);
        if (this.fileOf(path)?.name !== file.name) this.removeFile(path, file);
      },
    };
  }

  keep(path: string): Promise<boolean> {
    if (this.has(path)) return Promise.resolve(true);
    let transfer = this.transfers.get(path);
    if (!transfer) {
      const stop = new AbortController();
      transfer = { stop, done: this.fetch(path, stop.signal) };
      this.transfers.set(path, transfer);
    }
    return transfer.done;
  }

  /** Keeps a recording until it is removed. One that has played already is not fetched again. */
  download(path: string): void {
    if (this.has(path)) return this.amend(path, { pinned: true });
    this.setRequest(path, 0);
    void this.keep(path);
  }

  /** Cancels a download, or removes a finished one. */
  remove(path: string): void {
    this.transfers.get(path)?.stop.abort();
    this.transfers.delete(path);
    this.setRequest(path, null);
    this.forget(path);
  }

  removeAll(): void {
    for (const path of [...this.transfers.keys(), ...Object.keys(this.state.getState().kept)]) {
      this.remove(path);
    }
    this.state.setState(NO_DOWNLOADS);
  }

  /** Follows the catalog: what was withdrawn goes, and a replaced download is fetched anew. */
  follow(before: ContentItem[], now: ContentItem[]): void {
    const paths = new Map(now.map((item) => [item.id, item.audio_url]));
    const published = new Set(paths.values());
    for (const { id, audio_url: path } of before) {
      if (!path || published.has(path)) continue;
      const replacement = paths.get(id);
      if (replacement && this.fileOf(path)?.pinned) this.download(replacement);
      this.remove(path);
    }
  }

  /** Stops every transfer and forgets the index, leaving the files for `restore`. */
  close(): void {
    for (const { stop } of this.transfers.values()) stop.abort();
    this.transfers.clear();
    this.damaged.clear();
    this.state.setState(NO_DOWNLOADS);
  }

  private async fetch(path: string, signal: AbortSignal): Promise<boolean> {
    // Players tell a file's format by its extension.
    const extension = /\.\w+(?=\?|$)/.exec(path)?.[0] ?? '';
    const name = `${Date.now()}-${(this.namesMade += 1)}${extension}`;
    const isRequested = () => !signal.aborted && path in this.state.getState().requested;
    const bytes = await this.parts.files
      .save(name, this.streamUrl(path), {
        signal,
        onProgress: (share) => isRequested() && this.setRequest(path, Math.floor(share * 100)),
      })
      .catch(() => null);

    if (signal.aborted) {
      await this.parts.files.remove(name).catch(() => undefined);
      return false;
    }
    this.transfers.delete(path);
    if (bytes === null) {
      if (isRequested()) this.setRequest(path, 'failed');
      return false;
    }
    const pinned = isRequested() || !!this.fileOf(path)?.pinned;
    this.forget(path);
    this.state.setState(({ kept, requested }) => ({
      kept: { ...kept, [path]: { name, bytes, pinned, usedAt: Date.now() } },
      requested: without(requested, path),
    }));
    this.makeRoom(path);
    return true;
  }

  private makeRoom(newest: string): void {
    const played = Object.entries(this.state.getState().kept)
      .filter(([, file]) => !file.pinned)
      .sort(([, a], [, b]) => a.usedAt - b.usedAt);
    let total = played.reduce((sum, [, { bytes }]) => sum + bytes, 0);
    for (const [path, { bytes }] of played) {
      if (total <= PLAYED_BUDGET_BYTES) return;
      if (path === newest || this.inUse.get(path)) continue;
      this.forget(path);
      total -= bytes;
    }
  }

  private fileOf(path: string): KeptFile | undefined {
    return this.state.getState().kept[path];
  }

  private amend(path: string, changes: Partial<KeptFile>): void {
    const file = this.fileOf(path);
    if (file)
      this.state.setState(({ kept }) => ({ kept: { ...kept, [path]: { ...file, ...changes } } }));
  }

  private forget(path: string): void {
    const file = this.fileOf(path);
    if (!file) return;
    this.damaged.delete(path);
    this.state.setState(({ kept }) => ({ kept: without(kept, path) }));
    this.removeFile(path, file);
  }

  /** A loop reopens its file at every repeat, so one that is playing goes when it is closed. */
  private removeFile(path: string, { name }: KeptFile): void {
    // What can't be removed now is removed by the next `restore`.
    if (!this.inUse.get(path)) this.parts.files.remove(name).catch(() => undefined);
  }

  private countUse(path: string, change: 1 | -1): void {
    this.inUse.set(path, (this.inUse.get(path) ?? 0) + change);
  }

  private setRequest(path: string, value: number | 'failed' | null): void {
    const { requested } = this.state.getState();
    if ((requested[path] ?? null) === value) return;
    this.state.setState({
      requested: value === null ? without(requested, path) : { ...requested, [path]: value },
    });
  }
}
