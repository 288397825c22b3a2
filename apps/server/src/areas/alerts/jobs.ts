import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { EMAILS } from './emails';
import { queueReminders, queueUnseenEmails } from './queries';

const UNSEEN_SWEEP_MS = 5000;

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
