import * as z from 'zod';

import { idSchema, timestampSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { lineOfText, optionalText, trimmedText } from './text';

export const daySchema = z.iso.date('Use a date such as 2030-01-31.');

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

export const moodWriteSchema = z.object({
  score: scoreSchema,
  tags: z.array(lineOfText(40).min(1)).max(20).default([]),
  note: optionalText(trimmedText(TEXT_LIMITS.moodNote)),
  updated_at: timestampSchema.optional(),
});

export const moodRangeSchema = z.object({ from: daySchema.optional(), to: daySchema.optional() });

export type MoodEntry = z.infer<typeof moodEntrySchema>;
