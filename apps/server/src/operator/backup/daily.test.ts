import { mkdir, open, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { createBackupFolder } from './backup-folder';
import { inspectBackup } from './inspect';

/** A fake disk of this size that holds nothing but the backups. */
const disk = vi.hoisted(() => ({ bytes: Infinity, backups: '' }));
vi.mock('node:fs/promises', async (original) => {
  const fs = await original<typeof import('node:fs/promises')>();
  async function statfs(folder: string) {
    if (disk.bytes === Infinity) return fs.statfs(folder);
    let bavail = disk.bytes;
    for (const name of await fs.readdir(disk.backups)) {
      bavail -= (await fs.stat(`${disk.backups}/${name}`)).size;
    }
    return { bavail, bsize: 1 };
  }
  return { ...fs, statfs };
});

const OPERATOR = 'operator@example.org';
const HOUR_MS = 3_600_000;

const server = await startTestServer({ CONTACT_EMAIL: OPERATOR });
afterAll(server.close);
await server.activePair();
await server.settle();
const { backupDir } = server.settings;
const folder = createBackupFolder(backupDir, server.services.cipher);
disk.backups = backupDir;

const check = () => server.services.background.runNow('backups');
const agesInDays = async () =>
  (await folder.listDaily()).map(({ ageMs }) => Math.round(ageMs / (24 * HOUR_MS)));

async function madeAgo(hours: number, bytes = 1): Promise<string> {
  const path = await folder.newPath('daily', new Date(Date.now() - hours * HOUR_MS));
  await writeFile(path, '');
  await truncate(path, bytes);
  return path;
}

// A restart also forgets when the last attempt and the last email were.
beforeEach(() =>
  server.restart(async () => {
    disk.bytes = Infinity;
    server.mail.length = 0;
    await rm(backupDir, { recursive: true, force: true });
  }),
);

test('a server makes one unasked, and no other that day', async () => {
  await vi.waitFor(async () => expect(await agesInDays()).toEqual([0]), { timeout: 55_000 });
  const [{ path }] = await folder.listDaily();
  const file = await open(path);
  onTestFinished(() => file.close());
  expect((await file.stat()).mode & 0o777).toBe(0o600);
  expect((await inspectBackup(file, server.services.cipher)).contents).toContain('2 accounts');

  await server.restart();
  await check();
  expect(await readdir(backupDir)).toEqual([basename(path)]);
  expect(server.mail).toEqual([]);
}, 120_000);

test('the newest seven are kept, and no other file is touched', async () => {
  for (let days = 1; days <= 8; days++) await madeAgo(days * 24);
  await madeAgo(-365 * 24);
  const others = [await folder.newPath('replaced'), join(backupDir, 'daily-mine.backup')];
  const draft = `${await folder.newPath('daily')}.0123abcd.partial`;
  for (const path of [...others, draft]) await writeFile(path, '');

  await check();
  expect(await agesInDays()).toEqual([6, 5, 4, 3, 2, 1, 0]);
  const names = await readdir(backupDir);
  expect(names).toHaveLength(9);
  expect(names).toEqual(expect.arrayContaining(others.map((path) => basename(path))));
  expect(server.mail).toEqual([]);
});

test('a failure is emailed once, with its reason, and a restart tries again', async () => {
  await writeFile(backupDir, 'A file where the folder should be');
  await check();
  await check();
  expect(server.mail).toMatchObject([
    {
      to: OPERATOR,
      subject: 'The daily backup failed',
      text: expect.stringContaining('not a directory'),
    },
  ]);

  await server.restart(() => rm(backupDir));
  await check();
  expect(await agesInDays()).toEqual([0]);
});

test('on a small disk the oldest make way, and the operator is told', async () => {
  await mkdir(backupDir);
  for (const days of [1, 2, 3]) await madeAgo(days * 24, 500e6);
  disk.bytes = 2.2e9;
  await check();
  expect(await agesInDays()).toEqual([2, 1, 0]);
  expect(server.mail).toMatchObject([{ text: expect.stringContaining('room for only 3 backups') }]);
});

test('where none would fit, nothing is written or removed', async () => {
  for (const days of [1, 2]) await madeAgo(days * 24, 500e6);
  disk.bytes = 1.5e9;
  await check();
  expect(await readdir(backupDir)).toHaveLength(2);
  expect(await agesInDays()).toEqual([2, 1]);
  expect(server.mail).toMatchObject([{ text: expect.stringContaining('1 GB must stay free') }]);
});

test('stopping the server during one leaves no part of it, and sends no email', async () => {
  const running = check();
  await vi.waitFor(async () => expect(await readdir(backupDir)).not.toEqual([]), { interval: 1 });
  await server.restart(() => running);
  expect(await readdir(backupDir)).toEqual([]);
  expect(server.mail).toEqual([]);
});
