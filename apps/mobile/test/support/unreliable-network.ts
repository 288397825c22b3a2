import { Refusal } from '@therapist-finder/contract';

import { Unreachable, type Api } from '@/lib/api/api';
import { NoAnswer, type ChatTransport } from '@/lib/chat/transport';

/** On the global timer, which a test can replace with a virtual one. */
export const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export const FATES = ['delayed', 'dropped', 'reply dropped', 'doubled', 'late', 'refused'] as const;

/** Adds faults to an API and a socket. Each call or push meets the next of `fates`, until they run out. */
export function unreliableNetwork(api: Api, transport: ChatTransport, fates: string[]) {
  const sockets = new Set<() => void>();
  const stragglers = [];
  let online = true;
  const straggle = (work: Promise<unknown>) => stragglers.push(work.catch(() => undefined));

  async function carry(call: () => Promise<unknown>, silence: () => Error) {
    const fate = online ? fates.shift() : 'dropped';
    if (fate === 'refused') throw new Refusal('unavailable', 'Try again.');
    if (fate === 'doubled') straggle(call());
    // It reaches the server after its sender has given up on it.
    if (fate === 'late') straggle(sleep(15).then(call));
    if (fate === 'dropped' || fate === 'late') throw silence();
    // Uneven latencies let calls overtake each other and the pushes.
    await sleep(fates.length % 3);
    const reply = await call();
    await sleep(fate === 'delayed' ? 15 : fates.length % 2);
    if (fate === 'reply dropped') throw silence();
    return reply;
  }

  function open(listener) {
    let closed = false;
    const relay = (handle) => (payload) => {
      const fate = fates.shift();
      const deliver = () => closed || handle(payload);
      if (['delayed', 'late', 'doubled'].includes(fate)) straggle(sleep(15).then(deliver));
      if (fate === undefined || fate === 'fine' || fate === 'doubled') deliver();
    };
    const events = Object.entries(listener.events).map(([name, handle]) => [name, relay(handle)]);
    const socket = online
      ? transport.open({ ...listener, events: Object.fromEntries(events), closed: cut })
      : void setTimeout(cut, 5);

    function close() {
      closed = true;
      sockets.delete(cut);
      socket?.close();
    }
    function cut(refusal?) {
      if (closed) return;
      close();
      listener.closed(refusal);
    }
    sockets.add(cut);

    const ask = (method: string) => (input) =>
      carry(
        () => socket[method](input),
        () => new NoAnswer(),
      );
    return { ...socket, send: ask('send'), markRead: ask('markRead'), close };
  }

  const spoiled = Object.entries(api).map(([name, call]) => [
    name,
    (input) =>
      carry(
        () => call(input),
        () => new Unreachable(),
      ),
  ]);

  return {
    api: Object.fromEntries(spoiled),
    transport: { open },
    setOnline(value: boolean) {
      online = value;
      if (!online) for (const cut of sockets) cut();
    },
    /** Ends all faults, and waits for whatever is still on its way. */
    async mend() {
      fates.length = 0;
      await Promise.all(stragglers);
    },
  };
}
