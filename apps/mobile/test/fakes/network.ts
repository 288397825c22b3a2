import { Refusal } from '@therapist-finder/contract';

/** What `carry` gives when the call or its reply was dropped. */
export const LOST = Symbol('lost');

const SERVER_ERROR = new Refusal('internal', 'Something went wrong on our side. Try again.');

/** Copies as the wire does, so that the app never shares an object with the fake server's state. */
function overTheWire(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

/**
 * One device's way to the fake server, with switches to spoil it. A switch names what it catches: a
 * route (`listMessages`), an event that the app sends (`message:send`), one that it is sent
 * (`push message:new`), the socket's handshake (`connect`), or everything (`*`). It lasts until
 * it has caught `times` calls, or until the function that it returns is called.
 */
export function createNetwork() {
  const faults = new Set();
  const outageListeners = new Set<() => void>();
  let online = true;

  function addFault(name: string, effect, { times = Infinity } = {}) {
    const fault = { name, times, ...effect };
    faults.add(fault);
    return () => void faults.delete(fault);
  }

  function takeFaults(name: string) {
    const caught = [...faults].filter((fault) => fault.name === name || fault.name === '*');
    for (const fault of caught) if (--fault.times <= 0) faults.delete(fault);
    return Object.assign({}, ...caught);
  }

  return {
    /** Every call that was tried, as `{name, input}`, whatever became of it. */
    calls: [],

    /** The call never reaches the server. */
    drop: (name: string, options?) => addFault(name, { dropsCall: true }, options),
    /** The server acts on the call, and its answer is lost. */
    dropReply: (name: string, options?) => addFault(name, { dropsReply: true }, options),
    refuse: (name: string, { refusal = SERVER_ERROR, ...options } = {}) =>
      addFault(name, { refusal }, options),
    /** Changes each reply after the contract has checked it, as a newer server would. */
    rewrite: (name: string, rewrite) => addFault(name, { rewrite }),
    delay: (name: string, ms: number, options?) =>
      addFault(name, { before: () => new Promise((done) => setTimeout(done, ms)) }, options),
    /** Keeps calls on their way there, or with `reply` on their way back, until released. */
    hold(name: string, { reply = false, ...options } = {}) {
      const gate = {};
      const released = new Promise((resolve) => (gate.open = resolve));
      const remove = addFault(name, { [reply ? 'after' : 'before']: () => released }, options);
      return () => {
        remove();
        gate.open();
      };
    },

    /** Offline, every call fails at once and open sockets close. */
    setOnline(value: boolean) {
      online = value;
      if (!online) for (const listener of outageListeners) listener();
    },
    isOnline: () => online,
    onOutage(listener: () => void) {
      outageListeners.add(listener);
      return () => outageListeners.delete(listener);
    },
    /** Turns every switch off. */
    mend() {
      faults.clear();
      online = true;
    },

    async carry(name: string, input, handle) {
      const sent = input?.body instanceof ArrayBuffer ? input : overTheWire(input);
      this.calls.push({ name, input: sent });
      const { dropsCall, dropsReply, refusal, rewrite, before, after } = takeFaults(name);

      await before?.();
      if (dropsCall || !online) return LOST;
      let answer;
      try {
        if (refusal) throw refusal;
        answer = { reply: overTheWire(await handle(sent)) };
      } catch (error) {
        answer = { error };
      }
      await after?.();
      if (dropsReply || !online) return LOST;
      if (answer.error) throw answer.error;
      return rewrite ? rewrite(answer.reply) : answer.reply;
    },
  };
}
