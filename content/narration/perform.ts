import { execFileSync } from 'node:child_process';

import type { Pcm } from '../pipeline/item';
import { type Narrator, NARRATORS } from './narrators';
import type { Cue } from './pacing';
import { phrasesOf } from './phrases';
import { createVoice, SAMPLE_RATE } from './voice';

const LEAD_IN_SECONDS = 1.5;

const SOFTENING = [
  'highpass=f=60',
  // Turns down the top band only while an "s" is loud in it.
  'acrossover=split=4200[low][high];' +
    '[high]acompressor=threshold=-36dB:ratio=2.5:attack=1:release=50[eased];' +
    '[low][eased]amix=normalize=0',
  // Catches the odd loud syllable. Compressing the whole voice would make it less natural.
  'alimiter=limit=-7dB:level=0',
];

const speak = createVoice();
const toSamples = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
const silence = (seconds: number) => new Float32Array(toSamples(seconds));

function soften(pieces: Float32Array[]): Float32Array {
  const raw = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
  const output = execFileSync(
    'ffmpeg',
    ['-v', 'error', ...raw, '-i', 'pipe:0', '-filter_complex', SOFTENING.join(), ...raw, 'pipe:1'],
    {
      input: Buffer.concat(pieces.map(({ buffer }) => new Uint8Array(buffer))),
      maxBuffer: Infinity,
    },
  );
  return new Float32Array(new Uint8Array(output).buffer);
}

/** A phrase, and the seconds of silence that follow it. */
interface Spoken {
  samples: Float32Array;
  rest: number;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Lengthens or shortens every pause in proportion, so that the whole takes `seconds`. */
export function fitPauses(spoken: Spoken[], seconds: number): Spoken[] {
  const speaking = sum(spoken.map(({ samples }) => samples.length)) / SAMPLE_RATE;
  const scale = (seconds - speaking) / sum(spoken.map(({ rest }) => rest));
  return spoken.map(({ samples, rest }) => ({ samples, rest: rest * scale }));
}

/** Each sentence is spoken whole, for its intonation. The slow pace comes from longer pauses. */
export async function perform(cues: Cue[], narrator: Narrator, seconds?: number): Promise<Pcm> {
  const { voice, extraRate, onset, tail } = NARRATORS[narrator];
  const spoken: Spoken[] = [];
  for (const { text, rate, phrase, rest } of cues) {
    const speed = (rate + extraRate) / 100;
    const take = await speak(text, { voice, speed });
    const speech = take.subarray(toSamples(onset / speed), take.length - toSamples(tail));
    for (const { samples, pause } of phrasesOf(speech)) {
      spoken.push({ samples, rest: pause ? pause * phrase : rest });
    }
  }
  const timed = seconds ? fitPauses(spoken, seconds - LEAD_IN_SECONDS) : spoken;
  const pieces = timed.flatMap(({ samples, rest }) => [samples, silence(rest)]);
  return { sampleRate: SAMPLE_RATE, channels: [soften([silence(LEAD_IN_SECONDS), ...pieces])] };
}
