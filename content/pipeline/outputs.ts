import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { encode } from './encode';
import { fingerprint } from './fingerprint';
import type { AudioSource, ItemSource } from './item';
import { master } from './master';

const COVER = { width: 768, quality: 86 };
/** The steps that all audio goes through, and that it depends on as it does on its own inputs. */
const FINISHING = ['master.ts', 'encode.ts'].map((file) => new URL(file, import.meta.url));

/** One rendered file, and how to make it. */
export interface Output {
  /** Relative to the rendered folder. */
  file: string;
  fingerprint: string;
  write: (destination: string) => Promise<unknown>;
}

export const audioFile = (slug: string) => `audio/${slug}.m4a`;
export const coverFile = (slug: string) => `covers/${slug}.webp`;

async function audioOutput(slug: string, audio: AudioSource, loop = false): Promise<Output> {
  const encoding = { bitRate: audio.bitRate, loop, tonal: audio.tonal ?? false };
  return {
    file: audioFile(slug),
    fingerprint: await fingerprint([...audio.inputs, ...FINISHING], encoding),
    write: async (destination) => encode(master(await audio.render()), encoding, destination),
  };
}

async function coverOutput(slug: string, svg: string): Promise<Output> {
  return {
    file: coverFile(slug),
    fingerprint: await fingerprint([], [svg, COVER]),
    write: (destination) =>
      sharp(Buffer.from(svg))
        .resize({ width: COVER.width })
        .webp({ quality: COVER.quality, smartSubsample: true })
        .toFile(destination),
  };
}

export function outputsOf(source: ItemSource, covers: Record<string, () => string>) {
  const drawCover = covers[source.slug];
  if (!drawCover) throw new Error(`${source.slug} has no cover: add one in content/covers.`);
  return Promise.all([
    coverOutput(source.slug, drawCover()),
    ...('audio' in source ? [audioOutput(source.slug, source.audio, source.loop)] : []),
  ]);
}

// A record per file, so that people who work on different items never edit the same one.
const recordOf = (folder: string, { file }: Output) =>
  path.join(folder, 'fingerprints', `${path.basename(file)}.txt`);

export async function isCurrent(folder: string, output: Output): Promise<boolean> {
  const record = recordOf(folder, output);
  if (!existsSync(record) || !existsSync(path.join(folder, output.file))) return false;
  return (await readFile(record, 'utf8')).trim() === output.fingerprint;
}

export async function writeOutput(folder: string, output: Output): Promise<void> {
  const destination = path.join(folder, output.file);
  const record = recordOf(folder, output);
  for (const file of [destination, record]) await mkdir(path.dirname(file), { recursive: true });
  // Without its record, a file that was interrupted halfway is made again next time.
  await rm(record, { force: true });
  try {
    await output.write(destination);
  } catch (cause) {
    throw new Error(`Could not render ${output.file}: ${(cause as Error).message}`, { cause });
  }
  await writeFile(record, `${output.fingerprint}\n`);
}
