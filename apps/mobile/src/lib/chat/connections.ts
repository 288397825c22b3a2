import type { Connection } from '@therapist-finder/contract';

import { createJob } from '../jobs';
import { countMessagesAfter, saveConnections, storedUnseenAnswer } from './cache';
import { mergeConnection, alertKindFor, ownReadSeq, type AlertKind } from './connection-rules';
import { isClientIn } from './selectors';
import type { ChatState, OwnerContext } from './state';

export interface ConnectionAlert {
  kind: AlertKind;
  connectionId: string;
}

export type Connections = ReturnType<typeof createConnections>;

const byId = (connections: Connection[]) =>
  Object.fromEntries(connections.map((it) => [it.id, it]));

/** The one place where connections change: in memory at once, and on the device just after. */
export function createConnections(
  context: OwnerContext<'connections' | 'unseenAnswer'>,
  onAlert: (alert: ConnectionAlert) => void,
  refetch: (id: string) => void,
) {
  const { getState, setState, db, conditions } = context;
  let onDevice: ChatState['connections'] = {};
  // Orders the server's replies and pushes, so that a slow reply can be recognised as stale.
  let clock = 0;
  const receivedAt = new Map<string, number>();

  const get = (id: string) => getState().connections[id];

  const save = createJob(context, async () => {
    const { connections } = getState();
    const unsaved = Object.values(connections).filter((it) => it !== onDevice[it.id]);
    await saveConnections(db, unsaved);
    onDevice = connections;
  });

  const saveUnseenAnswer = createJob(context, () =>
    storedUnseenAnswer.write(db, { id: getState().unseenAnswer }),
  );

  const recount = createJob(context, async (id) => {
    const counted = get(id);
    if (!counted) return;
    const readSeq = ownReadSeq(counted);
    if (readSeq >= counted.last_seq) return;
    const { all, fromPeer } = await countMessagesAfter(db, counted, readSeq);
    // With some of them missing from the device, the server's figure stands.
    const complete = all === counted.last_seq - readSeq;
    if (complete && get(id) === counted) put([{ ...counted, unread_count: fromPeer }], false);
  });

  function setUnseenAnswer(id: string | null) {
    setState({ unseenAnswer: id });
    void saveUnseenAnswer.request();
  }

  /** `live` is false for what was missed, which needs no alert while its badge is on screen. */
  function put(connections: Connection[], live: boolean) {
    const { connections: before, watched } = getState();
    const changed = connections.filter(
      (it) => JSON.stringify(it) !== JSON.stringify(before[it.id]),
    );
    if (changed.length === 0) return;
    setState({ connections: { ...before, ...byId(changed) } });
    void save.request();

    for (const connection of changed) {
      const { id } = connection;
      if (before[id]) void recount.request(id);
      const kind = alertKindFor(before[id], connection);
      if (kind === 'answer') setUnseenAnswer(id);
      if (kind && watched?.id !== id && (live || !conditions.getState().foreground)) {
        onAlert({ kind, connectionId: id });
      }
    }
  }

  /** For when messages were skipped or overtook a copy, so that only the server knows the wait. */
  function recheckWait(connection: Connection) {
    if (connection.status === 'active' && !isClientIn(connection)) refetch(connection.id);
  }

  function merge(incoming: Connection[], askedAt: number, live: boolean) {
    const merged = incoming.map((connection) => {
      const isStale = (receivedAt.get(connection.id) ?? 0) > askedAt;
      if (!isStale) receivedAt.set(connection.id, askedAt);
      const known = get(connection.id);
      const isBehind = known && connection.last_seq < known.last_seq;
      if (isBehind && connection.waiting_since !== known.waiting_since) recheckWait(known);
      return mergeConnection(known, connection, isStale);
    });
    put(merged, live);
  }

  return {
    get,
    recount: recount.request,
    setUnseenAnswer,
    /** Replaces them all with those that the device has, and raises no alert. */
    load(connections: Connection[], unseenAnswer = getState().unseenAnswer) {
      onDevice = byId(connections);
      setState({ connections: onDevice, unseenAnswer });
    },
    /** Takes in a push, or the reply to this device's own change. */
    receive: (connection: Connection) => merge([connection], ++clock, true),
    /** Call it before asking the server, and pass the reply to the function it returns. */
    beginFetch() {
      const askedAt = ++clock;
      return (connections: Connection[]) => merge(connections, askedAt, false);
    },
    update(id: string, change: (connection: Connection) => Connection, live = true) {
      const connection = get(id);
      if (!connection) return;
      const changed = change(connection);
      put([changed], live);
      if (changed.last_seq > connection.last_seq + 1) recheckWait(changed);
    },
    flush: () => Promise.all([save.idle(), saveUnseenAnswer.idle()]),
  };
}
