import { Refusal } from '@therapist-finder/contract';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { Unreachable } from '../api/api';
import { startSyncLoop } from './sync-loop';

afterEach(() => vi.useRealTimers());

async function start({ online = true, round = vi.fn(async () => {}) } = {}) {
  vi.useFakeTimers();
  const conditions = createStore(() => ({ online, foreground: true }));
  const onSettled = vi.fn();
  const life = new AbortController();
  const loop = startSyncLoop({ conditions, signal: life.signal }, round, onSettled);
  onTestFinished(() => life.abort());
  const roundsAfter = async (ms: number) => {
    await vi.advanceTimersByTimeAsync(ms);
    return round.mock.calls.length;
  };
  await roundsAfter(0);
  return { conditions, life, loop, onSettled, roundsAfter };
}

describe('the sync loop', () => {
  it('waits for the network', async () => {
    const { conditions, roundsAfter } = await start({ online: false });
    expect(await roundsAfter(60_000)).toBe(0);
    conditions.setState({ online: true });
    expect(await roundsAfter(0)).toBe(1);
  });

  it('gathers a run of edits into one round, sent at once if the person leaves', async () => {
    const { conditions, loop, roundsAfter } = await start();
    for (let keystroke = 0; keystroke < 10; keystroke++) loop.soon();
    expect(await roundsAfter(60_000)).toBe(2);
    loop.soon();
    conditions.setState({ foreground: false });
    expect(await roundsAfter(0)).toBe(3);
  });

  it('tries again later and later, as late as the server asks, until it works', async () => {
    const round = vi
      .fn(async () => {})
      .mockRejectedValueOnce(new Unreachable())
      .mockRejectedValueOnce(new Unreachable())
      .mockRejectedValueOnce(new Refusal('rate_limited', 'Wait.', { retry_after: 30 }));
    const { onSettled, roundsAfter } = await start({ round });
    expect(onSettled).toHaveBeenLastCalledWith(expect.any(Unreachable));
    expect([await roundsAfter(2000), await roundsAfter(2000)]).toEqual([2, 2]);
    expect([await roundsAfter(2000), await roundsAfter(29_000)]).toEqual([3, 3]);
    expect(await roundsAfter(600_000)).toBe(4);
    expect(onSettled).toHaveBeenLastCalledWith(undefined);
  });

  it('tries a failed round once more as the person leaves, and then waits for their return', async () => {
    const round = vi.fn(async () => {}).mockRejectedValue(new Unreachable());
    const { conditions, roundsAfter } = await start({ round });
    conditions.setState({ foreground: false });
    expect(await roundsAfter(600_000)).toBe(2);
    conditions.setState({ foreground: true });
    expect(await roundsAfter(0)).toBe(3);
  });

  it('runs one round at a time, and none once stopped', async () => {
    const round = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
    const { life, loop, roundsAfter } = await start({ round });
    void loop.now();
    void loop.now();
    expect([await roundsAfter(50), await roundsAfter(1000)]).toEqual([1, 2]);
    loop.soon();
    life.abort();
    expect(await roundsAfter(60_000)).toBe(2);
  });
});
