import { QUOTAS, Refusal, SIGN_IN_LIMITS } from '@therapist-finder/contract';

import type { Queryable } from '../../platform/database/database';
import { scaled, createStoredLimit, type Limit } from '../../platform/limits/limits';
import type { Services } from '../../platform/services';

const { unusedCodesPerNetwork, furtherCodesPerNetwork } = SIGN_IN_LIMITS;
const CODES = 'codes were asked for from this network';

/**
 * Spends from the first of `limits` that has room, each stored under its key. The later ones have
 * short windows, so that one person's burst costs the others on their network a short wait.
 */
function createNetworkLimit(
  { cipher, settings }: Services,
  network: string,
  wording: string,
  limits: Record<string, Limit>,
) {
  const stored = Object.entries(limits).map(([key, limit]) =>
    createStoredLimit(wording, cipher.keyedHash(key, network), scaled(limit, settings)),
  );
  return {
    /** Resolves with the refusal if none has room. */
    async spend(tx: Queryable): Promise<Refusal | undefined> {
      let refusal;
      for (const limit of stored) {
        try {
          await limit.spend(tx);
          return undefined;
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          refusal = error;
        }
      }
      return refusal;
    },
    refund: stored[0]!.refund,
  };
}

/** Keeps one network from having the server mail strangers in bulk. */
export const codesPerNetwork = (services: Services, network: string) =>
  createNetworkLimit(services, network, CODES, {
    'network codes': unusedCodesPerNetwork,
    'further network codes': furtherCodesPerNetwork,
  });

/** For an address that asks again after a refusal, as a person does and a run through a list does not. */
export const retriesPerNetwork = (services: Services, network: string) =>
  createNetworkLimit(services, network, CODES, { 'retried network codes': furtherCodesPerNetwork });

export const accountsPerNetwork = (services: Services, network: string) =>
  createNetworkLimit(services, network, 'accounts were made from this network today', {
    'new accounts': QUOTAS.newAccountsPerNetwork,
    'further new accounts': QUOTAS.furtherAccountsPerNetwork,
  });
