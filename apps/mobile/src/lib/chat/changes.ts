import {
  isOpen,
  Refusal,
  type Connection,
  type ConnectionStatus,
  type RouteInput,
  type StatusChange,
} from '@therapist-finder/contract';

import { closedByMe } from './selectors';
import type { ChatContext } from './state';

interface Parts {
  ready: Promise<void>;
  receive(connection: Connection): void;
  refresh(): Promise<void>;
}

const isSameText = (stored: string | null, sent?: string | null) =>
  (stored ?? '') === (sent?.trim() ?? '');

/** What a member asks the server to do to a connection. None of it is queued while offline. */
export function createChanges({ api, getState }: ChatContext, { ready, receive, refresh }: Parts) {
  /** `isDone` recognises a change that went through although its reply was lost. */
  async function change(call: () => Promise<Connection>, isDone?: (it: Connection) => boolean) {
    await ready;
    try {
      const connection = await call();
      receive(connection);
      return connection;
    } catch (error) {
      // Either that, or this device's copy was out of date.
      const refreshed = refresh();
      if (error instanceof Refusal && error.status === 409) await refreshed;
      const done = isDone && Object.values(getState().connections).find(isDone);
      if (done) return done;
      throw error;
    }
  }

  return {
    request: (body: RouteInput<'requestConnection'>['body']) =>
      change(
        () => api.requestConnection({ body }),
        (it) =>
          isOpen(it) &&
          it.therapist_id === body.therapist_id &&
          isSameText(it.request_message, body.request_message) &&
          isSameText(it.region, body.region),
      ),

    setStatus: (id: string, status: ConnectionStatus, more?: Omit<StatusChange, 'status'>) =>
      change(
        () => api.changeConnection({ params: { id }, body: { status, ...more } }),
        (it) =>
          it.id === id &&
          it.status === status &&
          (isOpen(it) || closedByMe(it)) &&
          isSameText(it.note, more?.note) &&
          isSameText(it.referral, more?.referral),
      ),

    /** Says that nothing up to the message `upTo` needs the therapist's reply. */
    waveOff: (id: string, upTo: number) =>
      change(() => api.waveOff({ params: { id }, body: { up_to: upTo } })),

    async setBlocked(id: string, blocked: boolean): Promise<void> {
      await change(() => api[blocked ? 'blockPeer' : 'unblockPeer']({ params: { id } }));
      // A block is between two people, so their other connections have changed too.
      void refresh();
    },
  };
}
