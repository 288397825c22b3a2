import * as z from 'zod';

import { SIGN_IN_LIMITS, TEXT_LIMITS } from './limits';
import { displayNameSchema, profileSchema } from './profiles';
import { tooLongError } from './text';
import { choiceOf, ROLES } from './vocabulary';

const EMAIL_HINT = 'Enter an email address, such as you@example.com.';
const CODE_HINT = `Enter the ${SIGN_IN_LIMITS.codeDigits} digits from the email.`;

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
  .regex(new RegExp(`^\\d{${SIGN_IN_LIMITS.codeDigits}}$`), CODE_HINT);

export const codeRequestSchema = z.object({ email: emailSchema });

export const newAccountSchema = z.object({
  role: choiceOf(ROLES),
  display_name: displayNameSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  ...newAccountSchema.partial().shape,
});

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });

export type NewAccount = z.infer<typeof newAccountSchema>;
export type Session = z.infer<typeof sessionSchema>;
