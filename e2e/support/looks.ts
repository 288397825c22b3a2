import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { CACHE } from '../../scripts/lib/paths';

const PAGE_COLOUR = { light: '#FAFAF8', dark: '#141816' };

async function inBothThemes(page: Page, look: (theme: string) => Promise<unknown>) {
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const colorScheme of wasDark ? (['light', 'dark'] as const) : (['dark', 'light'] as const)) {
    await page.emulateMedia({ colorScheme });
    // The server's own pages have no such variable, and change at once.
    const applied = new RegExp(`^(${PAGE_COLOUR[colorScheme]})?$`);
    await expect(page.locator('main').first()).toHaveCSS('--page', applied);
    await look(colorScheme);
  }
}

/** Fails on anything that axe finds serious or critical, in either theme. */
export async function expectAccessible(page: Page) {
  await inBothThemes(page, async (theme) => {
    const findProblems = async () => {
      // Legacy mode opens no second page, which would take the focus from the app.
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
        );
    };
    // Polled, because text that is still fading in has no contrast yet.
    await expect.poll(findProblems, { message: `axe, ${theme} theme` }).toEqual([]);
  });
}

/** Saves .cache/screens/NAME-light.png and NAME-dark.png. */
export async function screenshot(page: Page, name: string) {
  await inBothThemes(page, (theme) =>
    page.screenshot({ path: path.join(CACHE, 'screens', `${name}-${theme}.png`) }),
  );
}
