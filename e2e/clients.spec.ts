import type { Page } from '@playwright/test';

import { expect, expectAccessible, screenshot, test } from './support';
import { bubble, composer, sendMessage } from './support/chat';
import { button, press, tab } from './support/controls';
import type { People, Person } from './support/people';

const LAPTOP = { width: 1280, height: 800 };
const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });
const rows = (page: Page) => page.getByTestId('conversation');

/** "Client 1" has waited longest. Every third wrote only their request. */
async function addClients(people: People, therapist: Person, count: number) {
  const clients = await Promise.all(
    Array.from({ length: count }, (_, index) => people.client({ name: `Client ${index + 1}` })),
  );
  const connections = [];
  for (const [index, client] of clients.entries()) {
    const text = `Question ${index + 1}`;
    connections.push(await people.connect(client, therapist, index % 3 ? undefined : text));
    if (index % 3) await people.say(client, connections[index], text);
  }
  return { clients, connections };
}

test('a therapist with 25 clients clears Needs reply on a phone, and their laptop agrees', async ({
  people,
  open,
}) => {
  test.slow();
  const therapist = await people.therapist();
  const { clients, connections } = await addClients(people, therapist, 25);
  const { page } = await open(therapist, { path: '/app/clients' });
  const other = await people.again(therapist);
  const { page: laptop } = await open(other, { path: '/app/clients', viewport: LAPTOP });
  await expect(heading(page, 'Needs reply · 25')).toBeInViewport();
  await expect(rows(page).first()).toHaveAccessibleName(/^Client 1, Waiting .*, Question 1$/);
  await expect(rows(page).nth(8)).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'clients');

  // Reading is not answering.
  await press(page, /^Client 2,/);
  await expect(bubble(page, 'Question 2')).toBeVisible();
  await screenshot(page, 'needs-reply-thread');
  await press(page, 'Back');
  await expect(button(laptop, /^Client 2, Waiting/)).toBeVisible();

  await rows(page).first().click();
  for (let number = 1; number <= 25; number++) {
    await expect(heading(page, `Client ${number}`)).toBeVisible();
    await expect(heading(laptop, `Needs reply · ${26 - number}`)).toBeVisible();
    if (number % 2) await press(page, 'No reply needed');
    else await sendMessage(page, 'An answer');
    if (number < 25) await press(page, 'Next client');
  }
  await press(page, 'Back');
  for (const device of [page, laptop]) {
    await expect(heading(device, 'Up to date · 25')).toBeVisible();
  }

  await people.say(clients[0], connections[0], 'One more thing');
  for (const device of [page, laptop]) {
    await expect(heading(device, 'Needs reply · 1')).toBeVisible();
  }
});

test('a therapist with 25 clients clears Needs reply on a laptop, by keyboard alone', async ({
  people,
  open,
}) => {
  test.slow();
  const therapist = await people.therapist();
  await addClients(people, therapist, 25);
  const { page } = await open(therapist, { path: '/app/clients', viewport: LAPTOP });
  const keys = async (...names: string[]) => {
    for (const name of names) await page.keyboard.press(name);
  };
  await expect(heading(page, 'Needs reply · 25')).toBeVisible();
  await screenshot(page, 'clients-wide-empty');

  await keys('Escape');
  for (let number = 1; number <= 25; number++) {
    await keys('ArrowDown');
    await expect(button(page, new RegExp(`^Client ${number},`))).toBeFocused();
  }
  for (let number = 24; number >= 2; number--) {
    await keys('ArrowUp');
    await expect(button(page, new RegExp(`^Client ${number},`))).toBeFocused();
  }
  await keys('Enter');
  await expect(composer(page)).toBeFocused();
  await expect(bubble(page, 'Question 2')).toBeInViewport();
  await expect(button(page, /^Client 2,/)).toBeInViewport();
  await page.mouse.move(300, 400);
  await page.mouse.wheel(0, -2000);
  await expectAccessible(page);
  await screenshot(page, 'clients-wide');
  await keys('Escape');
  await expect(button(page, /^Client 2,/)).toBeFocused();
  await keys('ArrowUp', 'Enter');

  for (let number = 1; number <= 25; number++) {
    await expect(heading(page, `Client ${number}`)).toBeVisible();
    await expect(composer(page)).toBeFocused();
    if (number % 2) {
      await keys('Shift+Tab', 'Shift+Tab');
      await expect(button(page, 'No reply needed')).toBeFocused();
    } else await page.keyboard.type('An answer');
    await keys('Enter');
    await expect(button(page, 'No reply needed')).toBeHidden();
    await keys('Alt+ArrowDown');
  }
  await expect(heading(page, 'Up to date · 25')).toBeVisible();

  await page.reload();
  await expect(heading(page, 'Client 25')).toBeVisible();
  await page.setViewportSize({ width: 899, height: 800 });
  await expect(composer(page)).toBeHidden();
});

