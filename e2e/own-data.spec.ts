import { readFile } from 'node:fs/promises';

import { expect, expectAccessible, test } from './support';

test('a client reads the privacy page, exports their data, and deletes the account', async ({
  open,
  people,
}) => {
  const { client, therapist, connection } = await people.pair();
  await people.say(client, connection, 'Thank you for today');
  const other = await open(therapist);
  await other.page.getByRole('tab', { name: /^Clients/ }).click();
  await other.page.getByText(client.name).click();
  const tablet = await open(await people.again(client), { path: '/app/mood' });
  await expect(tablet.page.getByText('How was today?')).toBeVisible();

  const { page } = await open(client, { path: '/app/settings' });
  await expect(page.getByText(/^Reminders need the phone app/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByRole('heading', { name: 'Who can see it' })).toBeVisible();
  await expectAccessible(page);
  await page.goBack();

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  expect(JSON.parse(await readFile(await (await downloading).path(), 'utf8'))).toMatchObject({
    profile: { email: client.email },
    messages: [{ body: 'Thank you for today' }],
  });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  for (const device of [page, tablet.page]) {
    await expect(device.getByText(/^Your account was deleted/)).toBeVisible();
  }
  await expect(other.page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(other.page.getByText(client.name)).toHaveCount(0);

  await page.goto('/privacy');
  await expect(page.getByRole('heading', { name: 'Who can see it' })).toBeVisible();
  await expectAccessible(page);
});
