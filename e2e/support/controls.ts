import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', { name, exact: true });

/** Presses each in turn. Of two with one name it takes the last, which is the one in a sheet. */
export async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click();
}
