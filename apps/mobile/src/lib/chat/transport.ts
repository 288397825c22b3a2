import type {
  Message,
  OutgoingMessage,
  ReadPosition,
  Refusal,
  ServerEvents,
  Typing,
} from '@therapist-finder/contract';

/**
 * The engine's way to the chat server. It neither reconnects, buffers nor retries: the engine
 * does, so those rules are the same over Socket.IO and over a fake.
 */
export interface ChatTransport {
  /** Makes one attempt to connect. The listener is never called before this returns. */
  open(listener: LinkListener): ChatLink;
}

export interface LinkListener {
  events: ServerEvents;
  opened(): void;
  /** The attempt failed or the link was lost, with the refusal if there was one. Called once. */
  closed(refusal?: Refusal): void;
}

/** A call that is acknowledged rejects with `Refusal`, `LinkLost` or `NoAnswer`. */
export interface ChatLink {
  send(message: OutgoingMessage): Promise<Message>;
  markRead(position: ReadPosition): Promise<ReadPosition>;
  signalTyping(typing: Typing): void;
  /** The listener hears nothing more, not even `closed`. */
  close(): void;
}

/** The link was not open, or closed before the answer came. The server may still have acted. */
export class LinkLost extends Error {
  override readonly name = 'LinkLost';
}

/** The link looks open, but no answer came in time. The server may still have acted. */
export class NoAnswer extends Error {
  override readonly name = 'NoAnswer';
}
