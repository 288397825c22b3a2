import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { createDirectory, readTherapist } from './queries';

export async function directoryRoutes(api: Api, { db }: Services): Promise<void> {
  const directory = createDirectory(db.owner);
  await directory.catchUp();

  api.handle('listTherapists', ({ caller, query }) => directory.search(caller.id, query));

  api.handle('getTherapist', ({ caller, params }) =>
    db.asUser(caller.id, (tx) => readTherapist(tx, caller.id, params.id)),
  );
}
