import { Refusal } from '@therapist-finder/contract';
import type * as z from 'zod';

/** Turns a place in a list into the opaque `next` of a page, and back. */
export function createCursorCodec<Schema extends z.ZodType>(schema: Schema) {
  return {
    write: (place: z.output<Schema>) => Buffer.from(JSON.stringify(place)).toString('base64url'),
    read(cursor: string | undefined): z.output<Schema> | undefined {
      if (!cursor) return undefined;
      try {
        return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        throw Refusal.ofFields({ cursor: 'Pass the last page’s "next" as it was given.' });
      }
    },
  };
}

/** Makes a page from rows that were fetched with one to spare, to learn whether more follow. */
export function pageFrom<Row>(rows: Row[], size: number, cursorAfter: (last: Row) => string) {
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? cursorAfter(items.at(-1)!) : null };
}
