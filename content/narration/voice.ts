import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { type Delivery, type Kokoro, loadKokoro, MODEL } from './kokoro';

export const SAMPLE_RATE = 24_000;

// Kokoro silently drops whatever follows its 510th phoneme.
const LONGEST_SENTENCE = 400;
const CACHE_FOLDER = fileURLToPath(new URL('../../.cache/speech', import.meta.url));

/** Keeps each sentence as the model spoke it, so that only new or changed ones cost time. */
export function createVoice(folder = CACHE_FOLDER, load = loadKokoro) {
  let kokoro: Promise<Kokoro> | undefined;

  return async function speak(text: string, { voice, speed }: Delivery): Promise<Float32Array> {
    if (text.length > LONGEST_SENTENCE) {
      throw new Error(`this sentence is over ${LONGEST_SENTENCE} characters: "${text}"`);
    }
    const key = createHash('sha256').update(JSON.stringify([MODEL, voice, speed, text]));
    const file = path.join(folder, `${key.digest('hex')}.f32`);
    if (!existsSync(file)) {
      const { audio } = await (await (kokoro ??= load())).generate(text, { voice, speed });
      await mkdir(folder, { recursive: true });
      await writeFile(`${file}.${process.pid}`, audio);
      await rename(`${file}.${process.pid}`, file);
    }
    return new Float32Array(new Uint8Array(await readFile(file)).buffer);
  };
}
