import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';

import type { ArchiveRecord } from './archive';

const PIECE_BYTES = 2 ** 20;

const makeFolderFor = (file: string) => mkdir(dirname(file), { recursive: true, mode: 0o700 });

/** Paths within the folder, with forward slashes on every system. */
async function listFiles(folder: string): Promise<string[]> {
  if (!existsSync(folder)) return [];
  const files = [];
  for (const path of await readdir(folder, { recursive: true })) {
    if ((await stat(join(folder, path))).isFile()) files.push(path.replaceAll(sep, '/'));
  }
  return files;
}

export async function mediaBytes(folder: string): Promise<number> {
  let bytes = 0;
  for (const path of await listFiles(folder)) bytes += (await stat(join(folder, path))).size;
  return bytes;
}

export async function* dumpMedia(folder: string): AsyncGenerator<ArchiveRecord> {
  for (const path of await listFiles(folder)) {
    let offset = 0;
    const pieces = createReadStream(join(folder, path), { highWaterMark: PIECE_BYTES });
    for await (const bytes of pieces as AsyncIterable<Buffer>) {
      yield { label: { kind: 'file', path, offset }, bytes };
      offset += bytes.length;
    }
  }
}

/** Collects restored files beside the media folder, which is not touched until `moveIn`. */
export function stageMedia(folder: string) {
  const stage = `${folder}.restoring`;
  const restored = new Set<string>();

  return {
    discard: () => rm(stage, { recursive: true, force: true }),

    async append(path: string, offset: number, bytes: Buffer) {
      restored.add(path);
      await makeFolderFor(join(stage, path));
      const flag = offset === 0 ? 'w' : 'a';
      await writeFile(join(stage, path), bytes, { flag, mode: 0o600, flush: true });
    },

    /** Adds the files to those already there. Until the database commits, either may be needed. */
    async moveIn() {
      for (const path of restored) {
        await makeFolderFor(join(folder, path));
        await rename(join(stage, path), join(folder, path));
      }
    },

    async removeOthers() {
      for (const path of await listFiles(folder)) {
        if (!restored.has(path)) await rm(join(folder, path));
      }
    },
  };
}
