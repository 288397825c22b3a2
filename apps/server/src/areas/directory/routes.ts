import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { readTherapist } from './queries';
import { searchDirectory } from './search';

export function directoryRoutes(api: Api, { db }: Services): void {
  api.handle('listTherapists', ({ caller, query }) => searchDirectory(db.owner, caller.id, query));

  api.handle('getTherapist', ({ caller, params }) =>
    db.asUser(caller.id, (tx) => readTherapist(tx, caller.id, params.id)),
  );
}
