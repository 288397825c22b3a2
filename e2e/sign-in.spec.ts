import sharp from 'sharp';

import { expect, expectAccessible, signIn, test } from './support';
import { isOnDisk } from './support/disk';

test('signing up works by keyboard alone, and one address is one account however it is typed', async ({
  open,
  server,
}) => {
  const { page } = await open();
  await expect(page.getByText('It does not replace professional medical advice.')).toBeVisible();
  await expectAccessible(page);
  // Help now comes first.
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Sam@Example.org ');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Code', { exact: true })).toBeFocused();
  await expectAccessible(page);
  const code = await server.mailbox.code('sam@example.org');
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);

  const client = page.getByRole('radio', { name: /looking for support/ });
  await client.press('Space');
  await expect(client).toBeChecked();
  await expectAccessible(page);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Sam');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Find' })).toBeVisible();

  const { page: tomorrow } = await open();
  await tomorrow.getByLabel('Email', { exact: true }).fill('sam@example.org');
  await tomorrow.getByRole('button', { name: 'Email me a code' }).click();
  await tomorrow
    .getByLabel('Code', { exact: true })
    .fill(await server.mailbox.code('sam@example.org'));
  await tomorrow.getByRole('button', { name: 'Settings' }).click();
  await expect(tomorrow.getByRole('button', { name: /^Edit profile: Sam,/ })).toBeVisible();
  await expectAccessible(tomorrow);
});

test('a revoked token returns the open app to Welcome', async ({ open, people }) => {
  const client = await people.client();
  const { page } = await open(client);
  await expect(page.getByRole('heading', { name: 'Find' })).toBeVisible();

  await client.api.signOut();
  await expect(page.getByText('You were signed out.')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session-token'))).toBeNull();
});

test('a client renames themself, and signing out leaves no trace on the device', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const { page } = await open(client, { path: '/app/settings' });
  await page.getByRole('button', { name: /^Edit profile/ }).click();
  await page.getByLabel('Your name').fill('Abandoned');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Edit profile/ }).click();
  await expect(page.getByLabel('Your name')).toHaveValue(client.name);
  await page.getByLabel('Your name').fill('  Sam   Renamed ');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Sam Renamed', { exact: true })).toBeVisible();
  expect(await page.evaluate(isOnDisk, client.email)).toBe(true);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  expect(await page.evaluate(isOnDisk, client.email)).toBe(false);
  await expect(() => expect(client.api.getMe()).rejects.toThrow()).toPass();
});

test('an offline sign-out leaves no token, and is finished after a restart', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const { page, goOffline, goOnline } = await open(client, { path: '/app/settings' });
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await goOffline();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(client.token);
  await client.api.getMe();

  await goOnline();
  await expect(() => expect(client.api.getMe()).rejects.toThrow()).toPass();
});

test('signing in asks the browser to keep the device’s data', async ({ open, people, server }) => {
  const { email } = await people.client();
  const { page } = await open();
  await page.evaluate(() => {
    navigator.storage.persist = async () => (window.wasAsked = true);
  });
  await signIn(page, server, email);
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});

test('a therapist’s photo is not left in the browser’s cache', async ({ open, people }) => {
  const { client, therapist } = await people.pair();
  const create = { width: 64, height: 64, channels: 3, background: 'teal' } as const;
  const body = new Uint8Array(await sharp({ create }).jpeg().toBuffer()).buffer;
  await therapist.api.setPhoto({ body });
  const { page } = await open(client);
  const photo = page.locator('img[src*="/photos/"]').first();
  await expect.poll(() => photo.evaluate((it: HTMLImageElement) => it.naturalWidth)).toBeTruthy();

  const isCached = await photo.evaluate(({ src }: HTMLImageElement) =>
    fetch(src, { cache: 'only-if-cached', mode: 'same-origin' }).then(
      ({ ok }) => ok,
      () => false,
    ),
  );
  expect(isCached).toBe(false);
});

test('a second tab says that the app is open elsewhere, and can take over', async ({
  open,
  people,
}) => {
  const { page: first, context } = await open(await people.client());
  await expect(first.getByRole('heading', { name: 'Find' })).toBeVisible();

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await expectAccessible(second);
  await second.getByRole('button', { name: 'Use it here' }).click();

  await expect(second.getByRole('heading', { name: 'Find' })).toBeVisible();
  await first.getByRole('button', { name: 'Use it here' }).click();
  await expect(first.getByRole('heading', { name: 'Find' })).toBeVisible();
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
});
