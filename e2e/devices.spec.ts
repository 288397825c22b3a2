import { expect, expectAccessible, signIn, test } from './support';
import { isOnDisk } from './support/disk';

test('a lost phone is signed out from another device, and erases itself when it connects', async ({
  open,
  people,
  server,
}) => {
  const client = await people.client();
  const lost = await open(client);
  await lost.page.getByRole('heading', { name: 'Find' }).waitFor();
  await lost.goOffline();

  const { page } = await open();
  await signIn(page, server, client.email);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Signed-in devices' }).click();
  await expect(page.getByText(/^Chrome on /)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign out Unknown device' }).click();
  await expect(page.getByRole('dialog')).toContainText('erases its copy of your data when it next');
  await page.getByRole('button', { name: 'Sign out and erase' }).click();
  await expect(page.getByText('No other device is signed in.')).toBeVisible();
  await expect(client.api.getMe()).rejects.toThrow();

  expect(await lost.page.evaluate(isOnDisk, client.email)).toBe(true);
  await lost.goOnline();
  await expect(lost.page.getByText('This device was signed out from another one')).toBeVisible();
  expect(await lost.page.evaluate(isOnDisk, client.email)).toBe(false);
});

test('all other devices are signed out at once, and this one stays', async ({ open, people }) => {
  const client = await people.client();
  const [tablet, laptop] = [await people.again(client), await people.again(client)];
  const other = await open(tablet);
  await other.page.getByRole('heading', { name: 'Find' }).waitFor();

  const { page } = await open(client, { path: '/app/devices' });
  await page.getByRole('button', { name: 'Sign out all others' }).click();
  await page.getByRole('button', { name: 'Sign out and erase' }).click();
  await expect(page.getByText('No other device is signed in.')).toBeVisible();
  await expect(other.page.getByText('its data was removed')).toBeVisible();
  await expect(laptop.api.getMe()).rejects.toThrow();
});
