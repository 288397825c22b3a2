import { expect, type Page } from '@playwright/test';
import { MUSIC_CATEGORY, type ContentItem } from '@therapist-finder/contract';

import type { Device } from './device';
import type { Person } from './people';

declare global {
  /** Every audio element that the page has played. The app attaches none to the document. */
  var audioElements: Set<HTMLMediaElement>;
}

/** Opens the Wellbeing tab on a blank device, with its real audio elements in view. */
export async function openWellbeing({ page, context }: Device): Promise<Page> {
  await context.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    globalThis.audioElements = new Set();
    HTMLMediaElement.prototype.play = function () {
      audioElements.add(this);
      return play.call(this);
    };
  });
  await page.goto('/app/wellbeing');
  return page;
}

/** The elements that are really playing, loudest first. */
export function sounding(page: Page) {
  return page.evaluate(() =>
    [...audioElements]
      .filter((audio) => !audio.paused && audio.currentTime > 0 && audio.readyState > 2)
      .map(({ volume, currentTime, duration, src }) => ({ volume, currentTime, duration, src }))
      .sort((a, b) => b.volume - a.volume),
  );
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const expectSounding = (page: Page, count: number) =>
  expect.poll(async () => (await sounding(page)).length).toBe(count);

/** For each sound, loudest first, whether it is a loop's unrolled copy, which is hours long. */
export const unrolled = async (page: Page) =>
  (await sounding(page)).map((one) => one.duration > 3600);

export const volumes = async (page: Page) =>
  (await sounding(page)).map(({ volume }) => volume.toFixed(2));

/** From the Player: one tap to open the list, and one for each sound. */
export async function addSounds(page: Page, sounds: ContentItem[]) {
  await page.getByRole('button', { name: 'Add a sound' }).click();
  for (const { title } of sounds) await page.getByRole('checkbox', { name: title }).click();
  await button(page, 'Done').click();
}

/** An item's card on its shelf, which comes after any in "Continue listening" or "Favourites". */
export function cardOf(page: Page, { title }: { title: string }) {
  return page.getByRole('button', { name: title }).filter({ hasText: '·' }).last();
}

export async function sleepShelves({ api }: Person) {
  const { items } = await api.listContent();
  return {
    stories: items.filter(({ kind }) => kind === 'story'),
    sounds: items.filter((item) => item.kind === 'sleep_sound' && item.category !== MUSIC_CATEGORY),
  };
}
