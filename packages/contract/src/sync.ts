import * as z from 'zod';

import { epochSchema, timestampSchema } from './common';

export const CHANGES_PER_PAGE = 200;

export const BEGINNING_OF_TIME = '1970-01-01T00:00:00.000Z';
export const END_OF_TIME = '9000-01-01T00:00:00.000Z';

/** A time from a device's clock. It becomes UTC to the millisecond, so stamps compare as text. */
export const stampSchema = timestampSchema
  .transform((time) => new Date(time).toISOString())
  .refine(
    (stamp) => stamp >= BEGINNING_OF_TIME && stamp <= END_OF_TIME,
    'Use a date between the years 1970 and 9000.',
  );

/** The stamp for an edit made `now`. It follows the version edited, however wrong either clock is. */
export function stampAfter(previous: string | null | undefined, now: string): string {
  return previous && previous >= now ? new Date(Date.parse(previous) + 1).toISOString() : now;
}

export const changesQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'Pass back the `next` of an earlier page.')
    .optional(),
});

export function changesOf<Change extends z.ZodType>(change: Change) {
  return z.object({
    items: z.array(change),
    next: z.string().describe('Comes with the last page too: keep it for the next sync'),
    more: z.boolean().describe('Whether another page is waiting'),
    epoch: epochSchema.describe('If it has changed, start again without a cursor'),
  });
}

export interface ChangePage<Change> {
  items: Change[];
  next: string;
  more: boolean;
  epoch: string;
}
