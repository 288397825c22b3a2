import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

async function significantText(file: URL): Promise<string> {
  if (!file.pathname.endsWith('.ts')) {
    return (await readFile(file, 'utf8')).replaceAll('\r\n', '\n');
  }
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(file)],
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    minifyWhitespace: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** A digest of everything that a rendered file was made from. */
export async function fingerprint(inputs: URL[], settings: unknown): Promise<string> {
  const texts = await Promise.all(inputs.map(significantText));
  return createHash('sha256')
    .update(JSON.stringify([texts, settings]))
    .digest('hex');
}
