import { Refusal } from '@therapist-finder/contract';

import { isOutage } from '../database/database';
import type { Log } from '../log';
import type { Settings } from '../settings';
import type { WriteGuard } from '../write-guard';

export const notFound = (what: string) => new Refusal('not_found', `This ${what} was not found.`);

/** What a caller is told about any error. One that is not their doing is logged under `event`. */
export type RefusalFor = (error: unknown, event: string) => Refusal;

export function createRefusalFor(
  { contactEmail }: Settings,
  log: Log,
  writeGuard: WriteGuard,
): RefusalFor {
  return (error, event) => {
    if (error instanceof Refusal) {
      // A suspended person cannot reach Settings, where the address is shown.
      const { code, message } = error.detail;
      const needsContact = code === 'account_suspended' && contactEmail;
      return needsContact
        ? new Refusal(code, `${message} To ask why, write to ${contactEmail}.`)
        : error;
    }
    log.failure(event, error);
    const cannotWrite = writeGuard.refusalFor(error);
    if (cannotWrite) return cannotWrite;
    return isOutage(error)
      ? new Refusal('unavailable', 'The service is briefly unavailable. Try again in a moment.')
      : new Refusal('internal', 'Something went wrong on our side. Try again.');
  };
}
