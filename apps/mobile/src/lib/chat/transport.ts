import type {
  Message,
  OutgoingMessage,
  ReadPosition,
  Refusal,
  ServerEvents,
  Typing,
} from '@therapist-finder/contract';

/**
 * The engine's client for the chat server. It neither reconnects, buffers nor retries: the engine
 * does, so those rules are the same over Socket.IO and over a fake.
 */
export interface ChatTransport {
  /** Makes one attempt to connect. The listener is never called before this returns. */
  open(listener: SocketListener): ChatSocket;
}

interface SocketListener {
  events: ServerEvents;
  opened(): void;
  /** The attempt failed or the socket was lost, with the refusal if there was one. Called once. */
  closed(refusal?: Refusal): void;
}

/** A call that is acknowledged rejects with `Refusal`, `SocketClosed` or `NoAnswer`. */
export interface ChatSocket {
  send(message: OutgoingMessage): Promise<Message>;
  markRead(position: ReadPosition): Promise<ReadPosition>;
  signalTyping(typing: Typing): void;
  /** The listener is not called again, not even with `closed`. */
  close(): void;
}

/** The socket was not open, or closed before the answer came. The server may still have acted. */
export class SocketClosed extends Error {
  override readonly name = 'SocketClosed';
}

/** The socket looks open, but no answer came in time. The server may still have acted. */
export class NoAnswer extends Error {
  override readonly name = 'NoAnswer';
}
