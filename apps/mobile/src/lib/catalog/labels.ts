import type { ContentItem } from '@therapist-finder/contract';

import type { DownloadStatus } from '../downloads/downloads-state';

/** "45 sec", "12 min" or "1 hr 30 min". */
export function lengthLabel(seconds: number): string {
  if (seconds < 60) return `${Math.round(seconds)} sec`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} hr${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** "5:53" or "1:05:53". */
export function clockLabel(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const two = (part: number) => String(part).padStart(2, '0');
  return `${hours ? `${hours}:${two(minutes)}` : minutes}:${two(whole % 60)}`;
}

export function itemSummary({ duration_sec, loop, category }: ContentItem): string {
  return `${loop ? 'Loops' : lengthLabel(duration_sec)} · ${category}`;
}

/** Null unless a download is under way or has failed. */
export function downloadLabel(status: DownloadStatus): string | null {
  if (typeof status === 'number') return `Downloading · ${status}%`;
  return status === 'failed' ? 'Download failed · will retry' : null;
}

export function sizeLabel(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(1)} GB`;
  return bytes >= 1e5 ? `${(bytes / 1e6).toFixed(1)} MB` : `${Math.ceil(bytes / 1e3)} KB`;
}
