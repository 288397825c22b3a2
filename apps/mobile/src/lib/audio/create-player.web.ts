import { createExpoPlayer } from './expo-player';
import { withGaplessLoops } from './gapless-player';
import type { CreatePlayer } from './media-player';
import { withStallDetection } from './stall-detection';
import { unrollLoop } from './unroll-loop';

// Every `timeupdate`, about four a second.
const TICK_MS = 1;

export const createPlayer: CreatePlayer = withGaplessLoops(
  withStallDetection((listener) => createExpoPlayer(listener, TICK_MS)),
  unrollLoop,
);
