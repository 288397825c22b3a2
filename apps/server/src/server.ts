import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { AREAS } from './areas';
import { createApi } from './http/api';
import { createApp } from './http/app';
import { createLog } from './log';
import { createMailer } from './mail';
import { OperatorError } from './operator-error';
import type { Services } from './services';
import type { Settings } from './settings';
import { openStore } from './system/store';

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the work in hand, then lets go of everything. */
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.code === 'EADDRINUSE' ? 'it is in use. Set another PORT.' : cause.message;
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${reason}`, { cause });
  });
  const name = host.includes(':') ? `[${host}]` : host;
  return `http://${name}:${(app.server.address() as AddressInfo).port}`;
}

export async function startServer(
  settings: Settings,
  { log = createLog(), sendMail = createMailer(settings) } = {},
): Promise<RunningServer> {
  const app = await createApp(settings, log);
  const store = await openStore(settings, 'server', log);
  const services: Services = { ...store, settings, log, sendMail };
  const close = async () => {
    await app.close();
    await store.db.close();
  };
  try {
    const api = createApi(app, services);
    for (const addArea of AREAS) await addArea(api, services);
    return { url: await listen(app, settings), services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
