import type { Role } from '@therapist-finder/contract';
import { and, eq } from 'drizzle-orm';

import { connections } from '../connections/schema';
import { operatorMail, type Mail } from '../../platform/mail';
import { findProfile } from '../profiles/queries';
import { profiles } from '../profiles/schema';
import { hasBlocked } from '../safety/queries';
import type { Services } from '../../platform/services';
import { findMemberWithUnseen, IS_OVERDUE_REQUEST } from './queries';

/** Writes an email from the rows as they are now, or nothing if it is no longer called for. */
type Compose = (services: Services, subjectId: string) => Promise<Mail | undefined>;

type Person = typeof profiles.$inferSelect;

function toOperator({ settings }: Services, subject: string, command: string): Mail | undefined {
  const text = `${subject}. To see it, run the operator command "${command}".`;
  return operatorMail(settings, subject, text);
}

const applicationEmail: Compose = async (services, therapistId) =>
  (await findProfile(services.db.owner, therapistId)) &&
  toOperator(services, 'A therapist’s application is ready for review', 'pending');

export function exportNoticeTo(to: string): Mail {
  const text =
    'Your account is suspended, and the operator has made a copy of your data to send to you. ' +
    'It includes your messages, moods and journal. If you did not ask for it, ask the operator why.';
  return { to, subject: 'A copy of your data was made', text };
}

const exportEmail: Compose = async ({ db }, userId) => {
  const person = await findProfile(db.owner, userId);
  return person && exportNoticeTo(person.email);
};

const decisionEmail: Compose = async ({ db }, therapistId) => {
  const found = await findProfile(db.owner, therapistId);
  if (!found?.therapist || found.therapist.verification === 'pending') return undefined;
  const { verification, listed, rejection_reason } = found.therapist;
  if (verification === 'verified') {
    const listing = listed
      ? 'Clients can now find you and ask to connect.'
      : 'Add a specialty to your profile, and clients will be able to find you.';
    const subject = 'Your profile is verified';
    return { to: found.email, subject, text: `${subject}. ${listing}` };
  }
  const paragraphs = [
    'We could not verify your profile, so it is not listed.',
    rejection_reason && `Reason: ${rejection_reason}`,
    'You can correct it in the app and ask for another review.',
  ];
  return {
    to: found.email,
    subject: 'Your profile needs another look',
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
};

/** Names nobody and quotes nothing, since others may see the inbox. */
function neutralEmail({ settings }: Services, person: Person, subject: string): Mail | undefined {
  if (!person.email_alerts || person.suspended_at) return undefined;
  const where = settings.publicUrl ? `: ${settings.publicUrl}` : '.';
  const text = `Open the app to see what it is${where}\n\nYou can turn these emails off in Settings.`;
  return { to: person.email, subject, text };
}

function unseenEmail(role: Role): Compose {
  return async (services, connectionId) => {
    const { owner } = services.db;
    const { person, connection } = (await findMemberWithUnseen(owner, role, connectionId)) ?? {};
    if (!connection || !person) return undefined;
    const { client_id, therapist_id } = connection;
    if (await hasBlocked(owner, client_id, therapist_id)) return undefined;
    if (await hasBlocked(owner, therapist_id, client_id)) return undefined;
    return neutralEmail(services, person, 'Something new is waiting for you');
  };
}

const reminderEmail: Compose = async (services, therapistId) => {
  const [stillAsked] = await services.db.owner
    .select({ person: profiles })
    .from(connections)
    .innerJoin(profiles, eq(profiles.id, connections.therapist_id))
    .where(and(eq(profiles.id, therapistId), IS_OVERDUE_REQUEST))
    .limit(1);
  const subject = 'A reminder: something still needs your answer';
  return stillAsked && neutralEmail(services, stillAsked.person, subject);
};

/** By the kind of job. Its subject is a person, a report or a connection. */
export const EMAILS: Record<string, Compose> = {
  mail_application: applicationEmail,
  mail_decision: decisionEmail,
  mail_export: exportEmail,
  mail_reminder: reminderEmail,
  mail_report: async (services) => toOperator(services, 'A report is waiting', 'reports'),
  mail_unseen_client: unseenEmail('client'),
  mail_unseen_therapist: unseenEmail('therapist'),
};
