import { Refusal } from '@therapist-finder/contract';

import { Unreachable } from './api';

/** Words for a person. Other errors' own messages are for programmers, and can quote a query. */
export function describeError(error: unknown): string {
  return error instanceof Refusal || error instanceof Unreachable
    ? error.message
    : 'Something went wrong. Please try again.';
}

export function isWorthRetrying(error: unknown): boolean {
  return !(error instanceof Refusal) || error.isTemporary;
}
