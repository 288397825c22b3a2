import type { CreatePlayer } from './media-player';
import { createExpoPlayer } from './expo-player';
import { withGaplessLoops } from './gapless-player';
import { unrollLoop } from './unroll-loop';

// Every `timeupdate`, about four a second. A longer interval would drop the one that tells of a stall.
const TICK_MS = 1;

export const createPlayer: CreatePlayer = withGaplessLoops(
  (onStatus) => createExpoPlayer(onStatus, TICK_MS),
  unrollLoop,
);
