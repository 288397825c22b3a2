import { beforeEach, describe, expect, it, vi } from 'vitest';

import { moodsOf } from '../../../test/fakes/areas/mood';
import { backUpDiaries } from '../../../test/fakes/changes';
import { createFakeServer } from '../../../test/fakes/fake-server';
import { twoDevices } from '../../../test/support/diary-device';
import { memorySqlDriver } from '../../../test/support/memory-sql';
import { openDeviceStorage } from '../database/device-database';
import migrations from '../database/migrations.json';
import { syncReplica } from '../sync/replica';
import { listMoods, logMood } from './mood-log';
import { moodReplica } from './mood-replica';

const DAY = '2030-01-15';

let server, person, phone, tablet;
beforeEach(async () => {
  server = createFakeServer();
  ({ person, phone, tablet } = await twoDevices(server));
  vi.useFakeTimers({ toFake: ['Date'] });
  return () => vi.useRealTimers();
});

function log(device, score: number | null, { day = DAY, note = '' } = {}) {
  vi.advanceTimersByTime(1000);
  return logMood(device.db, day, score ? { score, tags: [], note } : null);
}

const scoresIn = (moods) => moods.map(({ score }) => score).sort();
const onServer = () => scoresIn(moodsOf(server.state, person.id));

async function expectEverywhere(scores: number[]) {
  for (const device of [phone, tablet, phone]) await device.syncMoods();
  expect(onServer()).toEqual(scores);
  for (const { db } of [phone, tablet]) expect(scoresIn(await listMoods(db))).toEqual(scores);
}

describe('the mood log', () => {
  it('keeps an entry made offline, and sends it later', async () => {
    phone.network.setOnline(false);
    await log(phone, 4);
    await expect(phone.syncMoods()).rejects.toThrow('couldn’t reach');
    phone.network.setOnline(true);
    await expectEverywhere([4]);
  });

  it.each([
    [4, 2, [2]],
    [4, null, []],
    [null, 2, [2]],
  ])('settles %s and then %s from two devices on the later', async (earlier, later, scores) => {
    await log(phone, 1);
    await expectEverywhere([1]);
    await log(tablet, earlier);
    await log(phone, later);
    await expectEverywhere(scores);
  });

  it('changes only the score when a device that is behind taps a face', async () => {
    await logMood(phone.db, DAY, { score: 2, tags: ['Tired'], note: 'Long day' });
    await phone.syncMoods();
    await log(tablet, 4);
    await expectEverywhere([4]);
    expect(await listMoods(phone.db)).toMatchObject([{ tags: ['Tired'], note: 'Long day' }]);
  });

  it('keeps both of two notes, on the device alone if together they are too long', async () => {
    for (const [day, note] of [
      [DAY, 'Morning'],
      ['2030-01-16', 'x'.repeat(280)],
    ]) {
      await log(phone, 2, { day, note });
      await log(tablet, 2, { day, note: 'Evening' });
    }
    await expectEverywhere([2, 2]);
    expect(await listMoods(tablet.db)).toMatchObject([
      { note: `${'x'.repeat(280)}\nEvening`, syncState: 'held' },
      { note: 'Morning\nEvening', syncState: 'synced' },
    ]);
  });

  it('takes a mood that version 1 had synced as the base of its next edit', async () => {
    const stamp = new Date().toISOString();
    const body = { score: 2, tags: ['Tired'], note: 'Long day', updated_at: stamp };
    await person.api.putMood({ params: { day: DAY }, body });
    const driver = await memorySqlDriver();
    for (const statement of [...migrations[0], 'pragma user_version = 1'])
      await driver(statement, []);
    await driver(`insert into mood_days values (?, 2, '["Tired"]', 'Long day', ?, 'synced')`, [
      DAY,
      stamp,
    ]);

    const db = (await openDeviceStorage(driver)).connect();
    await log({ db }, 3, { note: 'Short day' });
    await syncReplica({ api: person.api, db }, moodReplica);
    expect(moodsOf(server.state, person.id)).toMatchObject([{ tags: [], note: 'Short day' }]);
  });

  it('keeps a change made while the last is in flight', async () => {
    await log(phone, 4);
    const release = phone.network.hold('putMood', { reply: true });
    const syncing = phone.syncMoods();
    await vi.waitFor(() => expect(onServer()).toEqual([4]));
    await log(phone, 2);
    release();
    await syncing;
    await expectEverywhere([2]);
  });

  it('lets a slow clock change what a fast one wrote', async () => {
    await log(phone, 4);
    await expectEverywhere([4]);
    vi.setSystemTime(Date.now() - 86_400_000);
    await log(tablet, 2);
    await expectEverywhere([2]);
  });

  it('holds a note past the limit on the device', async () => {
    const note = 'x'.repeat(281);
    await log(phone, 3, { note });
    await phone.syncMoods();
    expect(await listMoods(phone.db)).toMatchObject([{ note, syncState: 'held' }]);
    expect(onServer()).toEqual([]);
  });

  it('gives a restored server the entries, edits and deletions that it lacks', async () => {
    await log(phone, 1);
    await log(phone, 2, { day: '2030-01-16' });
    await expectEverywhere([1, 2]);
    const restore = backUpDiaries(server.state);
    await log(phone, 4);
    await log(phone, null, { day: '2030-01-16' });
    await log(tablet, 5, { day: '2030-01-17' });
    await expectEverywhere([4, 5]);
    restore();
    await expectEverywhere([4, 5]);
  });
});
