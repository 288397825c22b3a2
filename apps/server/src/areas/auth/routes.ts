import { normalizeIP } from '@fastify/rate-limit';

import type { Caller } from '../../platform/caller';
import type { Api } from '../../platform/http/api';
import { notFound } from '../../platform/http/refusals';
import type { Services } from '../../platform/services';
import { readProfile } from '../profiles/queries';
import { deleteOldCodes } from './codes';
import { labelFor } from './device-label';
import { createCodeSender } from './send-code';
import { endSession, listSessions, revokeSessions } from './sessions';
import { signIn, withCode } from './sign-in';
import { expireSockets } from './socket-expiry';

export function authRoutes(api: Api, services: Services): void {
  const { db, events, background } = services;
  // Expired sessions stay: if the account is deleted, they are what tells its devices.
  background.addUpkeep(() => deleteOldCodes(db.owner));
  expireSockets(services);

  const sendCode = createCodeSender(services);

  api.handle('requestCode', ({ body, request }) => sendCode(body.email, normalizeIP(request.ip)));

  api.handle('signIn', ({ body, request }) => {
    const device_label = body.device_label || labelFor(request.headers['user-agent']);
    return signIn(services, { ...body, device_label }, normalizeIP(request.ip));
  });

  api.handle('confirmCode', async ({ body, caller, request }) => {
    const { email } = await readProfile(db.owner, caller.id);
    await withCode(services, { email, ...body }, normalizeIP(request.ip), async () => {});
  });

  async function signOut(tokenHash: string): Promise<void> {
    const userId = await endSession(db.owner, tokenHash);
    if (userId) events.signOut(userId, tokenHash);
  }

  api.handle('signOut', ({ caller }) => signOut(caller.tokenHash));

  api.handle('finishSignOut', ({ body }) =>
    signOut(Buffer.from(body.token_sha256, 'hex').toString('base64url')),
  );

  api.handle('listSessions', async ({ caller }) => ({
    items: await listSessions(db.owner, caller),
    next: null,
  }));

  async function revoke(caller: Caller, id?: string): Promise<number> {
    const tokenHashes = await revokeSessions(db.owner, caller, id);
    for (const tokenHash of tokenHashes) events.signOut(caller.id, tokenHash);
    return tokenHashes.length;
  }

  api.handle('revokeSession', async ({ caller, params }) => {
    if ((await revoke(caller, params.id)) === 0) throw notFound('device');
  });

  api.handle('revokeOtherSessions', async ({ caller }) => void (await revoke(caller)));
}
