import { emailSchema, lineOfText, TEXT_LIMITS } from '@therapist-finder/contract';
import { and, eq } from 'drizzle-orm';

import { sessions } from '../areas/auth/schema';
import { endConnectionsOf } from '../areas/connections/lifecycle';
import { connections } from '../areas/connections/schema';
import { NOW } from '../platform/database/columns';
import type { Queryable } from '../platform/database/database';
import { OperatorError } from '../platform/operator-error';
import { findAccount, lockProfile, readProfile, updateTherapist } from '../areas/profiles/queries';
import { profiles } from '../areas/profiles/schema';
import { parseArgument, type Command } from '../platform/commands/command';
import { counted } from '../platform/commands/terminal';

const reasonSchema = lineOfText(TEXT_LIMITS.profileEssay).min(1, 'Say why, for the therapist.');

export async function accountAt(tx: Queryable, typed: string) {
  const email = parseArgument('EMAIL', emailSchema, typed);
  const account = await findAccount(tx, email);
  if (!account) throw new OperatorError(`No account has the address ${email}.`);
  return account;
}

export async function therapistAt(tx: Queryable, typed: string) {
  const account = await accountAt(tx, typed);
  const { therapist } = await lockProfile(tx, account.id);
  if (!therapist) throw new OperatorError(`${account.email} is a client, not a therapist.`);
  return account;
}

export const rejectCommand: Command = {
  usage: 'EMAIL REASON',
  summary: 'Refuse or delist a therapist, who is told why and can resubmit',
  takes: [2, Infinity],
  async run({ db, print }, address, ...words) {
    const rejection_reason = parseArgument('REASON', reasonSchema, words.join(' '));
    const { email, chats } = await db.transaction(async (tx) => {
      const { id, email } = await therapistAt(tx, address);
      await updateTherapist(tx, id, { verification: 'rejected', rejection_reason });
      const isActive = and(eq(connections.therapist_id, id), eq(connections.status, 'active'));
      return { email, chats: await tx.$count(connections, isActive) };
    });
    print(`Rejected ${email}. Requests to them have ended.`);
    if (chats === 0) return;
    const goOn = `${counted(chats, 'chat')} ${chats === 1 ? 'goes' : 'go'} on`;
    print(`${goOn}, and each client is told in it. To end them, run: suspend ${email}`);
  },
};

export const suspendCommand: Command = {
  usage: 'EMAIL',
  summary: 'End a person’s connections and stop them signing in',
  async run({ db, print }, address) {
    const { id, email } = await accountAt(db.owner, address);
    await db.transaction(async (tx) => {
      await endConnectionsOf(tx, id);
      await tx.update(profiles).set({ suspended_at: NOW }).where(eq(profiles.id, id));
    });
    print(`Suspended ${email}.`);
  },
};

export const reinstateCommand: Command = {
  usage: 'EMAIL',
  summary: 'Lift a suspension',
  async run({ db, print }, address) {
    const { id, email, suspended_at } = await accountAt(db.owner, address);
    if (!suspended_at) throw new OperatorError(`${email} is not suspended.`);
    await db.transaction(async (tx) => {
      await tx.update(profiles).set({ suspended_at: null }).where(eq(profiles.id, id));
      // A suspended person could not sign out, so their old tokens must not come back to life.
      await tx.delete(sessions).where(eq(sessions.user_id, id));
    });
    print(`${email} can sign in again.`);
    const { therapist } = await readProfile(db.owner, id);
    if (therapist?.listed) print('They are back in Find. To delist them, use reject.');
  },
};
