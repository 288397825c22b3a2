import type { Connection } from './connections';
import type { ErrorReply } from './errors';
import type { Message, OutgoingMessage, ReadPosition, Typing } from './messages';

export type Acknowledge<Result> = (reply: Result | ErrorReply) => void;

/** A read position as it is relayed: it may be the other member's, or this account's on another device. */
export type RelayedReadPosition = ReadPosition & { reader_id: string };

export interface ClientEvents {
  'message:send': (message: OutgoingMessage, acknowledge: Acknowledge<Message>) => void;
  /** Acknowledged with the position that now stands. */
  'message:read': (position: ReadPosition, acknowledge: Acknowledge<ReadPosition>) => void;
  'message:typing': (typing: Typing) => void;
}

export interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:read': (position: RelayedReadPosition) => void;
  'message:typing': (typing: Typing) => void;
  'connection:updated': (connection: Connection) => void;
}

/** Sent on connecting. A refusal arrives as `connect_error`, with an `ErrorDetail` as its `data`. */
export interface SocketAuth {
  token: string;
}
