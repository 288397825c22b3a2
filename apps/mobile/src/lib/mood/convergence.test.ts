import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { moodsOf } from '../../../test/fakes/areas/mood';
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
import { createMoodSaver, findMoodRow, listMoods, logMood, NO_MOOD } from './mood-log';

const DAY = '2030-01-15';
const CALLS = ['putMood', 'deleteMood', 'listMoods', 'listMoodChanges'];
const ACTIONS = [
  ...['look', 'look', 'face', 'tag', 'type', 'type', 'rewrite', 'remove'],
  ...['sync', 'sync', 'sync', 'loseRequest', 'loseReply', 'typeDuringSync'],
];

afterEach(() => vi.useRealTimers());

/** A form shows old text until it next looks. */
async function play(steps, skewMs: number) {
  const server = createFakeServer();
  const { person, phone, tablet } = await twoDevices(server);
  const devices = [phone, tablet].map((device) => ({
    ...device,
    saver: createMoodSaver(device.db, DAY),
    shown: NO_MOOD,
  }));
  const words = trackWords();

  function change(device, fields) {
    device.shown = { ...device.shown, score: device.shown.score ?? 3, ...fields };
    return device.saver.save(device.shown);
  }
  function type(device, kept = device.shown.note) {
    return change(device, { note: `${kept} ${words.next()}` });
  }
  async function look(device) {
    const { score, tags, note } = (await findMoodRow(device.db, DAY)) ?? NO_MOOD;
    device.saver.startFrom((device.shown = { score, tags, note }));
  }
  const sync = (device) => device.syncMoods();
  const scene = syncScene({ server, devices, calls: CALLS, sync, type });

  await scene.run(steps, skewMs, {
    look,
    face: (device, choice) => change(device, { score: 1 + (choice % 5) }),
    tag: (device, choice) => change(device, { tags: [`Tag ${choice}`] }),
    rewrite(device) {
      words.forgive(device.shown.note);
      return type(device, '');
    },
    async remove(device) {
      await look(device);
      words.forgive(device.shown.note);
      await logMood(device.db, DAY, null);
      await look(device);
    },
    restore: () => scene.restore().then(scene.settle),
  });

  const moods = await listMoods(phone.db);
  expect(await listMoods(tablet.db)).toEqual(moods);
  expect(moodsOf(server.state, person.id)).toMatchObject(
    moods.map(({ score, tags, note }) => ({ score, tags, note: note || null })),
  );
  const kept = wordsOf(moods[0]?.note);
  expect(words.missingFrom(kept)).toEqual([]);
  return { mood: moods[0], shown: devices[0].shown };
}

const RUNS = { seed: 20300115, numRuns: 60 };
const stepsOf = schedules({ maxLength: 30, maxChoice: 7 });

it.each(withAndWithoutRestores(ACTIONS))(
  'two devices agree on a mood and lose none of its note %s',
  (_, actions) =>
    fc.assert(
      fc.asyncProperty(
        stepsOf(actions),
        skews,
        async (steps, skewMs) => void (await play(steps, skewMs)),
      ),
      RUNS,
    ),
);

it('one writing device ends with exactly what it last showed', () =>
  fc.assert(
    fc.asyncProperty(stepsOf(ACTIONS), async (steps) => {
      const { mood = NO_MOOD, shown } = await play(withOneWriter(steps), 0);
      expect(mood).toMatchObject({ ...shown, note: shown.note.trim() });
    }),
    RUNS,
  ));
