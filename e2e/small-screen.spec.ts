import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';
import { messageList } from './support/chat';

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

/** Waits for a screen's text, then checks it at normal size, and leaves it checked at double. */
async function expectToFit(page: Page, text: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  for (const size of ['100%', '200%']) {
    await page.evaluate((value) => (document.documentElement.style.fontSize = value), size);
    await expect
      .poll(() => page.evaluate(findMisfits), { message: `“${text}” at ${size}` })
      .toEqual([]);
  }
}

async function expectEachToFit(page: Page, screens: Record<string, string>) {
  for (const [path, text] of Object.entries(screens)) {
    await page.goto(path);
    await expectToFit(page, text);
  }
}

const press = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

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
    [`/app/report/${connection.id}`]: 'Report',
    '/app/wellbeing': first('story').title,
    [`/app/breathing/${first('breathing').id}`]: first('breathing').title,
    [`/app/exercises/${first('exercise').id}`]: first('exercise').title,
    '/app/downloads': 'Downloads',
    '/app/mood': 'Average 4.0',
    '/app/journal': entry.title,
    [`/app/journal/${entry.id}`]: entry.body,
    '/app/settings': 'Sign out',
    '/app/privacy': 'Privacy',
    '/app/wellbeing/stories': first('story').title,
  });

  await press(page, first('story').title);
  await expectToFit(page, 'Sleep timer');
  await press(page, 'Add a sound');
  await page.getByRole('checkbox', { name: first('sleep_sound').title }).click();
  await expectToFit(page, '1 of 3 chosen');
  await press(page, 'Done');
  await expectToFit(page, 'After the story');
  for (const name of ['Close the player', 'Back']) await press(page, name);

  // Even over the mini player, the thread keeps a good part of the screen.
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expectToFit(page, 'Welcome.');
  expect((await messageList(page).boundingBox()).height).toBeGreaterThan(viewport.height * 0.45);
  await press(page, 'Not for emergencies');
  await expect(page.getByRole('dialog')).toContainText(/emergency services.*Away until Monday/);
  await expectAccessible(page);

  await client.api.changeConnection({ params: connection, body: { status: 'ended' } });
  await people.request(client, therapist, 'I would like to start again.');
  await expectEachToFit(page, {
    '/app/chat': 'Waiting for an answer',
    '/app/conversations': LONG_NAME,
  });
});

test('signing up and a therapist’s screens fit it too', async ({ open, people, server }) => {
  const therapist = await people.therapist();
  const client = await people.client({ name: LONG_NAME });
  const connection = await people.connect(client, therapist);
  await people.say(client, connection, 'I slept through on four nights.');
  await people.request(await people.client({ name: LONG_NAME }), therapist, 'Hello.');

  const { page } = await open(undefined, { viewport });
  await expectToFit(page, 'Email me a code');
  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example.org');
  await press(page, 'Email me a code');
  await expectToFit(page, 'Check your email');
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await server.mailbox.code('sam@example.org'));
  await expectToFit(page, 'What brings you here?');

  await expectEachToFit((await open(therapist, { viewport, path: null })).page, {
    '/app/requests': 'Accept',
    '/app/clients': LONG_NAME,
    [`/app/conversations/${connection.id}`]: 'four nights',
    '/app/profile': 'Accepting new clients',
  });
});
