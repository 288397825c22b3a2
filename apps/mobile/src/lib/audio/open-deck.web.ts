import type { OpenDeck } from './deck';
import { openExpoDeck } from './expo-deck';
import { withGaplessLoops } from './gapless-deck';
import { unrollLoop } from './unroll-loop';

// Every `timeupdate`, about four a second. A longer interval would drop the one that tells of a stall.
const TICK_MS = 1;

export const openDeck: OpenDeck = withGaplessLoops(
  (onStatus) => openExpoDeck(onStatus, TICK_MS),
  unrollLoop,
);
