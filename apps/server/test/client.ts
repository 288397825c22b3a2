import { Refusal, routes, type Route, type RouteName } from '@therapist-finder/contract';

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Calls the routes of the contract, as the holder of `token` or as a stranger. */
export function apiClient(baseUrl: () => string, token?: string) {
  /** The reply as it came, whatever its status. */
  async function attempt(name: RouteName, { params, query = {}, body, headers }: Input = {}) {
    const route: Route = routes[name];
    const url = new URL(
      route.path.replace(/:(\w+)/g, (_, key) => params![key]!),
      baseUrl(),
    );
    for (const [key, values] of Object.entries(query)) {
      for (const value of [values ?? []].flat()) url.searchParams.append(key, String(value));
    }
    const response = await fetch(url, {
      method: route.method,
      headers: {
        'content-type': route.upload ? 'application/octet-stream' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: route.upload ? (body as Buffer) : JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  /** The reply's body, checked against the contract. A refusal is thrown. */
  async function call(name: RouteName, input?: Input) {
    const { status, body } = await attempt(name, input);
    if (status >= 400) throw Refusal.from(body.error);
    (routes[name] as Route).reply?.parse(body);
    return body;
  }

  return { attempt, call };
}
