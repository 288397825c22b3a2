import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import {
  applicationEmail,
  decisionEmail,
  exportEmail,
  reminderEmail,
  reportEmail,
  unseenEmail,
  type Compose,
} from './emails';
import { queueReminders, queueUnseenEmails } from './queries';

const UNSEEN_SWEEP_MS = 5000;

/** By the kind of job. Its subject is a person, a report or a connection. */
const EMAILS: Record<string, Compose> = {
  mail_application: applicationEmail,
  mail_decision: decisionEmail,
  mail_export: exportEmail,
  mail_reminder: reminderEmail,
  mail_report: reportEmail,
  mail_unseen_client: unseenEmail('client'),
  mail_unseen_therapist: unseenEmail('therapist'),
};

export function alertJobs(_api: Api, services: Services): void {
  const { db, background, sendMail } = services;
  background.every('unseen', UNSEEN_SWEEP_MS, async () => {
    await db.transaction(queueUnseenEmails);
    await db.transaction(queueReminders);
  });
  for (const [kind, compose] of Object.entries(EMAILS)) {
    background.handle('emails', kind, async (subjectId) => {
      const mail = await compose(services, subjectId);
      if (mail) await sendMail(mail);
    });
  }
}
