import { RATE_LIMITS, Refusal } from '@therapist-finder/contract';

import { requireRole } from '../auth/sessions';
import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { createPersonalLimit } from '../../platform/limits/limits';
import { readEpoch } from '../../platform/store/server-state';
import { pushConnection, registerAnnouncements } from './announcements';
import { applyChange, markSeen, requestConnection } from './lifecycle';
import { lockConnection } from './members';
import { viewConnection, viewConnections } from './views';
import { waveOff } from './waiting';

export function connectionRoutes(api: Api, services: Services): void {
  const { db, cipher } = services;
  const limitRequests = createPersonalLimit(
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
      await limitRequests(tx, caller.id);
      return viewConnection(tx, cipher, caller, id);
    });
    await pushConnection(services, connection.id, [caller.id, connection.peer.id]);
    return connection;
  });

  api.handle('changeConnection', async ({ caller, params, body }) => {
    const connection = await db.asUser(caller.id, async (tx) => {
      await applyChange(tx, cipher, caller, await lockConnection(tx, params.id), body);
      return viewConnection(tx, cipher, caller, params.id);
    });
    await pushConnection(services, connection.id, [caller.id, connection.peer.id]);
    return connection;
  });

  api.handle('markConnectionSeen', async ({ caller, params }) => {
    const hasChanged = await db.asUser(caller.id, async (tx) =>
      markSeen(tx, caller, await lockConnection(tx, params.id)),
    );
    if (hasChanged) await pushConnection(services, params.id, [caller.id]);
  });

  api.handle('waveOff', async ({ caller, params, body }) => {
    const connection = await db.asUser(caller.id, async (tx) => {
      const locked = await lockConnection(tx, params.id);
      requireRole(caller, 'therapist');
      if (locked.status !== 'active') {
        throw new Refusal('not_active', 'This connection is not active, so no reply is due.');
      }
      await waveOff(tx, locked, body.up_to);
      return viewConnection(tx, cipher, caller, params.id);
    });
    await pushConnection(services, connection.id, [caller.id]);
    return connection;
  });
}
