import { Refusal, routes, type Route } from '@therapist-finder/contract';
import { create as createAxios, type AxiosError } from 'axios';

import { Unreachable, type Api } from './api';
import { readRefusal } from './read-refusal';

const TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export interface Credentials {
  token: string;
  /** Called on a 401, and when the account is suspended. */
  onRejected(refusal: Refusal): void;
}

interface CallInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function toFailure({ response }: AxiosError<{ error?: unknown }>): Refusal | Unreachable {
  if (!response) return new Unreachable();
  // Any other body is a proxy's or a captive portal's, and its status says nothing of the account.
  return (
    readRefusal(response.data?.error, response.status) ??
    new Refusal('unavailable', 'The server isn’t answering right now. Try again in a moment.')
  );
}

export function createHttpApi(baseURL: string, credentials?: Credentials): Api {
  const http = createAxios({ baseURL, paramsSerializer: { indexes: null } });

  http.interceptors.response.use(undefined, (error: AxiosError<{ error?: unknown }>) => {
    const failure = toFailure(error);
    if (failure instanceof Refusal && failure.endsSession) credentials?.onRejected(failure);
    throw failure;
  });

  async function call(route: Route, { params = {}, query, body }: CallInput = {}) {
    const { data, status } = await http.request<unknown>({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!)),
      params: query,
      data: body,
      timeout: route.upload || route === routes.exportMe ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        Authorization: credentials && `Bearer ${credentials.token}`,
        'Content-Type':
          body !== undefined && (route.upload ? 'application/octet-stream' : 'application/json'),
      },
    });
    // A captive portal answers 200 with its own page.
    if (route.reply ? typeof data !== 'object' : status !== 204) throw new Unreachable();
    return route.reply && data;
  }

  const methods = Object.entries(routes).map(([name, route]) => [name, call.bind(null, route)]);
  return Object.fromEntries(methods) as Api;
}
