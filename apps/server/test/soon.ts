import { vi } from 'vitest';

/** Waits for a check to pass, long enough for a busy machine. */
export const soon = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 30_000 });
