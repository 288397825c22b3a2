import type {
  Connection,
  ConnectionStatus,
  RouteInput,
  ServerEvents,
} from '@therapist-finder/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../account/account';
import { onReturn } from '../conditions/conditions';
import { createJob, jitteredBackoff } from '../jobs';
import { readAtStart } from './cache';
import { trackComposing } from './composing';
import { withRead } from './connection-rules';
import { holdConnections, type News } from './connections';
import { keepHistory } from './history';
import { keepLink } from './link';
import { keepOutbox } from './outbox';
import { trackReading } from './reading';
import { EMPTY_CHAT, type ChatContext, type ChatState } from './state';
import { createSync } from './sync';
import { keepThreads } from './threads';
import type { ChatTransport } from './transport';

export interface ChatOptions {
  account: Account;
  transport: ChatTransport;
  /** Makes a `client_temp_id`, which must never repeat for this account. */
  newId(): string;
  onNews?(news: News): void;
  backoffMs?: ChatContext['backoffMs'];
}

export type ChatEngine = ReturnType<typeof startChatEngine>;

/** One account's connections and chat on this device. Screens read `store` and call the rest. */
export function startChatEngine(options: ChatOptions) {
  const { account, transport, newId, onNews = () => {}, backoffMs = jitteredBackoff } = options;
  const { api, db, conditions } = account;
  const life = new AbortController();
  const store: StoreApi<ChatState> = createStore(() => EMPTY_CHAT);
  const context: ChatContext = { ...account, signal: life.signal, store, backoffMs };

  const link = keepLink(context, transport);
  const connections = holdConnections(context, (news) => life.signal.aborted || onNews(news));
  const history = keepHistory(context, connections);
  const threads = keepThreads(context, history);
  const outbox = keepOutbox(context, link, history, newId);
  const reading = trackReading(context, link, connections);
  const composing = trackComposing(context, link);
  const sync = createSync(context, connections, history, reading);

  /** An event can be the first this device hears of a connection. */
  function ensureKnown(id: string) {
    if (!connections.get(id)) void sync.one(id);
  }

  function adopt(connection: Connection) {
    connections.hear(connection);
    history.catchUpIfBehind(connection.id);
  }

  const events: ServerEvents = {
    'connection:updated': adopt,
    'message:typing': ({ connection_id }) => composing.peerTyped(connection_id),
    async 'message:new'(message) {
      ensureKnown(message.connection_id);
      await history.receive(message);
      if (message.sender_id !== account.id) composing.peerStopped(message.connection_id);
    },
    'message:read'({ connection_id: id, reader_id, up_to }) {
      connections.update(id, (known) => withRead(known, reader_id, up_to));
      // Someone has read a message that this device never heard of.
      if (up_to > (connections.get(id)?.last_seq ?? 0)) void sync.one(id);
    },
  };

  function catchUp(): Promise<void> {
    outbox.resume();
    threads.resume();
    return sync.all();
  }

  const start = createJob(context, async () => {
    if (store.getState().loaded) return;
    const { heads, state } = await readAtStart(db).catch((failure: unknown) => {
      store.setState({ failure });
      throw failure;
    });
    if (life.signal.aborted) return;
    for (const [id, seq] of heads) history.heads.set(id, seq);
    store.setState({ ...state, loaded: true, failure: null });
    link.start({ events, opened: catchUp });
    life.signal.addEventListener('abort', onReturn(conditions, catchUp));
    void sync.all();
  });
  const ready = start.request();

  async function change(call: () => Promise<Connection>): Promise<Connection> {
    await ready;
    try {
      const connection = await call();
      adopt(connection);
      return connection;
    } catch (error) {
      // Either this device's copy was out of date, or the change may have gone through unheard.
      void sync.all();
      throw error;
    }
  }

  return {
    store,
    ready,
    stop: () => life.abort(),
    flush: () => Promise.all([composing.flush(), connections.flush()]),
    refresh: () => (store.getState().loaded ? catchUp() : start.request()),

    request: (body: RouteInput<'requestConnection'>['body']) =>
      change(() => api.requestConnection({ body })),
    setStatus: (id: string, status: ConnectionStatus) =>
      change(() => api.changeConnection({ params: { id }, body: { status } })),
    async setBlocked(id: string, blocked: boolean): Promise<void> {
      await change(() => api[blocked ? 'blockPeer' : 'unblockPeer']({ params: { id } }));
      // A block is between two people, so their other connections have changed too.
      void sync.all();
    },

    openThread: threads.open,
    loadOlder: threads.loadOlder,
    watch(id: string): () => void {
      // Brings the peer's name and away note up to date, unless a catch-up is about to.
      if (store.getState().link === 'live') void sync.one(id);
      return reading.watch(id);
    },
    markRead: reading.markRead,
    markSeen: reading.markSeen,

    editDraft: composing.editDraft,
    sendDraft: (id: string) => composing.takeDraft(id, (text) => outbox.add(id, text)),
    retry: outbox.retry,
    discard: outbox.discard,
  };
}
