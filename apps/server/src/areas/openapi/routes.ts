import { version } from '../../../../../package.json';
import type { Api } from '../../platform/http/api';
import { openApiDocument } from './document';

const render = () => JSON.stringify(openApiDocument(version));

export function openApiRoutes({ app }: Api): void {
  let document: string | undefined;
  app.get('/openapi.json', (_request, reply) =>
    reply.type('application/json').send((document ??= render())),
  );
}
