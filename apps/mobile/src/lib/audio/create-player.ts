import { createExpoPlayer } from './expo-player';
import type { CreatePlayer } from './media-player';

// A step of the fade is then under 1 dB, which the ear doesn't pick out. Every layer ticks this
// often, since any of them may be the last one left to drive the fade.
const TICK_MS = 500;

export const createPlayer: CreatePlayer = (listener) => createExpoPlayer(listener, TICK_MS);
