import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { journalOf } from '../../../test/fakes/areas/journal';
import { createFakeServer } from '../../../test/fakes/fake-server';
import { twoDevices } from '../../../test/support/diary-device';
import {
  schedules,
  skews,
  syncScene,
  trackWords,
  withAndWithoutRestores,
  withOneWriter,
  wordsOf,
} from '../../../test/support/diary-schedules';

const CALLS = ['putJournalEntry', 'deleteJournalEntry', 'listJournalChanges'];

const ACTIONS = [
  ...['create', 'open', 'open', 'type', 'type', 'type', 'rewrite', 'remove', 'refresh'],
  ...['sync', 'sync', 'sync', 'sync', 'loseRequest', 'loseReply', 'typeDuringSync'],
];

afterEach(() => vi.useRealTimers());

async function play(steps, skewMs: number) {
  const server = createFakeServer();
  const { person, phone, tablet } = await twoDevices(server);
  const devices = [phone, tablet];
  const words = trackWords();

  const textIn = (draft) =>
    draft?.state.getState().phase === 'open' ? draft.state.getState().text.body : null;

  async function type({ draft }, { replacing = false } = {}) {
    const text = textIn(draft);
    if (text === null) return;
    if (replacing) words.forgive(text);
    const word = words.next();
    draft.edit({ body: replacing ? word : `${text} ${word}` });
    expect(await draft.save()).toBe(true);
  }

  const sync = (device) => device.syncJournal();
  await syncScene({ server, devices, calls: CALLS, sync, type }).run(steps, skewMs, {
    async create(device) {
      device.draft = await device.open();
      await type(device);
    },
    async open(device, choice) {
      const entries = (await device.entries()).sort((a, b) => a.body.localeCompare(b.body));
      device.draft = await device.open(entries[choice % entries.length]?.id);
    },
    rewrite: (device) => type(device, { replacing: true }),
    async remove({ draft }) {
      if (textIn(draft) === null) return;
      words.forgive(textIn(draft));
      expect(await draft.remove()).toBe(true);
    },
    refresh: ({ draft }) => draft?.refresh(),
  });

  const entries = await phone.entries();
  expect(await tablet.entries()).toEqual(entries);
  const onServer = journalOf(server.state, person.id).sort((a, b) => a.id.localeCompare(b.id));
  expect(onServer).toMatchObject(entries);
  expect([await phone.hasUnsentEntries(), await tablet.hasUnsentEntries()]).toEqual([false, false]);
  const kept = entries.flatMap(({ body }) => wordsOf(body));
  expect(words.missingFrom(kept)).toEqual([]);
  return { entries, owed: words.owed };
}

const RUNS = { seed: 20300115, numRuns: 80 };
const stepsOf = schedules({ maxLength: 50, maxChoice: 5 });

it.each(withAndWithoutRestores(ACTIONS))('two devices converge and lose no text %s', (_, actions) =>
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
      const { entries, owed } = await play(withOneWriter(steps), 0);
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
