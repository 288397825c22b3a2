import { randomUUID } from 'node:crypto';

import { Refusal, type Message, type OutgoingMessage } from '@therapist-finder/contract';

import { notFound } from '../../platform/http/refusals';
import type { Store } from '../../platform/store/store';
import type { MessageRow } from './schema';
import { decryptMessage, encryptMessage } from './stored-message';

/** Small enough that a busy server works on one batch while the database commits the next. */
const BATCH_SIZE = 50;
/** One JSON value is quicker to read than a row for each message. */
const APPEND = 'select json_agg(a) as appended from append_messages($1, $2) a';

export interface Written {
  message: Message;
  peerId: string;
}

interface Waiting {
  /** Its `seq` and time are filled in once stored, since copying each message costs more. */
  draft: Message;
  resolve(written: Written): void;
  reject(error: unknown): void;
}

/** A row of `append_messages`, in routines/chat.sql. */
type Appended = { place: number; peer: string } & (
  | { outcome: 'stored'; stored_seq: number; stored_at: string }
  | { outcome: 'duplicate'; earlier: MessageRow }
  | { outcome: 'not_active' | 'not_found' }
);

const iso = (time: string) => new Date(time).toISOString();

/**
 * Group commit. A lone message is written at once; those that arrive meanwhile go together in the
 * next call. With one call in flight, messages are stored in the order they arrived.
 */
export function createMessageWriter({ db, cipher }: Store) {
  const queue: Waiting[] = [];
  let isWriting = false;

  async function append(batch: Waiting[]): Promise<Appended[]> {
    const drafts = batch.map(({ draft }) => {
      const { id, connection_id, sender_id, client_temp_id } = draft;
      const body = encryptMessage(cipher, draft);
      return { id, connection_id, sender_id, client_temp_id, body };
    });
    const values = [db.roles.app, JSON.stringify(drafts)];
    return (await db.owner.$client.query(APPEND, values)).rows[0].appended;
  }

  function messageFrom({ draft }: Waiting, row: Appended): Message {
    switch (row.outcome) {
      case 'stored':
        draft.seq = row.stored_seq;
        draft.created_at = row.stored_at;
        return draft;
      case 'duplicate': {
        const { created_at, read_at, ...earlier } = decryptMessage(cipher, row.earlier);
        return { ...earlier, created_at: iso(created_at), read_at: read_at && iso(read_at) };
      }
      case 'not_active':
        throw new Refusal('not_active', 'This connection is not active, so nothing can be sent.');
      case 'not_found':
        throw notFound('conversation');
    }
  }

  function answer(waiting: Waiting, row: Appended): void {
    try {
      waiting.resolve({ message: messageFrom(waiting, row), peerId: row.peer });
    } catch (error) {
      waiting.reject(error);
    }
  }

  async function drain(): Promise<void> {
    isWriting = true;
    while (queue.length > 0) {
      const batch = queue.splice(0, BATCH_SIZE);
      try {
        const rows = await append(batch);
        // Answering waits a turn, so that the database already has the next batch to work on.
        setImmediate(() => rows.forEach((row) => answer(batch[row.place]!, row)));
      } catch (error) {
        // Those behind fail too, so that none overtakes an earlier message from the same sender.
        for (const { reject } of [...batch, ...queue.splice(0)]) reject(error);
      }
    }
    isWriting = false;
  }

  /** Resolves once the message is on disk. */
  return function write(sender_id: string, outgoing: OutgoingMessage): Promise<Written> {
    const { connection_id, body, client_temp_id } = outgoing;
    return new Promise((resolve, reject) => {
      queue.push({
        draft: {
          id: randomUUID(),
          connection_id,
          sender_id,
          seq: 0,
          body,
          created_at: '',
          read_at: null,
          client_temp_id,
        },
        resolve,
        reject,
      });
      if (!isWriting) void drain();
    });
  };
}
