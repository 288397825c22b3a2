import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Silent 8 kHz mono PCM. `mark` makes the bytes differ from another of the same length. */
export function wave(seconds: number, mark = 0): Buffer {
  const data = Buffer.alloc(seconds * 16_000, mark);
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + data.length, 4);
  Buffer.from('1000000001000100401f0000803e000002001000', 'hex').copy(header, 16);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

export const fixture = (name: string) => readFileSync(join(import.meta.dirname, 'fixtures', name));

/** Three seconds of a tone, as ffmpeg encodes it. */
export const encoded = (extension: 'm4a' | 'mp3' | 'ogg') => fixture(`tone.${extension}`);
