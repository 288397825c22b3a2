import { expect, expectAccessible, test } from './support';

test('signing up works by keyboard alone, and one address is one account however it is typed', async ({
  open,
  server,
}) => {
  const { page } = await open();
  await expect(page.getByText('It does not replace professional medical advice.')).toBeVisible();
  await expectAccessible(page);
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

test('a new code can be sent after a wait, and replaces the first', async ({
  open,
  people,
  server,
}) => {
  const { email } = await people.client();
  const { page } = await open();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const first = await server.mailbox.code(email);
  await expect(page.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();

  await page.clock.setFixedTime(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
  const second = await server.mailbox.code(email);
  await page.getByLabel('Code', { exact: true }).fill(first);
  await expect(page.getByRole('alert')).toContainText(/code/);
  await page.getByLabel('Code', { exact: true }).fill(second);
  await expect(page.getByRole('heading', { name: 'Find' })).toBeVisible();
});

test('a revoked token returns the open app to Welcome', async ({ open, people }) => {
  const client = await people.client();
  const { page } = await open(client);
  await expect(page.getByRole('heading', { name: 'Find' })).toBeVisible();

  await client.api.signOut();
  await expect(page.getByText('You were signed out.')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session-token'))).toBeNull();
});

/** Whether any of the browser's database files holds `text`, in a live row or in freed space. */
async function isOnDisk(text: string): Promise<boolean> {
  async function search(entry: FileSystemFileHandle | FileSystemDirectoryHandle): Promise<boolean> {
    if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(text);
    for await (const child of entry.values()) if (await search(child)) return true;
    return false;
  }
  return search(await navigator.storage.getDirectory());
}

test('a client renames themself, and signing out leaves no trace on the device', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const { page } = await open(client, { path: '/app/settings' });
  await page.getByRole('button', { name: /^Edit profile/ }).click();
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
