import { setTimeout as sleep } from 'node:timers/promises';

import { Refusal } from '@therapist-finder/contract';

import { Unreachable, type Api } from '@/lib/api/api';
import { NoAnswer, type ChatTransport } from '@/lib/chat/transport';

export const FATES = ['delayed', 'dropped', 'reply dropped', 'doubled', 'late', 'refused'] as const;

/** Spoils a real API and socket. Each call or push meets the next of `fates`, until they run out. */
export function unreliableNetwork(api: Api, transport: ChatTransport, fates: string[]) {
  const links = new Set<() => void>();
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
    const reply = await call();
    if (fate === 'delayed') await sleep(15);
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
    const link = online
      ? transport.open({ ...listener, events: Object.fromEntries(events), closed: cut })
      : void setTimeout(cut, 5);

    function close() {
      closed = true;
      links.delete(cut);
      link?.close();
    }
    function cut(refusal?) {
      if (closed) return;
      close();
      listener.closed(refusal);
    }
    links.add(cut);

    const ask = (method: string) => (input) =>
      carry(
        () => link[method](input),
        () => new NoAnswer(),
      );
    return { ...link, send: ask('send'), markRead: ask('markRead'), close };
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
      if (!online) for (const cut of links) cut();
    },
    /** Ends all faults, and waits for whatever is still on its way. */
    async mend() {
      fates.length = 0;
      await Promise.all(stragglers);
    },
  };
}
