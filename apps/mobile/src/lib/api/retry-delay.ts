import { Refusal } from '@therapist-finder/contract';

/** How long to wait after `error`: our own backoff, or longer if the server asked for that. */
export function retryDelayMs(error: unknown, backoffMs: number): number {
  const askedSeconds = (error instanceof Refusal && error.detail.retry_after) || 0;
  return Math.max(backoffMs, askedSeconds * 1000);
}