test('clients are found by name, and two of one name are told apart', async ({ people, open }) => {
  const therapist = await people.therapist();
  for (const name of ['Zoë Sample', 'Zoë Sample', 'Bo Lee']) {
    await people.connect(await people.client({ name }), therapist);
  }
  const { page } = await open(therapist, { path: '/app/clients' });
  await expect(button(page, /^Bo Lee/)).not.toContainText('Joined');
  await page.getByRole('searchbox').fill(' ZOE ');
  await expect(rows(page)).toHaveCount(2);
  const labels = await page.getByText(/^Joined /).allTextContents();
  expect(new Set(labels).size).toBe(2);
  await screenshot(page, 'namesakes');
  await rows(page).first().click();
  await expect(page.getByText(labels[0]).filter({ visible: true })).toBeVisible();
});

test('a draft never hides a new message', async ({ people, open }) => {
  const { client, therapist, connection } = await people.pair();
  const { page } = await open(therapist, { path: '/app/clients' });
  await rows(page).click();
  await composer(page).fill('Half a thought');
  await press(page, 'Back');
  await expect(rows(page)).toContainText('Draft: Half a thought');
  await people.say(client, connection, 'I need to move Tuesday');
  await expect(rows(page)).toHaveAccessibleName(/I need to move Tuesday, Draft saved$/);
});

test('a client who has left stays in view while a message failed or something is unread', async ({
  people,
  open,
}) => {
  const therapist = await people.therapist();
  const { clients, connections } = await addClients(people, therapist, 14);
  const leave = (index: number, note?: string) =>
    clients[index].api.changeConnection({
      params: connections[index],
      body: { status: 'ended', note },
    });
  const { page, goOffline, goOnline } = await open(therapist, { path: '/app/clients' });
  await press(page, /^Client 1,/);
  await goOffline();
  await sendMessage(page, 'See you soon');
  await press(page, 'Back');
  await Promise.all([leave(0), leave(1), leave(3, 'Thank you for everything'), leave(6)]);
  await goOnline();

  await expect(heading(page, 'Ended, with something new · 3')).toBeInViewport();
  await expect(button(page, /^Client 1,.*Not sent: See you soon/)).toBeInViewport();
  await expect(button(page, /^Client 2, 1 unread.*Question 2/)).toBeInViewport();
  await screenshot(page, 'clients-ended');
  await press(page, /^Client 4, 1 unread.*Closing note: Thank you/);
  await expect(page.getByText('Their closing note')).toBeVisible();
  await press(page, 'Back', /^Client 2,/);
  await expect(bubble(page, 'Question 2')).toBeVisible();
  await press(page, 'Back');
  await expect(heading(page, 'Ended, with something new · 1')).toBeVisible();
});

test('a row can leave the end of the list while its size is being reported', async ({
  people,
  open,
}) => {
  const therapist = await people.therapist();
  const { connections } = await addClients(people, therapist, 25);
  const { page, faults } = await open(therapist, { path: '/app/clients' });
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(button(page, /^Client 25,/)).toBeInViewport({ timeout: 1000 });
  }).toPass();

  // A browser reports a row's size from a timer. These are held until the list is shorter.
  await rows(page).evaluateAll((all) => {
    const [held, setTimer] = [[], setTimeout];
    window.held = held;
    window.setTimeout = (work, ms) => (ms === 0 ? held.push(work) : setTimer(work, ms));
    for (const row of all) row.style.paddingBottom = '9px';
  });
  await page.waitForFunction(() => window.held.length > 5);
  await therapist.api.changeConnection({ params: connections[12], body: { status: 'ended' } });
  await expect(page.getByText('24 active')).toBeAttached();
  await page.evaluate(() => window.held.forEach((work) => work()));
  expect(faults).toEqual([]);
});

test('a badge is whole, beside its icon, and not the colour of the chosen tab', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  await people.say(client, connection, ...Array(100).fill('Hello'));
  const viewport = { width: 320, height: 568 };
  const { page } = await open(therapist, { path: '/app/clients', viewport });
  const clients = tab(page, 'Clients, 100 new');
  const count = clients.getByText('99+').first();
  await expect(count).toBeVisible();
  await screenshot(page, 'badge');
  expect(await count.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);

  const [badge, icon] = [clients.getByTestId('badge').first(), clients.getByText(/^.$/u).first()];
  const iconBox = await icon.boundingBox();
  expect((await badge.boundingBox()).x).toBeGreaterThanOrEqual(iconBox.x + iconBox.width);
  const iconColour = await icon.evaluate((glyph) => getComputedStyle(glyph).color);
  await expect(badge).not.toHaveCSS('background-color', iconColour);
});
