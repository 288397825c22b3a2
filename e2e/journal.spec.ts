import type { Page } from '@playwright/test';

import { createLog } from '../apps/server/src/platform/log';
import { readSettings } from '../apps/server/src/platform/settings';
import { openStore } from '../apps/server/src/platform/store/store';
import { expect, expectAccessible, test, type Person } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const bodyField = (page: Page) => page.getByRole('textbox', { name: 'Entry' });
const onServer = async ({ api }: Person) => (await api.listJournalChanges({ query: {} })).items;

test('Acceptance check 9: an offline entry outlives a restart, syncs, and is closed to the therapist', async ({
  open,
  people,
  server,
}) => {
  const { client, therapist } = await people.pair();
  const { page, goOffline, goOnline } = await open(client, { path: '/app/journal' });
  await expect(button(page, 'Write your first entry')).toBeVisible();
  await expectAccessible(page);

  await goOffline();
  await button(page, 'New entry').click();
  await page.getByLabel('Title').fill('On the train');
  await bodyField(page).fill('No signal out here.');
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(bodyField(page)).toHaveValue('No signal out here.');
  await button(page, 'Back').click();
  await expect(button(page, /On the train/)).toBeVisible();
  await expectAccessible(page);
  expect(await onServer(client)).toEqual([]);

  await goOnline();
  await expect.poll(() => onServer(client)).toMatchObject([{ body: 'No signal out here.' }]);
  expect(await onServer(therapist)).toEqual([]);
  expect((await therapist.api.exportMe()).journal).toEqual([]);

  await server.stop();
  const { db } = await openStore(
    readSettings({ DATA_DIR: server.dataDir }),
    'command',
    createLog(),
  );
  const rowsFor = ({ id }: Person) =>
    db.asUser(id, async (tx) => (await tx.$client.query('select * from journal_entries')).rows);
  const [own, therapists] = [await rowsFor(client), await rowsFor(therapist)];
  await db.close();
  expect([own.length, therapists.length]).toEqual([1, 0]);
  expect(JSON.stringify(own)).not.toMatch(/train|signal/);
});

test('every letter typed during a save is kept and synced, when the user leaves at once', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const { page, context } = await open(client, { path: '/app/journal/new' });
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await context.route('**/journal', async (route) => {
    const response = await route.fetch();
    if (route.request().method() === 'PUT') await answered;
    await route.fulfill({ response });
  });

  await bodyField(page).pressSequentially('Today I');
  await expect.poll(() => onServer(client)).toHaveLength(1);
  await bodyField(page).pressSequentially(' kept on typing.');
  await button(page, 'Back').click();
  answer();
  await expect.poll(() => onServer(client)).toMatchObject([{ body: 'Today I kept on typing.' }]);
});

test('of two offline edits the newest stands, and the other is kept and marked', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const phone = await open(client, { path: '/app/journal/new' });
  await bodyField(phone.page).fill('First');
  await expect(phone.page.getByText('Saved and synced')).toBeVisible();
  const laptop = await open(client, { path: '/app/journal' });
  await button(laptop.page, /First/).click();

  for (const [name, { page, goOffline }] of Object.entries({ phone, laptop })) {
    await goOffline();
    await bodyField(page).fill(`From the ${name}`);
    await expect(page.getByText('Saved on this device')).toBeVisible();
  }
  await laptop.goOnline();
  await expect(laptop.page.getByText('Saved and synced')).toBeVisible();
  await phone.goOnline();
  await expect(bodyField(phone.page)).toHaveValue('From the laptop');

  await bodyField(phone.page).fill('x'.repeat(20_001));
  await expect(phone.page.getByRole('alert')).toContainText('Use 20,000 characters or fewer.');
  await button(phone.page, 'Delete entry').click();
  await phone.page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(button(phone.page, /Recovered.*From the phone/)).toBeVisible();
  await expect
    .poll(() => onServer(client))
    .toMatchObject([{ body: 'From the phone', recovered: true }, { deleted: true }]);
});
