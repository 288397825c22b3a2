import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';

const NO_MATCH = 'No therapists match these filters';
const cards = (page: Page) => page.getByRole('button', { name: /Verified/ });

async function expectListed(page: Page, ...names: string[]) {
  await expect(cards(page)).toHaveCount(names.length);
  for (const name of names) await expect(cards(page).filter({ hasText: name })).toBeVisible();
}

test('Acceptance check 1: an empty directory says so', async ({ open, people }) => {
  const { page } = await open(await people.client());
  await expect(page.getByText(NO_MATCH)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance check 2: a therapist is listed only once verified', async ({
  open,
  people,
  server,
}) => {
  const therapist = await people.therapist({ name: 'Zoë Müller-Sample', verified: false });
  const [{ page }, { page: own }] = await Promise.all([
    open(await people.client()),
    open(therapist),
  ]);
  await expect(own.getByText('Verification pending')).toBeVisible();
  const searched = page.waitForResponse(/therapists\?q=/);
  await page.getByRole('searchbox').fill('zoe');
  await searched;
  await expect(page.getByText(NO_MATCH)).toBeVisible();

  await server.operator(
    'sql',
    `update therapist_profiles set verification = 'verified' where user_id = '${therapist.id}'`,
  );
  await page.getByRole('searchbox').fill(' ZOE muller ');
  await expectListed(page, 'Zoë Müller-Sample');
  await own.reload();
  await expect(own.getByText('Clients can see you in Find.')).toBeVisible();
});

test('each filter narrows the list, and Clear filters undoes them all', async ({
  open,
  people,
}) => {
  await people.therapist({
    name: 'Alex Example',
    specialties: ['Anxiety'],
    languages: ['English', 'Spanish'],
  });
  await people.therapist({ name: 'Robin Sample', specialties: ['Grief'], format: ['in_person'] });
  await people.therapist({ name: 'Kim Demo', specialties: ['Sleep'], accepting: false });
  const { page } = await open(await people.client());
  const chip = (name: string) => page.getByRole('button', { name, exact: true });
  await expect(page.getByText('3 verified therapists')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Accepting new clients' }).click();
  await expectListed(page, 'Alex Example', 'Robin Sample');
  await page.getByRole('checkbox', { name: 'Accepting new clients' }).click();

  await chip('Specialty').click();
  await page.getByRole('checkbox', { name: 'Grief' }).click();
  await page.getByRole('checkbox', { name: 'Sleep' }).click();
  await expectAccessible(page);
  await chip('Done').click();
  await expectListed(page, 'Robin Sample', 'Kim Demo');

  await chip('Format').click();
  await page.getByRole('radio', { name: 'In person' }).click();
  await expectListed(page, 'Robin Sample');

  await chip('Language').click();
  await page.getByRole('radio', { name: 'Spanish' }).click();
  await expect(page.getByText(NO_MATCH)).toBeVisible();
  await chip('Clear filters').click();
  await expectListed(page, 'Alex Example', 'Robin Sample', 'Kim Demo');
});

test('scrolling brings the next page', async ({ open, people, server }) => {
  for (let count = 0; count < 23; count++)
    await people.therapist({ name: `Sample ${count}`, verified: false });
  await server.operator('sql', `update therapist_profiles set verification = 'verified'`);
  const { page } = await open(await people.client());
  await expect(page.getByText('20+ verified therapists')).toBeVisible();

  await cards(page).first().hover();
  await page.mouse.wheel(0, 10_000);
  await expect(page.getByText('23 verified therapists')).toBeAttached();
});

test('the profile shows every field, and Connect says why it is off', async ({ open, people }) => {
  const alex = await people.therapist({ reply_time: 'day', away_note: 'Back on Monday.' });
  const kim = await people.therapist({ name: 'Kim Demo', accepting: false });
  const client = await people.client();
  const { page } = await open(client, { path: `/app/therapists/${kim.id}` });
  await expect(page.getByRole('button', { name: 'Not taking new clients' })).toBeDisabled();

  await page.getByRole('button', { name: 'Back' }).click();
  await cards(page).filter({ hasText: alex.name }).click();
  for (const text of [
    'PsyD · Licensed in California',
    'Usually replies within a day',
    'Back on Monday.',
    'I work with adults who feel stuck in worry.',
    'Practical and collaborative.',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expectAccessible(page);

  await people.connect(client, alex);
  await expect(page.getByRole('button', { name: "You're already connected" })).toBeDisabled();
});

test('a request keeps its text through a limit, a lost network and a restart', async ({
  open,
  people,
}) => {
  const therapist = await people.therapist();
  const { page, goOffline, goOnline } = await open(await people.client(), {
    path: `/app/therapists/${therapist.id}`,
  });
  const message = page.getByLabel('Message (optional)');
  const send = page.getByRole('button', { name: 'Send request' });
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await message.fill('🙂'.repeat(501));
  await send.click();
  await expect(page.getByText('Use 500 characters or fewer.')).toBeVisible();

  await message.fill('🙂'.repeat(500));
  await goOffline();
  await send.click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Try again' })).toBeVisible();
  await expectAccessible(page);

  await goOnline();
  await page.reload();
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(message).toHaveValue('🙂'.repeat(500));
  await send.click();
  await expect(page.getByRole('button', { name: 'Request pending' })).toBeDisabled();
  expect((await therapist.api.listConnections({ query: {} })).items).toMatchObject([
    { request_message: '🙂'.repeat(500) },
  ]);
});
