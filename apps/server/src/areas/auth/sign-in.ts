import {
  newAccountSchema,
  parseOrRefuse,
  Refusal,
  type RouteRequest,
  type Session,
} from '@therapist-finder/contract';

import type { Queryable } from '../../platform/database/database';
import type { Services } from '../../platform/services';
import { createAccount, findAccount, readProfile } from '../profiles/queries';
import { inheritBlocksAndReports } from '../safety/rejoining';
import { redeemCode } from './codes';
import { createNetworkLimits } from './network-limits';
import { startSession, suspended } from './sessions';

type Attempt = RouteRequest<'signIn'>['body'];

/**
 * Does `work` if the code is right. If that throws, everything is undone, which keeps the code
 * usable for a new user who has yet to give a name. A wrong guess is committed, and then refused.
 */
export async function withCode<Result>(
  services: Services,
  { email, code }: Pick<Attempt, 'email' | 'code'>,
  network: string,
  work: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const outcome = await services.db.transaction(async (tx) => {
    const { problem, kind } = await redeemCode(tx, services.cipher, email, code);
    if (problem) return Refusal.ofFields({ code: problem });
    if (kind !== 'spare') await createNetworkLimits(services, network).refundCode(tx);
    return work(tx);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

async function signUp(services: Services, tx: Queryable, attempt: Attempt, network: string) {
  const refusal = await createNetworkLimits(services, network).spendAccount(tx);
  if (refusal) throw refusal;
  const id = await createAccount(tx, attempt.email, parseOrRefuse(newAccountSchema, attempt));
  await inheritBlocksAndReports(tx, services.cipher, { id, email: attempt.email });
  return id;
}

export function signIn(services: Services, attempt: Attempt, network: string): Promise<Session> {
  return withCode(services, attempt, network, async (tx) => {
    const existing = await findAccount(tx, attempt.email);
    if (existing?.suspended_at) throw suspended();
    const id = existing?.id ?? (await signUp(services, tx, attempt, network));
    const token = await startSession(tx, id, attempt.device_label);
    return { token, profile: await readProfile(tx, id) };
  });
}
