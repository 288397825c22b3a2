import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support';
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

const loudest = async (page: Page) => (await sounding(page))[0];
const expectGapless = (page: Page) => expect.poll(() => unrolled(page)).toEqual([true]);

test('Acceptance check 10: a sound fades and stops 15 minutes after the timer is set', async ({
  people,
  open,
}) => {
  const client = await people.client();
  const { sounds } = await sleepShelves(client);
  const page = await openWellbeing(await open(client, { path: null }));
  await cardOf(page, sounds[0]!).click();
  await expectGapless(page);

  // Only the date moves, so no timer comes due. The audio's own events have to do the work.
  const at = (time: string) => page.clock.setFixedTime(`2030-01-31T${time}Z`);
  await at('22:00:00');
  await page.getByRole('radio', { name: '15 min' }).click();
  await expect(page.getByText('Stops at 10:15 PM')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close the player').click();
  await expect(page.getByText('Stops in 15 min')).toBeVisible();

  for (const [time, decibels] of [
    ['22:14:30', 0],
    ['22:14:40', -15],
    ['22:14:50', -30],
    ['22:14:59', -43.5],
  ] as const) {
    await at(time);
    await expect
      .poll(async () => 20 * Math.log10((await loudest(page))?.volume ?? 0))
      .toBeCloseTo(decibels);
  }
  await at('22:15:00');
  await expectSounding(page, 0);
  await expect(page.getByRole('group', { name: 'Now playing' })).toContainText(
    'Stopped by the timer',
  );
  expect(await page.evaluate(() => navigator.mediaSession.metadata)).toBeNull();

  await button(page, 'Play').click();
  await expect.poll(async () => (await loudest(page))?.volume).toBe(1);
  await expect(page.getByText('Stops in 15 min')).toBeVisible();
});

test('a story over a sound: scrubbing, the mix, one tap the next night, and the end', async ({
  people,
  open,
}) => {
  const client = await people.client();
  const { stories, sounds } = await sleepShelves(client);
  const [story, sound] = [stories[0]!, sounds[0]!];
  const page = await openWellbeing(await open(client, { path: null }));
  await expect(cardOf(page, story)).toContainText(/\d+ min · /);
  await expectAccessible(page);
  await cardOf(page, story).click();
  await expectSounding(page, 1);

  const position = page.getByRole('slider', { name: 'Position' });
  const storyTime = async () => (await loudest(page))?.currentTime ?? 0;
  await position.click();
  await expect.poll(storyTime).toBeGreaterThan(story.duration_sec * 0.45);
  await button(page, 'Pause').click();
  await position.press('Home');
  await position.press('PageUp');
  await position.press('ArrowRight');
  await expect(position).toHaveAttribute('aria-valuetext', /^1:15 of \d+:\d\d$/);
  await button(page, 'Play').click();

  await page.getByRole('radio', { name: '30 min' }).click();
  await addSounds(page, [sound]);
  await page.getByRole('slider', { name: `${sound.title} volume` }).press('PageUp');
  await expect.poll(() => unrolled(page)).toEqual([false, true]);
  // 1 and 0.49, turned down together until they add up to 1.
  await expect.poll(() => volumes(page)).toEqual(['0.67', '0.33']);
  await expectAccessible(page);
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe(story.title);

  // As the system does when headphones are unplugged, or at a press on the lock screen.
  await page.evaluate(() => [...audioElements].findLast((audio) => !audio.paused)!.pause());
  await expectSounding(page, 0);
  await page.getByRole('button', { name: 'Read along' }).click();
  await expect(page.getByRole('dialog')).toContainText(story.transcript!.slice(0, 30));
  await expectAccessible(page);

  await page.goto('/app/wellbeing');
  await page.getByRole('group', { name: 'Continue listening' }).getByText(story.title).click();
  await expect.poll(() => volumes(page)).toEqual(['0.67', '0.33']);
  expect(await storyTime()).toBeGreaterThan(74);
  await expect(page.getByRole('radio', { name: '30 min' })).toBeChecked();

  await position.press('End');
  await expect(position).toHaveAttribute('aria-valuetext', /^(\d+:\d\d) of \1$/);
  await expect.poll(() => volumes(page)).toEqual(['0.33']);
  await button(page, 'Pause').click();
  await expectSounding(page, 0);
});

test('offline, what was played or downloaded still plays, and the rest says so', async ({
  people,
  open,
}) => {
  const client = await people.client();
  const { stories, sounds } = await sleepShelves(client);
  const [story, played, other] = [stories[0]!, sounds[0]!, sounds[1]!];
  const device = await open(client, { path: null });
  const page = await openWellbeing(device);
  let fetches = 0;
  page.on('request', (request) => (fetches += Number(request.url().endsWith(played.audio_url!))));

  await cardOf(page, story).click();
  await button(page, 'Download').click();
  await expect(button(page, 'Remove download')).toBeVisible();
  await button(page, 'Close the player').click();
  await cardOf(page, played).click();
  await expectGapless(page);
  await device.goOffline();
  const { currentTime } = (await loudest(page))!;
  await expect
    .poll(async () => (await loudest(page))?.currentTime)
    .toBeGreaterThan(currentTime + 1);
  expect(fetches).toBe(1);

  await page.goto('/app/wellbeing');
  const unavailable = page
    .getByRole('group', { name: 'Sleep sounds' })
    .locator('> * > *', { hasText: other.title });
  await expect(unavailable).toContainText('Available when online');
  await expectAccessible(page);
  await cardOf(page, story).click();
  await expectSounding(page, 1);
  await button(page, 'Close the player').click();

  // Covers that were never on screen are cached too.
  await page.getByRole('radio', { name: 'Exercises' }).click();
  const cover = page.getByRole('button', { name: ' min · ' }).first().locator('img');
  await expect(cover).toHaveJSProperty('naturalWidth', 768);

  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /Downloads.*MB of audio/ }).click();
  await expectAccessible(page);
  await button(page, 'Remove all').click();
  await button(page, 'Remove all audio').click();
  await expect(page.getByText('No audio on this device').last()).toBeVisible();
});

