import type { ContentItem } from '@therapist-finder/contract';

export interface KeptFile {
  name: string;
  bytes: number;
  usedAt: number;
  /** The `audio_url` that it came from, which changes whenever the recording does. */
  path: string;
}

export interface SavedDownloads {
  /** By item id. */
  kept: Record<string, KeptFile>;
  /** What was asked for, and so is never cleared to make room: an item's id, or a mix's ids. */
  requests: string[][];
}

export interface DownloadsState extends SavedDownloads {
  /** For requested items that are being fetched: the percentage, or that the last try failed. */
  progress: Record<string, number | 'failed'>;
}

export const NO_DOWNLOADS: DownloadsState = { kept: {}, requests: [], progress: {} };

/** A number is the percentage fetched so far. */
export type DownloadStatus = 'none' | 'done' | 'failed' | number;

export function isSameRequest(a: string[], b: string[]): boolean {
  return a.length === b.length && a.every((id) => b.includes(id));
}

/** An old copy counts as done while its replacement is fetched, since it still plays. */
export function statusOf(
  { kept, requests, progress }: DownloadsState,
  ids: string[],
): DownloadStatus {
  if (!requests.some((request) => isSameRequest(request, ids))) return 'none';
  if (ids.every((id) => kept[id])) return 'done';
  let total = 0;
  for (const id of ids) {
    const percent = kept[id] ? 100 : (progress[id] ?? 0);
    if (percent === 'failed') return percent;
    total += percent;
  }
  return Math.floor(total / ids.length);
}

export type StoredDownloads =
  | ({ version: 2 } & SavedDownloads)
  | { version: 1; kept: Record<string, Omit<KeptFile, 'path'> & { pinned: boolean }> };

/** Version 1 went by `audio_url`. `items` is the catalog that the device had then. */
export function upgradeDownloads(stored: StoredDownloads, items: ContentItem[]): SavedDownloads {
  if (stored.version === 2) return stored;
  const upgraded: SavedDownloads = { kept: {}, requests: [] };
  for (const [path, { pinned, ...file }] of Object.entries(stored.kept)) {
    const id = items.find(({ audio_url }) => audio_url === path)?.id;
    if (!id) continue;
    upgraded.kept[id] = { ...file, path };
    if (pinned) upgraded.requests.push([id]);
  }
  return upgraded;
}
