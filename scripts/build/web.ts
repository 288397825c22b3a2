import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { glob } from 'tinyglobby';

import { exportApp } from '../lib/expo';
import { CACHE, WEB_BUILD } from '../lib/paths';
import type { BuildStep } from './step';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** Caches the shell and nothing else. With no runtime routes, API calls always reach the network. */
export async function addServiceWorker(folder: string) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is in the path of the icon font and of SQLite.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A warning means a file was left out, and the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(folder: string) {
  const pattern = '**/*.{html,js,css,svg,webmanifest,wasm,ttf}';
  const files = await glob(pattern, { cwd: folder, absolute: true });
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
      await writeFile(`${file}.br`, await brotli(bytes, { params }));
      await writeFile(`${file}.gz`, await gzip(bytes));
    }),
  );
}

export const webBuild: BuildStep = {
  name: 'browser app',
  inputs: [
    'apps/mobile/*.*',
    'apps/mobile/{src,assets,public}/**',
    'packages/contract/**',
    'package-lock.json',
    'scripts/build/web.ts',
    'scripts/lib/expo.ts',
  ],
  output: WEB_BUILD,
  async build() {
    // Made aside and then moved, so that a running server never hands out half a build.
    const draft = path.join(CACHE, 'web');
    await exportApp(draft, ['--platform', 'web']);
    await rm(path.join(draft, 'metadata.json'));
    await addServiceWorker(draft);
    await precompress(draft);
    await rm(WEB_BUILD, { recursive: true, force: true });
    await rename(draft, WEB_BUILD);
  },
};
