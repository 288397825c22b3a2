import { codeLifetimeMs, Refusal, SIGN_IN_LIMITS } from '@therapist-finder/contract';

import { createDuplicateFilter } from '../../platform/duplicate-filter';
import { scaled, tooMany } from '../../platform/limits/limits';
import { isRefusedAddress } from '../../platform/mail';
import type { Services } from '../../platform/services';
import { findAccount } from '../profiles/queries';
import { isUsable, planNextCode } from './code-rules';
import { addCode, DATABASE_NOW, lockCodes, removeCode, type NewCode } from './codes';
import { createNetworkLimits } from './network-limits';

function textFor({ code, isLong }: NewCode): string {
  const whyLong = `It is long because many codes were asked for or tried, perhaps by someone else. Paste it, or type it as ${code.match(/\d{3}/g)!.join(' ')}.`;
  return [
    `Your code is ${code}`,
    ...(isLong ? [whyLong] : []),
    `It works once, for ${codeLifetimeMs(isLong) / 60_000} minutes. If you did not ask for it, you can ignore this email.`,
  ].join('\n\n');
}

/** A code that could not be mailed is removed, so retrying through an outage uses up no limit. */
async function mailCode({ db, sendMail }: Services, to: string, code: NewCode): Promise<void> {
  try {
    await sendMail({ to, subject: 'Your sign-in code', text: textFor(code) });
  } catch (error) {
    await removeCode(db.owner, code);
    throw error;
  }
}

/** Lets an account in from a network whose codes have run out. It holds one such code at a time. */
async function sendSpareCode(services: Services, email: string): Promise<void> {
  const { db, cipher } = services;
  const code = await db.transaction(async (tx) => {
    const codes = await lockCodes(tx, cipher, email);
    const hasSpare = codes.some((it) => it.kind === 'spare' && isUsable(it, DATABASE_NOW));
    if (hasSpare || !(await findAccount(tx, email))) return undefined;
    return addCode(tx, cipher, email, 'spare');
  });
  if (code) await mailCode(services, email, code);
}

function pointToLongCode({ detail }: Refusal, advice: string): Refusal {
  const message = detail.message.replace('Try again', `${advice} Or try again`);
  return Refusal.from({ ...detail, message, long_code: true });
}

/** Answers the same whether or not the address has an account. */
export function createCodeSender(services: Services) {
  const { db, cipher, settings, log } = services;
  const isFirstRefusal = createDuplicateFilter();

  return async function sendCode(email: string, network: string) {
    const limits = createNetworkLimits(services, network);
    const code = await db.transaction(async (tx) => {
      const codes = await lockCodes(tx, cipher, email);
      const plan = planNextCode(codes, scaled(SIGN_IN_LIMITS.unusedCodes, settings), DATABASE_NOW);
      if (!plan.kind) {
        const refusal = tooMany('codes were asked for', plan.waitMs);
        throw pointToLongCode(refusal, 'Use the long code that we have already emailed you.');
      }
      let refusal = await limits.spendCode(tx);
      if (refusal && !isFirstRefusal(cipher.keyedHash('refused', network, email))) {
        refusal = await limits.spendRetry(tx);
      }
      return refusal ?? addCode(tx, cipher, email, plan.kind);
    });

    if (code instanceof Refusal) {
      // Not awaited, or the reply's timing would show whether the account exists.
      sendSpareCode(services, email).catch((error) => log.failure('sending a spare code', error));
      throw pointToLongCode(code, 'If you have an account, use the long code that we emailed you.');
    }

    try {
      await mailCode(services, email, code);
    } catch (error) {
      log.failure('sending a sign-in code', error);
      if (isRefusedAddress(error)) {
        throw Refusal.ofFields({ email: 'Mail to this address was refused. Check its spelling.' });
      }
      await limits.refundCode(db.owner);
      throw new Refusal('unavailable', 'The email could not be sent. Try again in a moment.');
    }
    return { sent: true as const, ...(code.isLong && { long_code: true as const }) };
  };
}
