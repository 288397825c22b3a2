import { fade } from '../synth/curves';
import type { Random } from '../synth/random';
import { shape, type Stereo } from '../synth/signal';

/** A whole number of AAC frames. */
export const PIECE_SECONDS = 256;

const SEMITONES_FROM_A = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };

function pitch(name: string): number {
  const [, letter, accidental, octave] = /^([A-G])([#b]?)(\d)$/.exec(name) ?? [];
  if (!letter) throw new Error(`${name} is not a note, such as C4, F#3 or Bb2`);
  const shift = accidental === '#' ? 1 : accidental === 'b' ? -1 : 0;
  const semitones = SEMITONES_FROM_A[letter as keyof typeof SEMITONES_FROM_A] + shift;
  return 440 * 2 ** (Number(octave) - 4 + semitones / 12);
}

/** The frequencies of notes written as `F2 C3 A3`. */
export const pitches = (names: string) => names.split(' ').map(pitch);

export interface Note {
  time: number;
  hertz: number;
  /** How hard it is played, from 0 to 1. */
  force: number;
  /** Seconds until its bar ends, and the harmony with it. */
  held: number;
}

const FIRST_BAR_AT = 1.5;
const RING_OUT_SECONDS = 12;
/** The last bar is this much longer than the first. */
const SLOWING = 0.3;

/**
 * Plays bars written as `accompaniment | melody`. Each part's notes share the bar evenly, and a dash
 * lets the last one ring. The playing slows and softens to the end, and is never quite on the beat.
 */
export function* perform(random: Random, bars: string[]): Generator<Note> {
  const timeAt = (position: number) => {
    const progress = position / bars.length;
    const elapsed = (progress + (SLOWING * progress ** 2) / 2) / (1 + SLOWING / 2);
    return FIRST_BAR_AT + elapsed * (PIECE_SECONDS - FIRST_BAR_AT - RING_OUT_SECONDS);
  };
  for (const [bar, written] of bars.entries()) {
    const phrasing = 0.88 + 0.12 * Math.sin((Math.PI * (bar % 8)) / 7);
    const mood = phrasing * (1 - (0.22 * bar) / bars.length);
    for (const [part, line] of written.split(' | ').entries()) {
      const names = line.split(' ');
      for (const [beat, name] of names.entries()) {
        if (name === '-') continue;
        const isMelody = part === 1;
        const lag = random.between(0, 0.025) + (isMelody ? 0.03 : 0);
        const time = timeAt(bar + beat / names.length) + lag;
        const force =
          mood * (isMelody ? 0.9 : beat === 0 ? 0.62 : 0.5) * random.between(0.92, 1.08);
        const until = bar === bars.length - 1 ? PIECE_SECONDS : timeAt(bar + 1);
        yield { time, hertz: pitch(name), force, held: until - time };
      }
    }
  }
}

/** Low notes to the left and high ones to the right, as a player hears them. */
export const panOf = (hertz: number) => 0.5 * Math.tanh(Math.log2(hertz / 280) / 1.5);

export const fadedInAndOut = (track: Stereo) => shape(track, fade(PIECE_SECONDS, 8, 14));
