import { expect, expectAccessible, test } from './support';

test('the Breathing Guide keeps to its pattern however late its timers are, and an exercise shows its steps', async ({
  open,
  people,
}) => {
  const client = await people.client();
  const { items } = await client.api.listContent();
  const breathing = items.find(({ breathing_pattern }) => breathing_pattern?.hold)!;
  const { inhale, hold, exhale, cycles } = breathing.breathing_pattern!;
  const { page } = await open(client, { path: null });
  await page.clock.install();
  await page.goto(`/app/breathing/${breathing.id}`);
  const begin = page.getByRole('button', { name: 'Begin' });
  await expect(begin).toBeVisible();
  await expectAccessible(page);

  const disc = page.getByTestId('breathing-circle').locator('> div').first();
  const width = async () => (await disc.boundingBox())!.width;
  const emptyWidth = await width();
  await page.clock.pauseAt(Date.now() + 600_000);
  await begin.press('Enter');
  await expect(page.getByText('Breathe in')).toBeVisible();
  await page.clock.runFor(100);

  // Jumping fires each waiting timer once, and late.
  await page.clock.fastForward((2 * (inhale + hold + exhale) + inhale) * 1000);
  await page.clock.runFor(100);
  await expect(page.getByText('Hold', { exact: true })).toBeVisible();
  await expect(page.getByText(`Cycle 3 of ${cycles}`)).toBeVisible();
  expect(await width()).toBeGreaterThan(emptyWidth * 1.5);
  await page.clock.resume();

  const exercise = items.find(({ steps }) => steps)!;
  await page.goto(`/app/exercises/${exercise.id}`);
  await expect(page.getByRole('listitem')).toContainText(exercise.steps!);
  await expectAccessible(page);
});
