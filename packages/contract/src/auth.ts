import * as z from 'zod';

import { idSchema, timestampSchema } from './common';
import { SIGN_IN_LIMITS, TEXT_LIMITS } from './limits';
import { displayNameSchema, profileSchema } from './profiles';
import { lineOfText, tooLongError } from './text';
import { choiceOf, ROLES } from './vocabulary';

const { codeDigits, longCodeDigits } = SIGN_IN_LIMITS;

const EMAIL_HINT = 'Enter an email address, such as you@example.com.';
const CODE_HINT = 'Enter all the digits of the code in the email.';

export const emailSchema = z
  .string({ error: EMAIL_HINT })
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(TEXT_LIMITS.email, { error: tooLongError(TEXT_LIMITS.email), abort: true })
  .regex(/^[^\s\p{C}@,;:<>()[\]"\\]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u, EMAIL_HINT);

/** Undoes what pasting and other keyboards add: spaces, dashes, and wide or Arabic digits. */
function tidyCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\s\p{Cf}\u2010-\u2015.-]/gu, '');
}

export const codeSchema = z
  .string({ error: CODE_HINT })
  .overwrite(tidyCode)
  .regex(new RegExp(`^(\\d{${codeDigits}}|\\d{${longCodeDigits}})$`), CODE_HINT);

/** A long code lasts until its address may be sent another. */
export const codeLifetimeMs = (isLong: boolean) =>
  isLong ? SIGN_IN_LIMITS.unusedCodes.windowMs : SIGN_IN_LIMITS.codeLifetimeMs;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeSentSchema = z.object({
  sent: z.literal(true),
  long_code: z.literal(true).optional().describe(`The code has ${longCodeDigits} digits`),
});

export const codeConfirmationSchema = z.object({ code: codeSchema });

export const newAccountSchema = z.object({
  role: choiceOf(ROLES),
  display_name: displayNameSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  ...newAccountSchema.partial().shape,
  device_label: lineOfText(TEXT_LIMITS.displayName).optional(),
});

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });

export const signedInDeviceSchema = z.object({
  id: idSchema,
  label: z.string(),
  created_at: timestampSchema,
  last_used_at: timestampSchema.describe('To within an hour'),
  current: z.boolean().describe('Whether it is the caller'),
});

export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
export type NewAccount = z.infer<typeof newAccountSchema>;
export type Session = z.infer<typeof sessionSchema>;
