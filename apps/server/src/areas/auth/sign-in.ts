import { randomInt } from 'node:crypto';

import {
  newAccountSchema,
  parseOrRefuse,
  Refusal,
  SIGN_IN_LIMITS,
  type RouteRequest,
  type Session,
} from '@therapist-finder/contract';
import { and, eq, gt, lt } from 'drizzle-orm';

import { fromNow, NOW } from '../../platform/database/columns';
import type { Queryable } from '../../platform/database/database';
import { isRefusedAddress } from '../../platform/mail';
import { createAccount, findAccount, readProfile } from '../profiles/queries';
import { inheritBlocksAndReports } from '../safety/rejoining';
import type { Cipher } from '../../platform/cipher';
import type { Services } from '../../platform/services';
import { scaled, storedLimit } from '../../platform/limits/limits';
import { signInCodes } from './schema';
import { startSession, suspended } from './sessions';

type Attempt = RouteRequest<'signIn'>['body'];

const { codeDigits, codeLifetimeMs, guessesPerCode } = SIGN_IN_LIMITS;

function limitsFor({ cipher, settings }: Services, email: string, network: string) {
  const { unusedCodes, wrongGuesses, unusedCodesPerNetwork } = SIGN_IN_LIMITS;
  return {
    codes: storedLimit(
      'codes were asked for',
      cipher.keyedHash('codes', email),
      scaled(unusedCodes, settings),
    ),
    networkCodes: storedLimit(
      'codes were asked for from this network',
      cipher.keyedHash('network codes', network),
      scaled(unusedCodesPerNetwork, settings),
    ),
    guesses: storedLimit('wrong codes', cipher.keyedHash('guesses', email), wrongGuesses),
  };
}

/** Does the same whether or not the address has an account. */
export async function sendCode(services: Services, email: string, network: string): Promise<void> {
  const { db, cipher, sendMail, log } = services;
  const limits = limitsFor(services, email, network);
  await db.transaction(async (tx) => {
    await limits.guesses.check(tx);
    await limits.codes.spend(tx);
    await limits.networkCodes.spend(tx);
  });

  const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
  const fresh = {
    code_hash: cipher.keyedHash('code', email, code),
    wrong_guesses: 0,
    expires_at: fromNow(codeLifetimeMs),
  };
  await db.owner
    .insert(signInCodes)
    .values({ address_hash: cipher.keyedHash('address', email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.address_hash, set: fresh });

  try {
    await sendMail({
      to: email,
      subject: 'Your sign-in code',
      text:
        `Your code is ${code}\n\nIt works once, for ${codeLifetimeMs / 60_000} minutes. ` +
        'If you did not ask for it, you can ignore this email.',
    });
  } catch (error) {
    log.failure('sending a sign-in code', error);
    if (isRefusedAddress(error)) {
      throw Refusal.ofFields({ email: 'Mail to this address was refused. Check its spelling.' });
    }
    // Retrying through an outage must not lock the person out afterwards.
    await limits.codes.refund(db.owner);
    await limits.networkCodes.refund(db.owner);
    throw new Refusal('unavailable', 'The email could not be sent. Try again in a moment.');
  }
}

async function enterAccount(tx: Queryable, cipher: Cipher, attempt: Attempt): Promise<Session> {
  const existing = await findAccount(tx, attempt.email);
  if (existing?.suspended_at) throw suspended();
  const id =
    existing?.id ??
    (await createAccount(tx, attempt.email, parseOrRefuse(newAccountSchema, attempt)));
  if (!existing) await inheritBlocksAndReports(tx, cipher, { id, email: attempt.email });
  return { token: await startSession(tx, id), profile: await readProfile(tx, id) };
}

export async function signIn(services: Services, attempt: Attempt, network: string) {
  const { db, cipher } = services;
  const { email, code } = attempt;
  const limits = limitsFor(services, email, network);
  const isThisAddress = eq(signInCodes.address_hash, cipher.keyedHash('address', email));

  // A refusal that is thrown undoes everything, which keeps the code usable for a new user who has
  // yet to give a name. A wrong guess is returned instead, so that it is counted.
  const outcome = await db.transaction(async (tx): Promise<Session | string> => {
    await limits.guesses.check(tx);
    const [live] = await tx
      .select()
      .from(signInCodes)
      .where(
        and(
          isThisAddress,
          gt(signInCodes.expires_at, NOW),
          lt(signInCodes.wrong_guesses, guessesPerCode),
        ),
      )
      .for('update');
    if (!live) return 'This code no longer works. Ask for a new one.';

    if (live.code_hash !== cipher.keyedHash('code', email, code)) {
      const wrong_guesses = live.wrong_guesses + 1;
      await tx.update(signInCodes).set({ wrong_guesses }).where(isThisAddress);
      await limits.guesses.count(tx);
      return wrong_guesses < guessesPerCode
        ? 'That code is not right. Check the newest email.'
        : 'That code is not right, and it was the last try. Ask for a new one.';
    }
    await tx.delete(signInCodes).where(isThisAddress);
    await limits.codes.refund(tx);
    await limits.networkCodes.refund(tx);
    return enterAccount(tx, cipher, attempt);
  });
  if (typeof outcome === 'string') throw Refusal.ofFields({ code: outcome });
  return outcome;
}
