import type { ContentItem } from '@therapist-finder/contract';
import { Image } from 'expo-image';

import type { Account, AccountService } from '@/lib/account/account';
import { mediaUrl } from '@/lib/api/media-url';
import { allowBackgroundAudio } from '@/lib/audio/expo-deck';
import { hasAudio } from '@/lib/audio/layer';
import { createListeningStore, NO_LISTENING, type Listening } from '@/lib/audio/listening';
import { openDeck } from '@/lib/audio/open-deck';
import { Playback } from '@/lib/audio/playback';
import { createCatalogStore, NO_CATALOG, openCatalog } from '@/lib/catalog/catalog';
import { onReturn } from '@/lib/conditions/conditions';
import { deviceConditions } from '@/lib/conditions/device-conditions';
import { storedValue } from '@/lib/database/stored-value';
import { Downloads, type DownloadsState } from '@/lib/downloads/downloads';
import { mediaFiles } from '@/lib/downloads/media-files';

export const catalog = createCatalogStore();
export const listening = createListeningStore();

export const downloads = new Downloads({
  files: mediaFiles,
  urlOf: mediaUrl,
  isOnline: () => deviceConditions.getState().online,
});

export const playback = new Playback({
  openDeck,
  sources: downloads,
  listening,
  findAudio: (id) =>
    catalog
      .getState()
      .items?.filter(hasAudio)
      .find((item) => item.id === id),
});

export function isAudioPlaying(): boolean {
  return playback.state.getState().playing;
}

let refresh: (() => Promise<void>) | undefined;

export async function refreshCatalog(): Promise<void> {
  await refresh?.();
}

const savedListening = storedValue<Listening>('listening');
const savedDownloads = storedValue<{ version: 1; kept: DownloadsState['kept'] }>('downloads');

function followCatalog(items: ContentItem[], before: ContentItem[] | null): void {
  if (before) downloads.follow(before, items);
  const covers = items.flatMap(({ cover_url }) => (cover_url ? [mediaUrl(cover_url)] : []));
  if (covers.length > 0) void Image.prefetch(covers, 'disk');
}

/** Reads what the device saved, then keeps it saved. Returns the subscriptions that do so. */
async function open(account: Account): Promise<(() => void)[]> {
  const { db, signal, conditions } = account;
  // These are conveniences: a disk too full to hold them must not stop the audio.
  const ignore = () => undefined;
  const [heard, index] = await Promise.all([savedListening.read(db), savedDownloads.read(db)]);
  await downloads.restore(index?.kept ?? {}).catch(ignore);
  if (signal.aborted) return [];

  listening.setState({ ...NO_LISTENING, ...heard });
  refresh = openCatalog(catalog, account);
  void refresh();
  return [
    listening.subscribe((now) => savedListening.write(db, now).catch(ignore)),
    downloads.state.subscribe(({ kept }, before) => {
      if (kept !== before.kept) savedDownloads.write(db, { version: 1, kept }).catch(ignore);
    }),
    catalog.subscribe(({ items }, before) => {
      if (items && items !== before.items) followCatalog(items, before.items);
    }),
    onReturn(conditions, refreshCatalog),
  ];
}

export const wellbeingService: AccountService = {
  start(account) {
    if (account.role !== 'client') return () => undefined;
    void allowBackgroundAudio();
    let subscriptions: (() => void)[] = [];
    open(account).then(
      (opened) => (subscriptions = opened),
      (error: unknown) => account.signal.aborted || catalog.setState({ error }),
    );
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      refresh = undefined;
      playback.stop();
      downloads.close();
      listening.setState(NO_LISTENING);
      catalog.setState(NO_CATALOG);
    };
  },
  erase: () => downloads.restore({}),
};
