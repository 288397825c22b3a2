import * as z from 'zod';

import { epochSchema, idSchema, timestampSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { stampSchema } from './sync';
import { optionalText, verbatimText } from './text';

export const journalEntrySchema = z.object({
  id: idSchema,
  user_id: idSchema,
  title: z.string().nullable(),
  body: z.string(),
  created_at: timestampSchema,
  updated_at: timestampSchema,
  epoch: epochSchema.describe('The epoch in which this version was first stored'),
  recovered: z.boolean().describe('Text that lost a conflict and was kept as an entry of its own'),
});

const journalDeletionSchema = z.object({ id: idSchema, deleted: z.literal(true) });

export const journalChangeSchema = z.union([journalEntrySchema, journalDeletionSchema]);

const recoveredAs = {
  recovered_as: journalEntrySchema
    .optional()
    .describe('If the text written lost a conflict, the entry that keeps it. Go on editing that.'),
};

export const journalWriteReplySchema = z.union([
  journalEntrySchema.extend(recoveredAs),
  journalDeletionSchema.extend(recoveredAs),
]);

export const journalTextSchema = z.object({
  title: optionalText(verbatimText(TEXT_LIMITS.journalTitle)),
  body: verbatimText(TEXT_LIMITS.journalBody),
});

const baseEpochSchema = epochSchema
  .regex(/^[ -~]{1,100}$/, 'Pass back the `epoch` of an entry.')
  .optional()
  .describe('That version’s `epoch`, which keeps versions apart across a restore');

export const journalWriteSchema = journalTextSchema.extend({
  id: idSchema,
  created_at: stampSchema,
  updated_at: stampSchema,
  base_updated_at: stampSchema
    .nullable()
    .default(null)
    .describe('The version edited from; null if new'),
  base_epoch: baseEpochSchema,
  recovered: z.boolean().default(false),
});

export const journalRemovalSchema = z.object({
  base_updated_at: stampSchema
    .optional()
    .describe('The version last seen; newer text is kept as a recovered entry'),
  base_epoch: baseEpochSchema,
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type JournalChange = z.infer<typeof journalChangeSchema>;
export type JournalWriteReply = z.infer<typeof journalWriteReplySchema>;
export type JournalText = z.infer<typeof journalTextSchema>;
export type JournalWrite = z.infer<typeof journalWriteSchema>;
export type JournalRemoval = z.infer<typeof journalRemovalSchema>;

export function isSameText(a: JournalText, b: JournalText): boolean {
  return a.title === b.title && a.body === b.body;
}
