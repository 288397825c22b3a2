import type { ContentItem } from '@therapist-finder/contract';

import type { Account } from '@/lib/account/account';
import { mediaUrl } from '@/lib/api/media-url';
import { deviceConditions } from '@/lib/conditions/device-conditions';
import { saveOnChange } from '@/lib/database/save-on-change';
import { storedValue } from '@/lib/database/stored-value';
import { Downloads } from '@/lib/downloads/downloads';
import {
  NO_DOWNLOADS,
  upgradeDownloads,
  type SavedDownloads,
  type StoredDownloads,
} from '@/lib/downloads/downloads-state';
import { mediaFiles } from '@/lib/downloads/media-files';

import { catalog, catalogItems } from './catalog';

export const downloads = new Downloads({
  files: mediaFiles,
  conditions: deviceConditions,
  items: catalogItems,
  urlOf: mediaUrl,
});

catalog.subscribe(({ items, error }, before) => {
  const isServerBack = before.error && !error;
  if (items && (items !== before.items || isServerBack)) downloads.syncWithCatalog();
});

const stored = storedValue<StoredDownloads>('downloads');
const toStored = ({ kept, requests }: SavedDownloads) => ({ version: 2 as const, kept, requests });

export async function loadDownloads(account: Account, cachedItems: ContentItem[]): Promise<void> {
  const saved = (await stored.read(account.db)) ?? toStored(NO_DOWNLOADS);
  // A browser without file storage can still stream.
  await downloads.restore(upgradeDownloads(saved, cachedItems)).catch(() => undefined);
  if (account.signal.aborted) return;
  const save = saveOnChange(account, downloads.state, stored, toStored);
  if (saved.version === 1) await save();
}
