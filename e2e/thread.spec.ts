import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, screenshot, test } from './support';
import { bubble, composer, messageList } from './support/chat';

const CHAT = { path: '/app/chat' };
const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => `Note ${index + 1}`);

test.use({ settings: { RATE_LIMIT_SCALE: '100' } });

async function chooseInMenu(page: Page, name: string) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name }).click();
}

test('a therapist previews and shares a guide, and the client opens it in the app', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  const guide = (await client.api.listContent()).items.find(({ kind }) => kind === 'breathing');
  const { page: desk } = await open(therapist, { path: `/app/conversations/${connection.id}` });
  const { page: phone } = await open(client, CHAT);
  await people.say(client, connection, 'I can’t settle tonight.');

  await desk.getByRole('button', { name: 'Share something to try' }).click();
  await expectAccessible(desk);
  await screenshot(desk, 'share-choose');
  await desk.getByRole('button', { name: guide.title }).click();
  await desk.getByRole('textbox', { name: 'Note' }).fill('Try this before bed');
  await desk.getByRole('button', { name: 'Try it' }).click();
  await expect(desk).toHaveURL(/breathing/);
  await desk.getByRole('button', { name: 'Back' }).click();
  await expectAccessible(desk);
  await screenshot(desk, 'share-send');
  await desk.getByRole('button', { name: 'Send' }).click();
  await expect(bubble(desk, 'Try this before bed')).toContainText(guide.title);
  await expect(composer(desk)).toHaveValue('');

  await expect(bubble(phone, 'Try this before bed')).toContainText(guide.title);
  await expectAccessible(phone);
  await screenshot(phone, 'share-card');
  await bubble(phone, 'Try this before bed').getByRole('button', { name: guide.title }).click();
  await expect(phone).toHaveURL(`/app/breathing/${guide.id}`);
  await phone.goto(`/app/try/${guide.id}`);
  await expect(phone.getByText(guide.description)).toBeVisible();
});

test('a number is a link, a long press copies, and the app’s own address opens in place', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  const { page, context } = await open(client, CHAT);
  const journal = new URL('/app/journal', page.url()).href;
  await people.say(therapist, connection, 'Keep this', 'I’m on +1 202 555 0143', journal);
  await expect(page.getByRole('link', { name: '0143' })).toHaveAttribute(
    'href',
    'tel:+12025550143',
  );

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await bubble(page, 'Keep this').getByText('Keep this').hover();
  await page.mouse.down();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Keep this');
  await page.mouse.up();

  await page.getByRole('link', { name: journal }).click();
  await expect(page).toHaveURL(journal);
  expect(context.pages()).toHaveLength(1);
});

test('a search finds old advice and shows it in context, and the conversation can be saved', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  const notes = numbered(300);
  notes[99] = 'A short walk to the café helps some people after a bad night.';
  await people.say(client, connection, ...notes);
  const { page } = await open(client, CHAT);
  await expect(bubble(page, 'Note 300')).toBeInViewport();

  await chooseInMenu(page, 'Search this conversation');
  await page.getByRole('searchbox').fill('CAFE night');
  await expect(page.getByText('1 message found')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'search');
  await page.getByTestId('search-result').click();
  const found = page.getByRole('article', { name: 'You, search result' });
  await expect(found).toContainText('café');
  await expect(found).toBeInViewport({ ratio: 1 });
  for (const text of ['Note 99', 'Note 101']) await expect(bubble(page, text)).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'search-found');

  await people.say(therapist, connection, 'Meanwhile');
  await page.getByRole('button', { name: '1 new, jump to latest' }).click();
  await expect(bubble(page, 'Meanwhile')).toBeInViewport();

  await chooseInMenu(page, 'Save this conversation');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save as a text file' }).click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text.match(/(?<=^ {4}).+/gm)).toEqual([...notes, 'Meanwhile']);
});

test('with 400 unread, a thread opens at the first, and scrolls on without skipping', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  const readSeq = async () =>
    (await client.api.getConnection({ params: connection })).client_read_seq;
  await therapist.api.updateMe({ body: { therapist: { away_note: 'Back on Monday' } } });
  await people.say(therapist, connection, ...numbered(400));
  const { page, goOffline, goOnline } = await open(client, CHAT);
  await expect(bubble(page, 'Note 1')).toBeInViewport();
  await expect.poll(readSeq).toBeGreaterThan(0);
  expect(await readSeq()).toBeLessThan(20);
  await screenshot(page, 'unread');

  // Each turn of the wheel moves about nine rows, also when the next page joins the list.
  await messageList(page).hover();
  for (let before = await readSeq(); before < 120; before = await readSeq()) {
    await page.mouse.wheel(0, 400);
    await expect.poll(readSeq).toBeGreaterThan(before);
    expect(await readSeq()).toBeLessThan(before + 25);
  }

  await goOffline();
  await expect(page.getByText('Offline.')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Back on Monday')).toBeHidden();
  await page.getByRole('button', { name: /new, jump to latest/ }).click();
  await expect(bubble(page, 'Note 400')).toBeInViewport();
  await goOnline();
  await expect.poll(readSeq).toBe(400);
});
