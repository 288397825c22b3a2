import type { AccountService } from '@/lib/account/account';
import { allowBackgroundAudio } from '@/lib/audio/expo-player';
import { NO_LISTENING } from '@/lib/audio/listening';
import { NO_CATALOG } from '@/lib/catalog/catalog';
import { NO_DOWNLOADS } from '@/lib/downloads/downloads-state';

import { catalog, startCatalog } from './catalog';
import { downloads, loadDownloads } from './downloads';
import { listening, loadListening } from './listening';
import { playback } from './playback';

export const wellbeingService: AccountService = {
  start(account) {
    void allowBackgroundAudio();
    startCatalog(account, (items) =>
      Promise.all([loadListening(account, items), loadDownloads(account, items)]),
    );
    return () => {
      playback.close();
      downloads.close();
      listening.setState(NO_LISTENING);
      catalog.setState(NO_CATALOG);
    };
  },
  erase: () => downloads.restore(NO_DOWNLOADS),
};
