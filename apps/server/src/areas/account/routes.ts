import { Readable } from 'node:stream';

import { RATE_LIMITS } from '@therapist-finder/contract';

import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { createMemoryLimit, scaled } from '../../platform/limits/limits';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';

export function accountRoutes(api: Api, services: Services): void {
  const { db, cipher, events, background, settings, log } = services;
  const countExport = createMemoryLimit('exports', scaled(RATE_LIMITS.exports, settings));

  api.handle('exportMe', async ({ caller, reply }) => {
    countExport(caller.id);
    const json = Readable.from(await exportAccount(services, caller), { objectMode: false });
    reply.type('application/json; charset=utf-8');
    // The status has gone out by then, so the reply is cut short, which no client takes for whole.
    return json.on('error', (error) => log.failure('export', error));
  });

  api.handle('deleteMe', async ({ caller }) => {
    await db.transaction((tx) => deleteAccount(tx, cipher, caller.id));
    events.signOut(caller.id);
    // The deletion left a job that tells the person's peers.
    void background.runNow('announcements');
  });
}
