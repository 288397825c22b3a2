import type { Api } from '../http/api';
import type { Services } from '../services';
import { editProfile, readProfile } from './queries';

export function profileRoutes(api: Api, { db }: Services): void {
  api.handle('getMe', ({ caller }) => readProfile(db.owner, caller.id));

  api.handle('updateMe', ({ caller, body }) =>
    db.transaction((tx) => editProfile(tx, caller.id, body)),
  );
}
