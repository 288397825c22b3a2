import * as z from 'zod';

import { idSchema, timestampSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { stampAfter, stampSchema } from './sync';
import { lineOfText, optionalText, trimmedText } from './text';

const DAY_HINT = 'Use a date such as 2030-01-31.';

/** A date on the person's own calendar. It names no instant, so no time zone can move it. */
const daySchema = z.iso.date(DAY_HINT).refine((day) => !day.startsWith('0'), DAY_HINT);

const SCORE_HINT = 'Choose a score from 1 to 5.';
const scoreSchema = z.int(SCORE_HINT).min(1, SCORE_HINT).max(5, SCORE_HINT);

export const moodEntrySchema = z.object({
  id: idSchema,
  user_id: idSchema,
  day: daySchema,
  score: scoreSchema,
  tags: z.array(z.string()),
  note: z.string().nullable(),
  updated_at: timestampSchema,
});

export const moodChangeSchema = z.union([
  moodEntrySchema,
  z.object({ day: daySchema, deleted: z.literal(true), updated_at: timestampSchema }),
]);

export const moodStampSchema = z.object({
  updated_at: stampSchema.optional().describe('Now, by default. The newest wins.'),
  base_updated_at: stampSchema
    .optional()
    .describe('The version edited from. If any other stands, nothing changes.'),
});

export const moodWriteSchema = moodStampSchema.extend({
  score: scoreSchema,
  tags: z
    .array(lineOfText(40).min(1, 'A tag cannot be blank.'))
    .max(20, 'Use 20 tags or fewer.')
    .overwrite((tags) => [...new Set(tags)])
    .default([]),
  note: optionalText(trimmedText(TEXT_LIMITS.moodNote)),
});

export const dayParamsSchema = z.object({ day: daySchema });

export const moodRangeSchema = z
  .object({ from: daySchema.optional(), to: daySchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The range ends before it starts.',
  });

export type MoodEntry = z.infer<typeof moodEntrySchema>;
export type MoodStamps = z.infer<typeof moodStampSchema>;
export type MoodChange = z.infer<typeof moodChangeSchema>;

/** The stamp under which a mood's write or deletion stands, or null if what stands outranks it. */
export function winningMoodStamp(
  stored: string | undefined,
  { updated_at: given, base_updated_at: base }: MoodStamps,
) {
  if (base && stored && base !== stored) return null;
  if (base && given) return stampAfter(stored, given);
  if (!given) return stampAfter(stored, new Date().toISOString());
  return !stored || given > stored ? given : null;
}
