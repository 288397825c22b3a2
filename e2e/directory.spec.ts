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

test('a client says once where they are, and Find leads with those licensed there', async ({
  open,
  people,
}) => {
  const licensed = (name: string, licensed_in: string[], more = {}) =>
    people.therapist({ name, licensed_in, ...more });
  await licensed('Ada Elsewhere', ['US-CA']);
  await licensed('Bea Unstated', [], { licence_region: 'The Southwest' });
  await licensed('Cal Full', ['US-TX'], { accepting: false });
  await licensed('Dee Open', ['US-AK', 'US-OK', 'US-TX']);
  const { page } = await open(await people.client());
  await expect(cards(page)).toHaveCount(4);

  await page.getByRole('button', { name: 'Choose your state' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('tx');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Texas' }).click();
  const inOrder = [
    /Dee Open.*stuck in worry.*Licensed in Texas, Alaska \+1/s,
    /Cal Full/,
    /Bea Unstated.*The Southwest.*Licence not confirmed for Texas/s,
  ];
  await expect(cards(page)).toHaveText(inOrder);
  await expectAccessible(page);
  await page.reload();
  await expect(cards(page)).toHaveText(inOrder);

  await page.getByRole('button', { name: 'Texas', exact: true }).click();
  await page.getByRole('button', { name: 'Clear my region' }).click();
  await expect(cards(page)).toHaveCount(4);
  await page.reload();
  await expect(cards(page)).toHaveCount(4);
  await expect(page.getByText('Where are you?')).toBeHidden();
});

test('the device’s country is offered, and an empty region is no dead end', async ({
  open,
  people,
}) => {
  await people.therapist();
  const { page } = await open(await people.client());
  await page.addInitScript(`Object.defineProperty(navigator, 'languages', { value: ['en-IE'] })`);
  await page.reload();
  await page.getByRole('button', { name: 'Ireland' }).click();
  await expect(page.getByText(/Nobody here is licensed in Ireland/)).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expectListed(page, 'Alex Example');
});

test('typing a topic, language, region or town offers that filter', async ({ open, people }) => {
  const texan = { licensed_in: ['US-TX'], languages: ['Spanish' as const] };
  await people.therapist({ name: 'Ada Local', ...texan, format: ['in_person'], town: 'El Paso' });
  await people.therapist({ name: 'Bea Online', ...texan });
  await people.therapist({ name: 'Cal English', licensed_in: ['US-TX'] });
  await people.therapist({ name: 'Dee Elsewhere' });
  await people.therapist({ name: 'Eli Grief', specialties: ['Grief'] });
  const { page } = await open(await people.client());

  for (const [typed, offer, left] of [
    ['anxious', 'Helps with Anxiety', 4],
    ['Texas', 'Licensed in Texas', 3],
    ['spanish', 'Works in Spanish', 2],
    ['el pa', 'In person in El Paso', 1],
  ] as const) {
    await page.getByRole('searchbox').fill(typed);
    await page.getByRole('button', { name: offer, exact: true }).click();
    await expect(page.getByRole('searchbox')).toHaveValue('');
    await expect(cards(page)).toHaveCount(left);
  }
  await page.getByRole('checkbox', { name: 'In El Paso' }).click();
  await expectListed(page, 'Ada Local', 'Bea Online');
});

test('“Not sure?” sets the filters, and sends nothing else', async ({ open, people }) => {
  await people.therapist({ name: 'Ada Anxiety' });
  await people.therapist({ name: 'Bea Grief', specialties: ['Grief'] });
  const { page } = await open(await people.client());
  await expect(cards(page)).toHaveCount(2);
  const sent: string[] = [];
  page.on('request', (request) => {
    const call = `${request.method()} ${decodeURIComponent(request.url().split('/').slice(3).join('/'))}`;
    const isFirstSync = /^GET (connections|content|journal|mood\/changes)(\?cursor=\w+)?$/.test(
      call,
    );
    if (request.resourceType() === 'xhr' && !isFirstSync) sent.push(call);
  });

  await page.getByRole('button', { name: 'Not sure?' }).click();
  await page.getByRole('checkbox', { name: 'I can’t stop worrying' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'From home, online' }).click();
  await expectListed(page, 'Ada Anxiety');
  await expect(page.getByRole('button', { name: 'Specialty · 1' })).toBeVisible();
  expect(sent).toEqual(['GET therapists?specialty=Anxiety&format=online&accepting=true']);
});

test('every filter is in view at 320 px', async ({ open, people }) => {
  const { page } = await open(await people.client());
  await page.setViewportSize({ width: 320, height: 568 });
  for (const label of ['Region', 'Specialty', 'Language', 'Format', 'Accepting new clients']) {
    await expect(page.getByText(label, { exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test('a slow filter shows that it is loading, and not the old results', async ({
  open,
  people,
}) => {
  await people.therapist({ accepting: false });
  const { page } = await open(await people.client());
  await expectListed(page, 'Alex Example');
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/accepting=true/, (route) => answered.then(() => route.fallback()));

  await page.getByRole('checkbox', { name: 'Accepting new clients' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('Searching…')).toBeVisible();
  await expectListed(page);
  answer();
  await expect(page.getByText(NO_MATCH)).toBeVisible();
});

test('Find can be refreshed', async ({ open, people }) => {
  await people.therapist();
  const { page } = await open(await people.client());
  await expectListed(page, 'Alex Example');
  await people.therapist({ name: 'Kim Demo' });
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expectListed(page, 'Alex Example', 'Kim Demo');
});

test('a search that is too long says so', async ({ open, people }) => {
  await people.therapist();
  const { page } = await open(await people.client());
  await page.getByRole('searchbox').fill('a'.repeat(61));
  await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
  await expect(page.getByText('That didn’t load')).toBeHidden();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expectListed(page, 'Alex Example');
});

test('a profile that fails to refresh says so, and Connect waits', async ({ open, people }) => {
  const { id } = await people.therapist();
  const { page } = await open(await people.client());
  await page.route(`/therapists/${id}`, (route) => route.abort(), { times: 1 });
  await cards(page).click();
  const connect = page.getByRole('button', { name: 'Connect', exact: true });
  await expect(connect).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('alert').getByRole('button', { name: 'Try again' }).click();
  await expect(connect).toBeEnabled();
});

test('a shortlist follows its client to another device, and a failed change is undone', async ({
  open,
  people,
}) => {
  const { id } = await people.therapist();
  await people.therapist({ name: 'Kim Demo' });
  const client = await people.client();
  const { page } = await open(client, { path: `/app/therapists/${id}` });
  await page.route(`/me/shortlist/${id}`, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Save to shortlist' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save to shortlist' })).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(async () => (await client.api.listShortlist()).items).toHaveLength(1);

  const { page: tablet } = await open(await people.again(client));
  await tablet.getByRole('button', { name: 'Shortlist' }).click();
  await expectListed(tablet, 'Alex Example');
  await expectAccessible(tablet);
  await cards(tablet).click();
  await tablet.getByRole('button', { name: 'Remove from shortlist' }).click();
  await tablet.getByRole('button', { name: 'Back' }).click();
  await expect(tablet.getByText('Nobody saved yet')).toBeVisible();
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
  const alex = await people.therapist({
    reply_time: 'day',
    away_note: 'Back on Monday.',
    format: ['in_person', 'online'],
    town: 'Oakland',
    fees: '50 minutes, $90',
  });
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
    'Online, in person in Oakland',
    '50 minutes, $90',
    'I work with adults who feel stuck in worry.',
    'Practical and collaborative.',
  ]) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  const top = async (text: string) => (await page.getByText(text).last().boundingBox())!.y;
  expect(await top('I work with adults')).toBeLessThan(await top('PsyD'));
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
