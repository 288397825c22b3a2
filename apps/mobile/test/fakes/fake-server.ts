import type { Credentials } from '@/lib/api/http-api';

import { areas } from './areas';
import { createEmitter } from './emitter';
import { createMemoryApi } from './memory-api';
import { createNetwork } from './network';
import { createSeeds } from './seed';
import { createState } from './state';

/**
 * A server in memory: the API's main calls and the chat socket. `network` connects the app under
 * test to it. Each seeded person has a device with a network of its own.
 */
export function createFakeServer({ timeoutMs } = {}) {
  const state = createState();
  const built = areas.map((area) => area(state));
  const merge = (part: string) => Object.assign({}, ...built.map((area) => area[part]));
  const server = { state, handlers: merge('routes'), events: merge('events') };

  const reachedBy = (network) => ({
    network,
    connectApi: (credentials?: Credentials) => createMemoryApi({ ...server, network }, credentials),
    connectChat: ({ token }) => createEmitter({ ...server, network }, { token, timeoutMs }),
  });

  function deviceFor(token: string) {
    const { network, connectApi, connectChat } = reachedBy(createNetwork());
    const credentials = { token, onRejected() {} };
    return { network, api: connectApi(credentials), transport: connectChat(credentials) };
  }

  return {
    state,
    /** Answers a route with `reply`, or with what `reply({caller, params, query, body})` returns. */
    stub(route: string, reply?) {
      server.handlers[route] = typeof reply === 'function' ? reply : () => reply;
    },
    ...reachedBy(createNetwork()),
    ...createSeeds(state, deviceFor),
  };
}
