import { execFileSync } from 'node:child_process';

import type { Pcm } from '../pipeline/item';
import type { Cue } from './pacing';
import { requireVoice, SAMPLE_RATE, speak } from './voice';

const toSamples = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
const silence = (seconds: number) => new Float32Array(toSamples(seconds));

const LEAD_IN_SECONDS = 1.5;
const EDGE_FADE = toSamples(0.015);

// The voice's own gap at a comma is about this long. It lies this far before the point where
// the same words would end, were they spoken alone.
const COMMA_GAP = { length: toSamples(0.09), earliest: toSamples(0.5), latest: toSamples(0.12) };
const SEARCH_STEP = toSamples(0.005);

// More chest, less hiss, and no syllable much louder than its neighbours.
const WARMTH = [
  'highpass=f=60',
  'lowshelf=f=220:g=2.5',
  'highshelf=f=4500:g=-4',
  'acompressor=threshold=-24dB:ratio=2:attack=4:release=120',
];

/** The middle of the gap that follows a clause, given how long the words up to it last alone. */
export function findCommaGap(speech: Float32Array, clauseEnd: number): number {
  const { length, earliest, latest } = COMMA_GAP;
  let quietest = { start: 0, energy: Infinity };
  const last = Math.min(clauseEnd - latest, speech.length - length);
  for (let start = Math.max(0, clauseEnd - earliest); start <= last; start += SEARCH_STEP) {
    const energy = speech.subarray(start, start + length).reduce((sum, x) => sum + x * x, 0);
    if (energy < quietest.energy) quietest = { start, energy };
  }
  return quietest.start + length / 2;
}

const fadeEdges = (samples: Float32Array) =>
  samples.map((x, i) => x * Math.min(1, i / EDGE_FADE, (samples.length - 1 - i) / EDGE_FADE));

/**
 * The voice hurries past commas and ignores SSML breaks, and a clause spoken alone falls in pitch
 * like a sentence. So the sentence is spoken whole, then opened up at each comma.
 */
function sayCue({ text, rate, comma, rest }: Cue): Float32Array[] {
  const speech = speak(text, rate);
  const cuts = Array.from(text.matchAll(/, /g), ({ index }) =>
    findCommaGap(speech, speak(text.slice(0, index), rate).length),
  );
  return [0, ...cuts].flatMap((start, clause) => [
    fadeEdges(speech.subarray(start, cuts[clause])),
    silence(clause < cuts.length ? comma : rest),
  ]);
}

function warm(pieces: Float32Array[]): Float32Array {
  const raw = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
  const output = execFileSync(
    'ffmpeg',
    ['-v', 'error', ...raw, '-i', 'pipe:0', '-af', WARMTH.join(), ...raw, 'pipe:1'],
    {
      input: Buffer.concat(pieces.map(({ buffer }) => new Uint8Array(buffer))),
      maxBuffer: Infinity,
    },
  );
  return new Float32Array(new Uint8Array(output).buffer);
}

export function perform(cues: Cue[]): Pcm {
  requireVoice();
  const pieces = [silence(LEAD_IN_SECONDS), ...cues.flatMap(sayCue)];
  return { sampleRate: SAMPLE_RATE, channels: [warm(pieces)] };
}
