import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';
import { bubble, composer, messageList, sendMessage } from './support/chat';

const CHAT = { path: '/app/chat' };
const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => `Note ${index + 1}`);

test.use({ settings: { RATE_LIMIT_SCALE: '100' } });

/** Headless Chromium never hides a page, so this says what a locked screen would. */
function setHidden(page: Page, hidden: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
}

const readSeqOf = (client, connection) => async () =>
  (await client.api.getConnection({ params: connection })).client_read_seq;

async function wheel(page: Page, distance: number) {
  await messageList(page).hover();
  await page.mouse.wheel(0, distance);
}

test('Acceptance check 5: a message arrives live, and is ticked once its thread is opened', async ({
  people,
  open,
}) => {
  const { client, therapist } = await people.pair();
  await people.connect(await people.client({ name: 'Jo Sample' }), therapist);
  const { page: desk } = await open(therapist, { path: '/app/clients' });
  const { page: phone } = await open(client, CHAT);
  await expect(desk.getByText('2 active')).toBeVisible();

  await sendMessage(phone, 'Hello');
  const card = desk.getByRole('button', { name: /^Sam Sample, 1 unread.*Hello$/ });
  await expect(card).toBeVisible({ timeout: 3000 });
  await expect(desk.getByRole('tab', { name: 'Clients, 1 new' })).toBeVisible();
  const other = desk.getByRole('button', { name: /^Jo Sample/ });
  expect((await card.boundingBox()).y).toBeLessThan((await other.boundingBox()).y);
  await expect(bubble(phone, 'Hello').getByRole('img', { name: 'Sent' })).toBeVisible();
  await expectAccessible(desk);

  await card.click();
  await expect(bubble(desk, 'Hello')).toBeVisible();
  await expect(bubble(phone, 'Hello').getByRole('img', { name: 'Read' })).toBeVisible();

  await composer(desk).pressSequentially('Hi');
  await expect(phone.getByRole('img', { name: 'Alex Example is typing' })).toBeVisible();
  await composer(desk).press('Shift+Enter');
  await composer(desk).pressSequentially('see https://example.org/sleep.');
  await composer(desk).press('Enter');
  await expect(composer(desk)).toHaveValue('');
  const link = phone.getByRole('link', { name: 'https://example.org/sleep' });
  await expect(link).toHaveAttribute('href', 'https://example.org/sleep');
  await expect(phone.getByRole('log')).toContainText('New message: Hi');
  await expectAccessible(phone);
});

for (const restarts of [false, true]) {
  test(`Acceptance check 6: a message written offline is delivered exactly once${restarts ? ', after a restart' : ''}`, async ({
    people,
    open,
  }) => {
    const { client, therapist, connection } = await people.pair();
    await people.say(therapist, connection, 'How was the week?');
    const { page: desk } = await open(therapist, { path: `/app/conversations/${connection.id}` });
    const { page: phone, goOffline, goOnline } = await open(client, CHAT);
    await expect(bubble(phone, 'How was the week?')).toBeVisible();

    await goOffline();
    await sendMessage(phone, 'From the train');
    await expect(bubble(phone, 'From the train')).toContainText('Sending…');
    if (restarts) {
      await phone.reload();
      await expect(bubble(phone, 'How was the week?')).toBeVisible();
      await expect(bubble(phone, 'From the train')).toContainText('Sending…');
    }

    await goOnline();
    await expect(bubble(phone, 'From the train').getByRole('img', { name: 'Read' })).toBeVisible();
    await expect(bubble(desk, 'From the train')).toHaveCount(1);
    const { items } = await client.api.listMessages({ query: { connection_id: connection.id } });
    expect(items.map(({ body }) => body)).toEqual(['How was the week?', 'From the train']);
  });
}

test('Case: a message that arrives in a hidden tab stays unread, and the draft survives', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  const readSeq = readSeqOf(client, connection);
  const { page } = await open(client, CHAT);
  await composer(page).fill('I was going to say');
  await setHidden(page, true);
  await people.say(therapist, connection, 'Are you there?');
  await expect(bubble(page, 'Are you there?')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chat, 1 new' })).toBeVisible();
  expect(await readSeq()).toBe(0);

  await setHidden(page, false);
  await expect(page.getByText('New messages', { exact: true })).toBeVisible();
  await expect.poll(readSeq).toBe(1);

  await page.getByRole('tab', { name: 'Find' }).click();
  await people.say(therapist, connection, 'No hurry.');
  await page.getByRole('tab', { name: 'Chat, 1 new' }).click();
  await expect(bubble(page, 'No hurry.')).toBeInViewport();
  await expect.poll(readSeq).toBe(2);

  await page.reload();
  await expect(composer(page)).toHaveValue('I was going to say');
});

test('a long run of unread messages opens at its start, and is read as it is seen', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  const readSeq = readSeqOf(client, connection);
  await people.say(therapist, connection, ...numbered(120));
  const { page } = await open(client, CHAT);
  await expect(page.getByText('New messages', { exact: true })).toBeInViewport();
  await expect.poll(readSeq).toBeGreaterThan(0);
  expect(await readSeq()).toBeLessThan(20);

  await page.getByRole('button', { name: /new, jump to latest/ }).click();
  await expect(bubble(page, 'Note 120')).toBeInViewport();
  await expect.poll(readSeq).toBe(120);
  await expect(page.getByRole('button', { name: /jump to latest/i })).toBeHidden();
});

test('Case: neither older history nor a new message moves the list', async ({ people, open }) => {
  const { client, therapist, connection } = await people.pair();
  await people.say(client, connection, ...numbered(160));
  const { page } = await open(client, CHAT);
  await expect(bubble(page, 'Note 160')).toBeInViewport();

  let release: () => void;
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.context().route(/before=111/, (route) => held.then(() => route.continue()));
  await expect(async () => {
    await wheel(page, -600);
    await expect(page.getByLabel('Loading messages')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await wheel(page, -600);
  await expect(bubble(page, 'Note 111')).toBeInViewport();

  const top = async () => Math.round((await bubble(page, 'Note 112').boundingBox()).y);
  const before = await top();
  release();
  await expect(bubble(page, 'Note 110')).toBeInViewport();
  expect(await top()).toBe(before);

  await people.say(therapist, connection, 'Meanwhile');
  await expect(page.getByRole('button', { name: '1 new, jump to latest' })).toBeVisible();
  expect(await top()).toBe(before);

  await sendMessage(page, 'Back to now');
  await expect(bubble(page, 'Back to now')).toBeInViewport();
});

test('Case: the composer and the last message stay in view when the keyboard takes its room', async ({
  people,
  open,
}) => {
  const { client, connection } = await people.pair();
  await people.say(client, connection, ...numbered(30));
  const { page } = await open(client, CHAT);
  await composer(page).fill('One\nTwo\nThree');
  await page.setViewportSize({ width: 390, height: 844 - 336 });
  await expect(composer(page)).toBeInViewport({ ratio: 1 });
  await expect(bubble(page, 'Note 30')).toBeInViewport({ ratio: 1 });
});

test('a message written while the server is down arrives once it is back', async ({
  people,
  open,
  server,
}) => {
  const { client } = await people.pair();
  const { page } = await open(client, CHAT);
  await expect(composer(page)).toBeEditable();
  await server.stop('SIGKILL');
  await sendMessage(page, 'Anyone there?');
  await expect(page.getByText('Offline.')).toBeVisible();
  await server.start();
  await setHidden(page, true);
  await setHidden(page, false);
  await expect(bubble(page, 'Anyone there?').getByRole('img', { name: 'Sent' })).toBeVisible();
});
