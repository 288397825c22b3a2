import type { ContentItem } from '@therapist-finder/contract';
import { createStore } from 'zustand/vanilla';

import type { AudioSources, OpenCopy } from '../audio/layer';
import { onReturn, type Conditions } from '../conditions/conditions';
import { startTimer } from '../timers';
import { without } from '../without';
import {
  isSameRequest,
  NO_DOWNLOADS,
  type DownloadsState,
  type KeptFile,
  type SavedDownloads,
} from './downloads-state';
import type { MediaFiles } from './media-files.types';
import { transferFile } from './transfer';

/** Recordings that were only played are cleared beyond this, longest unused first. */
export const PLAYED_BUDGET_BYTES = 250_000_000;

// Each try fetches the whole file, and a full disk fails them all, so the wait grows this long.
const MAX_RETRY_MS = 10 * 60_000;

interface DownloadsParts {
  files: MediaFiles;
  conditions: Conditions;
  /** The catalog. */
  items(): ContentItem[];
  urlOf(path: string): string;
}

/** The recordings on the device: those downloaded on request, and those kept because they played. */
export class Downloads implements AudioSources {
  readonly state = createStore<DownloadsState>(() => NO_DOWNLOADS);

  private readonly transfers = new Map<string, { stop: AbortController; done: Promise<boolean> }>();
  private readonly damagedIds = new Set<string>();
  /** A file's name, once for each player that holds it open. */
  private readonly openNames: string[] = [];
  private failures = 0;
  private cancelRetry?: () => void;

  constructor(private readonly parts: DownloadsParts) {
    onReturn(parts.conditions, () => this.retry());
  }

  /** Takes up a saved index, less what the system has cleared, and removes files it doesn't list. */
  async restore(saved: SavedDownloads): Promise<void> {
    // First, so that the index isn't lost if the files can't be listed.
    this.state.setState({ kept: saved.kept, requests: saved.requests });
    const present = new Set(await this.parts.files.names());
    const kept = Object.entries(saved.kept).filter(([, file]) => present.delete(file.name));
    this.state.setState({ kept: Object.fromEntries(kept) });
    await Promise.all([...present].map((name) => this.parts.files.remove(name)));
  }

  streamUrl(path: string): string {
    return this.parts.urlOf(path);
  }

  has(id: string): boolean {
    // A copy that once failed to play is still worth a try when there is no other.
    const { online } = this.parts.conditions.getState();
    return !!this.fileOf(id) && !(this.damagedIds.has(id) && online);
  }

  markDamaged(id: string): void {
    this.damagedIds.add(id);
  }

  async open(id: string): Promise<OpenCopy | null> {
    const file = this.fileOf(id);
    if (!file) return null;
    this.setFile(id, { ...file, usedAt: Date.now() });
    this.openNames.push(file.name);
    const copy = await this.parts.files.open(file.name).catch(() => null);
    const close = () => {
      copy?.close();
      this.openNames.splice(this.openNames.indexOf(file.name), 1);
      if (this.fileOf(id)?.name !== file.name) this.deleteFile(file);
    };
    if (copy) return { uri: copy.uri, close };
    if (this.fileOf(id)?.name === file.name) this.setFile(id, null);
    close();
    return null;
  }

  cache(id: string): Promise<boolean> {
    const path = this.parts.items().find((item) => item.id === id)?.audio_url;
    if (!path) return Promise.resolve(false);
    if (this.has(id) && this.fileOf(id)?.path === path) return Promise.resolve(true);
    let transfer = this.transfers.get(id);
    if (!transfer) {
      const stop = new AbortController();
      transfer = { stop, done: this.fetch(id, path, stop.signal) };
      this.transfers.set(id, transfer);
    }
    return transfer.done;
  }

  /** Keeps an item, or a mix's sounds, until they are removed. What has played isn't fetched again. */
  download(ids: string[]): void {
    this.state.setState({ requests: [ids, ...this.requestsExcept(ids)] });
    this.failures = 0;
    for (const id of ids) void this.cache(id);
  }

  /** Cancels or removes a download, apart from the sounds that another download needs. */
  remove(ids: string[]): void {
    this.state.setState({ requests: this.requestsExcept(ids) });
    for (const id of ids) if (!this.isRequested(id)) this.discard(id);
  }

  removeAll(): void {
    for (const id of [...this.transfers.keys(), ...Object.keys(this.state.getState().kept)]) {
      this.discard(id);
    }
    this.state.setState(NO_DOWNLOADS);
  }

