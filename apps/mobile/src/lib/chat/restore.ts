import type { Connection } from '@therapist-finder/contract';

import { createJob } from '../jobs';
import { forgetServerCopy, saveConnections, storedEpoch } from './cache';
import type { Connections } from './connections';
import type { History } from './history';
import { confirmLost, listUnchecked, readLostMessages, setAsideMessages } from './lost-messages';
import type { ChatState, OwnerContext } from './state';

/** What stands for a thread that the restored server doesn't have, so that it can still be opened. */
function withoutServerThread(old: Connection, listed: Connection | undefined): Connection {
  if (listed) return { ...listed, accepted_at: old.accepted_at };
  const counters = { last_seq: 0, unread_count: 0, client_read_seq: 0, therapist_read_seq: 0 };
  return { ...old, ...counters, status: 'ended', last_message: null };
}

/**
 * A server that was restored from a backup has lost the messages since, and reuses their `seq`.
 * The device sets its whole copy aside, fetches each thread again, and keeps what did not return.
 */
export function createRestore(
  context: OwnerContext<'lost'>,
  connections: Connections,
  history: History,
) {
  const { getState, setState, db } = context;

  const findLost = createJob(
    context,
    async () => {
      for (const { id, oldestSeq } of await listUnchecked(db)) {
        const { epoch } = getState();
        await history.fetchAll(id, oldestSeq);
        await history.exclusively(async () => {
          await db.transact((tx) => confirmLost(tx, id));
          setState({ lost: await readLostMessages(db) });
        }, epoch);
      }
    },
    context.isConnected,
  );

  return {
    findLost: findLost.request,
    load: (lost: ChatState['lost']) => setState({ lost }),

    /** Clears the device's copy of the server, and resolves with the connections that stay. */
    async setAside(epoch: string, listed: Connection[]): Promise<Connection[]> {
      await connections.flush();
      return db.transact(async (tx) => {
        await setAsideMessages(tx);
        const { connections: known, outbox, drafts } = getState();
        const withText = new Set([
          ...(await listUnchecked(tx)).map(({ id }) => id),
          ...outbox.map(({ connection_id }) => connection_id),
          ...Object.keys(drafts).filter((id) => drafts[id]),
        ]);
        const kept = Object.values(known).flatMap((old) => {
          const now = listed.find(({ id }) => id === old.id);
          return withText.has(old.id) && !now?.accepted_at ? withoutServerThread(old, now) : [];
        });
        await forgetServerCopy(tx);
        await saveConnections(tx, kept);
        await storedEpoch.write(tx, epoch);
        return kept;
      });
    },
  };
}

export type Restore = ReturnType<typeof createRestore>;
