import { expect, it } from 'vitest';

import { chatScene, eventually, numbered } from '../../../test/support/chat-scene';
import { openDeviceStorage } from '../database/device-database';
import { hasUnsentText } from './cache';
import { pastConversations } from './selectors';

async function phoneWith(count: number) {
  const scene = chatScene();
  const phone = await scene.deviceOf(scene.client);
  scene.say(scene.therapist, ...numbered(count));
  await eventually(() => phone.bodies(scene.id)).toHaveLength(count);

  async function restore(goBack: () => void) {
    phone.setOnline(false);
    goBack();
    scene.server.state.epoch += ' restored';
    phone.setOnline(true);
    await eventually(() => phone.state.epoch).toBe(scene.server.state.epoch);
  }
  const lost = () => phone.state.lost[scene.id]?.map(({ body }) => body);
  return { ...scene, phone, restore, lost };
}

it('keeps just what the server lost, through a restart in the middle of finding out', async () => {
  const { phone, connection, restore, lost, say, therapist, id } = await phoneWith(120);
  const mend = phone.network.drop('listMessages');
  await restore(() => {
    connection.messages.length = 118;
    say(therapist, 'under a reused seq');
  });
  await phone.kill();
  mend();
  await phone.start();
  await eventually(lost).toEqual(['m119', 'm120']);

  phone.setOnline(false);
  await phone.restart();
  await phone.openThread();
  expect(lost()).toEqual(['m119', 'm120']);
  expect(phone.bodies(id).slice(-2)).toEqual(['m118', 'under a reused seq']);
  expect(await hasUnsentText((await openDeviceStorage(phone.sqlite)).connect())).toBe(true);
});

it('stops calling messages lost when a second restore brings them back', async () => {
  const { phone, connection, restore, lost, id } = await phoneWith(3);
  const all = [...connection.messages];
  await restore(() => (connection.messages.length = 1));
  await eventually(lost).toEqual(['m2', 'm3']);
  await restore(() => (connection.messages = all));
  await eventually(() => phone.bodies(id)).toEqual(numbered(3));
  await eventually(lost).toBeUndefined();
});

it.each([
  ['is gone', 'ended', ({ server }) => server.state.connections.pop()],
  [
    'is a request again',
    'pending',
    ({ connection }) =>
      Object.assign(connection, { status: 'pending', accepted_at: null, messages: [] }),
  ],
])('a conversation whose connection %s can still be opened', async (_, status, goBack) => {
  const scene = await phoneWith(2);
  await scene.restore(() => goBack(scene));
  await eventually(scene.lost).toEqual(['m1', 'm2']);
  await scene.phone.engine.flush();
  await scene.phone.restart();
  await scene.phone.live();
  expect(pastConversations(scene.phone.state)).toMatchObject([{ id: scene.id, status }]);
});
