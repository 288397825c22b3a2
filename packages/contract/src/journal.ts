import * as z from 'zod';

import { idSchema, timestampSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { optionalText, verbatimText } from './text';

export const journalEntrySchema = z.object({
  id: idSchema,
  user_id: idSchema,
  title: z.string().nullable(),
  body: z.string(),
  created_at: timestampSchema,
  updated_at: timestampSchema,
  recovered: z.boolean().describe('Text that lost a conflict and was kept as an entry of its own'),
});

export const journalDeletionSchema = z.object({ id: idSchema, deleted: z.literal(true) });
export const journalChangeSchema = z.union([journalEntrySchema, journalDeletionSchema]);

export const journalWriteSchema = z.object({
  id: idSchema,
  title: optionalText(verbatimText(TEXT_LIMITS.journalTitle)),
  body: verbatimText(TEXT_LIMITS.journalBody),
  created_at: timestampSchema,
  updated_at: timestampSchema,
  base_updated_at: timestampSchema.nullable().describe('The version edited from; null if new'),
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type JournalChange = z.infer<typeof journalChangeSchema>;
