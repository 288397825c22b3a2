import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { journalOf } from '../../../test/fakes/areas/journal';
import { backUpDiaries } from '../../../test/fakes/changes';
import { createFakeServer } from '../../../test/fakes/fake-server';
import { twoDevices } from '../../../test/support/diary-device';
import { Unreachable } from '../api/api';

const START = Date.parse('2030-01-15T12:00:00Z');
const CALLS = ['putJournalEntry', 'deleteJournalEntry', 'listJournalChanges'];

const stepOf = (actions: string[]) =>
  fc.record({
    action: fc.constantFrom(...actions),
    device: fc.nat(1),
    choice: fc.nat(5),
    // Often no time passes, so that stamps tie.
    elapsedMs: fc.constantFrom(0, 0, 1, 5000),
  });

const ACTIONS = [
  ...['create', 'open', 'open', 'type', 'type', 'type', 'rewrite', 'remove', 'refresh'],
  ...['sync', 'sync', 'sync', 'sync', 'loseRequest', 'loseReply', 'typeDuringSync'],
];

const wordsOf = (text: string) => text.match(/\S+/g) ?? [];

afterEach(() => vi.useRealTimers());

/** Each edit adds a word of its own, so that any text that is lost can be named. */
async function play(steps, skewMs: number) {
  const server = createFakeServer();
  const { person, phone, tablet } = await twoDevices(server);
  const devices = [phone, tablet];
  const owed = new Set<string>();
  let wordCount = 0;
  let now = START;
  let restore = backUpDiaries(server.state);

  const textIn = (draft) =>
    draft?.state.getState().phase === 'open' ? draft.state.getState().text.body : null;
  const forgive = (text: string) => wordsOf(text).forEach((word) => owed.delete(word));
  const attempt = (device) =>
    device.syncJournal().catch((error) => expect(error).toBeInstanceOf(Unreachable));

  async function type({ draft }, { replacing = false } = {}) {
    const text = textIn(draft);
    if (text === null) return;
    if (replacing) forgive(text);
    const word = `w${wordCount++}`;
    owed.add(word);
    draft.edit({ body: replacing ? word : `${text} ${word}` });
    expect(await draft.save()).toBe(true);
  }

  const actions = {
    async create(device) {
      device.draft = await device.open();
      await type(device);
    },
    async open(device, choice) {
      const entries = (await device.entries()).sort((a, b) => a.body.localeCompare(b.body));
      device.draft = await device.open(entries[choice % entries.length]?.id);
    },
    type: (device) => type(device),
    rewrite: (device) => type(device, { replacing: true }),
    async remove({ draft }) {
      if (textIn(draft) === null) return;
      forgive(textIn(draft));
      expect(await draft.remove()).toBe(true);
    },
    refresh: ({ draft }) => draft?.refresh(),
    sync: attempt,
    loseRequest: (device, choice) => device.network.drop(CALLS[choice % 3], { times: 1 }),
    loseReply: (device, choice) => device.network.dropReply(CALLS[choice % 2], { times: 1 }),
    async typeDuringSync(device, choice) {
      const release = device.network.hold(CALLS[choice % 3], { reply: true });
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

  async function settle() {
    for (const device of [...devices, ...devices]) {
      device.network.mend();
      await device.syncJournal();
    }
  }

  vi.useFakeTimers({ toFake: ['Date'] });
  for (const { action, device, choice, elapsedMs } of steps) {
    now += elapsedMs;
    vi.setSystemTime(now + device * skewMs);
    await actions[action](devices[device], choice);
  }
  await settle();

  const entries = await phone.entries();
  expect(await tablet.entries()).toEqual(entries);
  const onServer = journalOf(server.state, person.id).sort((a, b) => a.id.localeCompare(b.id));
  expect(onServer).toMatchObject(entries);
  expect([await phone.hasUnsentEntries(), await tablet.hasUnsentEntries()]).toEqual([false, false]);
  const kept = entries.flatMap(({ body }) => wordsOf(body));
  expect([...owed].filter((word) => !kept.includes(word))).toEqual([]);
  return { entries, owed };
}

const RUNS = { seed: 20300115, numRuns: 80 };
const skews = fc.constantFrom(0, 1, -3_600_000, 86_400_000);
const stepsOf = (actions) => fc.array(stepOf(actions), { maxLength: 50, size: 'max' });

it.each([
  ['over a bad network', ACTIONS],
  ['while the server is restored from backups', [...ACTIONS, 'backUp', 'restore']],
])('two devices converge and lose no text %s', (_, actions) =>
  fc.assert(
    fc.asyncProperty(stepsOf(actions), skews, async (steps, skewMs) => {
      await play(steps, skewMs);
    }),
    RUNS,
  ),
);

it('one writing device never gets a spare copy, or its deleted text back', () =>
  fc.assert(
    fc.asyncProperty(stepsOf(ACTIONS), async (steps) => {
      const onPhone = steps.map((step) => (step.action === 'sync' ? step : { ...step, device: 0 }));
      const { entries, owed } = await play(onPhone, 0);
      expect(entries.flatMap(({ body }) => wordsOf(body)).sort()).toEqual([...owed].sort());
    }),
    RUNS,
  ));

const TYPING = ['type', 'type', 'typeDuringSync', 'typeDuringSync', 'sync', 'refresh', 'loseReply'];
const step = (action, device) => ({ action, device, choice: 0, elapsedMs: 1 });
const OPEN_ON_BOTH = [step('create', 0), step('sync', 0), step('sync', 1), step('open', 1)];

it('typing on after another device has deleted the entry leaves one copy', () =>
  fc.assert(
    fc.asyncProperty(stepsOf(TYPING), fc.nat(20), skews, async (steps, removeAt, skewMs) => {
      const typing = [step('type', 1), ...steps.map((each) => ({ ...each, device: 1 }))];
      typing.splice(removeAt, 0, step('remove', 0), step('sync', 0));
      const { entries } = await play([...OPEN_ON_BOTH, ...typing], skewMs);
      expect(entries).toMatchObject([{ recovered: true }]);
    }),
    RUNS,
  ));

it('typing on two devices at once leaves at most one entry for each', () =>
  fc.assert(
    fc.asyncProperty(stepsOf(TYPING.slice(0, -2)), skews, async (steps, skewMs) => {
      const { entries } = await play([...OPEN_ON_BOTH, ...steps], skewMs);
      expect(entries.length).toBeLessThanOrEqual(2);
    }),
    RUNS,
  ));
