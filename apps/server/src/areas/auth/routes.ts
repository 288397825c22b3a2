import { normalizeIP } from '@fastify/rate-limit';
import { lt } from 'drizzle-orm';

import { NOW } from '../../platform/database/columns';
import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { signInCodes } from './schema';
import { endSession } from './sessions';
import { sendCode, signIn } from './sign-in';

export function authRoutes(api: Api, services: Services): void {
  // Expired sessions stay: if the account is deleted, they are what tells its devices.
  services.background.addUpkeep(() =>
    services.db.owner.delete(signInCodes).where(lt(signInCodes.expires_at, NOW)),
  );

  api.handle('requestCode', async ({ body, request }) => {
    await sendCode(services, body.email, normalizeIP(request.ip));
    return { sent: true as const };
  });

  api.handle('signIn', ({ body, request }) => signIn(services, body, normalizeIP(request.ip)));

  api.handle('signOut', async ({ caller }) => {
    await endSession(services.db.owner, caller);
    services.events.signOut(caller.id, caller.tokenHash);
  });
}
