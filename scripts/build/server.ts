import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Plugin } from 'esbuild';

import { dependencies } from '../../package.json';
import { ROOT, SERVER_BUNDLE } from '../lib/paths';
import type { BuildStep } from './step';

/**
 * Keeps each file's `import.meta.url` naming the file's own place instead of the bundle's, so that the
 * migrations and the catalog are found the same way from source, from dist/ and when installed.
 */
const keepSourceLocations: Plugin = {
  name: 'keep-source-locations',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path: file }) => {
      const relative = path.relative(path.dirname(SERVER_BUNDLE), file).replaceAll(path.sep, '/');
      const url = `new URL(${JSON.stringify(relative)}, import.meta.url).href`;
      const contents = (await readFile(file, 'utf8')).replaceAll('import.meta.url', url);
      return { contents, loader: 'ts' };
    });
  },
};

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
    await esbuild.build({
      absWorkingDir: ROOT,
      entryPoints: ['apps/server/src/main.ts'],
      outfile: SERVER_BUNDLE,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // What the package installs stays outside. The contract, which it can't install, goes in.
      external: Object.keys(dependencies),
      banner: { js: '#!/usr/bin/env node' },
      plugins: [keepSourceLocations],
      logLevel: 'warning',
    });
  },
};
