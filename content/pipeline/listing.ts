import path from 'node:path';

import { type StarterItem, starterItemSchema } from '@therapist-finder/contract';
import { FilePathSource, Input, MP4 } from 'mediabunny';
import { v5 as uuidFromName } from 'uuid';

import type { ItemSource } from './item';
import { audioFile, coverFile } from './outputs';

// Servers remember starter items by id, so this never changes.
const ID_NAMESPACE = '6f1d5c0e-83b4-4a7e-9c52-d0a41be7f369';
const idOf = (slug: string) => uuidFromName(slug, ID_NAMESPACE);

async function durationOf(folder: string, source: ItemSource): Promise<number> {
  if (!('audio' in source)) return source.duration_sec;
  const file = new FilePathSource(path.join(folder, audioFile(source.slug)));
  const input = new Input({ source: file, formats: [MP4] });
  return Math.round(await input.computeDuration().finally(() => input.dispose()));
}

async function listItem(folder: string, source: ItemSource): Promise<StarterItem> {
  return starterItemSchema.parse({
    loop: false,
    transcript: null,
    synthetic_voice: false,
    breathing_pattern: null,
    steps: null,
    ...source,
    id: idOf(source.slug),
    suggested_sound_id: source.suggestedSound ? idOf(source.suggestedSound) : null,
    duration_sec: await durationOf(folder, source),
    audio_file: 'audio' in source ? audioFile(source.slug) : null,
    cover_file: coverFile(source.slug),
  });
}

/** What `catalog.json` holds, for sources whose audio is already in the folder. */
export async function listCatalog(folder: string, sources: ItemSource[]) {
  return { version: 1, items: await Promise.all(sources.map((item) => listItem(folder, item))) };
}
