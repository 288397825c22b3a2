import {
  applicationEmail,
  decisionEmail,
  reportEmail,
  unseenEmail,
  type Compose,
} from '../../areas/alerts/emails';
import { queueUnseenEmails } from '../../areas/alerts/queries';
import { announceConnection, announcePerson } from '../../areas/connections/announcements';
import { isRefusedAddress } from '../mail';
import type { Services } from '../services';
import { claimJob, finishJob, postponeJob } from './queries';
import { repeat, type Routine } from './repeat';
import type { JobKind } from './schema';
import { upkeep } from './upkeep';

type Handlers = Partial<Record<JobKind, (services: Services, subjectId: string) => Promise<void>>>;

const POLL_MS = 1000;
const UNSEEN_SWEEP_MS = 5000;
const UPKEEP_MS = 600_000;
// The wait doubles up to ten minutes, so the last attempt comes after about three days.
const LONGEST_RETRY_MS = 600_000;
const MOST_ATTEMPTS = 450;

const mailing = (compose: Compose) => async (services: Services, subjectId: string) => {
  const mail = await compose(services, subjectId);
  if (mail) await services.sendMail(mail);
};

async function runJobs(services: Services, handlers: Handlers, stopped: AbortSignal) {
  const { db, log } = services;
  while (!stopped.aborted) {
    const job = await claimJob(db.owner, Object.keys(handlers) as JobKind[]);
    if (!job) return;
    try {
      await handlers[job.kind]!(services, job.subject_id);
    } catch (error) {
      log.failure(`job ${job.kind}`, error);
      if (job.attempts < MOST_ATTEMPTS && !isRefusedAddress(error)) {
        return postponeJob(db.owner, job, Math.min(POLL_MS * 2 ** job.attempts, LONGEST_RETRY_MS));
      }
    }
    await finishJob(db.owner, job);
  }
}

/** What the server does unasked. Every process runs all of it, and each job is taken by one. */
export type Background = Record<'announcements' | 'unseen' | 'emails' | 'upkeep', Routine>;

export function createBackground(services: Services): Background {
  const { db, log } = services;
  const worker = (name: string, handlers: Handlers) =>
    repeat(name, POLL_MS, log, (stopped) => runJobs(services, handlers, stopped));
  return {
    // Apart from the emails, so that a slow mail server delays no suspension.
    announcements: worker('announcements', {
      announce_person: announcePerson,
      announce_connection: announceConnection,
    }),
    unseen: repeat('unseen news', UNSEEN_SWEEP_MS, log, () => db.transaction(queueUnseenEmails)),
    emails: worker('emails', {
      mail_application: mailing(applicationEmail),
      mail_decision: mailing(decisionEmail),
      mail_report: mailing(reportEmail),
      mail_unseen_client: mailing(unseenEmail('client')),
      mail_unseen_therapist: mailing(unseenEmail('therapist')),
    }),
    upkeep: repeat('upkeep', UPKEEP_MS, log, () => upkeep(db)),
  };
}
