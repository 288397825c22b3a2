import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';
import { cardOf, openWellbeing, sleepShelves, sounding } from './support/audio';

const PIN = '2255';
const SECRET = 'Only between us';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const lockTitle = (page: Page) => page.getByRole('heading', { name: 'Locked' });
const allText = (page: Page) => page.locator('body').innerText();

async function tapPin(page: Page, pin: string) {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

async function turnLockOn(page: Page, after = 'At once') {
  await button(page, 'Settings').click();
  await button(page, /^App lock/).click();
  await tapPin(page, PIN + PIN);
  await page.getByRole('radio', { name: after }).click();
  await expect(page.getByRole('radio', { name: after })).toBeChecked();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
}

function setHidden(page: Page, hidden: boolean) {
  return page.evaluate((hidden) => {
    const value = hidden ? 'hidden' : 'visible';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

async function leaveAndReturn(page: Page, awayMs = 0) {
  await setHidden(page, true);
  if (awayMs) await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + awayMs);
  await setHidden(page, false);
}

test('a reload, an address and Back all meet the lock, and nothing is read under it', async ({
  open,
  people,
}) => {
  const { client, therapist, connection } = await people.pair();
  const params = { id: connection.id };
  const unread = async () => (await client.api.getConnection({ params })).unread_count;
  const { page } = await open(client, { path: '/app/chat' });
  await turnLockOn(page);
  await page.getByRole('textbox', { name: 'Message' }).waitFor();

  await leaveAndReturn(page);
  await expect(lockTitle(page)).toBeVisible();
  await people.say(therapist, connection, SECRET);
  await expect(page.getByText(SECRET)).toBeAttached();
  expect(await allText(page)).not.toMatch(new RegExp(`${SECRET}|${therapist.name}`));
  expect(await page.locator('body').ariaSnapshot()).not.toContain(SECRET);
  await expectAccessible(page);

  await page.goForward();
  await page.goBack();
  await expect(lockTitle(page)).toBeVisible();
  expect(await allText(page)).not.toMatch(new RegExp(`${SECRET}|${client.email}`));

  for (const go of [() => page.reload(), () => page.goto(`/app/conversations/${connection.id}`)]) {
    await go();
    await expect(lockTitle(page)).toBeVisible();
    expect(await page.content()).not.toMatch(new RegExp(`${SECRET}|${therapist.name}`));
  }
  expect(await unread()).toBe(1);

  await page.keyboard.type(PIN);
  await expect(page.getByRole('article')).toContainText(SECRET);
  await expect(page).toHaveURL(new RegExp(connection.id));
  await expect.poll(unread).toBe(0);
});

test('it locks after the chosen time, hides an open sheet, and loses nothing typed', async ({
  open,
  people,
}) => {
  const { page } = await open(await people.client());
  await turnLockOn(page, 'After 5 minutes');
  await button(page, 'Settings').click();
  await button(page, /^Edit profile/).click();
  const name = page.getByRole('textbox', { name: 'Your name' });
  await name.fill('Half a na');

  await leaveAndReturn(page, 4 * 60_000);
  await expect(name).toBeVisible();
  await leaveAndReturn(page, 5 * 60_000);
  await expect(lockTitle(page)).toBeVisible();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  for (let stop = 0; stop < 20; stop++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement?.closest('[aria-hidden]'))).toBeNull();
  }

  await tapPin(page, PIN);
  await expect(name).toHaveValue('Half a na');
});

test('wrong guesses slow down across reloads, and an emailed code sets a new PIN', async ({
  open,
  people,
  server,
}) => {
  const client = await people.client();
  const { page, goOffline, goOnline } = await open(client, { path: '/app/journal' });
  await turnLockOn(page);
  await goOffline();
  await page.goto('/app/journal/new');
  await lockTitle(page).waitFor();
  await page.keyboard.type(PIN);
  await page.getByRole('textbox', { name: 'Title' }).fill(SECRET);
  await button(page, 'Back').click();
  await expect(page.getByText(SECRET)).toBeVisible();

  await page.reload();
  await lockTitle(page).waitFor();
  await page.keyboard.type('0000'.repeat(5));
  await expect(page.getByText('Try again in 30 seconds.')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: '2', exact: true })).toBeDisabled();
  await page.keyboard.type(PIN);

  await button(page, 'Forgot your PIN?').click();
  await expect(page.getByText('Sending a code needs a connection.')).toBeVisible();
  await goOnline();
  await button(page, 'Email me a code').click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await page.reload();
  await code.waitFor();
  expect(await allText(page)).not.toContain(client.email);
  await expectAccessible(page);
  await code.fill(await server.mailbox.code(client.email));
  await tapPin(page, '13791379');
  await expect(page.getByText(SECRET)).toBeVisible();

  await page.reload();
  await tapPin(page, PIN);
  await expect(page.getByText('That PIN isn’t right.')).toBeVisible();
  await tapPin(page, '1379');
  await expect(page.getByText(SECRET)).toBeVisible();
});

