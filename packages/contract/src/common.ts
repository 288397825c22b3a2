import * as z from 'zod';

export const idSchema = z.uuid('This is not a valid id.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime({
  offset: true,
  error: 'Use a date and time such as 2030-01-31T21:30:00Z.',
});

export const cursorQuerySchema = z.object({ cursor: z.string().max(1000).optional() });

/** Names the server's history of data. A restore changes it, which tells devices to resync. */
export const epochSchema = z.string();

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
