import { cp, readFile, rm, writeFile } from 'node:fs/promises';

import serveFiles from '@fastify/static';
import fastify from 'fastify';

import { addServiceWorker } from '../scripts/build/web';
import { WEB_BUILD } from '../scripts/lib/paths';
import { expect, signIn, test } from './support';
import { openDevice } from './support/device';

const PAGE_COLOURS = { light: 'rgb(250, 250, 248)', dark: 'rgb(20, 24, 22)' };

test('the app opens offline, at the address of a screen', async ({ open, server }) => {
  const { page, goOffline } = await open();
  await signIn(page, server, 'sam@example.org', { role: 'client', name: 'Sam Sample' });

  await goOffline();
  await page.goto('/app/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the shell is cached, and no reply of the API is', async ({ open, people }) => {
  const { page, shellCached, goOffline } = await open(await people.client());
  await shellCached();
  const answers = (path) =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          () => true,
          () => false,
        ),
      path,
    );
  const paths = ['/manifest.webmanifest', '/health', '/me', '/therapists'];

  expect(await Promise.all(paths.map(answers))).toEqual([true, true, true, true]);
  await goOffline();
  expect(await Promise.all(paths.map(answers))).toEqual([true, false, false, false]);
});

test('pages outside the app come from the server, not from the shell', async ({ open }) => {
  const { page, shellCached } = await open();
  await shellCached();
  expect((await page.goto('/app/find')).fromServiceWorker()).toBe(true);
  expect((await page.goto('/health')).fromServiceWorker()).toBe(false);
});

test('the page has its theme’s colour before any script runs', async ({ open }) => {
  const { page } = await open(undefined, { javaScriptEnabled: false });
  for (const [colorScheme, colour] of Object.entries(PAGE_COLOURS)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('background-color', colour);
  }
});

test('the app’s mark shows until the device’s database has opened', async ({ open }) => {
  const { page, context } = await open(undefined, { path: null, serviceWorkers: 'block' });
  let letDatabaseLoad;
  const allowed = new Promise((resolve) => (letDatabaseLoad = resolve));
  await context.route('**/*.wasm', (route) => allowed.then(() => route.continue()));
  await page.goto('/');
  await expect(page.getByRole('main')).toHaveCSS('background-image', /favicon/);
  letDatabaseLoad();
  await expect(page.getByRole('main')).toHaveCSS('background-image', 'none');
});

test('a new build replaces the old one, but not while it is in use', async ({ browser }, info) => {
  const root = info.outputPath('web');
  await cp(WEB_BUILD, root, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const html = await readFile(`${root}/index.html`, 'utf8');
  async function release(name) {
    await writeFile(`${root}/index.html`, html.replace('<html', `<html data-release="${name}"`));
    await rm(`${root}/sw.js`);
    await addServiceWorker(root);
  }
  const host = fastify({ forceCloseConnections: true }).register(serveFiles, { root });
  await host.listen({ host: '127.0.0.1', port: 0 });
  const { page, context, shellCached } = await openDevice(browser, host.server.address());
  await shellCached();

  const shown = page.locator('html');

  // Counting loads leaves the page untouched, where any query would count as using it.
  let loads = 0;
  page.on('load', () => loads++);
  await release('second');
  await page.reload();
  await expect.poll(() => loads).toBe(2);
  await expect(shown).toHaveAttribute('data-release', 'second');

  const email = page.getByRole('textbox', { name: 'Email' });
  await email.pressSequentially('half@typed');
  await release('third');
  await page.evaluate(async () => {
    const replaced = new Promise((done) => (navigator.serviceWorker.oncontrollerchange = done));
    await (await navigator.serviceWorker.ready).update();
    await replaced;
  });
  await shellCached();
  await expect(email).toHaveValue('half@typed');
  await page.reload();
  await expect(shown).toHaveAttribute('data-release', 'third');
  expect(loads).toBe(3);

  await context.close();
  await host.close();
});

test('a tab’s title stays in view as it scrolls, and gives way again at the top', async ({
  open,
  people,
}) => {
  const { page } = await open(await people.client(), { path: '/app/wellbeing' });
  const title = page.getByTestId('compact-title');
  await page.getByRole('heading', { name: 'Sleep sounds' }).hover();
  await expect(title).toHaveCount(0);
  await page.mouse.wheel(0, 300);
  await expect(title).toHaveText('Wellbeing');
  await expect(title).toHaveCSS('opacity', '1');
  await expect(title).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Settings' }).click({ trial: true });
  await page.getByRole('heading', { name: 'Sleep sounds' }).hover();
  await page.mouse.wheel(0, -900);
  await expect(title).toHaveCount(0);
});
