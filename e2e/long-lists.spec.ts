import { randomUUID } from 'node:crypto';

import { expect, test } from './support';

const ENTRIES = 120;

test('a list that another screen covers draws no more rows, and keeps its place', async ({
  open,
  people,
}) => {
  const client = await people.client();
  await Promise.all(
    Array.from({ length: ENTRIES }, (_, age) => {
      const written = new Date(Date.UTC(2026, 0, 1) - age * 86_400_000).toISOString();
      const entry = { id: randomUUID(), title: `Entry ${age}.`, body: 'A sample.' };
      return client.api.putJournalEntry({
        body: { ...entry, created_at: written, updated_at: written },
      });
    }),
  );
  const { page } = await open(client, { path: '/app/journal' });
  const row = (age: number) => page.getByRole('button', { name: `Entry ${age}.` });
  await row(0).hover();
  await page.mouse.wheel(0, 1500);
  await row(15).click();
  await page.getByRole('textbox', { name: 'Entry' }).fill('Changed.');
  await expect.poll(() => client.api.exportMe().then(JSON.stringify)).toContain('Changed.');

  await expect(row(15)).toBeHidden();
  expect(await page.getByText(/^Entry \d+\.$/).count()).toBeLessThan(ENTRIES / 4);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row(15)).toBeInViewport();
});

test('a covered list shows what changed once it is in front again', async ({ open, people }) => {
  const { client, therapist, connection } = await people.pair();
  const { page } = await open(therapist, { path: '/app/clients' });
  await expect(page.getByText('Up to date · 1')).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await people.say(client, connection, 'Are you there?');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Needs reply · 1')).toBeVisible();
});
