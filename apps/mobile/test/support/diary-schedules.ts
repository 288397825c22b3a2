// Random schedules of two devices' edits, syncs and faults, for the diaries' property tests.
import fc from 'fast-check';
import { expect, vi } from 'vitest';

import { Unreachable } from '@/lib/api/api';

import { backUpDiaries } from '../fakes/changes';

export const wordsOf = (text = '') => text.match(/\S+/g) ?? [];

/** How far the second device's clock is from the first's. */
export const skews = fc.constantFrom(0, 1, -3_600_000, 86_400_000);

export const schedules =
  ({ maxLength, maxChoice }) =>
  (actions: string[]) =>
    fc.array(
      fc.record({
        action: fc.constantFrom(...actions),
        device: fc.nat(1),
        choice: fc.nat(maxChoice),
        // Often no time passes, so that stamps tie.
        elapsedMs: fc.constantFrom(0, 0, 1, 5000),
      }),
      { maxLength, size: 'max' },
    );

export const withAndWithoutRestores = (actions: string[]) => [
  ['over a bad network', actions],
  ['while the server is restored from backups', [...actions, 'backUp', 'restore']],
];

/** The second device only syncs. */
export const withOneWriter = (steps) =>
  steps.map((step) => (step.action === 'sync' ? step : { ...step, device: 0 }));

/** Each edit adds a word of its own, so that any text that is lost can be named. */
export function trackWords() {
  const owed = new Set<string>();
  let count = 0;
  return {
    owed,
    next() {
      const word = (count++).toString(36);
      owed.add(word);
      return word;
    },
    /** The person removed this text on purpose. */
    forgive: (text: string) => wordsOf(text).forEach((word) => owed.delete(word)),
    missingFrom: (kept: string[]) => [...owed].filter((word) => !kept.includes(word)),
  };
}

/**
 * The actions that both diaries have, and how to play a schedule. `calls` are the routes that a sync
 * uses, with the two that write first.
 */
export function syncScene({ server, devices, calls, sync, type }) {
  let restore = backUpDiaries(server.state);
  const attempt = (device) =>
    sync(device).catch((error) => expect(error).toBeInstanceOf(Unreachable));

  async function settle() {
    for (const device of [...devices, ...devices]) {
      device.network.mend();
      await sync(device);
    }
  }

  const actions = {
    sync: attempt,
    type: (device) => type(device),
    loseRequest: (device, choice) =>
      device.network.drop(calls[choice % calls.length], { times: 1 }),
    loseReply: (device, choice) => device.network.dropReply(calls[choice % 2], { times: 1 }),
    async typeDuringSync(device, choice) {
      const release = device.network.hold(calls[choice % calls.length], { reply: true });
      const syncing = attempt(device);
      await new Promise(setImmediate);
      await type(device);
      release();
      await syncing;
    },
    backUp: () => (restore = backUpDiaries(server.state)),
    async restore() {
      // What no device holds is lost with the server, so each first fetches what is there.
      await settle();
      restore();
    },
  };

  /** Takes the steps on a fake clock, and then syncs both devices over a sound network. */
  async function run(steps, skewMs: number, ownActions) {
    const all = { ...actions, ...ownActions };
    let now = Date.parse('2030-01-15T12:00:00Z');
    vi.useFakeTimers({ toFake: ['Date'] });
    for (const { action, device, choice, elapsedMs } of steps) {
      now += elapsedMs;
      vi.setSystemTime(now + device * skewMs);
      await all[action](devices[device], choice);
    }
    await settle();
  }

  return { run, settle, restore: actions.restore };
}
