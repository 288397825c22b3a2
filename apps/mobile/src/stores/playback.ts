import { createPlayer } from '@/lib/audio/create-player';
import { lockScreenCover } from '@/lib/audio/lock-screen-cover';
import { Playback } from '@/lib/audio/playback';
import { failedTitleOf } from '@/lib/audio/playback-state';
import { deviceConditions } from '@/lib/conditions/device-conditions';

import { catalog, catalogItems, refreshCatalog } from './catalog';
import { downloads } from './downloads';
import { listening } from './listening';

export const playback = new Playback({
  createPlayer,
  findCover: lockScreenCover,
  sources: downloads,
  listening,
  conditions: deviceConditions,
  items: catalogItems,
});

catalog.subscribe(({ items }, before) => {
  if (items && items !== before.items) playback.restore();
});

// A failure may mean that the server is out of reach, which the cards should then say.
playback.state.subscribe((now, before) => {
  if (failedTitleOf(now) && !failedTitleOf(before)) void refreshCatalog();
});
