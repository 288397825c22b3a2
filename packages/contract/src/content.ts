import * as z from 'zod';

import { idSchema } from './common';

export const CONTENT_KINDS = [
  'meditation',
  'breathing',
  'exercise',
  'sleep_sound',
  'story',
] as const;

/** Calming music is the kind `sleep_sound` under this category. */
export const MUSIC_CATEGORY = 'Calming music';

const breathingPatternSchema = z.object({
  inhale: z.int().min(1),
  hold: z.int().min(0),
  exhale: z.int().min(1),
  cycles: z.int().min(1),
});

export const contentItemSchema = z.object({
  id: idSchema,
  kind: z.enum(CONTENT_KINDS),
  title: z.string(),
  description: z.string(),
  category: z.string(),
  duration_sec: z.int(),
  audio_url: z.string().nullable().describe('A path on this server'),
  cover_url: z.string().nullable().describe('A path on this server'),
  loop: z.boolean(),
  transcript: z.string().nullable(),
  synthetic_voice: z.boolean(),
  suggested_sound_id: idSchema.nullable().describe('A listed sleep sound to play behind it'),
  breathing_pattern: breathingPatternSchema.nullable(),
  steps: z.array(z.string()).nullable(),
  published: z.boolean(),
});

/** One entry of the starter catalog's `catalog.json`. Its files are named relative to that file. */
export const starterItemSchema = contentItemSchema
  .omit({ audio_url: true, cover_url: true, published: true })
  .extend({ audio_file: z.string().nullable(), cover_file: z.string() });

export type ContentKind = (typeof CONTENT_KINDS)[number];
export type BreathingPattern = z.infer<typeof breathingPatternSchema>;
export type ContentItem = z.infer<typeof contentItemSchema>;
export type StarterItem = z.infer<typeof starterItemSchema>;