  /** What was withdrawn goes. A replaced download is fetched anew, and its old copy stays till then. */
  syncWithCatalog(): void {
    const published = new Set(
      this.parts.items().flatMap((item) => (item.audio_url ? item.id : [])),
    );
    const { kept, requests } = this.state.getState();
    const withdrawn = [...Object.keys(kept), ...requests.flat()].filter((id) => !published.has(id));
    for (const id of withdrawn) this.discard(id);
    if (withdrawn.length > 0) {
      const left = requests.map((ids) => ids.filter((id) => published.has(id)));
      const isFirst = (ids: string[]) => left.find((other) => isSameRequest(other, ids)) === ids;
      this.state.setState({ requests: left.filter((ids) => ids.length > 0 && isFirst(ids)) });
    }
    this.retry();
  }

  /** Carries on with every download that isn't whole. */
  retry(): void {
    this.failures = 0;
    void this.fetchRequested();
  }

  /** Stops every transfer and forgets the index, leaving the files for `restore`. */
  close(): void {
    for (const { stop } of this.transfers.values()) stop.abort();
    this.cancelRetry?.();
    this.transfers.clear();
    this.damagedIds.clear();
    this.state.setState(NO_DOWNLOADS);
  }

  /** One at a time, so that renewing many leaves room for chat. */
  private async fetchRequested(): Promise<void> {
    for (const id of this.state.getState().requests.flat()) {
      if (this.isRequested(id)) await this.cache(id);
    }
  }

  private async fetch(id: string, path: string, signal: AbortSignal): Promise<boolean> {
    const onProgress = (share: number) => this.setProgress(id, Math.floor(share * 100));
    onProgress(0);
    const file = await transferFile(this.parts.files, this.streamUrl(path), { signal, onProgress });
    if (signal.aborted) {
      if (file) this.deleteFile(file);
      return false;
    }
    this.transfers.delete(id);
    if (!file) {
      this.setProgress(id, 'failed');
      if (this.isRequested(id)) this.retryLater();
      return false;
    }
    this.setFile(id, { ...file, path, usedAt: Date.now() });
    this.setProgress(id, null);
    this.makeRoom(id);
    return true;
  }

  private retryLater(): void {
    this.cancelRetry?.();
    // Offline, the network's return is what retries.
    if (!this.parts.conditions.getState().online) return;
    const wait = Math.min(1000 * 2 ** this.failures, MAX_RETRY_MS);
    this.cancelRetry = startTimer(() => {
      this.failures += 1;
      void this.fetchRequested();
    }, wait);
  }

  private makeRoom(newestId: string): void {
    const played = Object.entries(this.state.getState().kept)
      .filter(([id]) => !this.isRequested(id))
      .sort(([, a], [, b]) => a.usedAt - b.usedAt);
    let total = played.reduce((sum, [, { bytes }]) => sum + bytes, 0);
    for (const [id, { name, bytes }] of played) {
      if (total <= PLAYED_BUDGET_BYTES) return;
      if (id === newestId || this.openNames.includes(name)) continue;
      this.setFile(id, null);
      total -= bytes;
    }
  }

  private isRequested(id: string): boolean {
    return this.state.getState().requests.some((ids) => ids.includes(id));
  }

  private requestsExcept(ids: string[]): string[][] {
    return this.state.getState().requests.filter((other) => !isSameRequest(other, ids));
  }

  private fileOf(id: string): KeptFile | undefined {
    return this.state.getState().kept[id];
  }

  private setFile(id: string, file: KeptFile | null): void {
    const old = this.fileOf(id);
    this.state.setState(({ kept }) => ({
      kept: file ? { ...kept, [id]: file } : without(kept, id),
    }));
    if (!old || old.name === file?.name) return;
    this.damagedIds.delete(id);
    this.deleteFile(old);
  }

  private discard(id: string): void {
    this.transfers.get(id)?.stop.abort();
    this.transfers.delete(id);
    this.setProgress(id, null);
    this.setFile(id, null);
  }

  /** A loop reopens its file at every repeat, so one that is playing goes when it is closed. */
  private deleteFile({ name }: { name: string }): void {
    // What can't be removed now is removed by the next `restore`.
    if (!this.openNames.includes(name)) this.parts.files.remove(name).catch(() => undefined);
  }

  private setProgress(id: string, value: number | 'failed' | null): void {
    const { progress } = this.state.getState();
    const next = this.isRequested(id) ? value : null;
    if ((progress[id] ?? null) === next) return;
    this.state.setState({
      progress: next === null ? without(progress, id) : { ...progress, [id]: next },
    });
  }
}
