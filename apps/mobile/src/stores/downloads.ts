import type { Account } from '@/lib/account/account';
import { mediaUrl } from '@/lib/api/media-url';
import { deviceConditions } from '@/lib/conditions/device-conditions';
import { storedValue } from '@/lib/database/stored-value';
import { Downloads, type DownloadsState } from '@/lib/downloads/downloads';
import { mediaFiles } from '@/lib/downloads/media-files';

import { catalog } from './catalog';

export const downloads = new Downloads({
  files: mediaFiles,
  urlOf: mediaUrl,
  isOnline: () => deviceConditions.getState().online,
});

const saved = storedValue<{ version: 1; kept: DownloadsState['kept'] }>('downloads');
// A full disk must not stop the audio.
const ignore = () => undefined;
let stopSaving: (() => void) | undefined;

catalog.subscribe(({ items }, before) => {
  if (items && before.items && items !== before.items) downloads.follow(before.items, items);
});

export async function startDownloads({ db, signal }: Account): Promise<void> {
  const index = await saved.read(db);
  await downloads.restore(index?.kept ?? {}).catch(ignore);
  if (signal.aborted) return;
  stopSaving = downloads.state.subscribe(({ kept }, before) => {
    if (kept !== before.kept) saved.write(db, { version: 1, kept }).catch(ignore);
  });
}

export function stopDownloads(): void {
  stopSaving?.();
  downloads.close();
}
