import {
  routes,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@therapist-finder/contract';

/** One method for each of the contract's routes. A refusal rejects with its status and body. */
export type Api = {
  [Name in RouteName]: (input?: RouteInput<Name>) => Promise<RouteReply<Name>>;
};

interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export function apiOf(serverUrl: string, token?: string): Api {
  async function call(route: Route, { params = {}, query = {}, body }: Input = {}) {
    const path = route.path.replace(/:(\w+)/g, (_, name: string) => params[name] ?? '');
    const url = new URL(path, serverUrl);
    for (const [name, values] of Object.entries(query)) {
      for (const value of [values ?? []].flat()) url.searchParams.append(name, String(value));
    }
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    if (body) headers.set('content-type', route.upload ? 'image/jpeg' : 'application/json');

    const response = await fetch(url, {
      method: route.method,
      headers,
      body: route.upload ? (body as ArrayBuffer) : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${route.method} ${path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [name, (input?: Input) => call(route, input)]),
  ) as Api;
}
