import { writeFile } from 'node:fs/promises';

import { afterAll, expect, test } from 'vitest';

import { COMPLETE_PROFILE, startTestServer } from '../../test/test-server';
import { createBackupFolder } from './backup/backup-folder';

const server = await startTestServer();
afterAll(server.close);
const { background, cipher } = server.services;
await Promise.all([background.stop('backups'), background.stop('emails')]);

const lineOf = async (name: string) =>
  new RegExp(`^${name} +(.*)$`, 'm').exec(await server.operator('status'))![1];

test('it shows who is waiting for each therapist, with no text and no client’s name', async () => {
  const therapist = await server.listedTherapist({ name: 'Sample therapist' });
  async function request(ago: string, status?: string) {
    const client = await server.signUp('client', { name: 'Secret name' });
    const { id } = await client.call('requestConnection', { body: { therapist_id: therapist.id } });
    await server.query(
      `update connections set created_at = now() - $2::interval where id = $1`,
      id,
      ago,
    );
    if (status) await therapist.call('changeConnection', { params: { id }, body: { status } });
    return { client, id };
  }
  async function say(person, id: string, ago: string) {
    const { seq } = await (await person.connect()).send(id, 'Secret text');
    await server.query(
      'update messages set created_at = now() - $3::interval where connection_id = $1 and seq = $2',
      id,
      seq,
      ago,
    );
  }
  await request('9 days', 'declined');
  await request('3 days');
  await request('1 day');
  const answered = await request('20 days', 'active');
  await say(answered.client, answered.id, '10 days');
  await say(therapist, answered.id, '9 days');
  const waiting = await request('20 days', 'active');
  await say(waiting.client, waiting.id, '5 hours');
  await say(waiting.client, waiting.id, '1 minute');
  await waiting.client.call('reportPeer', { params: waiting, body: { reason: 'Secret report' } });
  const idle = await server.listedTherapist();
  const applicant = await server.signUp('therapist');
  await applicant.call('updateMe', { body: { therapist: COMPLETE_PROFILE } });
  await server.signUp('therapist');

  const status = (await server.operator('status')).replace(/ {2,}/g, ': ');
  expect(status).toMatch(
    /^version: \d+\.\d+\.\d+\ndatabase: \w+, [\d.]+ MB\ndisk: [\d.]+ GB free in /,
  );
  expect(status).toContain('applications: 1 waiting\nreports: 1 open');
  expect(status).toContain(
    `${therapist.email}, verified, Sample therapist\nclients: 2\n` +
      'oldest request: 3 days ago\noldest unanswered: 5 hours ago',
  );
  expect(status).toContain(
    `${idle.email}, verified, Sample therapist\nclients: 0\noldest request: none\noldest unanswered: none`,
  );
  for (const hidden of ['Secret', waiting.client.email, applicant.email]) {
    expect(status).not.toContain(hidden);
  }
});

test('it says when mail is failing', async () => {
  await server.query('delete from jobs');
  expect(await lineOf('mail queue')).toBe('0 waiting');
  await server.query(`insert into jobs (kind, subject_id, attempts)
    values ('mail_report', gen_random_uuid(), 0), ('mail_report', gen_random_uuid(), 4)`);
  expect(await lineOf('mail queue')).toBe('2 waiting, 1 FAILING: try test-mail');
});

test('it says when a backup is missing or overdue', async () => {
  const folder = createBackupFolder(server.settings.backupDir, cipher);
  const madeAgo = async (hours: number) =>
    writeFile(await folder.newPath('daily', new Date(Date.now() - hours * 3_600_000)), '');

  expect(await lineOf('last backup')).toMatch(/^NONE in /);
  await madeAgo(72);
  expect(await lineOf('last backup')).toMatch(/^OVERDUE: 3 days ago/);
  await madeAgo(3);
  expect(await lineOf('last backup')).toMatch(/^3 hours ago, 0 KB, 2 kept, /);
});
