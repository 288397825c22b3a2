import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { moodsOf } from '../../../test/fakes/areas/mood';
import { backUpDiaries } from '../../../test/fakes/changes';
import { createFakeServer } from '../../../test/fakes/fake-server';
import { twoDevices } from '../../../test/support/diary-device';
import { Unreachable } from '../api/api';
import { createMoodSaver, findMoodRow, listMoods, logMood, NO_MOOD } from './mood-log';

const DAY = '2030-01-15';
const CALLS = ['putMood', 'deleteMood', 'listMoods', 'listMoodChanges'];
const ACTIONS = [
  ...['look', 'look', 'face', 'tag', 'type', 'type', 'rewrite', 'remove'],
  ...['sync', 'sync', 'sync', 'loseRequest', 'loseReply', 'typeDuringSync'],
];

const wordsOf = (note = '') => note.match(/\S+/g) ?? [];

afterEach(() => vi.useRealTimers());

/** Each edit of the note adds a word of its own. A form shows old text until it next looks. */
async function play(steps, skewMs: number) {
  const server = createFakeServer();
  const { person, phone, tablet } = await twoDevices(server);
  const devices = [phone, tablet].map((device) => ({
    ...device,
    saver: createMoodSaver(device.db, DAY),
    shown: NO_MOOD,
  }));
  const owed = new Set<string>();
  const forgive = (note) => wordsOf(note).forEach((word) => owed.delete(word));
  let wordCount = 0;
  let now = Date.parse('2030-01-15T12:00:00Z');
  let restore = backUpDiaries(server.state);

  function change(device, fields) {
    device.shown = { ...device.shown, score: device.shown.score ?? 3, ...fields };
    return device.saver.save(device.shown);
  }
  function type(device, kept = device.shown.note) {
    const word = (wordCount++).toString(36);
    owed.add(word);
    return change(device, { note: `${kept} ${word}` });
  }
  async function look(device) {
    const { score, tags, note } = (await findMoodRow(device.db, DAY)) ?? NO_MOOD;
    device.saver.startFrom((device.shown = { score, tags, note }));
  }
  const sync = (device) =>
    device.syncMoods().catch((error) => expect(error).toBeInstanceOf(Unreachable));
  async function settle() {
    for (const device of [...devices, ...devices]) {
      device.network.mend();
      await device.syncMoods();
    }
  }

  const actions = {
    look,
    sync,
    face: (device, choice) => change(device, { score: 1 + (choice % 5) }),
    tag: (device, choice) => change(device, { tags: [`Tag ${choice}`] }),
    type: (device) => type(device),
    rewrite(device) {
      forgive(device.shown.note);
      return type(device, '');
    },
    async remove(device) {
      await look(device);
      forgive(device.shown.note);
      await logMood(device.db, DAY, null);
      await look(device);
    },
    loseRequest: (device, choice) => device.network.drop(CALLS[choice % 4], { times: 1 }),
    loseReply: (device, choice) => device.network.dropReply(CALLS[choice % 2], { times: 1 }),
    async typeDuringSync(device, choice) {
      const release = device.network.hold(CALLS[choice % 4], { reply: true });
      const syncing = sync(device);
      await new Promise(setImmediate);
      await type(device);
      release();
      await syncing;
    },
    backUp: () => (restore = backUpDiaries(server.state)),
    restore: () =>
      settle()
        .then(() => restore())
        .then(settle),
  };

  vi.useFakeTimers({ toFake: ['Date'] });
  for (const { action, device, choice, elapsedMs } of steps) {
    now += elapsedMs;
    vi.setSystemTime(now + device * skewMs);
    await actions[action](devices[device], choice);
  }
  await settle();

  const moods = await listMoods(phone.db);
  expect(await listMoods(tablet.db)).toEqual(moods);
  expect(moodsOf(server.state, person.id)).toMatchObject(
    moods.map(({ score, tags, note }) => ({ score, tags, note: note || null })),
  );
  const kept = wordsOf(moods[0]?.note);
  expect([...owed].filter((word) => !kept.includes(word))).toEqual([]);
  return { mood: moods[0], shown: devices[0].shown };
}

const RUNS = { seed: 20300115, numRuns: 60 };
const stepsOf = (actions) =>
  fc.array(
    fc.record({
      action: fc.constantFrom(...actions),
      device: fc.nat(1),
      choice: fc.nat(7),
      elapsedMs: fc.constantFrom(0, 0, 1, 5000),
    }),
    { maxLength: 30, size: 'max' },
  );

it.each([
  ['over a bad network', ACTIONS],
  ['while the server is restored from backups', [...ACTIONS, 'backUp', 'restore']],
])('two devices agree on a mood and lose none of its note %s', (_, actions) =>
  fc.assert(
    fc.asyncProperty(
      stepsOf(actions),
      fc.constantFrom(0, 1, -3_600_000, 86_400_000),
      async (steps, skewMs) => void (await play(steps, skewMs)),
    ),
    RUNS,
  ),
);

it('one writing device ends with exactly what it last showed', () =>
  fc.assert(
    fc.asyncProperty(stepsOf(ACTIONS), async (steps) => {
      const onPhone = steps.map((step) => (step.action === 'sync' ? step : { ...step, device: 0 }));
      const { mood = NO_MOOD, shown } = await play(onPhone, 0);
      expect(mood).toMatchObject({ ...shown, note: shown.note.trim() });
    }),
    RUNS,
  ));
