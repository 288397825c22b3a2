import type {
  ClientEvents,
  ErrorReply,
  Refusal,
  ServerEvents,
  SocketAuth,
} from '@therapist-finder/contract';
import { io, type Socket } from 'socket.io-client';

import { readRefusal } from '../api/read-refusal';
import { startTimer } from '../timers';
import { SocketClosed, NoAnswer, type ChatTransport } from './transport';

/** How long to wait for the handshake, and for each acknowledgement. */
const TIMEOUT_MS = 10_000;

export function createSocketTransport({ url, token }: SocketAuth & { url: string }): ChatTransport {
  return {
    open({ events, opened, closed }) {
      const socket: Socket<ServerEvents, ClientEvents> = io(url, {
        auth: { token } satisfies SocketAuth,
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });

      // Socket.IO's own timeout covers the WebSocket's opening, but not the answer to the token.
      const cancelTimeout = startTimer(handleClosed, TIMEOUT_MS);

      function close() {
        cancelTimeout();
        socket.off().disconnect();
      }

      function handleClosed(refusal?: Refusal) {
        close();
        closed(refusal);
      }

      async function ask<Result extends object>(emit: () => Promise<Result | ErrorReply>) {
        // Socket.IO would buffer the call, and the engine would wait out the timeout for nothing.
        if (!socket.connected) throw new SocketClosed();
        const reply = await emit().catch(() => {
          throw socket.connected ? new NoAnswer() : new SocketClosed();
        });
        if ('error' in reply) throw readRefusal(reply.error) ?? new NoAnswer();
        return reply;
      }

      socket
        .on('connect', () => {
          cancelTimeout();
          opened();
        })
        .on('connect_error', (error: Error & { data?: unknown }) =>
          handleClosed(readRefusal(error.data)),
        )
        .on('disconnect', () => handleClosed())
        .on('message:new', events['message:new'])
        .on('message:read', events['message:read'])
        .on('message:typing', events['message:typing'])
        .on('connection:updated', events['connection:updated']);

      return {
        send: (message) =>
          ask(() => socket.timeout(TIMEOUT_MS).emitWithAck('message:send', message)),
        markRead: (position) =>
          ask(() => socket.timeout(TIMEOUT_MS).emitWithAck('message:read', position)),
        signalTyping(typing) {
          if (socket.connected) socket.emit('message:typing', typing);
        },
        close,
      };
    },
  };
}
