import { randomInt } from 'node:crypto';

import { codeLifetimeMs, SIGN_IN_LIMITS } from '@therapist-finder/contract';
import { eq, inArray, lt, sql } from 'drizzle-orm';

import type { Cipher } from '../../platform/cipher';
import { fromNow, msUntil } from '../../platform/database/columns';
import { lockNames, type Queryable } from '../../platform/database/database';
import { isUsable, type MailedCode } from './code-rules';
import { signInCodes } from './schema';

const { codeDigits, longCodeDigits, guessesPerCode, wrongGuesses } = SIGN_IN_LIMITS;

/** Times are read as distances from the database's clock, which every process shares. */
export const DATABASE_NOW = 0;

/** An address's codes. Others wait for this address until the transaction ends. */
export async function lockCodes(tx: Queryable, cipher: Cipher, email: string) {
  const addressHash = cipher.keyedHash('address', email);
  await lockNames(tx, addressHash);
  return tx
    .select({
      id: signInCodes.id,
      hash: signInCodes.code_hash,
      kind: signInCodes.kind,
      wrongGuesses: signInCodes.wrong_guesses,
      used: signInCodes.used,
      sentAt: msUntil(signInCodes.sent_at),
      expiresAt: msUntil(signInCodes.expires_at),
    })
    .from(signInCodes)
    .where(eq(signInCodes.address_hash, addressHash));
}

export async function addCode(
  tx: Queryable,
  cipher: Cipher,
  email: string,
  kind: MailedCode['kind'],
) {
  const isLong = kind !== 'short';
  const code = Array.from({ length: isLong ? longCodeDigits : codeDigits }, () =>
    randomInt(10),
  ).join('');
  const [row] = await tx
    .insert(signInCodes)
    .values({
      address_hash: cipher.keyedHash('address', email),
      code_hash: cipher.keyedHash('code', email, code),
      kind,
      expires_at: fromNow(codeLifetimeMs(isLong)),
    })
    .returning({ id: signInCodes.id });
  return { id: row!.id, code, isLong };
}

export type NewCode = Awaited<ReturnType<typeof addCode>>;

export async function removeCode(tx: Queryable, { id }: NewCode): Promise<void> {
  await tx.delete(signInCodes).where(eq(signInCodes.id, id));
}

/** Uses the code up, or counts a wrong guess and gives the problem to show. */
export async function redeemCode(
  tx: Queryable,
  cipher: Cipher,
  email: string,
  code: string,
): Promise<{ kind?: MailedCode['kind']; problem?: string }> {
  const usable = (await lockCodes(tx, cipher, email)).filter((it) => isUsable(it, DATABASE_NOW));
  const hash = cipher.keyedHash('code', email, code);
  const match = usable.find((it) => it.hash === hash);
  if (match) {
    await tx.update(signInCodes).set({ used: true }).where(eq(signInCodes.id, match.id));
    return { kind: match.kind };
  }
  // The wording must not depend on long codes, since a spare one shows that an account exists.
  if (code.length > codeDigits) return { problem: 'That code is not right, or no longer works.' };

  const tried = usable.filter(({ kind }) => kind === 'short');
  if (tried.length === 0) return { problem: 'This code no longer works. Ask for a new one.' };
  const ids = tried.map(({ id }) => id);
  await tx
    .update(signInCodes)
    .set({ wrong_guesses: sql`${signInCodes.wrong_guesses} + 1` })
    .where(inArray(signInCodes.id, ids));
  const problem = tried.some((it) => it.wrongGuesses + 1 < guessesPerCode)
    ? 'That code is not right. Check the newest email.'
    : 'That code is not right, and it was the last try. Ask for a new one.';
  return { problem };
}

export async function deleteOldCodes(tx: Queryable): Promise<void> {
  await tx.delete(signInCodes).where(lt(signInCodes.expires_at, fromNow(-wrongGuesses.windowMs)));
}
