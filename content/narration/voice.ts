import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import which from 'which';

import type { Tool } from '../pipeline/item';

export const SAMPLE_RATE = 24_000;

// The clearest of RHVoice's English voices. Several of the others forbid commercial use.
const VOICE = 'bdl';
const WAV_HEADER_BYTES = 44;

export const RHVOICE: Tool = {
  command: 'RHVoice-test',
  install: '`apt install rhvoice rhvoice-english`, from Debian’s non-free component',
};

/** Asked for a voice that it lacks, RHVoice speaks in another and reports success. */
export function requireVoice(): void {
  const folder = path.join(which.sync(RHVOICE.command), '../../share/RHVoice/voices', VOICE);
  if (!existsSync(folder)) throw new Error(`the voice ${folder} is missing: ${RHVOICE.install}`);
}

/** `rate` is a percentage of the voice's ordinary speed. */
export function speak(text: string, rate: number): Float32Array {
  const folder = mkdtempSync(path.join(tmpdir(), 'narration-'));
  try {
    const file = path.join(folder, 'speech.wav');
    const options = ['-p', VOICE, '-r', rate, '-R', SAMPLE_RATE, '-q', 'max', '-o', file];
    execFileSync(RHVOICE.command, options.map(String), { input: text });
    const samples = new Int16Array(new Uint8Array(readFileSync(file)).buffer, WAV_HEADER_BYTES);
    return Float32Array.from(samples, (sample) => sample / 2 ** 15);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
