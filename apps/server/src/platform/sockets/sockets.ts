import type { Server as HttpServer } from 'node:http';

import {
  BYTE_LIMITS,
  CONCURRENCY_LIMITS,
  QUOTAS,
  Refusal,
  type ClientEvents,
  type ServerEvents,
} from '@therapist-finder/contract';
import { Server, type Socket } from 'socket.io';

import type { Authenticate, Caller } from '../caller';
import type { RefusalFor } from '../http/refusals';
import { createMemoryLimit, scaled, tooMany } from '../limits/limits';
import type { Settings } from '../settings';

type UncheckedEvents = Record<keyof ClientEvents, (...args: unknown[]) => void>;
type ProcessEvents = { events: (packed: string[]) => void };

export type Io = Server<UncheckedEvents, ServerEvents, ProcessEvents, Caller>;
export type Device = Socket<UncheckedEvents, ServerEvents, ProcessEvents, Caller>;

/** A socket event's name, followed by its payload. */
export type Emission = {
  [Name in keyof ServerEvents]: [Name, ...Parameters<ServerEvents[Name]>];
}[keyof ServerEvents];

/** Its result is the acknowledgement. It throws a `Refusal` to say no. */
type Handler = (caller: Caller, input: unknown, origin: Device) => Promise<unknown>;

const NONE: readonly Device[] = [];

/** The devices that are connected to this process. */
export function createSockets(
  http: HttpServer,
  settings: Settings,
  authenticate: Authenticate,
  refusalFor: RefusalFor,
) {
  const io: Io = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: BYTE_LIMITS.socketFrame,
  });
  const handlers = new Map<keyof ClientEvents, Handler>();
  const devicesByUser = new Map<string, readonly Device[]>();
  const inFlight = new Set<Promise<void>>();
  const limitEvents = createMemoryLimit('events', scaled(QUOTAS.socketEvents, settings));
  let signOuts = 0;
  let isClosing = false;

  const devicesOf = (userId: string) => devicesByUser.get(userId) ?? NONE;

  io.use(async (device, next) => {
    try {
      // A sign-out during the check could have missed this device, so the check is repeated.
      for (let checkedAt = -1; checkedAt !== signOuts;) {
        checkedAt = signOuts;
        device.data = await authenticate(device.handshake.auth.token, device.handshake.address);
      }
      if (devicesOf(device.data.id).length >= CONCURRENCY_LIMITS.sockets) {
        throw tooMany('devices are connected', 30_000);
      }
      next();
    } catch (error) {
      const { message, detail } = refusalFor(error, 'socket sign-in');
      next(Object.assign(new Error(message), { data: detail }));
      // Once the refusal has gone out. The transport would otherwise stay open for 45 seconds.
      setImmediate(() => device.conn.close());
    }
  });

  async function answer(device: Device, event: keyof ClientEvents, args: unknown[]) {
    let reply;
    try {
      if (isClosing) throw new Refusal('unavailable', 'The server is restarting. Try again.');
      reply = await handlers.get(event)!(device.data, args[0], device);
    } catch (error) {
      reply = { error: refusalFor(error, event).detail };
    }
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') acknowledge(reply);
  }

  io.on('connection', (device) => {
    const userId = device.data.id;
    devicesByUser.set(userId, [...devicesOf(userId), device]);
    device.on('disconnect', () => {
      const others = devicesOf(userId).filter((other) => other !== device);
      if (others.length > 0) devicesByUser.set(userId, others);
      else devicesByUser.delete(userId);
    });
    // Even refusing takes time, so a device that keeps on past its limits is dropped.
    device.onAny(() => {
      try {
        limitEvents(userId);
      } catch {
        device.conn.close(true);
      }
    });
    for (const event of handlers.keys()) {
      device.on(event, (...args) => {
        const work = answer(device, event, args).then(() => void inFlight.delete(work));
        inFlight.add(work);
      });
    }
  });

  /** Drops the transport, after which a device reconnects by itself and catches up. */
  function resync(devices: Iterable<Device> = io.sockets.sockets.values()): void {
    for (const device of devices) device.conn.close();
  }

  return {
    io,
    devicesOf,
    resync,
    handle: (event: keyof ClientEvents, handler: Handler) => void handlers.set(event, handler),
    handledEvents: () => [...handlers.keys()],

    emit(to: string[], [name, payload]: Emission, except?: Device): void {
      for (const userId of to) {
        for (const device of devicesOf(userId)) {
          if (device !== except) device.emit(name, payload as never);
        }
      }
    },

    /** Closes the sockets of one token, or all of the person's. */
    disconnect(userId: string, tokenHash?: string): void {
      signOuts++;
      for (const device of devicesOf(userId)) {
        if (!tokenHash || device.data.tokenHash === tokenHash) device.disconnect(true);
      }
    },

    /** Answers what has already arrived, then disconnects every device so that it reconnects. */
    async close(): Promise<void> {
      isClosing = true;
      await Promise.all(inFlight);
      resync();
      await new Promise(setImmediate);
      io.engine.close();
    },
  };
}

export type Sockets = ReturnType<typeof createSockets>;
