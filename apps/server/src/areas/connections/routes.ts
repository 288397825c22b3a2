import { RATE_LIMITS } from '@therapist-finder/contract';

import { recordLook } from '../alerts/queries';
import { requireRole } from '../auth/sessions';
import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { personalLimit } from '../../platform/limits/limits';
import { readEpoch } from '../../platform/store/server-state';
import { pushConnection, registerAnnouncements } from './announcements';
import { changeStatus, requestConnection } from './lifecycle';
import { lockConnection } from './members';
import { viewConnection, viewConnections } from './views';

export function connectionRoutes(api: Api, services: Services): void {
  const { db, cipher } = services;
  const requestLimit = personalLimit(
    services,
    { key: 'requests', wording: 'requests' },
    RATE_LIMITS.connectionRequests,
  );
  registerAnnouncements(services);

  api.handle('listConnections', ({ caller, query }) =>
    db.asUser(caller.id, async (tx) => ({
      ...(await viewConnections(tx, cipher, caller, query.cursor)),
      epoch: await readEpoch(tx),
    })),
  );

  api.handle('getConnection', ({ caller, params }) =>
    db.asUser(caller.id, (tx) => viewConnection(tx, cipher, caller, params.id)),
  );

  api.handle('requestConnection', async ({ caller, body }) => {
    requireRole(caller, 'client');
    const connection = await db.asUser(caller.id, async (tx) => {
      const id = await requestConnection(tx, cipher, caller, body);
      await requestLimit(caller.id).spend(tx);
      return viewConnection(tx, cipher, caller, id);
    });
    await pushConnection(services, connection.id, [caller.id, connection.peer.id]);
    return connection;
  });

  api.handle('changeConnection', async ({ caller, params, body }) => {
    const connection = await db.asUser(caller.id, async (tx) => {
      await changeStatus(tx, caller, await lockConnection(tx, params.id), body.status);
      return viewConnection(tx, cipher, caller, params.id);
    });
    await pushConnection(services, connection.id, [caller.id, connection.peer.id]);
    return connection;
  });

  api.handle('markConnectionSeen', ({ caller, params }) =>
    db.asUser(caller.id, async (tx) => {
      await lockConnection(tx, params.id);
      await recordLook(tx, caller, params.id);
    }),
  );
}
