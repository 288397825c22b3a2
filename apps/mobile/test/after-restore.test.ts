import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { afterAll, expect, it, onTestFinished } from 'vitest';

import { isSamePerson } from '@/lib/account/ownership';

import { freshEmail, peopleOf } from './contract/people';
import { startChatDevice } from './support/chat-device';
import { eventually } from './support/chat-scene';
import { diaryDevice } from './support/diary-device';
import { startRealServer } from './support/real-server';

const backend = await startRealServer();
afterAll(backend.stop);
const { server } = backend;
const people = peopleOf(backend);

/** Takes a backup, and returns how to go back to it. */
async function backUp() {
  const file = join(server.settings.dataDir, `${randomUUID()}.backup`);
  await server.operator('backup', file);
  return () => server.restart(() => server.operator('restore', file, '--replace'));
}

/** A phone with the real chat and journal engines, whose data outlives a sign-in. */
async function phoneOf(person) {
  const credentials = { ...person.credentials };
  const api = backend.connectApi(credentials);
  const transport = { open: (listener) => backend.connectChat(credentials).open(listener) };
  const chat = await startChatDevice({ ...person, api, transport, backoffMs: () => 50 });
  onTestFinished(chat.kill);

  return {
    chat,
    diary: await diaryDevice({ api }),
    async open(threadId) {
      await eventually(() => chat.state.socket).toBe('live');
      chat.engine.openThread(threadId);
    },
    async signInAgain(newAccount?) {
      const again = await people.signIn(person.email, newAccount);
      credentials.token = again.credentials.token;
      await chat.restart();
      return again;
    },
    async journalOnServer() {
      const { items } = await api.listJournalChanges({ query: {} });
      return items.flatMap(({ body }) => body ?? []).sort();
    },
  };
}

it('chat follows the restored thread, keeps what it lost, and sends what was waiting', async () => {
  const { client, therapist, id } = await people.activePair();
  const [mine, theirs] = [await phoneOf(client), await phoneOf(therapist)];
  for (const phone of [mine, theirs]) await phone.open(id);
  await mine.chat.write(id, 'Before');
  await eventually(() => theirs.chat.bodies(id)).toEqual(['Before']);

  const restore = await backUp();
  await theirs.chat.write(id, 'Lost 1', 'Lost 2');
  await eventually(() => mine.chat.bodies(id)).toEqual(['Before', 'Lost 1', 'Lost 2']);
  mine.chat.engine.watch(id);
  mine.chat.engine.markRead(id, 3);
  await eventually(() => theirs.chat.state.connections[id].client_read_seq).toBe(3);
  await restore();

  await eventually(() => mine.chat.rejections[0]?.detail.code).toBe('unauthorized');
  await mine.chat.write(id, 'Waiting');
  await mine.signInAgain();
  await mine.open(id);
  await eventually(() => mine.chat.bodies(id)).toEqual(['Before', 'Waiting']);

  // The new messages take the numbers that the lost ones had on this device.
  await mine.chat.write(id, 'After');
  await eventually(() => mine.chat.bodies(id)).toHaveLength(3);
  await theirs.signInAgain();
  await theirs.open(id);
  await eventually(() => theirs.chat.bodies(id)).toEqual(['Before', 'Waiting', 'After']);
  await theirs.chat.write(id, 'Answer');
  await eventually(() => mine.chat.state.connections[id].unread_count).toBe(1);
  for (const { chat } of [mine, theirs]) {
    await eventually(() => chat.state.lost[id]?.map(({ body }) => body)).toEqual([
      'Lost 1',
      'Lost 2',
    ]);
  }
});

it('journals regain what was written, edited and deleted since the backup', async () => {
  const person = await people.client();
  const [phone, tablet] = [await phoneOf(person), await phoneOf(person)];
  await phone.diary.write('Untouched');
  const [edited, removed] = [await phone.diary.write('Draft'), await phone.diary.write('Regret')];
  await phone.diary.syncJournal();
  await tablet.diary.syncJournal();

  const restore = await backUp();
  await phone.diary.write('Final', edited);
  await phone.diary.remove(removed);
  await phone.diary.write('New');
  await phone.diary.syncJournal();
  await restore();

  // The device that knows least comes back first.
  await tablet.signInAgain();
  expect(await tablet.journalOnServer()).toEqual(['Draft', 'Regret', 'Untouched']);
  await tablet.diary.syncJournal();
  await phone.signInAgain();
  await phone.diary.syncJournal();
  await tablet.diary.syncJournal();

  const whole = ['Final', 'New', 'Untouched'];
  expect(await phone.journalOnServer()).toEqual(whole);
  expect([await phone.diary.bodies(), await tablet.diary.bodies()]).toEqual([whole, whole]);
});

it.each([
  ['keeps their account', true],
  ['joins again if the server lost them', false],
])('someone who joined since the backup %s, and keeps their journal', async (_name, isKept) => {
  const restore = await backUp();
  const newAccount = { role: 'client', display_name: 'Sample Client' };
  const person = await people.signIn(freshEmail(), newAccount);
  const phone = await phoneOf(person);
  await phone.diary.write('Only here');
  await phone.diary.syncJournal();
  if (!isKept) {
    // As when the backup goes into an empty database.
    await server.query('delete from sessions where user_id = $1', person.id);
    await server.query('delete from profiles where id = $1', person.id);
    await server.query('delete from deleted_accounts where id = $1', person.id);
  }
  await restore();

  const again = await phone.signInAgain(newAccount);
  expect(again.id === person.id).toBe(isKept);
  expect(isSamePerson(person, again)).toBe(true);
  await phone.diary.syncJournal();
  expect(await phone.journalOnServer()).toEqual(['Only here']);
});
