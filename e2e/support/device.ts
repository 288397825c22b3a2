import type { Browser, BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/lib/chromium';
import { watchForFaults } from './guard';
import { startLine } from './network';
import type { Person } from './people';
import type { Server } from './server';
import { paceTaps } from './taps';

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // No name resolves, so neither the app nor the browser itself can reach another machine.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-quic'],
  };
}

export type DeviceOptions = BrowserContextOptions & {
  /** Where to open the app. With null the page stays blank, for a test to prepare and then go. */
  path?: string | null;
};

/** A phone-sized browser with its own storage and its own line to the server. */
export async function openDevice(
  browser: Browser,
  server: Pick<Server, 'port'>,
  person?: Pick<Person, 'token'>,
  { path = '/', ...options }: DeviceOptions = {},
) {
  const line = await startLine(() => server.port);
  const localStorage = person ? [{ name: 'session-token', value: person.token }] : [];
  const context = await browser.newContext({
    baseURL: line.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    storageState: { cookies: [], origins: [{ origin: line.url, localStorage }] },
    ...options,
  });
  context.on('close', line.close);
  const faults = await watchForFaults(context, line.url);
  await paceTaps(context);
  const page = await context.newPage();
  // The Player dims when a slow step leaves it idle. This wakes it, as a person would.
  await page.addLocatorHandler(page.getByTestId('dimmed'), (shade) => shade.dispatchEvent('click'));
  if (path !== null) await page.goto(path);

  /** Resolves once the service worker holds the shell, which is when the app can start offline. */
  async function shellCached() {
    const [tab = page] = context.pages();
    await tab.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  }

  return {
    page,
    context,
    faults,
    shellCached,

    /** Airplane mode: open connections drop and new ones fail. The page can still be reloaded. */
    async goOffline() {
      await shellCached();
      await context.setOffline(true);
      line.cut();
    },
    async goOnline() {
      line.mend();
      await context.setOffline(false);
    },
  };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
