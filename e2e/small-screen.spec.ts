import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from './support';

const LONG_NAME = 'Maximiliana-Alexandrina Sample von Beispielhausen';
const viewport = { width: 320, height: 568 };

/** Text that runs off the side of the screen, and controls too small for a thumb. */
function findMisfits(): string[] {
  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const offScreen = [...document.querySelectorAll('[dir=auto]')].filter((text) => {
    const { left, right, width } = text.getBoundingClientRect();
    return (
      isShown(text) && width > 1 && !scrollsSideways(text) && (left < -1 || right > innerWidth + 1)
    );
  });
  const controls =
    'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  const tooSmall = [...document.querySelectorAll<HTMLElement>(controls)].filter(
    (control) => isShown(control) && Math.min(control.offsetWidth, control.offsetHeight) < 44,
  );
  return [
    ...offScreen.map((text) => `off the screen: ${text.textContent}`),
    ...tooSmall.map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
  ];
}

/** Opens each address, waits for its text, and checks it at normal and at doubled text size. */
async function expectEachToFit(page: Page, screens: Record<string, string>) {
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    for (const size of ['100%', '200%']) {
      await page.evaluate((value) => (document.documentElement.style.fontSize = value), size);
      await expect
        .poll(() => page.evaluate(findMisfits), { message: `${path} at ${size}` })
        .toEqual([]);
    }
  }
}

test('a client’s screens fit the smallest phone, also with large text', async ({
  open,
  people,
}) => {
  test.slow();
  const therapist = await people.therapist({
    name: LONG_NAME,
    reply_time: 'few_days',
    away_note: 'Away until Monday, with no signal.',
  });
  const client = await people.client();
  const connection = await people.connect(client, therapist, 'Work stress is keeping me awake.');
  await people.say(
    therapist,
    connection,
    'Welcome. Have a look at https://example.org/a-rather-long-address-with-no-spaces',
  );
  const now = new Date().toISOString();
  const entry = {
    id: randomUUID(),
    title: 'A slow walk home',
    body: 'The rain had stopped.',
    created_at: now,
    updated_at: now,
    base_updated_at: null,
  };
  await client.api.putJournalEntry({ body: entry });
  await client.api.putMood({
    params: { day: now.slice(0, 10) },
    body: { score: 4, tags: ['Calm'] },
  });
  const { items } = await client.api.listContent();
  const first = (kind: string) => items.find((item) => item.kind === kind)!;

  const { page } = await open(client, { viewport, path: null });
  await expectEachToFit(page, {
    '/app/find': LONG_NAME,
    [`/app/therapists/${therapist.id}`]: 'Credentials verified',
    '/app/chat': 'Welcome.',
    [`/app/report/${connection.id}`]: 'Report',
    '/app/wellbeing': first('story').title,
    '/app/wellbeing/stories': first('story').title,
    [`/app/breathing/${first('breathing').id}`]: first('breathing').title,
    [`/app/exercises/${first('exercise').id}`]: first('exercise').title,
    '/app/downloads': 'Downloads',
    '/app/mood': 'Average 4.0',
    '/app/journal': entry.title,
    [`/app/journal/${entry.id}`]: entry.body,
    '/app/settings': 'Sign out',
    '/app/privacy': 'Privacy',
  });
});

test('Welcome and a therapist’s screens fit it too', async ({ open, people }) => {
  const therapist = await people.therapist();
  const client = await people.client({ name: LONG_NAME });
  const connection = await people.connect(client, therapist);
  await people.say(client, connection, 'I slept through on four nights.');
  await people.request(await people.client({ name: LONG_NAME }), therapist, 'Hello.');

  await expectEachToFit((await open(undefined, { viewport, path: null })).page, {
    '/': 'Email me a code',
  });
  await expectEachToFit((await open(therapist, { viewport, path: null })).page, {
    '/app/requests': 'Accept',
    '/app/clients': LONG_NAME,
    [`/app/conversations/${connection.id}`]: 'four nights',
    '/app/profile': 'Accepting new clients',
  });
});
