import type { Connection } from '@therapist-finder/contract';

import { createJob } from '../jobs';
import { ownReadSeq, withRead } from './connection-rules';
import type { Connections } from './connections';
import type { SocketManager } from './socket';
import type { OwnerContext, ThreadMessage } from './state';
import { isMissingFirstUnread, unreadIn } from './thread-rules';

export type Reading = ReturnType<typeof createReading>;

/** What the person has really seen. It counts on the device at once, and reaches the server later. */
export function createReading(
  context: OwnerContext<'watched'>,
  socket: SocketManager,
  connections: Connections,
) {
  const { getState, setState, api, conditions } = context;
  const seen = new Set<string>();
  // Until the epoch has been checked, a position may belong to a history that was replaced.
  const isLive = () => getState().socket === 'live';

  const report = createJob(
    context,
    async (id) => {
      const connection = connections.get(id);
      if (!connection || !isLive()) return;
      await socket.call((open) =>
        open.markRead({ connection_id: id, up_to: ownReadSeq(connection) }),
      );
    },
    isLive,
  );

  const reportSeen = createJob(context, (id) => api.markConnectionSeen({ params: { id } }));

  return {
    /** Says that a thread is on screen in the foreground. Returns how to say that it no longer is. */
    watch(id: string): () => void {
      const connection = connections.get(id);
      const unreadAfter = connection?.unread_count ? ownReadSeq(connection) : null;
      setState({ watched: { id, unreadAfter } });
      return () => {
        if (getState().watched?.id === id) setState({ watched: null });
      };
    },

    /** Missed messages that are about to join the thread on screen get a divider of their own. */
    placeDivider(id: string, missed: ThreadMessage[]) {
      const { watched, threads } = getState();
      const connection = connections.get(id);
      if (watched?.id !== id || !connection) return;
      const allSeen = unreadIn(threads[id]?.messages ?? [], connection) === 0;
      if (allSeen && unreadIn(missed, connection) > 0) {
        setState({ watched: { id, unreadAfter: ownReadSeq(connection) } });
      }
    },

    removeDivider() {
      const { watched } = getState();
      if (watched?.unreadAfter != null) setState({ watched: { ...watched, unreadAfter: null } });
    },

    markRead(id: string, upTo: number) {
      const connection = connections.get(id);
      const onScreen = getState().watched?.id === id && conditions.getState().foreground;
      if (!connection || !onScreen || upTo <= ownReadSeq(connection)) return;
      if (isMissingFirstUnread(getState(), id)) return;
      connections.update(id, (known) => withRead(known, context.id, upTo));
      void report.request(id);
    },

    /** Says that a request, its answer or a closing note is on screen, so no email about it is due. */
    markSeen({ id, status, note_unseen }: Connection) {
      if (note_unseen) connections.update(id, (known) => ({ ...known, note_unseen: false }));
      if (getState().unseenAnswer === id) connections.setUnseenAnswer(null);
      if (seen.has(`${id} ${status}`)) return;
      seen.add(`${id} ${status}`);
      void reportSeen.request(id);
    },

    /** Sends again whatever the server's copy shows never arrived. */
    reconcile(serverCopy: Connection) {
      const known = connections.get(serverCopy.id);
      if (known && ownReadSeq(known) > ownReadSeq(serverCopy)) void report.request(known.id);
      if (serverCopy.note_unseen && known && !known.note_unseen) void reportSeen.request(known.id);
    },
  };
}
