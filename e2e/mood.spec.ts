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

  // Past midnight a form that is in use stays on its day, until it is left.
  await face(seattle, 1).click();
  await seattle.getByLabel('Note').pressSequentially('Half a wo');
  await seattle.clock.fastForward('15:00');
  await expect(seattle.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await seattle.keyboard.type('rd');
  await expect
    .poll(async () => (await onServer(client)).at(-1))
    .toMatchObject({ day: '2030-01-17', note: 'Half a word' });
  await seattle.getByRole('tab', { name: 'Journal' }).click();
  await seattle.getByRole('tab', { name: 'Mood' }).click();
  await expect(face(seattle, 1)).not.toBeChecked();

  await seattle.getByRole('button', { name: 'Log a missed day' }).click();
  const sheet = seattle.getByRole('dialog');
  await expect(sheet.getByRole('button', { name: /day, Jan/ })).toHaveCount(5);
  await sheet.getByRole('button', { name: 'Wednesday, Jan 16' }).click();
  await sheet.getByRole('radio', { name: '3 of 5' }).click();
  await expect
    .poll(() => onServer(client))
    .toMatchObject([{}, { day: '2030-01-16', score: 3 }, {}]);
});

test('a face tapped on a device that has not caught up changes only the score', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const day = new Date().toISOString().slice(0, 10);
  const written = { tags: ['Tired'], note: 'Long day' };
  await client.api.putMood({ params: { day }, body: { score: 2, ...written } });
  const { page, context } = await open(client, { path: null, serviceWorkers: 'block' });
  await context.route('**/mood/changes*', (route) => route.abort());
  await page.goto('/app/mood');
  await expect(page.getByText('Not synced yet')).toBeVisible();
  await expect(page.getByText('Log your first mood')).toBeHidden();

  await face(page, 4).click();
  await context.unrouteAll();
  await expect.poll(() => onServer(client)).toMatchObject([{ score: 4, ...written }]);
  await expect(page.getByLabel('Note')).toHaveValue('Long day');
});
