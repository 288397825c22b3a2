import { Refusal, type ServerEvents } from '@therapist-finder/contract';

import { hasReturned } from '../conditions/conditions';
import { isLinked, type ChatContext } from './state';
import { LinkLost, NoAnswer, type ChatLink, type ChatTransport } from './transport';

// "No network" is only a hint: a server on this machine, or behind some VPNs, answers regardless.
const OFFLINE_PROBE_MS = 30_000;

interface LinkHandlers {
  events: ServerEvents;
  opened(): void;
}

export type Link = ReturnType<typeof keepLink>;

/** Keeps one link to the server open, from `start` until the engine stops. */
export function keepLink(context: ChatContext, transport: ChatTransport) {
  const { store, conditions, credentials, signal, backoffMs } = context;
  let handlers: LinkHandlers;
  let current: ChatLink | undefined;
  let endAttempt: ((opened: boolean) => void) | undefined;
  let nextAttempt: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function drop() {
    clearTimeout(nextAttempt);
    current?.close();
    current = undefined;
    endAttempt?.(false);
  }

  function lose(refusal?: Refusal) {
    drop();
    if (signal.aborted) return;
    // One lost link is usually back before anyone needs telling.
    const { online } = conditions.getState();
    store.setState({ link: online && failures === 0 ? 'connecting' : 'offline' });
    if (refusal?.endsSession) return credentials.onRejected(refusal);
    nextAttempt = setTimeout(connect, online ? backoffMs(failures++) : OFFLINE_PROBE_MS);
  }

  /** Resolves with whether this attempt reached the server. */
  function connect(): Promise<boolean> {
    drop();
    if (signal.aborted) return Promise.resolve(false);
    if (isLinked(store.getState())) store.setState({ link: 'connecting' });
    return new Promise((resolve) => {
      endAttempt = resolve;
      current = transport.open({
        events: handlers.events,
        closed: lose,
        opened() {
          failures = 0;
          store.setState({ link: 'catching-up' });
          resolve(true);
          handlers.opened();
        },
      });
    });
  }

  function start(linkHandlers: LinkHandlers) {
    handlers = linkHandlers;
    const stopListening = conditions.subscribe((now, before) => {
      if (!now.online && before.online) return lose();
      if (hasReturned(now, before) && now.online && !isLinked(store.getState())) void connect();
    });
    signal.addEventListener('abort', () => {
      stopListening();
      drop();
    });
    if (conditions.getState().online) void connect();
    else lose();
  }

  /** Rejects with `NoAnswer` only if the server was in reach: silence in a tunnel is `LinkLost`. */
  async function call<Result>(ask: (link: ChatLink) => Promise<Result>): Promise<Result> {
    const link = current;
    if (!link || !isLinked(store.getState())) throw new LinkLost();
    try {
      return await ask(link);
    } catch (error) {
      const stillCurrent = link === current;
      if (error instanceof Refusal && !error.endsSession) throw error;
      if (error instanceof NoAnswer) {
        if (stillCurrent && (await connect())) throw error;
      } else if (stillCurrent) {
        lose(error instanceof Refusal ? error : undefined);
      }
      throw new LinkLost();
    }
  }

  return { start, call };
}
