import { randomUUID } from 'node:crypto';

import {
  Refusal,
  routes,
  type ClientEvents,
  type ErrorDetail,
  type Route,
  type RouteName,
  type ServerEvents,
} from '@therapist-finder/contract';
import { io, type Socket } from 'socket.io-client';

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A connected socket, which the caller closes. A refusal is thrown. */
export async function openSocket(
  url: string,
  token?: string,
  onAny?: (name: string, payload: unknown) => void,
) {
  const socket: Socket<ServerEvents, ClientEvents> = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  if (onAny) socket.onAny(onAny);
  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve).on('connect_error', (error: Error & { data?: ErrorDetail }) => {
      socket.close();
      reject(error.data ? Refusal.from(error.data) : error);
    });
  });
  return socket;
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
      body: route.upload ? (body as Buffer<ArrayBuffer>) : JSON.stringify(body),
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

  /** Opens a socket, which records what it hears. A refusal is thrown. */
  async function connect() {
    const events: [name: string, payload: unknown][] = [];
    const socket = await openSocket(baseUrl(), token, (name, payload) =>
      events.push([name, payload]),
    );
    return {
      socket,
      events,
      heard: (event: keyof ServerEvents) =>
        events.filter(([name]) => name === event).map(([, payload]) => payload),
      send: (connection_id: string, body: string, client_temp_id: string = randomUUID()) =>
        socket.emitWithAck('message:send', { connection_id, body, client_temp_id }),
      read: (connection_id: string, up_to: number) =>
        socket.emitWithAck('message:read', { connection_id, up_to }),
    };
  }

  return { attempt, call, connect };
}
