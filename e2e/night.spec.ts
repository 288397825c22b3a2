import type { Page } from '@playwright/test';

import { doubleTap, expect, expectAccessible, test } from './support';
import {
  addSounds,
  button,
  cardOf,
  expectSounding,
  openWellbeing,
  sleepShelves,
  sounding,
  unrolled,
  volumes,
} from './support/audio';

const miniPlayer = (page: Page) => page.getByRole('group', { name: 'Now playing' });
const keptCount = (page: Page) =>
  page.evaluate(async () => (await (await caches.open('audio')).keys()).length);

/** Moves the story on with no touch on the screen, as time would. Negative counts from its end. */
function moveStoryTo(page: Page, seconds: number) {
  return page.evaluate((to) => {
    const story = [...audioElements].find((audio) => !audio.paused && !audio.loop)!;
    story.currentTime = to < 0 ? story.duration + to : to;
  }, seconds);
}

test('a story over three sounds, offline after a restart, moves on to the next story and fades as one', async ({
  people,
  open,
}) => {
  test.slow();
  const client = await people.client();
  const { stories, sounds } = await sleepShelves(client);
  const [story, next] = [stories[0]!, stories[1]!];
  const device = await open(client, { path: null });
  const page = await openWellbeing(device);
  const at = (time: string) => page.clock.setFixedTime(`2030-01-31T${time}Z`);
  await at('22:00:00');

  await cardOf(page, story).click();
  await page.getByRole('radio', { name: '60 min' }).click();
  await expect(page.getByText(/^Ends early, at 10:\d\d PM$/)).toBeVisible();
  await page.getByRole('button', { name: 'After the story' }).click();
  await page.getByRole('radio', { name: 'Next story' }).click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  // The label reaches the timer once enough stories are on the device.
  await expect(page.getByText('Stops at 11:00 PM')).toBeVisible();
  const keptStories = await keptCount(page);
  await addSounds(page, sounds.slice(0, 3));
  await expect.poll(() => keptCount(page)).toBeGreaterThanOrEqual(keptStories + 3);
  await expectAccessible(page);
  await button(page, 'Close the player').click();
  await expect(cardOf(page, story)).toContainText('Playing');
  await button(page, 'Pause').click();

  await device.goOffline();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Wellbeing' })).toBeVisible();
  await expect(miniPlayer(page)).toContainText(`${story.title}Paused`);
  await button(page, 'Play').click();
  const mixed = ['0.57', '0.14', '0.14', '0.14'];
  await expect.poll(() => volumes(page)).toEqual(mixed);

  await moveStoryTo(page, 300);
  await expect(page.getByRole('group', { name: 'Continue listening' })).toContainText(
    `${Math.round((story.duration_sec - 300) / 60)} min left`,
  );
  await page.getByRole('heading', { name: 'Wellbeing' }).click();
  await moveStoryTo(page, -1);
  await expect(miniPlayer(page)).toContainText(next.title);
  await expect(miniPlayer(page)).toContainText('Stops in 60 min');
  await expect.poll(() => unrolled(page), { timeout: 60_000 }).toEqual([false, true, true, true]);
  expect(await volumes(page)).toEqual(mixed);
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe(next.title);

  const full = (await sounding(page)).map(({ volume }) => volume);
  await at('22:59:50');
  const decibels = async () =>
    (await sounding(page)).map(({ volume }, at) => Math.round(20 * Math.log10(volume / full[at]!)));
  await expect.poll(decibels).toEqual([-30, -30, -30, -30]);
  await at('23:00:00');
  await expectSounding(page, 0);

  const lastNight = page.getByRole('group', { name: 'Last night' });
  await expect(lastNight.getByRole('button', { name: 'Where it stopped' })).toContainText(
    next.title,
  );
  await expectAccessible(page);
  await lastNight.getByRole('button', { name: 'When you last touched the phone' }).click();
  await expect(page.getByRole('heading', { name: story.title })).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^5:[0-2]\d /,
  );

  await button(page, 'Close the player').click();
  await button(page, 'Pause').click();
  await button(page, 'See all: Bedtime stories').click();
  await expect(miniPlayer(page)).toBeVisible();
  const cards = page.getByRole('button', { name: / min · / });
  await expect(cards.first()).toContainText(next.title);
});

