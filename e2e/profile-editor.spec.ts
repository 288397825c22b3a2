import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, expectAccessible, OPERATOR_EMAIL, test } from './support';

test('an application says what is missing, reaches the operator, and can be resubmitted', async ({
  open,
  people,
  server,
}) => {
  const therapist = await people.therapist({
    verified: false,
    title: '',
    licence_region: '',
    licensed_in: [],
    specialties: [],
  });
  const { page } = await open(therapist);
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await expect(
    page.getByText(/add and save your title and licence region.*at least one specialty/),
  ).toBeVisible();

  await page.getByLabel('Title').fill('Counsellor');
  await button(/^Licensed in/).click();
  for (const [typed, name] of [
    ['ontario', 'Ontario'],
    ['québ', 'Quebec'],
  ] as const) {
    await page.getByRole('searchbox').fill(typed);
    await page.getByRole('checkbox', { name }).click();
  }
  await expectAccessible(page);
  await button('Done').click();
  await button(/^Specialties/).click();
  await page.getByRole('checkbox', { name: 'Grief' }).click();
  await button('Done').click();
  await page.getByRole('checkbox', { name: 'In person' }).click();
  await page.getByLabel('Town').fill('Ottawa');
  await page.getByLabel('Sessions and fees').fill('50 minutes, $90');
  await page.getByRole('radio', { name: 'within a day' }).click();
  await expectAccessible(page);
  await button('Save').click();
  await expect(page.getByText('Your credentials are waiting for review.')).toBeVisible();
  await server.mailbox.next(OPERATOR_EMAIL);
  expect((await therapist.api.getMe()).therapist).toMatchObject({
    title: 'Counsellor',
    licensed_in: ['CA-ON', 'CA-QC'],
    town: 'Ottawa',
    fees: '50 minutes, $90',
    specialties: ['Grief'],
    format: ['online', 'in_person'],
    reply_time: 'day',
  });

  await server.operator('reject', therapist.email, 'The licence number is missing.');
  await server.mailbox.next(therapist.email);
  await page.reload();
  await expect(page.getByText('The licence number is missing.')).toBeVisible();
  await expectAccessible(page);
  await button('Ask for another review').click();
  await expect(page.getByText('Verification pending')).toBeVisible();
});

test('changing a credential warns first, and other edits do not', async ({ open, people }) => {
  const { page } = await open(await people.therapist(), { path: '/app/profile' });
  await page.getByLabel('Bio').fill('A new bio.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('All changes saved')).toBeVisible();
  await expect(page.getByText('Clients can see you in Find.')).toBeVisible();

  await page.getByLabel('Credentials').fill('PhD');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Save and send for review' }).click();
  await expect(page.getByText('Verification pending')).toBeVisible();
  await expect(page.getByText('All changes saved')).toBeVisible();
});

test('the warning also comes when the verification is too new for the screen to know', async ({
  open,
  people,
  server,
}) => {
  const therapist = await people.therapist({ verified: false });
  const { page } = await open(therapist);
  await page.getByLabel('Credentials').fill('PhD');
  await page.route('/me', (route) =>
    route.request().method() === 'GET' ? route.abort() : route.fallback(),
  );
  await server.operator('verify', therapist.email);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This needs a new review')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect((await therapist.api.getMe()).therapist).toMatchObject({
    credentials: 'PsyD',
    verification: 'verified',
  });
});

test('saving undoes nothing that another device saved, even after a restart', async ({
  open,
  people,
}) => {
  const therapist = await people.therapist();
  const { page } = await open(therapist, { path: '/app/profile' });
  const elsewhere = (edits: object) => therapist.api.updateMe({ body: { therapist: edits } });
  await page.getByLabel('Bio').fill('From the phone');
  await expect(page.getByText('Unsaved changes')).toBeVisible();
  await elsewhere({ approach: 'From the laptop' });
  await page.reload();
  await expect(page.getByLabel('Bio')).toHaveValue('From the phone');
  await expect(page.getByLabel('Approach')).toHaveValue('From the laptop');

  await elsewhere({ languages: ['Thai'] });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('All changes saved')).toBeVisible();
  expect((await therapist.api.getMe()).therapist).toMatchObject({
    bio: 'From the phone',
    approach: 'From the laptop',
    languages: ['Thai'],
  });
});

test('after a rejection, Save keeps the reason, and asking again sends the correction', async ({
  open,
  people,
  server,
}) => {
  const therapist = await people.therapist({ verified: false });
  await server.operator('reject', therapist.email, 'The licence number is missing.');
  const { page } = await open(therapist);
  await page.getByLabel('Credentials').fill('PsyD 12');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('All changes saved')).toBeVisible();
  await expect(page.getByText('The licence number is missing.')).toBeVisible();

  await page.getByLabel('Credentials').fill('PsyD 1234');
  await page.getByRole('button', { name: 'Ask for another review' }).click();
  await expect(page.getByText('Verification pending')).toBeVisible();
  await expect(page.getByText('All changes saved')).toBeVisible();
  expect(await server.operator('pending')).toContain('PsyD 1234');
});

