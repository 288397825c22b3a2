import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { Unreachable } from './api/api';
import { createJob } from './jobs';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().restoreAllMocks());

async function runFailingWith(error: Error) {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  const run = vi.fn().mockRejectedValueOnce(error).mockResolvedValue(undefined);
  await createJob({ signal: new AbortController().signal }, run).request();
  await vi.runAllTimersAsync();
  return { runs: run.mock.calls.length, log: logged.mock.calls.join() };
}

it('retries an outage, and logs nothing', async () => {
  expect(await runFailingWith(new Unreachable())).toEqual({ runs: 2, log: '' });
});

it('logs where a programming error happened, without its text, and does not retry it', async () => {
  const { runs, log } = await runFailingWith(new TypeError('Bad "private\n    at private:1"'));
  expect(runs).toBe(1);
  expect(log).toMatch(/^TypeError\n +at .*jobs\.test\.ts/);
  expect(log).not.toContain('private');
});
