import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import which from 'which';

import { FFMPEG } from './encode';
import type { ItemSource } from './item';
import { listCatalog } from './listing';
import { isCurrent, type Output, outputsOf, writeOutput } from './outputs';

export interface Catalog {
  sources: ItemSource[];
  covers: Record<string, () => string>;
}

/** The files that are missing from the folder, or older than what they are made from. */
export async function staleOutputs(folder: string, { sources, covers }: Catalog) {
  const slugs = sources.map(({ slug }) => slug);
  const repeated = slugs.find((slug, index) => slugs.indexOf(slug) !== index);
  if (repeated) throw new Error(`Two items share the slug ${repeated}.`);

  const stale: Output[] = [];
  for (const source of sources) {
    for (const output of await outputsOf(source, covers)) {
      if (!(await isCurrent(folder, output))) stale.push(output);
    }
  }
  return stale;
}

export async function renderCatalog(
  folder: string,
  catalog: Catalog,
  report: (line: string) => void,
): Promise<void> {
  const stale = await staleOutputs(folder, catalog);
  const needsAudio = stale.some(({ file }) => file.endsWith('.m4a'));
  if (needsAudio && !which.sync(FFMPEG.command, { nothrow: true })) {
    throw new Error(`Rendering audio needs ffmpeg: ${FFMPEG.install}`);
  }
  for (const output of stale) {
    report(`Rendering ${output.file}`);
    await writeOutput(folder, output);
  }
  const listing = await listCatalog(folder, catalog.sources);
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'catalog.json'), `${JSON.stringify(listing, null, 2)}\n`);
  report(`Items in the catalog: ${listing.items.length}. Files rendered: ${stale.length}.`);
}
