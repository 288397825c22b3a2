import { parseOrRefuse, Refusal, routes } from '@therapist-finder/contract';

import { Unreachable, type Api } from '@/lib/api/api';
import type { Credentials } from '@/lib/api/http-api';

import { LOST } from './network';
import { authenticate } from './state';

/** The API in memory. Input and replies pass through the contract's schemas, as on the server. */
export function createMemoryApi({ state, handlers, network }, credentials?: Credentials): Api {
  async function serve(name, input = {}) {
    const route = routes[name];
    const token = credentials?.token;
    const request = { token, caller: route.public ? undefined : authenticate(state, token) };
    for (const part of ['params', 'query', 'body']) {
      const given = part === 'query' ? (input.query ?? {}) : input[part];
      request[part] = route[part] ? parseOrRefuse(route[part], given) : given;
    }
    if (!handlers[name]) throw new Refusal('not_found', `Answer ${name} with server.stub().`);
    const reply = await handlers[name](request);
    return route.reply?.parse(reply);
  }

  async function call(name, input) {
    const reply = await network
      .carry(name, input, (sent) => serve(name, sent))
      .catch((error) => {
        if (error instanceof Refusal && error.endsSession) credentials?.onRejected(error);
        throw error;
      });
    if (reply === LOST) throw new Unreachable();
    return reply;
  }

  return Object.fromEntries(
    Object.keys(routes).map((name) => [name, (input) => call(name, input)]),
  );
}
