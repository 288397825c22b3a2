import type { Connection } from '@therapist-finder/contract';

import { createJob } from '../jobs';
import { countMessagesAfter, saveConnections, storedUnseenAnswer } from './cache';
import { mergeConnection, newsBetween, ownReadSeq, type NewsKind } from './connection-rules';
import type { ChatContext } from './state';

export interface News {
  kind: NewsKind;
  connectionId: string;
}

export type Connections = ReturnType<typeof holdConnections>;

/** The one place where connections change: in memory at once, and on the device just after. */
export function holdConnections(context: ChatContext, onNews: (news: News) => void) {
  const { store, db, conditions } = context;
  const unsaved = new Set<string>();
  // Counts what the server has told us, so that a slow reply can tell that it was overtaken.
  let clock = 0;
  const lastHeard = new Map<string, number>();

  const get = (id: string) => store.getState().connections[id];

  const save = createJob(context, async () => {
    const ids = [...unsaved];
    unsaved.clear();
    try {
      await saveConnections(
        db,
        ids.flatMap((id) => get(id) ?? []),
      );
    } catch (error) {
      for (const id of ids) unsaved.add(id);
      throw error;
    }
  });

  const saveUnseenAnswer = createJob(context, () =>
    storedUnseenAnswer.write(db, { id: store.getState().unseenAnswer }),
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
    store.setState({ unseenAnswer: id });
    void saveUnseenAnswer.request();
  }

  /** `live` is false for what was missed, which needs no alert while its badge is on screen. */
  function put(connections: Connection[], live: boolean) {
    const { connections: before, watched } = store.getState();
    const changed = connections.filter(
      (it) => JSON.stringify(it) !== JSON.stringify(before[it.id]),
    );
    if (changed.length === 0) return;
    store.setState({
      connections: { ...before, ...Object.fromEntries(changed.map((it) => [it.id, it])) },
    });
    void save.request();

    for (const connection of changed) {
      const { id } = connection;
      unsaved.add(id);
      if (before[id]) void recount.request(id);
      const kind = newsBetween(before[id], connection);
      if (kind === 'answer') setUnseenAnswer(id);
      if (kind && watched?.id !== id && (live || !conditions.getState().foreground)) {
        onNews({ kind, connectionId: id });
      }
    }
  }

  function merge(incoming: Connection[], askedAt: number, live: boolean) {
    const merged = incoming.map((connection) => {
      const overtaken = (lastHeard.get(connection.id) ?? 0) > askedAt;
      if (!overtaken) lastHeard.set(connection.id, askedAt);
      return mergeConnection(get(connection.id), connection, overtaken);
    });
    put(merged, live);
  }

  return {
    get,
    recount: recount.request,
    setUnseenAnswer,
    /** Takes in a push, or the reply to this device's own change. */
    hear: (connection: Connection) => merge([connection], ++clock, true),
    /** Call it before asking the server, and pass the reply to the function it returns. */
    expect() {
      const askedAt = ++clock;
      return (connections: Connection[]) => merge(connections, askedAt, false);
    },
    update(id: string, change: (connection: Connection) => Connection, live = true) {
      const connection = get(id);
      if (connection) put([change(connection)], live);
    },
    flush: () => Promise.all([save.idle(), saveUnseenAnswer.idle()]),
  };
}
