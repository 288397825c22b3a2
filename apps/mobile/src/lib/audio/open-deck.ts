import type { OpenDeck } from './deck';
import { openExpoDeck } from './expo-deck';

// A step of the fade is then under 1 dB, which the ear doesn't pick out.
const TICK_MS = 500;

export const openDeck: OpenDeck = (onStatus) => openExpoDeck(onStatus, TICK_MS);
