import { Refusal, SIGN_IN_LIMITS } from '@therapist-finder/contract';

import type { Queryable } from '../../platform/database/database';
import { scaled, createStoredLimit, type Limit } from '../../platform/limits/limits';
import type { Services } from '../../platform/services';

const { unusedCodesPerNetwork, furtherCodesPerNetwork } = SIGN_IN_LIMITS;

/** Keeps one network from having the server mail strangers in bulk. */
export function createNetworkLimit({ cipher, settings }: Services, network: string) {
  const limitOf = (key: string, limit: Limit) =>
    createStoredLimit(
      'codes were asked for from this network',
      cipher.keyedHash(key, network),
      scaled(limit, settings),
    );
  const hourly = limitOf('network codes', unusedCodesPerNetwork);
  // So that one person's burst costs the others on their network seconds, and not the hour.
  const further = limitOf('further network codes', furtherCodesPerNetwork);

  return {
    /** Resolves with the refusal if the network has no code left. */
    async spend(tx: Queryable): Promise<Refusal | undefined> {
      let refusal;
      for (const limit of [hourly, further]) {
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
    refund: hourly.refund,
  };
}
