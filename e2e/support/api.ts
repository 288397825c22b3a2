import {
  routes,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@therapist-finder/contract';

import { apiClient, type Input } from '../../apps/server/test/client';

/** One method for each of the contract's routes. A refusal rejects with its status and body. */
export type Api = {
  [Name in RouteName]: (input?: RouteInput<Name>) => Promise<RouteReply<Name>>;
};

export function apiOf(server: { url: string }, token?: string): Api {
  const { attempt } = apiClient(() => server.url, token);
  const methodFor = (name: RouteName) => async (input?: Input) => {
    const { status, body } = await attempt(name, input);
    if (status >= 400) throw new Error(`${name}: ${status} ${JSON.stringify(body)}`);
    return body;
  };
  const names = Object.keys(routes) as RouteName[];
  return Object.fromEntries(names.map((name) => [name, methodFor(name)])) as Api;
}
