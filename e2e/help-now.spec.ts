import { expect, expectAccessible, screenshot, test } from './support';

const button = (page, name) => page.getByRole('button', { name });
const numbers = (page) => page.getByRole('dialog').getByRole('button', { name: /^(Call|Text) / });

test.use({ settings: { CLINIC_NAME: 'Sample Clinic', CRISIS_PHONE: '+1 202 555 0143' } });

test('the chat’s banner opens the numbers and a breathing guide, offline after a restart', async ({
  people,
  open,
}) => {
  const { client } = await people.pair();
  const { page, goOffline } = await open(client, { path: '/app/chat' });
  await page.waitForFunction(() => localStorage.getItem('about'));
  await goOffline();
  await page.reload();

  await button(page, /^Chat is not for emergencies.*Help now/).click();
  await expect(numbers(page)).toHaveText([
    /Call 911/,
    /Call 988/,
    /Text 988/,
    /Call \+1 202 555 0143/,
  ]);
  await expect(button(page, /United States/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'help');

  await button(page, 'Take some slow breaths').click();
  await button(page, 'Begin').click();
  await expect(page.getByText('Breathe in')).toBeVisible();
  await screenshot(page, 'help-breath');
});

test('Welcome names the clinic, and an unknown country gets no number until it is changed', async ({
  open,
}) => {
  const { page } = await open(undefined, { locale: 'en-FJ' });
  await expect(page.getByText('Therapist Finder', { exact: true })).toBeVisible();
  await expect(page.getByText('Sample Clinic')).toBeVisible();
  await screenshot(page, 'welcome');
  await button(page, 'Help now').click();
  await expect(page.getByText('In a crisis, contact your local emergency services.')).toBeVisible();
  await expect(numbers(page)).toHaveText([/555 0143/]);

  await button(page, /Fiji/).click();
  await page.getByLabel('Search countries').fill('ireland');
  await page.getByRole('radio', { name: 'Ireland' }).click();
  await page.reload();
  await button(page, 'Help now').click();
  await expect(numbers(page)).toHaveText([/Call 112/, /Call 116 123/, /555 0143/]);
});

test('Settings opens Help now, without asking the server again', async ({ people, open }) => {
  const { page } = await open(await people.client(), { path: null, locale: 'en-GB' });
  const requests = [];
  page.on('request', (request) => request.url().endsWith('/about') && requests.push(request));
  await page.clock.install();
  await page.goto('/app/settings');
  await expect(button(page, /Contact us/)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await button(page, /Help now/).click();
  await expect(numbers(page).first()).toContainText('Call 999');
  expect(requests).toHaveLength(1);
});
