import * as z from 'zod';

import { epochSchema, idSchema, timestampSchema } from './common';
import { TEXT_LIMITS } from './limits';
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
  licence_region: z.string(),
  specialties: z.array(z.string()),
  languages: z.array(z.string()),
  format: z.array(z.enum(SESSION_FORMATS)),
  approach: z.string(),
  photo_url: z.string().nullable().describe('A path on this server'),
  accepting: z.boolean(),
  verification: z.enum(VERIFICATIONS),
  reply_time: z.enum(REPLY_TIMES).nullable(),
  away_note: z.string(),
});

export const therapistEditsSchema = z.strictObject({
  title: lineOfText(TEXT_LIMITS.profileField),
  bio: trimmedText(TEXT_LIMITS.profileEssay),
  credentials: lineOfText(TEXT_LIMITS.profileField),
  licence_region: lineOfText(TEXT_LIMITS.profileField),
  specialties: choicesOf(SPECIALTIES),
  languages: choicesOf(LANGUAGES),
  format: choicesOf(SESSION_FORMATS),
  approach: trimmedText(TEXT_LIMITS.profileEssay),
  accepting: z.boolean(),
  reply_time: choiceOf(REPLY_TIMES).nullable(),
  away_note: lineOfText(TEXT_LIMITS.profileField),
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
  therapist: therapistDetailsSchema.extend({ rejection_reason: z.string().nullable() }).nullable(),
});

export const profileEditsSchema = z
  .strictObject({
    display_name: displayNameSchema,
    reminder_time: reminderTimeSchema.nullable(),
    email_alerts: z.boolean(),
    therapist: therapistEditsSchema.partial(),
  })
  .partial();

export type TherapistDetails = z.infer<typeof therapistDetailsSchema>;
export type TherapistEdits = z.infer<typeof therapistEditsSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileEdits = z.infer<typeof profileEditsSchema>;

/** What the operator checks, along with the name. */
const REVIEWED_FIELDS = ['title', 'credentials', 'licence_region'] as const;
export type ReviewedField = (typeof REVIEWED_FIELDS)[number];

/** An application is complete, and the operator hears of it, once nothing is missing. */
export function missingForReview(
  therapist: Pick<TherapistDetails, ReviewedField>,
): ReviewedField[] {
  return REVIEWED_FIELDS.filter((field) => !therapist[field]);
}

export function isListed(therapist: Pick<TherapistDetails, 'verification' | 'specialties'>) {
  return therapist.verification === 'verified' && therapist.specialties.length > 0;
}

/** Verified means these credentials, so changing one sends the therapist back to pending. */
export function changesCredentials(
  { display_name, therapist }: Pick<Profile, 'display_name' | 'therapist'>,
  edits: ProfileEdits,
): boolean {
  if (!therapist) return false;
  const differs = (edited: string | undefined, current: string) => (edited ?? current) !== current;
  return (
    differs(edits.display_name, display_name) ||
    REVIEWED_FIELDS.some((field) => differs(edits.therapist?.[field], therapist[field]))
  );
}
