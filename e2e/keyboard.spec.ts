import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';
import { cardOf, sleepShelves } from './support/audio';
import { bubble, composer, messageList } from './support/chat';

// Nothing here clicks, fills or focuses. Signing up by keyboard is in sign-in.spec.ts.

type Name = string | RegExp;

/** What is wrong with where the focus is, if anything. Runs once a list has had time to draw. */
async function focusProblem(): Promise<string | undefined> {
  await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
  const held = document.activeElement!;
  // Between the last control and the first, Tab passes through the browser's own.
  if (held === document.body) return undefined;
  const name = held.ariaLabel ?? held.textContent;
  if (held.closest('[aria-hidden=true]')) return `${name} is in a hidden screen`;
  const { top, bottom } = held.getBoundingClientRect();
  if (bottom < 0 || top > innerHeight) return `${name} is out of view`;
  const hasMark = held.matches('input, textarea') || getComputedStyle(held).outlineStyle !== 'none';
  return hasMark ? undefined : `${name} has no focus ring`;
}

function keyboardOf(page: Page) {
  const find = (role, name: Name) => page.getByRole(role, { name, exact: true }).last();
  const hasFocus = (target: Locator) => target.evaluate((it) => it === document.activeElement);

  async function reach(target: Locator, key = 'Tab') {
    for (let presses = 0; !(await hasFocus(target)); presses++) {
      expect(presses, `${key} reaches ${target}`).toBeLessThan(60);
      await page.keyboard.press(key);
      expect(await page.evaluate(focusProblem)).toBeUndefined();
    }
  }

  async function use(target: Locator, key = 'Enter') {
    await reach(target);
    await page.keyboard.press(key);
  }

  return {
    find,
    reach,
    use,
    expectFocus: (role, name: Name) => expect(find(role, name)).toBeFocused(),
    async press(...names: Name[]) {
      for (const name of names) await use(find('button', name));
    },
    async type(name: Name, text: string) {
      await reach(find('textbox', name));
      await page.keyboard.type(text);
    },
    async escape() {
      await page.getByRole('dialog').waitFor();
      await page.keyboard.press('Escape');
    },
    async openTab(name: string) {
      const skip = find('button', 'Skip to the tabs');
      await expect(skip.locator('..')).toHaveCSS('opacity', '0');
      await reach(skip);
      await expect(skip.locator('..')).toHaveCSS('opacity', '1');
      await page.keyboard.press('Enter');
      await reach(find('tab', new RegExp(`^${name}`)), 'ArrowRight');
      await page.keyboard.press('Space');
    },
  };
}

test('a client finds a therapist, connects, chats, reports and ends it', async ({
  people,
  open,
}) => {
  const [client, therapist] = await Promise.all([people.client(), people.therapist()]);
  const { page } = await open(client);
  const { find, use, reach, press, type, escape, openTab, expectFocus } = keyboardOf(page);

  await press('Specialty');
  await expectFocus('heading', 'Specialty');
  await use(find('checkbox', 'ADHD'), 'Space');
  await escape();
  await expectFocus('button', 'Specialty · 1');
  await press('Clear filters');
  await expectFocus('heading', 'Find');

  await press(/^Alex Example/);
  await expectFocus('heading', 'Alex Example');
  await press('Connect');
  await type(/^Message/, 'Work keeps me awake.');
  await press('Send request');
  await expectFocus('heading', 'Alex Example');
  await press('Back');
  await expectFocus('button', /^Alex Example/);

  const [request] = (await therapist.api.listConnections()).items;
  await therapist.api.changeConnection({ params: request, body: { status: 'active' } });
  await expect(page.getByRole('log')).toContainText('Your request has an answer');
  await openTab('Chat');
  await expectFocus('button', 'Alex Example');
  await type('Message', 'Hello\n');
  await expect(bubble(page, 'Hello').getByRole('img', { name: 'Sent' })).toBeVisible();
  await people.say(therapist, request, ...Array.from({ length: 20 }, (_, at) => `Note ${at}`));
  await expect(bubble(page, 'Note 19')).toBeInViewport();
  await expect(page.getByTestId('message').last()).toContainText('Note 19');
  await expect(composer(page)).toBeFocused();
  await reach(messageList(page), 'Shift+Tab');
  await page.keyboard.press('Home');
  await expect(bubble(page, 'Hello')).toBeInViewport();

  await press('More options', 'Report');
  await type('What happened?', 'They asked me for money.');
  await press('Send report', 'Done');
  await expectFocus('button', 'More options');
  await press('More options', 'End connection');
  await expectFocus('heading', 'End this connection?');
  await press('End connection');
  await expect(composer(page)).not.toBeEditable();
  await expectFocus('button', 'More options');
});

