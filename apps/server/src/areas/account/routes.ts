import { RATE_LIMITS } from '@therapist-finder/contract';

import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { memoryLimit, scaled } from '../../platform/limits/limits';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';

export function accountRoutes(api: Api, services: Services): void {
  const { db, cipher, events, background, settings } = services;
  const countExport = memoryLimit('exports', scaled(RATE_LIMITS.exports, settings));

  api.handle('exportMe', ({ caller }) => {
    countExport(caller.id);
    return exportAccount(services, caller);
  });

  api.handle('deleteMe', async ({ caller }) => {
    await db.transaction((tx) => deleteAccount(tx, cipher, caller.id));
    events.signOut(caller.id);
    // The deletion left a job that tells the person's peers.
    void background.runNow('announcements');
  });
}