test('a mix is named, kept, played offline and deleted', async ({ people, open }) => {
  const client = await people.client();
  const { sounds } = await sleepShelves(client);
  const mix = { title: 'My <b>rain</b> & fire' };
  const device = await open(client, { path: null });
  const page = await openWellbeing(device);
  await expect(page.getByRole('group', { name: 'Mixes' }).getByRole('button')).toHaveCount(6);

  await cardOf(page, sounds[0]!).click();
  await addSounds(page, [sounds[2]!]);
  await page.getByRole('radio', { name: '15 min' }).click();
  await doubleTap(button(page, '+15 min'), async () => {});
  await button(page, 'Save this mix').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Give your mix a name.')).toBeVisible();
  await page.getByLabel('Name').fill(`  ${mix.title} `);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: mix.title })).toBeVisible();
  await expect(button(page, 'Remove download')).toBeVisible();
  await button(page, 'Close the player').click();
  await expect(miniPlayer(page)).toContainText(/Stops in 4[45] min/);
  await button(page, 'Stop').click();

  await device.goOffline();
  await page.reload();
  await cardOf(page, mix).click();
  await expect.poll(() => volumes(page)).toEqual(['0.67', '0.33']);
  await expectAccessible(page);
  await button(page, 'Delete this mix').click();
  await button(page, 'Delete').click();
  await button(page, 'Close the player').click();
  await expect(page.getByText(mix.title)).toHaveCount(0);
});

test('the Player dims after ten idle seconds, and the tap that wakes it does nothing else', async ({
  people,
  open,
}) => {
  const client = await people.client();
  const { stories } = await sleepShelves(client);
  const page = await openWellbeing(await open(client, { path: null, hasTouch: true }));
  const shade = page.getByTestId('dimmed');
  await page.removeLocatorHandler(shade);
  await cardOf(page, stories[0]!).click();
  await expectSounding(page, 1);
  const { x, y } = (await button(page, 'Pause').boundingBox())!;

  await expect(shade).toBeAttached({ timeout: 30_000 });
  await page.touchscreen.tap(x + 30, y + 30);
  await expect(shade).toHaveCount(0);
  await expect(button(page, 'Pause')).toBeVisible();

  // A screen reader presses the control itself, whatever is drawn over it.
  await expect(shade).toBeAttached({ timeout: 30_000 });
  await expectSounding(page, 1);
  await button(page, 'Pause').dispatchEvent('click');
  await expectSounding(page, 0);
});

test('a chosen dark theme is there before the app’s own code runs', async ({ people, open }) => {
  const options = { path: '/app/settings', colorScheme: 'light', serviceWorkers: 'block' } as const;
  const { page } = await open(await people.client(), options);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(245, 245, 243)',
  );

  await page.route('**/_expo/static/js/**', (route) =>
    route.fulfill({ contentType: 'text/javascript' }),
  );
  await page.reload();
  await expect(page.locator('#root')).toBeEmpty();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(20, 24, 22)');
});

test('with the server out of reach, what isn’t kept says so until it is back', async ({
  people,
  open,
  server,
}) => {
  const page = await openWellbeing(await open(await people.client(), { path: null }));
  const stories = page.getByRole('group', { name: 'Bedtime stories' });
  await expect(stories).toBeVisible();
  await server.stop();
  await page.getByRole('tab', { name: 'Mood' }).click();
  await page.getByRole('tab', { name: 'Wellbeing' }).click();
  await expect(page.getByText('The server can’t be reached.').first()).toBeVisible();
  await expect(stories).toContainText('Available when online');
  await server.start();
  await expect(stories).not.toContainText('Available when online', { timeout: 60_000 });
});

test('a story suggests a sound, which one tap adds under it', async ({ people, open }) => {
  const client = await people.client();
  const { stories, sounds } = await sleepShelves(client);
  const story = stories.find(({ suggested_sound_id }) => suggested_sound_id)!;
  const sound = sounds.find(({ id }) => id === story.suggested_sound_id)!;
  const page = await openWellbeing(await open(client, { path: null }));
  await cardOf(page, story).click();
  await button(page, `Try it with ${sound.title}`).click();
  await expectSounding(page, 2);
  await expect(page.getByRole('slider', { name: sound.title })).toBeVisible();
});
