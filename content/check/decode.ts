import { readFile } from 'node:fs/promises';
import path from 'node:path';

import decodeAac from '@audio/decode-aac';

import { RENDERED_FOLDER } from '../catalog';
import type { Pcm } from '../pipeline/item';

/** A rendered file as a player hears it. The decoder is WebAssembly, so no program need be installed. */
export async function decodeRendered(file: string): Promise<Pcm> {
  const { channelData, sampleRate } = await decodeAac(
    await readFile(path.join(RENDERED_FOLDER, file)),
  );
  return { sampleRate, channels: channelData };
}
