import { expect, it } from 'vitest';

import { chatScene, eventually, numbered } from '../../../test/support/chat-scene';

async function withUnread(total: number, read: number, options?) {
  const scene = chatScene();
  scene.say(scene.therapist, ...numbered(total));
  scene.server.markRead(scene.connection, scene.client, read);
  const phone = await scene.deviceOf(scene.client, options);
  return { ...scene, phone, thread: () => phone.state.threads[scene.id] };
}

it('opens at the first of 900 unread messages, and pages on to the last', async () => {
  const { phone, id, say, therapist, thread } = await withUnread(1000, 100);
  await eventually(() => phone.bodies(id)).toContain('m101');
  expect(phone.bodies(id).length).toBeLessThanOrEqual(100);
  phone.engine.watch(id);
  phone.engine.markRead(id, 110);
  say(therapist, 'm1001');
  await eventually(() => phone.connection().unread_count).toBe(891);

  while (thread().hasNewer) await Promise.all([1, 2].map(() => phone.engine.loadNewer(id)));
  expect(phone.bodies(id)).toEqual(numbered(1001).slice(thread().messages[0].seq - 1));
});

it('marks nothing read while the first unread message cannot be fetched', async () => {
  const { phone, id } = await withUnread(1000, 100, { open: false });
  await eventually(() => phone.sqlite('select count(*) from chat_messages', [])).toEqual([[50]]);
  phone.setOnline(false);
  await phone.openThread();
  phone.engine.watch(id);
  phone.engine.markRead(id, 1000);
  expect(phone.connection().unread_count).toBe(900);

  phone.setOnline(true);
  await eventually(() => phone.bodies(id)).toContain('m101');
});

it('fetches the whole history for a search, moves to a result, and returns on sending', async () => {
  const { phone, id, thread } = await withUnread(1500, 1500);
  expect(await phone.engine.fetchHistory(id)).toBe(true);
  phone.setOnline(false);
  expect(await phone.engine.fetchHistory(id)).toBe(false);
  const all = [];
  await phone.engine.readHistory(id, (page) => all.push(...page));
  expect(all.map(({ body }) => body)).toEqual(numbered(1500).reverse());

  phone.engine.moveThread(id, all.at(-300));
  await eventually(() => phone.bodies(id)).toEqual(numbered(349).slice(249));
  await phone.write(id, 'Back to now');
  await eventually(thread).toMatchObject({ hasNewer: false });
  expect(phone.bodies(id).at(-1)).toBe('m1500');
});
