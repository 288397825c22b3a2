import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { requireRole } from '../auth/sessions';
import { readTherapist } from './queries';
import { searchDirectory, searchTowns } from './search';
import { readShortlist, saveTherapist, unsaveTherapist } from './shortlist';

export function directoryRoutes(api: Api, { db }: Services): void {
  api.handle('listTherapists', ({ caller, query }) => searchDirectory(db.owner, caller.id, query));

  api.handle('getTherapist', ({ caller, params }) =>
    db.asUser(caller.id, (tx) => readTherapist(tx, caller.id, params.id)),
  );

  api.handle('listTowns', async ({ caller, query }) => ({
    items: await searchTowns(db.owner, caller.id, query.q),
    next: null,
  }));

  api.handle('listShortlist', async ({ caller }) => ({
    items: await db.asUser(caller.id, (tx) => readShortlist(tx, caller.id)),
    next: null,
  }));

  api.handle('saveTherapist', ({ caller, params }) => {
    requireRole(caller, 'client');
    return db.asUser(caller.id, (tx) => saveTherapist(tx, caller.id, params.id));
  });

  api.handle('unsaveTherapist', ({ caller, params }) =>
    db.asUser(caller.id, (tx) => unsaveTherapist(tx, caller.id, params.id)),
  );
}
