import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';

import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import type { Api } from '../../platform/http/api';
import { paths } from '../../platform/paths';

const SHELL = 'index.html';
/** Files in these folders have a hash of their content in their name. */
const HASHED = /^(_expo|assets)[\\/]/;

/** Serves the browser build in `root`. Its screens live under /app/, clear of the API's paths. */
export async function serveBrowserApp(app: FastifyInstance, root: string): Promise<void> {
  // Without a build, the server still serves phones.
  if (!existsSync(join(root, SHELL))) return;

  await app.register(async (scope) => {
    await scope.register(serveFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      // Both come from a file's date and size. A package manager may give every release's files
      // one date, and a new shell of the same size would then pass for the old one.
      etag: false,
      lastModified: false,
      setHeaders(reply, file) {
        const isHashed = HASHED.test(relative(root, file));
        reply.header(
          'cache-control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    for (const path of ['/', '/app', '/app/*']) {
      scope.get(path, (_request, reply) => reply.sendFile(SHELL));
    }
  });
}

export const browserApp = ({ app }: Api) => serveBrowserApp(app, paths.web);
