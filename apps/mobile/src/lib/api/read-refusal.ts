import { errorDetailSchema, Refusal, type ErrorCode } from '@therapist-finder/contract';
import * as z from 'zod';

const receivedSchema = z.looseObject({
  ...errorDetailSchema.shape,
  code: z.string().regex(/^[a-z_]+$/),
});

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthorized',
  404: 'not_found',
  413: 'too_large',
  422: 'invalid',
  429: 'rate_limited',
};

/**
 * Reads an error from the server, or gives undefined for anything else. A code from a newer server
 * becomes the general one for its HTTP status. On the socket, `retry_after` marks it as temporary.
 */
export function readRefusal(error: unknown, httpStatus?: number): Refusal | undefined {
  const detail = receivedSchema.safeParse(error).data;
  if (!detail) return undefined;
  const status = httpStatus ?? (detail.retry_after === undefined ? 409 : 429);
  const general = CODES_BY_STATUS[status] ?? (status >= 500 ? 'unavailable' : 'wrong_state');
  const code = errorDetailSchema.shape.code.catch(general).parse(detail.code);
  return Refusal.from({ ...detail, code });
}
