import * as z from 'zod';

import { epochSchema, idSchema, timestampSchema } from './common';
import { DAY_MS, TEXT_LIMITS } from './limits';
import { regionName, regionSchema } from './regions';
import { foldForSearch, lineOfText, trimmedText } from './text';
import {
  choiceOf,
  choicesOf,
  LANGUAGES,
  REPLY_TIMES,
  ROLES,
  SESSION_FORMATS,
  SPECIALTIES,
  VERIFICATIONS,
} from './vocabulary';

export const DELETED_USER_NAME = 'Deleted user';

// Spaces, format codes, lone accents, Hangul fillers, the blank Braille cell and other blanks.
const INVISIBLE = /[\s\p{C}\p{M}\u115f\u1160\u2800\u3164\uffa0\ufffc\u{1d159}]/gu;

const lettersOf = (name: string) =>
  foldForSearch(name.replace(INVISIBLE, '')).replace(/[^\p{L}\p{N}]/gu, '');

export const displayNameSchema = lineOfText(TEXT_LIMITS.displayName)
  .refine((name) => name.replace(INVISIBLE, '') !== '', 'Enter a name.')
  .refine(
    (name) => lettersOf(name) !== lettersOf(DELETED_USER_NAME),
    'That name marks a deleted account. Choose another.',
  );

/** What anyone who can see a therapist sees. Unfilled text is the empty string. */
export const therapistDetailsSchema = z.object({
  title: z.string(),
  bio: z.string(),
  credentials: z.string(),
  licence_region: z.string().describe('In their own words'),
  licensed_in: z.array(z.string()).describe('ISO 3166 codes, such as IE or US-TX'),
  town: z.string().describe('Where they see people in person'),
  fees: z.string(),
  specialties: z.array(z.string()),
  languages: z.array(z.string()),
  format: z.array(z.enum(SESSION_FORMATS)),
  approach: z.string(),
  photo_url: z.string().nullable().describe('A path on this server'),
  accepting: z.boolean(),
  verification: z.enum(VERIFICATIONS),
  listed: z.boolean().describe('Whether they are in the directory'),
  reply_time: z.enum(REPLY_TIMES).nullable(),
  away_note: z.string(),
  away_until: z.iso.date().nullable().describe('Their first day back. Null once it has passed.'),
});

export const MOST_DAYS_AWAY = 730;

const utcDayIn = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

// A day's slack at each end lets in every time zone's first and last day.
const firstDayBackSchema = z.iso
  .date('Use a date such as 2030-01-31.')
  .refine((day) => day >= utcDayIn(0), 'Choose a day that is still to come.')
  .refine((day) => day <= utcDayIn(MOST_DAYS_AWAY + 1), 'Choose a day in the next two years.');

export const therapistEditsSchema = z.strictObject({
  title: lineOfText(TEXT_LIMITS.profileField),
  bio: trimmedText(TEXT_LIMITS.profileEssay),
  credentials: lineOfText(TEXT_LIMITS.profileField),
  licence_region: lineOfText(TEXT_LIMITS.profileField),
  licensed_in: z.array(regionSchema).overwrite((codes) => [...new Set(codes)].sort()),
  town: lineOfText(TEXT_LIMITS.displayName),
  fees: lineOfText(TEXT_LIMITS.profileField),
  specialties: choicesOf(SPECIALTIES),
  languages: choicesOf(LANGUAGES),
  format: choicesOf(SESSION_FORMATS),
  approach: trimmedText(TEXT_LIMITS.profileEssay),
  accepting: z.boolean(),
  reply_time: choiceOf(REPLY_TIMES).nullable(),
  away_note: lineOfText(TEXT_LIMITS.profileField),
  away_until: firstDayBackSchema.nullable(),
});

const reminderTimeSchema = z.iso.time({
  precision: -1,
  error: 'Use a 24-hour time such as 20:30.',
});

export const profileSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES),
  display_name: z.string(),
  email: z.string(),
  created_at: timestampSchema,
  reminder_time: reminderTimeSchema.nullable(),
  email_alerts: z.boolean(),
  epoch: epochSchema,
  therapist: therapistDetailsSchema
    .extend({
      rejection_reason: z.string().nullable(),
      missing_for_review: z.array(z.string()).describe('The fields that a review is waiting for'),
    })
    .nullable(),
});

export const profileEditsSchema = z
  .strictObject({
    display_name: displayNameSchema,
    reminder_time: reminderTimeSchema.nullable(),
    email_alerts: z.boolean(),
    therapist: therapistEditsSchema.partial(),
    keep_verification: z
      .boolean()
      .describe(
        'Refuse with needs_review, instead of sending a verified therapist back to pending',
      ),
  })
  .partial();

export type TherapistDetails = z.infer<typeof therapistDetailsSchema>;
export type TherapistEdits = z.infer<typeof therapistEditsSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileEdits = z.infer<typeof profileEditsSchema>;

/** What the operator checks, and so what "verified" vouches for. */
export function credentialsOf(name: string, therapist: TherapistDetails) {
  const { title, credentials, licence_region, licensed_in } = therapist;
  const regions = licensed_in.map(regionName).sort().join(', ');
  return { name, title, credentials, licence_region, licensed_in: regions };
}

export type Credentials = ReturnType<typeof credentialsOf>;

export function changedCredentials(before: Credentials, after: Credentials) {
  return (Object.keys(after) as (keyof Credentials)[]).filter((key) => before[key] !== after[key]);
}
