import { without } from '../without';
import type { SocketManager } from './socket';
import type { OwnerContext } from './state';

const SIGNAL_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

/** The typing indicator: signals this side's typing, and shows the other side's. */
export function createTyping(context: OwnerContext<'typing'>, socket: SocketManager) {
  const { getState, setState, signal } = context;
  const lastSignalled = new Map<string, number>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  signal.addEventListener('abort', () => timers.forEach((timer) => clearTimeout(timer)));

  function hide(id: string) {
    clearTimeout(timers.get(id));
    const { typing } = getState();
    if (typing[id]) setState({ typing: without(typing, id) });
  }

  return {
    hide,
    show(id: string) {
      clearTimeout(timers.get(id));
      timers.set(id, setTimeout(hide, SHOWN_FOR_MS, id));
      setState({ typing: { ...getState().typing, [id]: true } });
    },
    signal(id: string) {
      if (Date.now() - (lastSignalled.get(id) ?? 0) < SIGNAL_EVERY_MS) return;
      lastSignalled.set(id, Date.now());
      socket.call(async (open) => open.signalTyping({ connection_id: id })).catch(() => undefined);
    },
    /** The next keystroke is signalled at once. */
    restart: (id: string) => void lastSignalled.delete(id),
  };
}
