import type { CreatePlayer } from './media-player';
import { createExpoPlayer } from './expo-player';

// A step of the fade is then under 1 dB, which the ear doesn't pick out.
const TICK_MS = 500;

export const createPlayer: CreatePlayer = (onStatus) => createExpoPlayer(onStatus, TICK_MS);
