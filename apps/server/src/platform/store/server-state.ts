import type { Queryable } from '../database/database';
import { serverState } from './schema';

export async function readEpoch(tx: Queryable): Promise<string> {
  const [state] = await tx.select({ epoch: serverState.epoch }).from(serverState);
  return state!.epoch;
}
