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
  await expect(phone.page.getByText(/kept as an entry of its own/).first()).toBeVisible();
  await expect(bodyField(phone.page)).toHaveValue('From the phone');
  await button(phone.page, 'Back').click();
  await button(phone.page, /From the laptop/).click();

  await bodyField(phone.page).fill('x'.repeat(20_001));
  await expect(phone.page.getByRole('alert')).toContainText('Use 20,000 characters or fewer.');
  await button(phone.page, 'Delete entry').click();
  await phone.page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(button(phone.page, /Recovered.*From the phone/)).toBeVisible();
  await expect
    .poll(() => onServer(client))
    .toMatchObject([{ body: 'From the phone', recovered: true }, { deleted: true }]);
});

async function putEntry({ api }: Person, body: string, over?) {
  const now = new Date().toISOString();
  const { id = crypto.randomUUID(), created_at = now, updated_at: base_updated_at } = over ?? {};
  return api.putJournalEntry({ body: { id, body, created_at, updated_at: now, base_updated_at } });
}

const texts = async (person: Person) => (await onServer(person)).flatMap(({ body }) => body ?? []);

test('typing on over a slow line, while another device deletes the entry, leaves one copy', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const entry = await putEntry(client, 'Start');
  const { page, context } = await open(client, { path: '/app/journal' });
  await button(page, /Start/).click();
  await context.route('**/journal', async (route) => {
    const response = await route.fetch();
    // Each reply finds more typing than it answers.
    if (route.request().method() === 'PUT' && words.length > 0) await typeWord();
    await route.fulfill({ response });
  });
  const words = ['one', 'two', 'three', 'four'];
  const typeWord = () => page.keyboard.insertText(` ${words.shift()}`);

  await bodyField(page).press('End');
  await client.api.deleteJournalEntry({ params: { id: entry.id }, query: {} });
  await typeWord();

  await expect.poll(() => texts(client)).toEqual(['Start one two three four']);
  await expect(bodyField(page)).toHaveValue('Start one two three four');
  await expect(page.getByText(/kept as an entry of its own/).first()).toBeVisible();
});

test('opening an entry fetches its newer text', async ({ open, people }) => {
  const client = await people.client();
  const entry = await putEntry(client, 'First');
  const { page } = await open(client, { path: '/app/journal' });
  await expect(button(page, /First/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await putEntry(client, 'Second', entry);
  await button(page, /First/).click();
  await expect(bodyField(page)).toHaveValue('Second');
});

test('erasing an entry’s text deletes nothing without a question', async ({ open, people }) => {
  const client = await people.client();
  await putEntry(client, 'Dear');
  const { page } = await open(client, { path: '/app/journal' });
  async function eraseAndLeave() {
    await button(page, /Dear/).click();
    for (const text of ['De', 'D', '']) await bodyField(page).fill(text);
    await expect(page.getByText('Empty, so your earlier text is kept')).toBeVisible();
    await button(page, 'Back').click();
  }

  await eraseAndLeave();
  await expectAccessible(page);
  await button(page, 'Keep the earlier text').click();
  await expect.poll(() => texts(client)).toEqual(['Dear']);

  await eraseAndLeave();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(button(page, 'Write your first entry')).toBeVisible();
  await expect.poll(() => texts(client)).toEqual([]);
});

test('a new entry is in view in a list that was scrolled', async ({ open, people }) => {
  const client = await people.client();
  for (let index = 0; index < 20; index++) await putEntry(client, `Older ${index}`);
  const { page } = await open(client, { path: '/app/journal' });
  await button(page, /Older 19/).hover();
  await page.mouse.wheel(0, 1000);
  await expect(button(page, /Older 19/)).not.toBeInViewport();
  await button(page, 'New entry').click();
  await bodyField(page).fill('Newest');
  await button(page, 'Back').click();
  await expect(button(page, /Newest/)).toBeInViewport();
});
