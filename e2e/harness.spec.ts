import { createServer } from 'node:http';
import { once } from 'node:events';

import { expect, test } from './support';

// The checks that every other test relies on can themselves fail.

test('a page error is noticed', async ({ open }) => {
  const { page, faults } = await open();
  await page.evaluate(() => void Promise.reject(new Error('unhandled')));
  await expect.poll(() => faults).toEqual([expect.stringContaining('unhandled')]);
  faults.length = 0;
});

test('an inline script is blocked, and that is noticed', async ({ open }) => {
  const { page, faults } = await open();
  await page.evaluate(() => {
    document.head.append(Object.assign(document.createElement('script'), { text: 'ran = true' }));
  });
  await expect.poll(() => faults).toEqual([expect.stringContaining('Content policy violation')]);
  expect(await page.evaluate(() => 'ran' in window)).toBe(false);
  faults.length = 0;
});

test('a call to another server is noticed', async ({ open }) => {
  const other = createServer((_, response) => response.end()).listen(0, '127.0.0.1');
  await once(other, 'listening');
  const { page, faults } = await open(undefined, { path: null });
  await page.goto(`http://127.0.0.1:${other.address().port}/`);
  await page.close();
  other.close();
  expect(faults[0]).toContain('Call to another host');
  faults.length = 0;
});
