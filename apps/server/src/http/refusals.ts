import { Refusal } from '@therapist-finder/contract';

import { isOutage } from '../db/database';
import type { Log } from '../log';

export const notFound = (what: string) => new Refusal('not_found', `This ${what} was not found.`);

/** What a caller is told about any error. One that is not their doing is logged under `event`. */
export function refusalFor(error: unknown, event: string, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  log.failure(event, error);
  return isOutage(error)
    ? new Refusal('unavailable', 'The service is briefly unavailable. Try again in a moment.')
    : new Refusal('internal', 'Something went wrong on our side. Try again.');
}
