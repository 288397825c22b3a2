import { createHash } from 'node:crypto';

import serveFiles from '@fastify/static';
import type { FastifyError, FastifyInstance } from 'fastify';

import type { Api } from '../../platform/http/api';
import { notFound } from '../../platform/http/refusals';
import type { Services } from '../../platform/services';
import { createMedia, MEDIA_URL, STARTER_FOLDER, type Media } from './media';
import { listPublished } from './queries';
import { loadStarterCatalog } from './starter';

/** It needs no token, since a browser's player can send none. The files hold nothing private. */
async function serveMedia(scope: FastifyInstance, media: Media): Promise<void> {
  await scope.register(serveFiles, { serve: false, cacheControl: false });
  // Players act on these statuses, so they must not become the API's general 400.
  scope.setErrorHandler<FastifyError & { headers?: Record<string, string> }>(
    (error, _request, reply) => {
      if (error.statusCode !== 412 && error.statusCode !== 416) throw error;
      reply
        .code(error.statusCode)
        .headers({ ...error.headers, 'cache-control': 'no-store' })
        .send();
    },
  );
  scope.get<{ Params: { '*': string }; Querystring: { v?: string } }>(
    `${MEDIA_URL}*`,
    async ({ params, query }, reply) => {
      const file = media.locate(MEDIA_URL + params['*']);
      const version = file && (await media.versionOf(file));
      if (!file || !version) throw notFound('file');
      const isCurrent = query.v === version;
      reply.header('cache-control', isCurrent ? 'public, max-age=31536000, immutable' : 'no-cache');
      return reply.sendFile(file.name, file.root);
    },
  );
}

export async function contentRoutes(api: Api, { db, settings }: Services): Promise<void> {
  const media = createMedia(settings.dataDir);
  await loadStarterCatalog(db, STARTER_FOLDER);
  await api.app.register((scope) => serveMedia(scope, media));

  api.handle('listContent', async ({ request, reply }) => {
    const page = { items: await listPublished(db.owner, media), next: null };
    const etag = `"${createHash('sha256').update(JSON.stringify(page)).digest('base64url')}"`;
    reply.headers({ etag, 'cache-control': 'private, no-cache' });
    // A proxy that compresses marks the tag as weak. Node sends no body with a 304.
    if (request.headers['if-none-match']?.includes(etag)) reply.code(304);
    return page;
  });
}