test('a client retries a message, blocks, reads it again, and cancels a request', async ({
  people,
  open,
}) => {
  const { client, therapist } = await people.pair();
  const { page } = await open(client, { path: null });
  let isFailing = true;
  await page.routeWebSocket(/socket\.io/, (device) => {
    const server = device.connectToServer();
    const refusal = JSON.stringify([{ error: { code: 'internal', message: 'Try again.' } }]);
    device.onMessage((frame) => {
      const sendId = /^42(\d+)\["message:send"/.exec(String(frame))?.[1];
      if (sendId && isFailing) device.send(`43${sendId}${refusal}`);
      else server.send(frame);
    });
  });
  await page.goto('/app/chat');
  const { find, reach, press, type } = keyboardOf(page);

  await type('Message', 'Hello\n');
  await reach(find('button', /tap to retry$/), 'Shift+Tab');
  isFailing = false;
  await page.keyboard.press('Enter');
  await expect(bubble(page, 'Hello').getByRole('img', { name: 'Sent' })).toBeVisible();

  await press('More options', 'Block', 'Block');
  await expect(page.getByText('You blocked Alex Example.')).toBeVisible();
  await press('More options', 'Unblock', 'Unblock');
  await expect(page.getByText('You blocked Alex Example.')).toBeHidden();

  await people.request(client, therapist);
  await press('Settings', 'Past conversations', /^Alex Example/);
  await expect(bubble(page, 'Hello').last()).toBeVisible();
  await press('Back', 'Back', 'Back', 'Cancel request', 'Cancel request');
  await expect(page.getByText('You cancelled your request')).toBeVisible();
});

test('a therapist answers requests, replies and edits their profile', async ({ people, open }) => {
  const therapist = await people.therapist();
  for (const name of ['Sam', 'Jo']) await people.request(await people.client({ name }), therapist);
  const { page } = await open(therapist);
  const { find, use, press, type, openTab, expectFocus } = keyboardOf(page);

  await press('Decline', 'Decline request');
  await expectFocus('heading', 'Requests');
  await press('Accept', 'Open chat');
  await type('Message', 'Welcome\n');
  await press('Back');
  await openTab('Clients');
  await press(/^Sam.*You: Welcome/, 'Back');
  await expectFocus('button', /^Sam/);

  await openTab('Profile');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Add a photo')]);
  await chooser.setFiles('apps/mobile/public/icon-192.png');
  await expect(find('button', 'Remove photo')).toBeVisible();
  await use(find('switch', /^Accepting/), 'Space');
  await expect(find('switch', /^Accepting/)).not.toBeChecked();
  await press(/^Languages/);
  await use(find('checkbox', 'Arabic'), 'Space');
  await press('Done', 'Save');
  await expect(page.getByText('All changes saved')).toBeVisible();
  await expectFocus('heading', 'Profile');

  await press('Settings');
  await expectAccessible(page);
  await press('Sign out');
  await expectFocus('heading', 'Sign out?');
  await press('Sign out');
  await expectFocus('heading', /^Find a therapist/);
});

test('a client plays a story with a timer and a background, then breathes', async ({
  people,
  open,
}) => {
  const client = await people.client();
  const { stories, sounds } = await sleepShelves(client);
  const breathing = (await client.api.listContent()).items.find(({ kind }) => kind === 'breathing');
  const { page } = await open(client, { path: '/app/wellbeing' });
  const { find, use, reach, press, escape, expectFocus } = keyboardOf(page);

  await press('See all: Bedtime stories');
  await expectAccessible(page);
  await use(cardOf(page, stories[1]));
  await expectFocus('heading', stories[1].title);
  await press('Pause');
  await reach(find('slider', 'Position'), 'Shift+Tab');
  await page.keyboard.press('Home');
  await page.keyboard.press('ArrowRight');
  await expect(find('slider', 'Position')).toHaveAttribute('aria-valuetext', /^0:15 /);
  await reach(find('radio', 'Off'));
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Space');
  await expect(find('radio', '60 min')).toBeChecked();

  await press('Sounds Add a sound');
  await use(page.getByRole('checkbox', { name: sounds[0].title }), 'Space');
  await escape();
  await expectFocus('button', 'Sounds Add a sound');
  await reach(find('slider', `${sounds[0].title} volume`));
  await press('Read along', 'Close', 'Add to favourites', 'Download', 'Close the player');
  await expect(cardOf(page, stories[1])).toBeFocused();

  await press('Back');
  await reach(find('radio', 'Breathing'), 'Shift+Tab');
  await page.keyboard.press('Space');
  await use(cardOf(page, breathing));
  await press('Begin');
  await expectFocus('button', 'Pause');
  await press('Back', /^Open the player/, 'Close the player');
  await expectFocus('button', /^Open the player/);
  await press('Stop');
  await expectFocus('heading', 'Wellbeing');

  await press('Settings', /^Downloads/);
  await reach(find('button', `Remove ${stories[1].title}`));
  await press('Remove all', 'Remove all audio');
  await expectFocus('heading', 'Downloads');
  await expect(find('heading', 'No audio on this device')).toBeVisible();
});

test('a client logs a mood, and goes down and up a long journal in order', async ({
  people,
  open,
}) => {
  const client = await people.client();
  const titles = Array.from({ length: 25 }, (_, at) => `Day ${at}`);
  for (const [at, title] of titles.entries()) {
    const created_at = new Date(Date.now() - (at + 1) * 60_000).toISOString();
    const times = { created_at, updated_at: created_at, base_updated_at: null };
    await client.api.putJournalEntry({ body: { id: randomUUID(), title, body: '', ...times } });
  }
  const { page } = await open(client, { path: '/app/mood' });
  const { find, use, reach, press, type, openTab, expectFocus } = keyboardOf(page);

  await use(find('radio', /^Good/), 'Space');
  await type('Note', 'Slept well');
  await press(/Today Slept well/, 'Delete entry', 'Delete');
  await expect(page.getByText('Log your first mood')).toBeVisible();
  await expectFocus('heading', 'Mood');

  await openTab('Journal');
  await reach(find('button', /Day 0$/));
  for (const [key, stops] of [
    ['Tab', titles.slice(1)],
    ['Shift+Tab', titles.slice(0, -1).reverse()],
  ] as const) {
    for (const title of stops) {
      const next = find('button', new RegExp(`${title}$`));
      await next.waitFor();
      await page.keyboard.press(key);
      await expect(next).toBeFocused();
    }
  }

  await reach(find('button', 'New entry'), 'Shift+Tab');
  await page.keyboard.press('Enter');
  await expectFocus('textbox', 'Entry');
  await page.keyboard.type('The rain had stopped.');
  await press('Back', /The rain had stopped/, 'Delete entry', 'Delete');
  await expect(find('button', /Day 0$/)).toBeVisible();
  await expect(find('button', /The rain had stopped/)).toBeHidden();

  await press('Settings', /^Privacy/, 'Back');
  await Promise.all([page.waitForEvent('download'), press(/^Export my data/)]);
  await press('Delete account', 'Delete my account');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
});
