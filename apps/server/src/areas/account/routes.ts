import { RATE_LIMITS } from '@therapist-finder/contract';

import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { memoryLimit, scaled } from '../../platform/system/limits';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';

export function accountRoutes(api: Api, services: Services): void {
  const { db, live, background, settings } = services;
  const countExport = memoryLimit('exports', scaled(RATE_LIMITS.exports, settings));

  api.handle('exportMe', ({ caller }) => {
    countExport(caller.id);
    return exportAccount(services, caller);
  });

  api.handle('deleteMe', async ({ caller }) => {
    await db.transaction((tx) => deleteAccount(tx, caller.id));
    live.signOut(caller.id);
    // The deletion left a job that tells the person's peers.
    void background.announcements.runNow();
  });
}
