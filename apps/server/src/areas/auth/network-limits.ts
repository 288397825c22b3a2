import { QUOTAS, SIGN_IN_LIMITS } from '@therapist-finder/contract';

import type { Queryable } from '../../platform/database/database';
import { refundStoredLimit, scaled, spendStoredLimit } from '../../platform/limits/limits';
import type { Services } from '../../platform/services';

const CODES = 'codes were asked for from this network';
const ACCOUNTS = 'accounts were made from this network today';

/** By the key that each is stored under. */
const LIMITS = {
  'network codes': SIGN_IN_LIMITS.unusedCodesPerNetwork,
  'further network codes': SIGN_IN_LIMITS.furtherCodesPerNetwork,
  'retried network codes': SIGN_IN_LIMITS.furtherCodesPerNetwork,
  'new accounts': QUOTAS.newAccountsPerNetwork,
  'further new accounts': QUOTAS.furtherAccountsPerNetwork,
};

/**
 * Each `spend` resolves with the refusal if there is no room. The further limits have short windows,
 * so that one person's burst costs the others on their network a short wait.
 */
export function createNetworkLimits({ cipher, settings }: Services, network: string) {
  const spend = (tx: Queryable, wording: string, key: keyof typeof LIMITS) =>
    spendStoredLimit(tx, wording, cipher.keyedHash(key, network), scaled(LIMITS[key], settings));

  return {
    /** Keeps one network from having the server mail strangers in bulk. */
    spendCode: async (tx: Queryable) =>
      (await spend(tx, CODES, 'network codes')) && spend(tx, CODES, 'further network codes'),
    refundCode: (tx: Queryable) =>
      refundStoredLimit(tx, cipher.keyedHash('network codes', network)),
    /** For an address that asks again after a refusal, as a person does and a run through a list does not. */
    spendRetry: (tx: Queryable) => spend(tx, CODES, 'retried network codes'),
    spendAccount: async (tx: Queryable) =>
      (await spend(tx, ACCOUNTS, 'new accounts')) && spend(tx, ACCOUNTS, 'further new accounts'),
  };
}
