import type { Readable } from 'node:stream';

import { normalizeIP } from '@fastify/rate-limit';
import {
  BYTE_LIMITS,
  parseOrRefuse,
  QUOTAS,
  RATE_LIMITS,
  Refusal,
  routes,
  type Route,
  type RouteName,
  type RouteReply,
  type RouteRequest,
  type Routes,
} from '@therapist-finder/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Authenticate, Caller } from '../caller';
import type { Services } from '../services';
import { createMemoryLimit, scaled } from '../limits/limits';

/** A call that has passed its route's checks. */
export type Call<Name extends RouteName> = RouteRequest<Name> & {
  caller: Routes[Name] extends { public: true } ? undefined : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** What even the smallest write costs in rows, indexes and log. */
const MIN_WRITE_BYTES = 4000;

/**
 * A route's parameters, however an HTTP library spelled them. A list may be `name[]`, a blank is
 * left out, and a DELETE may carry them as its body. One that went unread would widen a search, or
 * delete what the caller meant to spare.
 */
function parametersOf({ query, body }: FastifyRequest): Record<string, unknown> {
  const found = new Map<string, unknown>();
  for (const [key, value] of [body, query].flatMap((part) => Object.entries(part ?? {}))) {
    if (value === '' || value === null) continue;
    const name = key.replace(/\[\d*\]$/, '');
    found.set(name, name === key ? value : [found.get(name) ?? [], value].flat());
  }
  return Object.fromEntries(found);
}

function validatedParts(route: Route, request: FastifyRequest) {
  const { params, body } = request;
  if ((route.body || route.query) && Buffer.isBuffer(body)) {
    throw new Refusal('unsupported_type', 'Send application/json.');
  }
  return {
    params: route.params && parseOrRefuse(route.params, params),
    query: route.query && parseOrRefuse(route.query, parametersOf(request)),
    body: route.body && parseOrRefuse(route.body, body ?? {}),
  };
}

export function createApi(
  app: FastifyInstance,
  { settings, writeGuard, queues }: Services,
  authenticate: Authenticate,
) {
  const callers = new WeakMap<FastifyRequest, Caller>();
  const { max, windowMs } = scaled(RATE_LIMITS.requestsPerNetwork, settings);
  const limitNetwork = app.rateLimit({ max, timeWindow: windowMs });
  const limitDevice = createMemoryLimit('requests', { max, windowMs });
  const limitWrites = createMemoryLimit('changes today', scaled(QUOTAS.writtenBytes, settings));

  // It runs before the body is read, so a stranger cannot make the server take an upload. A device
  // that is signed in has its own limit, so that nobody else on its network can use that up.
  async function identify(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = await authenticate(token, normalizeIP(request.ip)).catch(
      async (error: unknown) => {
        await limitNetwork.call(app, request, reply);
        throw error;
      },
    );
    limitDevice(caller.tokenHash);
    callers.set(request, caller);
  }

  /** Reads are apart from writes, which may be waiting for the mail server. */
  const queueByNetwork = <Result>({ method, ip }: FastifyRequest, task: () => Promise<Result>) =>
    queues.byNetwork.run(`${method} ${normalizeIP(ip)}`, task);

  return {
    /** For what the contract's table does not describe, such as files. */
    app,
    queueByNetwork,

    /** Serves one route of the contract. The handler throws a `Refusal` to say no. */
    handle<Name extends RouteName>(
      name: Name,
      handler: (call: Call<Name>) => Promise<RouteReply<Name> | Readable>,
      /** Runs before the body is read, and may refuse or wait. */
      beforeBody?: (caller: Caller, reply: FastifyReply) => Promise<void>,
    ): void {
      const route: Route = routes[name];
      const isWrite = route.method !== 'GET';
      app.route({
        method: route.method,
        url: route.path,
        bodyLimit: route.upload ? BYTE_LIMITS.photo : BYTE_LIMITS.requestBody,
        onRequest: route.public ? (route.unmetered ? [] : limitNetwork) : identify,
        async preParsing(request, reply) {
          if (isWrite) writeGuard.requireWritable();
          await beforeBody?.(callers.get(request)!, reply);
        },
        async handler(request, reply) {
          reply.code(route.reply ? 200 : 204).header('cache-control', 'no-store');
          const parts = validatedParts(route, request);
          const caller = callers.get(request);
          if (caller && isWrite && !route.unmetered) {
            const bytes = Buffer.byteLength(JSON.stringify(parts.body) ?? '');
            limitWrites(caller.id, Math.max(bytes, MIN_WRITE_BYTES));
          }
          const call: unknown = { ...parts, caller, request, reply };
          const run = () => handler(call as Call<Name>);
          if (!caller) return reply.send(await queueByNetwork(request, run));
          return reply.send(await (route.unmetered ? run() : queues.byPerson.run(caller.id, run)));
        },
      });
    },
  };
}

export type Api = ReturnType<typeof createApi>;
