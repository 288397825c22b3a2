import { expect, test, vi } from 'vitest';

import { runTasks } from './tasks';

test('a failure fails the run, and the tasks after it still run', async () => {
  vi.spyOn(console, 'log').mockImplementation(() => {});
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const later = { name: 'later', run: vi.fn(async () => {}) };
  const broken = { name: 'broken', run: () => Promise.reject(new Error('no')) };

  await expect(runTasks([[broken, later], [later]])).rejects.toThrow('Failed: broken.');
  expect(later.run).toHaveBeenCalledTimes(2);
});
