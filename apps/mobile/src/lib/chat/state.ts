import { SEND_ATTEMPTS, type Connection, type Message } from '@therapist-finder/contract';

import type { Account } from '../account/account';
import type { JobContext } from '../jobs';

/** Ticks come from the connection's read positions, so a cached message never changes. */
export type ThreadMessage = Omit<Message, 'id' | 'read_at'> & {
  /** The server lost it in a restore, so its `seq` may now be another message's. */
  isLost?: true;
};

/** A message of this device's that has no place in its thread yet. */
export interface Unsent {
  client_temp_id: string;
  connection_id: string;
  body: string;
  created_at: string;
  /** Attempts that failed while the server was in reach. */
  failures: number;
  /** Why the server will never take it. */
  refusal: string | null;
  /** Shown already, but not yet on the device, and so not to be sent. */
  isSaving?: true;
  /** Set once acknowledged, while earlier messages are still being fetched. */
  seq?: number;
}

/** What a thread opens at, or moves to. */
export type ThreadTarget = 'unread' | 'latest' | ThreadMessage;

/** The part of a thread that is in memory, which it is only while a screen has it open. */
export interface Thread {
  /** Ascending, with no hole. */
  messages: ThreadMessage[];
  /** The device has messages after these. */
  hasNewer: boolean;
  target: ThreadTarget;
  /** Counts the times that `messages` were replaced by those around a new target. */
  moves: number;
  older: 'idle' | 'loading' | 'failed';
  catchUpFailed: boolean;
}

/** Each field is written only by the module that is named above it. */
export interface ChatState {
  // sync.ts
  /** The device's copy has been read. */
  loaded: boolean;
  /** Null until the server has listed this account's connections once. */
  epoch: string | null;
  /** Why the connections could not be read or refreshed. */
  failure: unknown;

  // socket.ts
  socket: 'offline' | 'connecting' | 'catching-up' | 'live';

  // connections.ts
  connections: Record<string, Connection>;
  /** A client's request whose answer they have not looked at. */
  unseenAnswer: string | null;

  // threads.ts
  threads: Record<string, Thread>;

  // restore.ts
  /** For each connection, oldest first. */
  lost: Record<string, ThreadMessage[]>;

  // reading.ts
  /** The thread on screen in the foreground, and where its unread messages began. */
  watched: { id: string; unreadAfter: number | null } | null;

  // outbox.ts
  outbox: Unsent[];

  // drafts.ts
  drafts: Record<string, string>;

  // typing.ts
  typing: Record<string, true>;
}

export const EMPTY_CHAT: ChatState = {
  loaded: false,
  epoch: null,
  failure: null,
  socket: 'connecting',
  connections: {},
  unseenAnswer: null,
  threads: {},
  lost: {},
  watched: null,
  outbox: [],
  drafts: {},
  typing: {},
};

/** What every part of the engine shares. */
export interface ChatContext extends Account, Required<JobContext> {
  getState(): ChatState;
  isConnected(): boolean;
  batch(work: () => void): void;
}

/** The context of the module that owns `Fields`, which are all that it can write. */
export interface OwnerContext<Fields extends keyof ChatState> extends ChatContext {
  setState(change: Partial<Pick<ChatState, Fields>>): void;
}

export function hasFailed({ failures, refusal }: Unsent): boolean {
  return refusal !== null || failures >= SEND_ATTEMPTS;
}
