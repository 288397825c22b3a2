import { normalizeIP } from '@fastify/rate-limit';

import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { endSession } from './sessions';
import { sendCode, signIn } from './sign-in';

export function authRoutes(api: Api, services: Services): void {
  api.handle('requestCode', async ({ body, request }) => {
    await sendCode(services, body.email, normalizeIP(request.ip));
    return { sent: true as const };
  });

  api.handle('signIn', ({ body, request }) => signIn(services, body, normalizeIP(request.ip)));

  api.handle('signOut', async ({ caller }) => {
    await endSession(services.db.owner, caller);
    services.live.signOut(caller.id, caller.tokenHash);
  });
}