test('changing the lock takes the PIN, and once it is off nothing asks', async ({
  open,
  people,
}) => {
  const { page } = await open(await people.client(), { path: '/app/settings' });
  await button(page, /^App lock/).click();
  await tapPin(page, `${PIN}0000`);
  await expect(page.getByText('Those didn’t match.')).toBeVisible();
  await expectAccessible(page);
  await tapPin(page, PIN + PIN);
  await expect(page.getByRole('radio', { name: 'After 1 minute' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Lock now').click();
  await lockTitle(page).waitFor();
  await tapPin(page, PIN);

  await button(page, /^App lock/).click();
  await expect(button(page, 'Turn off the lock')).toHaveCount(0);
  await tapPin(page, PIN);
  await button(page, 'Turn off the lock').click();
  await expect(button(page, /^App lock/)).toContainText('Off');
  await page.reload();
  await button(page, 'Privacy').click();
  await expect(page.getByText('It is a lock and not encryption')).toBeVisible();
});

test('under the lock, audio plays on and can be paused, and Help now opens', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const { stories } = await sleepShelves(client);
  const page = await openWellbeing(await open(client, { path: null }));
  const sounds = async () => (await sounding(page)).length;
  await turnLockOn(page);
  await cardOf(page, stories[0]!).click();
  await expect.poll(sounds).toBeGreaterThan(0);

  await leaveAndReturn(page);
  await lockTitle(page).waitFor();
  expect(await sounds()).toBeGreaterThan(0);
  expect(await allText(page)).not.toContain(stories[0]!.title);
  await button(page, 'Pause audio').click();
  await expect.poll(sounds).toBe(0);

  await button(page, 'Help now').click();
  await expect(page.getByRole('dialog')).toContainText('911');
  await page.keyboard.type(PIN);
  await button(page, 'Close').click();
  await expect(lockTitle(page)).toBeVisible();
});

test('a tapped notification opens its thread only after the PIN', async ({ open, people }) => {
  const { client, therapist, connection } = await people.pair();
  const { page, context } = await open(client, { path: null });
  // A headless browser shows no notifications, so the page keeps them for the test to tap.
  await context.addInitScript(() => {
    class Shown {
      static permission = 'granted';
      static all: Shown[] = [];
      constructor() {
        Shown.all.push(this);
      }
      close() {}
    }
    Object.assign(window, { Notification: Shown });
  });
  await page.goto('/app/find');
  await turnLockOn(page);
  await leaveAndReturn(page);
  await people.say(therapist, connection, SECRET);
  await page.waitForFunction(() => Reflect.get(Notification, 'all').length > 0);
  await page.evaluate(() => Reflect.get(Notification, 'all')[0].onclick());

  await expect(page.getByText(SECRET)).toBeAttached();
  await expect(page.getByText(SECRET)).toBeHidden();
  const params = { id: connection.id };
  expect((await client.api.getConnection({ params })).unread_count).toBe(1);
  await tapPin(page, PIN);
  await expect(page.getByText(SECRET)).toBeVisible();
});
