import * as z from 'zod';

import { cursorQuerySchema, idSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { therapistDetailsSchema } from './profiles';
import { regionSchema } from './regions';
import { lineOfText } from './text';
import {
  choiceOf,
  choicesOf,
  LANGUAGES,
  SESSION_FORMATS,
  SPECIALTIES,
  type Specialty,
} from './vocabulary';

export const therapistSchema = therapistDetailsSchema.extend({
  id: idSchema,
  display_name: z.string(),
});

export const SHORTLIST_LIMIT = 50;

export const searchTextSchema = lineOfText(TEXT_LIMITS.search);

export const directoryQuerySchema = cursorQuerySchema.extend({
  // A query string gives one value bare and several as a list.
  specialty: z
    .preprocess((value: Specialty[]) => [value].flat(), choicesOf(SPECIALTIES))
    .optional(),
  language: choiceOf(LANGUAGES).optional(),
  format: choiceOf(SESSION_FORMATS).optional(),
  accepting: z.union([z.boolean(), z.stringbool()], 'Use true or false.').optional(),
  region: regionSchema.optional(),
  town: searchTextSchema.optional(),
  q: searchTextSchema.optional(),
});

export type Therapist = z.infer<typeof therapistSchema>;
export type DirectoryQuery = z.infer<typeof directoryQuerySchema>;
export type DirectoryFilters = Omit<DirectoryQuery, 'cursor'>;
