import type { Page } from '@playwright/test';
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

/** An item's card on its shelf, which comes after any in "Continue listening" or "Favourites". */
export function cardOf(page: Page, { title }: ContentItem) {
  return page.getByRole('button', { name: title }).filter({ hasText: '·' }).last();
}

export async function sleepShelves({ api }: Person) {
  const { items } = await api.listContent();
  return {
    stories: items.filter(({ kind }) => kind === 'story'),
    sounds: items.filter((item) => item.kind === 'sleep_sound' && item.category !== MUSIC_CATEGORY),
  };
}