test('a download that is cut short is not kept, and a retry recovers', async ({ people, open }) => {
  const client = await people.client();
  const story = (await sleepShelves(client)).stories[0]!;
  const device = await open(client, { path: null, serviceWorkers: 'block' });
  const page = await openWellbeing(device);
  const headers = { 'content-type': 'audio/mp4', 'content-length': '3000000' };
  await page.route('**/*.m4a?*', (route) => route.fulfill({ headers, body: Buffer.alloc(1000) }));

  await cardOf(page, story).click();
  await expect(page.getByRole('alert')).toContainText('This wouldn’t play');
  await button(page, 'Download').click();
  await expect(button(page, 'Download')).toBeVisible();
  expect(await page.evaluate(async () => (await caches.open('audio')).keys())).toEqual([]);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectSounding(page, 1);
  await expect(button(page, 'Remove download')).toBeVisible();
});

test('a download outlives a restart and a lost network, shows on its card, and asks before it goes', async ({
  people,
  open,
}) => {
  const client = await people.client();
  const story = (await sleepShelves(client)).stories[0]!;
  const page = await openWellbeing(await open(client, { path: null, serviceWorkers: 'block' }));
  let isCut = false;
  // The player streams as usual. The download hangs, or fails once the network is cut.
  await page.route('**/*.m4a?*', async (route) => {
    if (route.request().resourceType() === 'media') await route.continue();
    else if (isCut) await route.abort();
  });
  await cardOf(page, story).click();
  await button(page, 'Download').click();
  await button(page, 'Close the player').click();
  await expect(cardOf(page, story)).toContainText('Downloading · 0%');
  await button(page, 'Stop').click();

  isCut = true;
  await page.reload();
  await expect(cardOf(page, story)).toContainText('Download failed');
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Downloads/ }).click();
  await expect(button(page, `Try again: ${story.title}`)).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(page.getByText(/^[\d.]+ MB$/)).toBeVisible();

  const keptCount = () =>
    page.evaluate(async () => (await (await caches.open('audio')).keys()).length);
  await button(page, `Remove ${story.title}`).click();
  await button(page, 'Cancel').click();
  expect(await keptCount()).toBe(1);
  await button(page, `Remove ${story.title}`).click();
  await button(page, 'Remove').click();
  await expect.poll(keptCount).toBe(0);
});

test('a stream that stalls shows that it is waiting', async ({ people, open }) => {
  const client = await people.client();
  const story = (await sleepShelves(client)).stories[0]!;
  const page = await openWellbeing(await open(client, { path: null, serviceWorkers: 'block' }));
  const whole = await (await page.request.get(story.audio_url!)).body();
  const body = whole.subarray(0, whole.indexOf('mdat') + 64_000);
  const headers = {
    'content-type': 'audio/mp4',
    'accept-ranges': 'bytes',
    'content-range': `bytes 0-${body.length - 1}/${whole.length}`,
  };
  // The first seconds arrive, and every later request hangs.
  await page.route('**/*.m4a?*', async (route) => {
    const { range } = await route.request().allHeaders();
    if (range === 'bytes=0-') await route.fulfill({ status: 206, headers, body });
  });

  await cardOf(page, story).click();
  await expectSounding(page, 1);
  await page.evaluate(
    () => new Promise((ranDry) => [...audioElements].at(-1)!.addEventListener('waiting', ranDry)),
  );
  await expect(page.getByRole('progressbar', { name: 'Buffering' })).toBeVisible();
  await button(page, 'Close the player').click();
  await expect(page.getByRole('group', { name: 'Now playing' })).toContainText('Loading…');
});
