import type { AccountService } from '@/lib/account/account';
import { allowBackgroundAudio } from '@/lib/audio/expo-player';

import { catalog, startCatalog, stopCatalog } from './catalog';
import { downloads, startDownloads, stopDownloads } from './downloads';
import { startListening, stopListening } from './listening';
import { playback } from './playback';

export const wellbeingService: AccountService = {
  start(account) {
    void allowBackgroundAudio();
    // The catalog comes last, so that nothing can be played before the device's data is read.
    Promise.all([startListening(account), startDownloads(account)]).then(
      () => account.signal.aborted || startCatalog(account),
      (error: unknown) => account.signal.aborted || catalog.setState({ error }),
    );
    return () => {
      playback.stop();
      stopDownloads();
      stopListening();
      stopCatalog();
    };
  },
  erase: () => downloads.restore({}),
};
