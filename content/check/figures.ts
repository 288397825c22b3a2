import { statSync } from 'node:fs';
import path from 'node:path';

import { RENDERED_FOLDER, starterCatalog } from '../catalog';
import { integratedLoudness, truePeak } from '../pipeline/loudness';
import { audioFile } from '../pipeline/outputs';
import { decodeRendered } from './decode';
import { measureSeam } from './seam';

// Prints what the content check measures, for tuning a recipe: npx tsx content/check/figures.ts

const rows: Record<string, object> = {};
for (const { slug, loop } of starterCatalog.sources.filter((source) => 'audio' in source)) {
  const pcm = await decodeRendered(audioFile(slug));
  const figures = {
    seconds: pcm.channels[0]!.length / pcm.sampleRate,
    MB: statSync(path.join(RENDERED_FOLDER, audioFile(slug))).size / 1e6,
    LUFS: integratedLoudness(pcm),
    peak: truePeak(pcm),
    ...(loop ? measureSeam(pcm) : {}),
  };
  rows[slug] = Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [name, Number(value.toFixed(2))]),
  );
}
console.table(rows);
