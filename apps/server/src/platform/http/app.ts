import { isUtf8 } from 'node:buffer';

import rateLimit from '@fastify/rate-limit';
import { BYTE_LIMITS, Refusal } from '@therapist-finder/contract';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

import type { Settings } from '../settings';
import { tooMany } from '../limits/limits';
import { notFound, type RefusalFor } from './refusals';

const REQUEST_TIMEOUT_MS = 120_000;

function inUnits(bytes: number): string {
  return bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;
}

/** Converts Fastify's own errors to the API's. */
function refusalForFastify(request: FastifyRequest, { statusCode = 500, code }: FastifyError) {
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new Refusal('malformed', 'The body is not valid JSON.');
  }
  if (statusCode === 413) {
    const limit = inUnits(request.routeOptions.bodyLimit);
    return new Refusal('too_large', `This is too large. The limit is ${limit}.`);
  }
  if (statusCode === 415) return new Refusal('unsupported_type', 'Send application/json.');
  if (statusCode === 404) return notFound('address');
  if (statusCode < 500) return new Refusal('malformed', 'The request could not be read.');
  return undefined;
}

function sendRefusal(reply: FastifyReply, { status, detail }: Refusal): void {
  if (detail.retry_after) reply.header('retry-after', detail.retry_after);
  reply.code(status).header('cache-control', 'no-store').send({ error: detail });
}

/** Some clients name a content type even when they send nothing, so an empty body is no body. */
function addBodyParsers(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      if (bytes.length === 0) return done(null);
      if (!isUtf8(bytes)) return done(new Refusal('malformed', 'The body is not UTF-8 text.'));
      return parseJson(request, bytes.toString(), done);
    },
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes.length > 0 ? bytes : undefined),
  );
}

export async function createApp(
  settings: Settings,
  refusalFor: RefusalFor,
): Promise<FastifyInstance> {
  const handleError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const event = `${request.method} ${request.routeOptions.url}`;
    sendRefusal(reply, refusalFor(refusalForFastify(request, error) ?? error, event));
  };
  const app = Fastify({
    bodyLimit: BYTE_LIMITS.requestBody,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  addBodyParsers(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => sendRefusal(reply, notFound('address')));
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) => tooMany('requests', ttl),
  });
  return app;
}
