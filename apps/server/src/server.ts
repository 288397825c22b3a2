import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { AREAS } from './areas';
import { authenticate } from './areas/auth/sessions';
import { scheduleDailyBackups } from './operator/backup/daily';
import type { Authenticate } from './platform/caller';
import { createApi } from './platform/http/api';
import { createApp } from './platform/http/app';
import { createRefusalFor } from './platform/http/refusals';
import { createBackground } from './platform/jobs/background';
import { createEvents } from './platform/sockets/events';
import { NO_RELAY, openRelay } from './platform/sockets/relay';
import { createSockets } from './platform/sockets/sockets';
import { createRequestQueues } from './platform/limits/queues';
import type { Log } from './platform/log';
import { createMailer } from './platform/mail';
import { OperatorError } from './platform/operator-error';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings';
import type { Store } from './platform/store/store';
import { createWriteGuard } from './platform/write-guard';

const DRAIN_MS = 5000;

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.code === 'EADDRINUSE' ? 'it is in use. Set another PORT.' : cause.message;
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${reason}`, { cause });
  });
  const name = host.includes(':') ? `[${host}]` : host;
  return `http://${name}:${(app.server.address() as AddressInfo).port}`;
}

/** Stops listening and lets requests finish, though not for ever. */
async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection would otherwise stay open after its last reply.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  await Promise.race([app.close(), sleep(DRAIN_MS, null, { ref: false })]);
  clearInterval(sweep);
  app.server.closeAllConnections();
}

export async function startServer(
  settings: Settings,
  store: Store,
  log: Log,
  sendMail = createMailer(settings),
) {
  const { db } = store;
  const writeGuard = createWriteGuard(db, settings);
  const refusalFor = createRefusalFor(settings, log, writeGuard);
  const app = await createApp(settings, refusalFor);
  const queues = createRequestQueues(settings);
  const identify: Authenticate = (token, network) => {
    const check = () => authenticate(db.owner, token);
    if (typeof token !== 'string') return check();
    return queues.byToken.run(token, () => queues.byNetwork.run(network, check));
  };
  const sockets = createSockets(app.server, settings, identify, refusalFor);
  const relay = db.isEmbedded ? NO_RELAY : await openRelay(db, sockets, log);
  const background = createBackground(db, log, writeGuard);
  const services: Services = {
    ...store,
    settings,
    log,
    sendMail,
    sockets,
    events: createEvents(sockets, relay, log),
    background,
    writeGuard,
    queues,
  };

  /** Finishes the requests in flight, then closes everything. */
  const close = async () => {
    await Promise.all([drain(app), sockets.close()]);
    await background.stopAll();
    await relay.close();
    await db.close();
  };
  try {
    const api = createApi(app, services, identify);
    for (const addArea of AREAS) await addArea(api, services);
    scheduleDailyBackups(services);
    await writeGuard.check();
    const url = await listen(app, settings);
    background.startAll();
    db.engine?.startWatchdog();
    return { url, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
