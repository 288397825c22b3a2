import type { Connection, Message, ServerEvents } from '@therapist-finder/contract';

import type { Account } from '../account/account';
import { onReturn } from '../conditions/conditions';
import { createJob, jitteredBackoff } from '../jobs';
import { createChanges } from './changes';
import { withRead } from './connection-rules';
import { createConnections, type ConnectionAlert } from './connections';
import { createDrafts } from './drafts';
import { createHistory, type StoredBatch } from './history';
import { createOutbox } from './outbox';
import { createReading } from './reading';
import { createRestore } from './restore';
import { createSocketManager } from './socket';
import type { ChatContext } from './state';
import { createChatStore } from './store';
import { createSync } from './sync';
import { createThreads } from './threads';
import type { ChatTransport } from './transport';
import { createTyping } from './typing';

interface ChatOptions {
  account: Account;
  transport: ChatTransport;
  /** Makes a `client_temp_id`, which must never repeat for this account. */
  newId(): string;
  onAlert(alert: ConnectionAlert): void;
  backoffMs?: ChatContext['backoffMs'];
}

export type ChatEngine = ReturnType<typeof startChatEngine>;

/** One account's connections and chat, until it leaves. Screens read `store` and call the rest. */
export function startChatEngine(options: ChatOptions) {
  const { account, transport, newId, onAlert, backoffMs = jitteredBackoff } = options;
  const { conditions, signal } = account;
  const { store, getState, isConnected, setState, batch } = createChatStore();
  const context = { ...account, backoffMs, getState, isConnected, setState, batch };

  const socket = createSocketManager(context, transport);
  const connections = createConnections(
    context,
    (alert) => signal.aborted || onAlert(alert),
    (id) => void sync.one(id),
  );
  const drafts = createDrafts(context);
  const typing = createTyping(context, socket);
  const outbox = createOutbox(context, socket, newId, receiveMessage);
  const history = createHistory(context, connections, {
    onStored: showStored,
    onCatchUpEnded: (id, failed) => threads.setCatchUpFailed(id, failed),
  });
  const threads = createThreads(context, history);
  const reading = createReading(context, socket, connections);
  const restore = createRestore(context, connections, history);
  const sync = createSync(context, { socket, connections, history, reading, restore, onRestored });

  // A message passes through the next three functions, in order.

  /** The outbox saves the text on the device, and then sends it. */
  async function send(id: string, text: string) {
    await outbox.add(id, text);
    typing.restart(id);
    reading.removeDivider();
    if (getState().threads[id]?.hasNewer) threads.moveTo(id, 'latest');
  }

  /** The sender gets it back in the acknowledgement, and every other device gets a push. */
  async function receiveMessage(message: Message) {
    const id = message.connection_id;
    // A message can be the first that this device learns of a connection.
    if (!connections.get(id)) void sync.one(id);
    await history.receive(message);
    if (message.sender_id !== account.id) typing.hide(id);
  }

  /** Once cached, it moves from the outbox to the thread in one step, so it shows exactly once. */
  function showStored({ id, received, added, source }: StoredBatch) {
    batch(() => {
      if (source === 'fetched') reading.placeDivider(id, added);
      threads.append(id, added);
      outbox.removeDelivered(id, received, history.headOf(id));
    });
  }

  function receiveConnection(connection: Connection) {
    connections.receive(connection);
    history.catchUpIfBehind(connection.id);
  }

  const events: ServerEvents = {
    'connection:updated': receiveConnection,
    'message:new': receiveMessage,
    'message:typing': ({ connection_id }) => typing.show(connection_id),
    'message:read'({ connection_id: id, reader_id, up_to }) {
      connections.update(id, (known) => withRead(known, reader_id, up_to));
      // Someone has read a message that this device never received.
      if (up_to > (connections.get(id)?.last_seq ?? 0)) void sync.one(id);
    },
  };

  function onRestored(kept: Connection[]) {
    connections.load(kept);
    restore.load({});
    history.load([]);
    threads.clearMessages();
    outbox.forgetAcknowledgements();
    reading.removeDivider();
  }

  function catchUp(): Promise<void> {
    outbox.resume();
    threads.resume();
    return sync.all();
  }

  const start = createJob(context, async () => {
    if (getState().loaded) return;
    await sync.load((saved) => {
      connections.load(saved.connections, saved.unseenAnswer);
      history.load(saved.heads);
      outbox.load(saved.outbox);
      restore.load(saved.lost);
      drafts.load(saved.drafts);
    });
    if (signal.aborted) return;
    socket.start({ events, opened: catchUp });
    signal.addEventListener('abort', onReturn(conditions, catchUp));
    void sync.all();
  });
  const ready = start.request();

  return {
    store,
    ready,
    flush: () => Promise.all([drafts.flush(), outbox.flush(), connections.flush()]),
    refresh: () => (getState().loaded ? catchUp() : start.request()),

    ...createChanges(context, { ready, receive: receiveConnection, refresh: sync.all }),

    openThread: threads.open,
    moveThread: threads.moveTo,
    loadOlder: threads.loadOlder,
    loadNewer: threads.loadNewer,
    fetchHistory: history.fetchAll,
    readHistory: history.readAll,
    watch(id: string): () => void {
      // Brings the peer's name and away note up to date, unless a catch-up is about to.
      if (getState().socket === 'live') void sync.one(id);
      return reading.watch(id);
    },
    markRead: reading.markRead,
    markSeen: reading.markSeen,

    editDraft(id: string, text: string) {
      drafts.edit(id, text);
      if (text.trim()) typing.signal(id);
    },
    sendDraft: (id: string, link = '') => drafts.take(id, link, (text) => send(id, text)),
    retry: outbox.retry,
    discard: outbox.discard,
  };
}
