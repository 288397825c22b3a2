import { SocketClosed, NoAnswer, type ChatTransport } from '@/lib/chat/transport';

import { LOST } from './network';
import { authenticate } from './state';

/** The chat socket, in process. `timeoutMs` is how long a dropped call goes unanswered. */
export function createEmitter(
  { state, events, network },
  { token, timeoutMs = 20 }: { token: string; timeoutMs?: number },
): ChatTransport {
  const timeOut = () => new Promise((resolve) => setTimeout(resolve, timeoutMs));

  return {
    open(listener) {
      const waiting = new Set<(error: Error) => void>();
      const stopWatching = network.onOutage(lose);
      let phase = 'opening';
      let deliveries = Promise.resolve();

      const socket = {
        token,
        accountId: state.tokens.get(token),
        push(event, payload) {
          const arrival = network.carry(`push ${event}`, payload, (sent) => sent).catch(() => LOST);
          // A socket keeps its order, also behind a delayed push.
          deliveries = deliveries.then(async () => {
            const sent = await arrival;
            if (sent !== LOST && phase === 'open') listener.events[event](sent);
          });
        },
        disconnect() {
          state.sockets.delete(socket);
          void deliveries.then(() => lose());
        },
      };

      function close() {
        phase = 'closed';
        stopWatching();
        state.sockets.delete(socket);
        for (const reject of waiting) reject(new SocketClosed());
      }

      function lose(refusal?) {
        if (phase === 'closed') return;
        close();
        listener.closed(refusal);
      }

      async function emit(event, input) {
        const reply = await network.carry(event, input, (sent) =>
          events[event]({ caller: authenticate(state, token), input: sent, socket }),
        );
        if (reply !== LOST) return reply;
        await timeOut();
        throw new NoAnswer();
      }

      function ask(event, input) {
        if (phase !== 'open') return Promise.reject(new SocketClosed());
        return new Promise((resolve, reject) => {
          waiting.add(reject);
          emit(event, input)
            .then(resolve, reject)
            .finally(() => waiting.delete(reject));
        });
      }

      network
        .carry('connect', undefined, () => void authenticate(state, token))
        .then((reply) => {
          if (reply === LOST || phase === 'closed') return lose();
          phase = 'open';
          state.sockets.add(socket);
          listener.opened();
        }, lose);

      return {
        send: (message) => ask('message:send', message),
        markRead: (position) => ask('message:read', position),
        signalTyping: (typing) => void ask('message:typing', typing).catch(() => undefined),
        close,
      };
    },
  };
}
