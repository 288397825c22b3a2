import { Refusal, type ServerEvents } from '@therapist-finder/contract';

import { retryDelayMs } from '../api/retry-delay';
import { hasReturned } from '../conditions/conditions';
import { startTimer } from '../timers';
import type { OwnerContext } from './state';
import { SocketClosed, NoAnswer, type ChatSocket, type ChatTransport } from './transport';

// "No network" is only a hint: a server on this machine, or behind some VPNs, answers regardless.
const OFFLINE_PROBE_MS = 30_000;

interface SocketHandlers {
  events: ServerEvents;
  opened(): void;
}

export type SocketManager = ReturnType<typeof createSocketManager>;

/** Keeps one socket to the server open, from `start` until the engine stops. */
export function createSocketManager(context: OwnerContext<'socket'>, transport: ChatTransport) {
  const { isConnected, setState, conditions, credentials, signal, backoffMs } = context;
  let handlers: SocketHandlers;
  let current: ChatSocket | undefined;
  let endAttempt: ((opened: boolean) => void) | undefined;
  let cancelRetry: (() => void) | undefined;
  let failures = 0;

  function close() {
    cancelRetry?.();
    current?.close();
    current = undefined;
    endAttempt?.(false);
  }

  function reconnectLater(refusal?: Refusal) {
    close();
    if (signal.aborted) return;
    // The first retry usually works, so it is not shown as being offline.
    const { online } = conditions.getState();
    setState({ socket: online && failures === 0 ? 'connecting' : 'offline' });
    if (refusal?.endsSession) return credentials.onRejected(refusal);
    const waitMs = online ? retryDelayMs(refusal, backoffMs(failures++)) : OFFLINE_PROBE_MS;
    cancelRetry = startTimer(connect, waitMs);
  }

  /** Resolves with whether this attempt reached the server. */
  function connect(): Promise<boolean> {
    close();
    if (signal.aborted) return Promise.resolve(false);
    if (isConnected()) setState({ socket: 'connecting' });
    return new Promise((resolve) => {
      endAttempt = resolve;
      current = transport.open({
        events: handlers.events,
        closed: reconnectLater,
        opened() {
          failures = 0;
          setState({ socket: 'catching-up' });
          resolve(true);
          handlers.opened();
        },
      });
    });
  }

  function start(socketHandlers: SocketHandlers) {
    handlers = socketHandlers;
    const stopListening = conditions.subscribe((now, before) => {
      if (!now.online && before.online) return reconnectLater();
      // A move between Wi-Fi and cellular leaves the socket dead, and no event says so.
      const hasMoved = before.networkType !== undefined && now.networkType !== before.networkType;
      const isDue = hasMoved || (hasReturned(now, before) && !isConnected());
      if (now.online && isDue) void connect();
    });
    signal.addEventListener('abort', () => {
      stopListening();
      close();
    });
    if (conditions.getState().online) void connect();
    else reconnectLater();
  }

  /** Rejects with `NoAnswer` only if the server is reachable, and otherwise with `SocketClosed`. */
  async function call<Result>(ask: (socket: ChatSocket) => Promise<Result>): Promise<Result> {
    const socket = current;
    if (!socket || !isConnected()) throw new SocketClosed();
    try {
      return await ask(socket);
    } catch (error) {
      const stillCurrent = socket === current;
      if (error instanceof Refusal && !error.endsSession) throw error;
      if (error instanceof NoAnswer) {
        if (stillCurrent && (await connect())) throw error;
      } else if (stillCurrent) {
        reconnectLater(error instanceof Refusal ? error : undefined);
      }
      throw new SocketClosed();
    }
  }

  return { start, call, markCaughtUp: () => setState({ socket: 'live' }) };
}
