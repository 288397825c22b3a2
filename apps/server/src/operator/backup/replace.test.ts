import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createTestData } from '../../../test/databases';
import { startTestServer } from '../../../test/test-server';
import { readSettings } from '../../platform/settings';
import { runOperator } from '../run';

vi.setConfig({ testTimeout: 180_000 });

const DATA_KEY = randomBytes(32).toString('base64');
const server = await startTestServer({ DATA_KEY, CONTACT_EMAIL: 'operator@example.org' });
afterAll(server.close);
await server.services.background.stop('backups');
const { dataDir, backupDir } = server.settings;

const again = (person) => server.signUp(person.role, person);
const refusalOf = async (attempt) => (await attempt).body.error.code;

async function say(person, id: string, ...texts: string[]) {
  const device = await person.connect();
  for (const text of texts) await device.send(id, text);
  device.socket.close();
}

const left = await server.activePair();
const suspended = await server.activePair();
const blocked = await server.pendingPair();
const ended = await server.activePair();
const going = await server.activePair();
const rejoined = await server.activePair();
const [rejected, resubmitted] = [await server.listedTherapist(), await server.listedTherapist()];
await say(going.client, going.id, 'Before');
await going.client.call('reportPeer', { ...going, body: { reason: 'An earlier report' } });
const code = await server.requestCode(left.therapist.email);
await server.settle();
const file = join(dataDir, 'earlier.backup');
await server.operator('backup', file);

const laterDevice = await again(left.client);
await left.client.call('deleteMe');
await left.therapist.call('signOut');
await server.operator('suspend', suspended.therapist.email);
await blocked.therapist.call('blockPeer', blocked);
await ended.therapist.call('changeConnection', {
  ...ended,
  body: { status: 'ended', note: 'A closing note' },
});
await server.operator('resolve', (await server.query('select id from reports'))[0].id);
await ended.client.call('reportPeer', { ...ended, body: { reason: 'A later report' } });
await server.operator('reject', rejected.email, 'The licence has lapsed');
await server.operator('reject', resubmitted.email, 'The licence is forged');
await resubmitted.call('resubmit');
await rejoined.therapist.call('blockPeer', rejoined);
await rejoined.client.call('deleteMe');
const rejoiner = await again(rejoined.client);
const newcomers = await server.activePair();
await newcomers.therapist.call('reportPeer', { ...newcomers, body: { reason: 'A newcomer' } });
await server.operator('suspend', newcomers.client.email);
const lostPhone = await again(going.client);
await going.client.call('revokeOtherSessions');
await say(going.client, going.id, 'After', 'And after');
const laterFile = join(dataDir, 'media/later.m4a');
await cp(file, laterFile);
await server.settle();

let printed: string;
await server.restart(async () => {
  printed = await server.operator('restore', file, '--replace');
  server.mail.length = 0;
});
await server.services.background.stop('backups');
await server.settle();
const mailAfter = [...server.mail];

describe('after a restore with --replace', () => {
  test('the command has said what it kept and what it lost', () => {
    expect(printed).toContain(
      'Kept from since then: 5 ended or declined connections, 2 account deletions, 3 new accounts, ' +
        '2 suspensions, 2 delistings, 2 blocks, 2 reports.',
    );
    expect(printed).toContain('Lost from the server: 1 connection and 2 messages.');
  });

  test('nobody is emailed a second time', () => expect(mailAfter).toEqual([]));

  test('no token or code comes back to life, and devices still learn to erase themselves', async () => {
    expect(await refusalOf(left.client.attempt('getMe'))).toBe('account_deleted');
    expect(await refusalOf(laterDevice.attempt('getMe'))).toBe('account_deleted');
    expect(await refusalOf(left.therapist.attempt('getMe'))).toBe('unauthorized');
    expect((await lostPhone.attempt('getMe')).body.error.erase).toBe(true);
    const body = { email: left.therapist.email, code };
    expect(await refusalOf(server.stranger.attempt('signIn', { body }))).toBe('invalid');
  });

  test('an ended connection stays ended, with its note, and only an untouched one is open', async () => {
    expect(await (await again(ended.client)).call('getConnection', ended)).toMatchObject({
      status: 'ended',
      ended_by: 'therapist',
      note: 'A closing note',
      note_unseen: true,
    });
    expect(
      await server.query(
        `select id, last_seq from connections where status in ('pending', 'active')`,
      ),
    ).toEqual([{ id: going.id, last_seq: 1 }]);
  });

  test('a block stands, looks like any decline, and binds someone who joined again', async () => {
    expect(await (await again(blocked.client)).call('getConnection', blocked)).toMatchObject({
      status: 'declined',
      blocked: false,
    });
    for (const { client, therapist } of [blocked, rejoined]) {
      const body = { therapist_id: therapist.id };
      const request = (await again(client)).attempt('requestConnection', { body });
      expect(await refusalOf(request)).toBe('not_accepting');
    }
  });

  test('later reports are there, and a resolved one stays resolved', async () => {
    const listing = await server.operator('reports');
    expect(listing).toContain('A later report');
    expect(listing).toContain(`about   ${newcomers.client.email}`);
    expect(listing).not.toContain('An earlier report');
  });

  test('a rejected therapist stays out of Find, even one who has resubmitted', async () => {
    const { items } = await (await again(going.client)).call('listTherapists');
    const listed = items.map(({ id }) => id);
    expect(listed).toContain(going.therapist.id);
    for (const { id } of [rejected, resubmitted, newcomers.therapist])
      expect(listed).not.toContain(id);
    expect((await (await again(rejected)).call('getMe')).therapist).toMatchObject({
      verification: 'rejected',
      rejection_reason: 'The licence has lapsed',
    });
    expect(await server.operator('pending')).toContain('The licence is forged');
  });

  test('a new account keeps its id, and a suspension holds whenever the person joined', async () => {
    expect((await again(rejoiner)).id).toBe(rejoiner.id);
    await expect(again(suspended.therapist)).rejects.toThrow('suspended');
    await expect(again(newcomers.client)).rejects.toThrow('suspended');
  });

  test('the replaced data is a backup that brings the lost messages and files back', async () => {
    expect(existsSync(laterFile)).toBe(false);
    const [saved, ...others] = await readdir(backupDir);
    expect(others).toEqual([]);
    expect(printed).toContain(`Saved the present data as ${join(backupDir, saved)}`);

    await server.restart(() => server.operator('restore', join(backupDir, saved), '--replace'));
    const query = { connection_id: going.id };
    const { items } = await (await again(going.client)).call('listMessages', { query });
    expect(items.map(({ body }) => body)).toEqual(['Before', 'After', 'And after']);
    expect(existsSync(laterFile)).toBe(true);
  });
});

test('nothing is replaced that could not be saved first', async () => {
  const data = await createTestData();
  onTestFinished(data.remove);
  const restore = (env) =>
    runOperator(
      readSettings({ ...data.env, DATA_KEY, ...env }),
      ['restore', file, '--replace'],
      () => {},
    );

  const other = await startTestServer({ DATA_KEY: 'x'.repeat(32) }, data);
  const person = await other.signUp('client');
  await other.restart(() => expect(restore({})).rejects.toThrow('under another key'));
  // With no accounts there is nothing to lose.
  await person.call('deleteMe');
  await other.close();
  await restore({});

  const BACKUP_DIR = join(data.env.DATA_DIR, 'a file');
  await writeFile(BACKUP_DIR, '');
  await expect(restore({ BACKUP_DIR })).rejects.toThrow(
    'Nothing was restored: the present data could not first be saved',
  );
});
