import { randomBytes } from 'node:crypto';

import type { Role, TherapistEdits } from '@therapist-finder/contract';

import { createLog } from '../src/platform/log';
import type { Mail } from '../src/platform/mail';
import { runOperator } from '../src/operator/run';
import { openStore } from '../src/platform/store/store';
import { startServer } from '../src/server';
import { readSettings, type Environment } from '../src/platform/settings';
import { apiClient } from './client';
import { createTestData, type TestData } from './databases';

export const COMPLETE_PROFILE: Partial<TherapistEdits> = {
  title: 'Counsellor',
  credentials: 'Sample licence 1',
  licence_region: 'Sample region',
  specialties: ['Anxiety'],
  languages: ['English'],
  format: ['online'],
};

export const newEmail = () => `sample-${randomBytes(6).toString('hex')}@example.org`;

/**
 * A real server in this process, with its mail and log captured. It has a database of its own,
 * unless it is given `shared`, and rate limits out of the way, unless `env` sets their scale.
 */
export async function startTestServer(env: Environment = {}, shared?: TestData) {
  const data = shared ?? (await createTestData());
  const settings = readSettings({ PORT: '0', RATE_LIMIT_SCALE: '10000', ...data.env, ...env });
  const mail: Mail[] = [];
  const logLines: string[] = [];
  const log = createLog((line) => logLines.push(line));
  const start = async (port: number) =>
    startServer(
      { ...settings, port },
      await openStore(settings, 'server', log),
      log,
      settings.smtpUrl ? undefined : async (sent) => void mail.push(sent),
    );
  let running = await start(settings.port);
  const { url } = running;
  const stranger = apiClient(() => url);

  const mailTo = (email: string) => mail.filter(({ to }) => to === email);

  const lastCode = (email: string) =>
    mailTo(email)
      .findLast(({ subject }) => subject.includes('code'))!
      .text.match(/\d{6,}/)![0];

  async function requestCode(email: string): Promise<string> {
    await stranger.call('requestCode', { body: { email } });
    return lastCode(email);
  }

  /** Signs up, or signs in again as another device would if `email` has an account. */
  async function signUp(role: Role, { name = `Sample ${role}`, email = newEmail() } = {}) {
    const body = { email, code: await requestCode(email), role, display_name: name };
    const { token, profile } = await stranger.call('signIn', { body });
    return {
      id: profile.id as string,
      token: token as string,
      email,
      role,
      ...apiClient(() => url, token),
    };
  }

  /** Runs a statement as the tables' owner. */
  async function query(statement: string, ...values: unknown[]) {
    return (await running.services.db.owner.$client.query(statement, values)).rows;
  }

  /** A verified therapist who appears in Find. */
  async function listedTherapist({
    name,
    ...edits
  }: Partial<TherapistEdits> & { name?: string } = {}) {
    const therapist = await signUp('therapist', { name });
    await therapist.call('updateMe', { body: { therapist: { ...COMPLETE_PROFILE, ...edits } } });
    await query(
      `update therapist_profiles set verification = 'verified' where user_id = $1`,
      therapist.id,
    );
    return therapist;
  }

  async function pendingPair(request_message?: string) {
    const [client, therapist] = [await signUp('client'), await listedTherapist()];
    const body = { therapist_id: therapist.id, request_message };
    const id: string = (await client.call('requestConnection', { body })).id;
    const change = (member: typeof client, status: string) =>
      member.attempt('changeConnection', { params: { id }, body: { status } });
    return { client, therapist, id, params: { id }, change };
  }

  return {
    url,
    data,
    settings,
    mail,
    mailTo,
    logLines,
    stranger,
    lastCode,
    requestCode,
    signUp,
    query,
    get services() {
      return running.services;
    },

    listedTherapist,
    pendingPair,

    /** A client and a therapist with an active connection. */
    async activePair() {
      const pair = await pendingPair();
      await pair.change(pair.therapist, 'active');
      return pair;
    },

    /** Does now whatever announcing and emailing is due. */
    async settle() {
      const { background } = running.services;
      for (const name of ['announcements', 'unseen', 'emails']) await background.runNow(name);
    },

    /** Runs an operator command and returns what it printed. A failure is thrown. */
    async operator(...args: string[]): Promise<string> {
      const lines: string[] = [];
      await runOperator(settings, args, (line) => lines.push(line));
      return lines.join('\n');
    },

    /** Stops, does `meanwhile`, and starts again on the same port and data. */
    async restart(meanwhile?: () => Promise<unknown>) {
      await running.close();
      try {
        await meanwhile?.();
      } finally {
        running = await start(Number(new URL(url).port));
      }
    },

    async close() {
      await running.close();
      if (!shared) await data.remove();
    },
  };
}
