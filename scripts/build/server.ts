import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions, Plugin } from 'esbuild';
import { glob } from 'tinyglobby';

import { dependencies } from '../../package.json';
import { ROOT, SERVER_BUNDLE } from '../lib/paths';
import type { BuildStep } from './step';

/**
 * Keeps each file's `import.meta.url` naming the file's own place instead of the bundle's, so that the
 * migrations and the catalog are found the same way from source, from dist/ and when installed.
 */
const keepSourceLocations = (folder: string): Plugin => ({
  name: 'keep-source-locations',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path: file }) => {
      const relative = path.relative(folder, file).replaceAll(path.sep, '/');
      const url = `new URL(${JSON.stringify(relative)}, import.meta.url).href`;
      const contents = (await readFile(file, 'utf8')).replaceAll('import.meta.url', url);
      return { contents, loader: 'ts' };
    });
  },
});

/** For main.js and its chunks, in `folder`. */
export const bundleOptions = (folder: string): BuildOptions => ({
  absWorkingDir: ROOT,
  entryPoints: ['apps/server/src/main.ts'],
  outdir: folder,
  bundle: true,
  // A single file would load every library at each start, even those imported on demand.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // What the package installs stays outside. The contract, which it can't install, goes in.
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
  plugins: [keepSourceLocations(folder)],
  logLevel: 'warning',
});

export const serverBundle: BuildStep = {
  name: 'server',
  inputs: [
    'apps/server/**',
    'packages/contract/**',
    'content/**/*.{ts,json}',
    'package.json',
    'scripts/build/server.ts',
  ],
  output: SERVER_BUNDLE,
  async build() {
    const esbuild = await import('esbuild');
    const folder = path.dirname(SERVER_BUNDLE);
    for (const old of await glob('*.js', { cwd: folder, absolute: true })) await rm(old);
    await esbuild.build(bundleOptions(folder));
  },
};
