import type { Page } from '@playwright/test';

import { expect, expectAccessible, test, type Person } from './support';

const face = (page: Page, score: number) => page.getByRole('radio', { name: `${score} of 5` });
const chart = (page: Page) => page.getByRole('img', { name: /^Mood over/ });
const onServer = async ({ api }: Person) => (await api.listMoods({ query: {} })).items;

test('Acceptance check 8: logging twice in a day leaves one entry, and one point on the chart', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const { page } = await open(client, { path: '/app/mood' });
  await expect(page.getByText('Log your first mood to see patterns.')).toBeVisible();
  await expectAccessible(page);

  await face(page, 4).click();
  await expect.poll(() => onServer(client)).toMatchObject([{ score: 4 }]);
  await face(page, 2).press('Space');
  await expect.poll(() => onServer(client)).toMatchObject([{ score: 2 }]);
  await expect(page.getByText('Average 2.0')).toBeVisible();
  await expect(chart(page).locator('circle')).toHaveCount(1);
  await expectAccessible(page);

  await page.getByRole('button', { name: /Today/ }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Note').pressSequentially('Better after lunch');
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByLabel('Note')).toHaveValue('Better after lunch');
});

test('a mood logged at 01:37 in UTC+2 keeps its date in UTC-8', async ({ open, people }) => {
  async function openAt(person: Person, timezoneId: string, time: string) {
    const { page } = await open(person, { timezoneId, path: null });
    await page.clock.install({ time });
    await page.goto('/app/mood');
    return page;
  }

  const client = await people.client();
  const athens = await openAt(client, 'Europe/Athens', '2030-01-15T01:37:00+02:00');
  await face(athens, 5).click();
  await expect.poll(() => onServer(client)).toMatchObject([{ day: '2030-01-15' }]);

  const seattle = await openAt(client, 'America/Los_Angeles', '2030-01-17T23:50:00-08:00');
  await expect(seattle.getByRole('button', { name: /Tuesday, Jan 15/ })).toBeVisible();
  await expect(chart(seattle)).toHaveAccessibleName(/January 15: 5/);

  // Past midnight the form is for a new day, and leaves the last one alone.
  await face(seattle, 1).click();
  await seattle.clock.fastForward('15:00');
  await expect(seattle.getByRole('button', { name: /Yesterday/ })).toBeVisible();
  await expect(face(seattle, 1)).not.toBeChecked();
});
