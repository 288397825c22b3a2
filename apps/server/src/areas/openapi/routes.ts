import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Api } from '../../platform/http/api';
import { paths } from '../../platform/paths';
import { openApiDocument } from './document';

function render(): string {
  const manifest = readFileSync(join(paths.root, 'package.json'), 'utf8');
  return JSON.stringify(openApiDocument((JSON.parse(manifest) as { version: string }).version));
}

export function openApiRoutes({ app }: Api): void {
  let document: string | undefined;
  app.get('/openapi.json', (_request, reply) =>
    reply.type('application/json').send((document ??= render())),
  );
}
