import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';
import { apiOf } from './support/api';

test.use({ settings: { RATE_LIMIT_SCALE: '1' } });

const codeField = (page: Page) => page.getByRole('textbox', { name: 'Code' });
const findTab = (page: Page) => page.getByRole('heading', { name: 'Find' });

async function askForCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(codeField(page)).toBeVisible();
}

async function askAgain(page: Page) {
  await page.clock.setFixedTime(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
}

test('the owner signs in after a stranger has used up the day’s guesses and the hour’s emails', async ({
  open,
  people,
  server,
}) => {
  const { email } = await people.client();
  const stranger = apiOf(server);
  for (let round = 0; round < 4; round++) {
    await stranger.requestCode({ body: { email } });
    const code = (await server.mailbox.code(email)) === '000000' ? '111111' : '000000';
    for (let guess = 0; guess < 5; guess++) {
      await expect(stranger.signIn({ body: { email, code } })).rejects.toThrow();
    }
  }
  await stranger.requestCode({ body: { email } });
  const longCode = await server.mailbox.code(email);

  const { page } = await open();
  await askForCode(page, email);
  await expect(page.getByRole('status')).toContainText('Use the long code');
  await expectAccessible(page);
  await codeField(page).pressSequentially(longCode);
  await expect(findTab(page)).toBeVisible();
});

test('the code screen comes back after a restart and after Back', async ({
  open,
  people,
  server,
}) => {
  const { email } = await people.client();
  const { page } = await open();
  await askForCode(page, email);
  await page.goto('/');
  await expect(page.getByText(email)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Enter the code we sent' }).click();
  await codeField(page).fill(await server.mailbox.code(email));
  await expect(findTab(page)).toBeVisible();
});

test('a slow first email still works after asking again', async ({ open, people, server }) => {
  const { email } = await people.client();
  const { page } = await open();
  await askForCode(page, email);
  const first = await server.mailbox.code(email);
  await expect(page.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();

  await askAgain(page);
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await codeField(page).fill(first);
  await expect(findTab(page)).toBeVisible();
});

test('a resend that fails leaves the first code working', async ({ open, people, server }) => {
  const { email } = await people.client();
  const { page } = await open();
  await askForCode(page, email);
  const first = await server.mailbox.code(email);

  await server.mailbox.stop();
  await askAgain(page);
  await expect(page.getByRole('alert')).toContainText('The email could not be sent');
  await codeField(page).fill(first);
  await expect(findTab(page)).toBeVisible();
});

test('New account refuses a blank name, and replaces a code that stopped working', async ({
  open,
  server,
}) => {
  const email = 'sam@example.org';
  const { page } = await open();
  await askForCode(page, email);
  const first = await server.mailbox.code(email);
  await codeField(page).fill(first);
  await page.getByRole('radio', { name: /looking for support/ }).click();
  const name = page.getByRole('textbox', { name: 'Your name' });
  const create = page.getByRole('button', { name: 'Create account' });

  for (const [typed, problem] of [
    ['\u3164', 'Enter a name.'],
    ['Deleted user', 'That name marks a deleted account.'],
  ] as const) {
    await name.fill(typed);
    await create.click();
    await expect(page.getByRole('alert')).toContainText(problem);
  }

  // Spoiled by guesses, which the server answers as it does an expired code.
  const code = first === '000000' ? '111111' : '000000';
  for (let guess = 0; guess < 5; guess++) {
    await expect(apiOf(server).signIn({ body: { email, code } })).rejects.toThrow();
  }
  await name.fill('Sam');
  await create.click();
  await expect(page.getByRole('alert')).toContainText('This code no longer works');
  await expectAccessible(page);

  await askAgain(page);
  await expect(codeField(page)).toBeEmpty();
  await codeField(page).fill(await server.mailbox.code(email));
  await expect(name).toHaveValue('Sam');
  await create.click();
  await expect(findTab(page)).toBeVisible();
});
