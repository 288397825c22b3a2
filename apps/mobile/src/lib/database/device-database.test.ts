import { expect, test } from 'vitest';

import { memorySqlDriver } from '../../../test/support/memory-sql';
import { openDeviceStorage } from './device-database';
import migrations from './migrations.json';
import { storedValue } from './stored-value';

const note = storedValue<string>('note');
const other = storedValue<string>('other');

test('values survive a restart, and erasing removes them', async () => {
  const driver = await memorySqlDriver();
  await note.write((await openDeviceStorage(driver)).connect(), 'kept');

  const reopened = await openDeviceStorage(driver);
  expect(await note.read(reopened.connect())).toBe('kept');
  await reopened.erase();
  expect(await note.read(reopened.connect())).toBeUndefined();
});

test('a failed transaction does not take a concurrent write down with it', async () => {
  const db = (await openDeviceStorage(await memorySqlDriver())).connect();
  const failing = db.transact(async (tx) => {
    await note.write(tx, 'undone');
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('stop');
  });
  await Promise.all([expect(failing).rejects.toThrow('stop'), other.write(db, 'kept')]);

  expect([await note.read(db), await other.read(db)]).toEqual([undefined, 'kept']);
});

test('a handle cannot write after its account has left', async () => {
  const storage = await openDeviceStorage(await memorySqlDriver());
  const life = new AbortController();
  const db = storage.connect(life.signal);
  life.abort();

  await expect(note.write(db, 'late')).rejects.toThrow();
  expect(await note.read(storage.connect())).toBeUndefined();
});

test.each([
  [null, null],
  [
    { title: 'Counsellor', credentials: '', verification: 'verified', specialties: ['Grief'] },
    {
      title: 'Counsellor',
      licensed_in: [],
      town: '',
      listed: true,
      missing_for_review: ['credentials'],
    },
  ],
  [
    { verification: 'pending', specialties: ['Grief'] },
    { listed: false, away_until: null },
  ],
])('the first release’s cached therapist %j gains today’s fields', async (before, therapist) => {
  const driver = await memorySqlDriver();
  for (const statement of [...migrations[0], 'pragma user_version = 1'])
    await driver(statement, []);
  await driver(`insert into stored_values values ('profile', ?)`, [
    JSON.stringify({ therapist: before }),
  ]);
  const db = (await openDeviceStorage(driver)).connect();
  expect(await storedValue('profile').read(db)).toMatchObject({ therapist });
});

test('data from a newer release is left untouched', async () => {
  const driver = await memorySqlDriver();
  await driver('pragma user_version = 999', []);
  await expect(openDeviceStorage(driver)).rejects.toThrow('Update the app');
});