test('a required field can’t be emptied', async ({ open, people }) => {
  const therapist = await people.therapist();
  const { page } = await open(therapist, { path: '/app/profile' });
  await page.getByLabel('Title').fill('');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/You can change it, but not leave it empty/)).toBeVisible();
  expect((await therapist.api.getMe()).therapist?.verification).toBe('verified');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard changes' }).click();
  await expect(page.getByText(/not leave it empty/)).toBeHidden();
});

test('a therapist who has chosen no region is asked to', async ({ open, people }) => {
  const { page } = await open(await people.therapist({ licensed_in: [] }));
  await expect(page.getByText('Choose where you’re licensed')).toBeVisible();
  await page.getByRole('button', { name: 'Open your profile' }).click();
  await expect(page.getByLabel('Licence region')).toHaveValue('California');
  await expect(page.getByText('Clients can see you in Find.')).toBeVisible();
});

test('time away replaces the reply time everywhere, shows to its owner, and ends by itself', async ({
  open,
  people,
}) => {
  const therapist = await people.therapist({ reply_time: 'day' });
  const [client, asker] = [await people.client(), await people.client()];
  await people.connect(client, therapist);
  await people.request(asker, therapist);
  const [{ page }, { page: chat }, { page: waiting }] = await Promise.all([
    open(therapist, { path: '/app/profile' }),
    open(client, { path: '/app/chat' }),
    open(asker, { path: '/app/chat' }),
  ]);
  const shown = (on: Page, text: RegExp) => on.getByText(text).filter({ visible: true });
  const inDays = (days: number) => new Date(Date.now() + days * 86_400_000);
  await expect(shown(chat, /Usually replies/)).toBeVisible();

  await page.getByRole('button', { name: /^Time away/ }).click();
  await page.getByLabel('First day back').fill('2001-01-31');
  await expect(page.getByRole('button', { name: 'Set date' })).toBeDisabled();
  await page.getByLabel('First day back').fill(inDays(5).toISOString().slice(0, 10));
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Set date' }).click();
  for (const tab of ['Profile', 'Requests', 'Clients']) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('button', { name: 'I’m back' })).toBeVisible();
  }

  async function expectAway(on: Page) {
    await expect(shown(on, /Away until/)).toBeVisible();
    await expect(shown(on, /Usually replies/)).toHaveCount(0);
  }
  await expectAway(chat);
  await expectAway(waiting);
  await waiting.goto(`/app/therapists/${therapist.id}`);
  await expectAway(waiting);

  await waiting.clock.setFixedTime(inDays(7));
  await waiting.reload();
  await expect(shown(waiting, /Usually replies/)).toBeVisible();
  await page.getByRole('button', { name: 'I’m back' }).click();
  await expect(shown(chat, /Usually replies/)).toBeVisible();
});

test('edits outlast the accepting switch, a restart and a save in flight, until discarded', async ({
  open,
  people,
}) => {
  const therapist = await people.therapist();
  const { page } = await open(therapist, { path: '/app/profile' });
  const bio = page.getByLabel('Bio');
  await bio.fill('First');
  await page.getByRole('switch', { name: 'Accepting new clients' }).click();
  await expect.poll(async () => (await therapist.api.getMe()).therapist?.accepting).toBe(false);
  await page.reload();
  await expect(bio).toHaveValue('First');

  await page.route('/me', async (route) => {
    if (route.request().method() === 'PATCH') await bio.fill('First, then more');
    await route.fallback();
  });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(async () => (await therapist.api.getMe()).therapist?.bio).toBe('First');
  await expect(page.getByRole('button', { name: 'Save' })).not.toHaveAttribute('aria-busy', 'true');
  await expect(bio).toHaveValue('First, then more');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard changes' }).click();
  await expect(bio).toHaveValue('First');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('This removes your data from this device.')).toBeVisible();
});

test('a photo is uploaded, shown and removed, and a broken one is refused', async ({
  open,
  people,
}) => {
  const { page } = await open(await people.therapist(), { path: '/app/profile' });
  async function choose(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Add a photo' }).click();
    await (await chooser).setFiles({ name: 'me.JPG', mimeType: 'image/jpeg', buffer });
  }

  await choose(Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('could not be read');

  const create = { width: 900, height: 600, channels: 3, background: 'teal' } as const;
  await choose(await sharp({ create }).jpeg().toBuffer());
  await expect
    .poll(() =>
      page.locator('img[src*="photo"]').evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await page.getByRole('button', { name: 'Keep photo' }).click();
  await page.reload();
  await expect(page.locator('img[src*="photo"]')).toHaveCount(1);
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await page.getByRole('button', { name: 'Remove it' }).click();
  await expect(page.locator('img[src*="photo"]')).toHaveCount(0);
});
