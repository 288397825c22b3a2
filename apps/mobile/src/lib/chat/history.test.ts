import { describe, expect, it } from 'vitest';

import { chatScene, eventually, numbered } from '../../../test/support/chat-scene';
import { hasOlder } from './thread-rules';

describe('history', () => {
  it('Case: 120 messages arrive while offline, and one is sent before catching up', async () => {
    const { deviceOf, client, therapist, say, id, stored } = chatScene();
    say(therapist, 'before');
    const phone = await deviceOf(client);
    await eventually(() => phone.bodies(id)).toEqual(['before']);
    phone.setOnline(false);
    say(therapist, ...numbered(120));
    await phone.write(id, 'mine');

    const release = phone.network.hold('listMessages');
    phone.setOnline(true);
    await eventually(() => phone.state.outbox[0].seq).toBe(122);
    expect(phone.bodies(id)).toEqual(['before']);
    release();

    await eventually(() => phone.bodies(id)).toEqual(['before', ...numbered(120), 'mine']);
    expect(phone.bodies(id)).toEqual(stored());
    expect(phone.state.outbox).toEqual([]);
    await eventually(() => phone.connection().unread_count).toBe(121);
  });

  it('Case: paging back through 5,000 messages that share a timestamp shows each once', async () => {
    const { deviceOf, server, connection, client, therapist, id } = chatScene();
    const created_at = '2030-01-01T00:00:00.000Z';
    for (const body of numbered(5000))
      server.seedMessage(connection, therapist, body, { created_at });
    server.markRead(connection, client);
    const phone = await deviceOf(client);
    await eventually(() => phone.bodies(id)).toHaveLength(50);

    async function pageToStart() {
      while (hasOlder(phone.state.threads[id])) {
        await Promise.all([phone.engine.loadOlder(id), phone.engine.loadOlder(id)]);
      }
      expect(phone.bodies(id)).toEqual(numbered(5000));
    }
    await pageToStart();

    phone.setOnline(false);
    await phone.restart();
    expect(phone.state.threads).toEqual({});
    await phone.openThread();
    expect(phone.bodies(id)).toEqual(numbered(5000).slice(-50));
    await pageToStart();
  });

  it('fills the hole that a lost push leaves', async () => {
    const { deviceOf, client, therapist, say, id } = chatScene();
    const phone = await deviceOf(client);
    phone.network.drop('push message:new', { times: 1 });
    say(therapist, 'lost', 'heard');
    await eventually(() => phone.bodies(id)).toEqual(['lost', 'heard']);
    await eventually(() => phone.connection().unread_count).toBe(2);
  });

  it('catches up on coming to the foreground, with ticks and the end of the connection', async () => {
    const { deviceOf, server, connection, client, therapist, say, id } = chatScene();
    say(client, 'mine');
    const phone = await deviceOf(client);
    phone.conditions.setState({ foreground: false });
    for (const event of ['message:new', 'message:read', 'connection:updated']) {
      phone.network.drop(`push ${event}`);
    }
    server.markRead(connection, therapist);
    say(therapist, 'goodbye');
    await therapist.api.changeConnection({ params: { id }, body: { status: 'ended' } });

    phone.conditions.setState({ foreground: true });
    await eventually(() => phone.bodies(id)).toEqual(['mine', 'goodbye']);
    expect(phone.connection()).toMatchObject({ status: 'ended', therapist_read_seq: 1 });
  });

  it('says when history did not load, and recovers by itself', async () => {
    const { deviceOf, server, connection, client, therapist, say, id } = chatScene();
    say(therapist, ...numbered(300));
    server.markRead(connection, client);
    const phone = await deviceOf(client);
    await eventually(() => phone.bodies(id)).toHaveLength(50);
    phone.setOnline(false);
    await phone.engine.loadOlder(id);
    expect(phone.state.threads[id].older).toBe('failed');

    say(therapist, 'latest');
    const mend = phone.network.refuse('listMessages');
    phone.setOnline(true);
    await eventually(() => phone.state.threads[id].catchUpFailed).toBe(true);
    mend();
    await eventually(() => phone.bodies(id).at(-1)).toBe('latest');
    await phone.engine.refresh();
    await eventually(() => phone.bodies(id)).toHaveLength(101);
  });

  it('takes in a message that arrived while the disk was full, once there is room', async () => {
    const { deviceOf, client, therapist, say, id } = chatScene();
    const phone = await deviceOf(client);
    phone.setDiskFull(true);
    say(therapist, 'kept by the server');
    await eventually(() => phone.state.threads[id].catchUpFailed).toBe(true);
    phone.setDiskFull(false);
    await eventually(() => phone.bodies(id)).toEqual(['kept by the server']);
  });

  it('fetches one page of an active thread at the start, and none of a past one', async () => {
    const { deviceOf, server, client, therapist, say } = chatScene();
    say(client, ...numbered(1000));
    const former = server.addClient();
    server.seedMessage(server.addConnection(former, therapist, { status: 'ended' }), former, 'old');
    const desk = await deviceOf(therapist, { open: false });
    const cached = async () => (await desk.sqlite('select count(*) from chat_messages', []))[0][0];
    await eventually(cached).toBe(50);
    expect(desk.calls('listMessages')).toHaveLength(1);
    expect(desk.connection().unread_count).toBe(1000);
  });

  it('fetches a thread that is opened without waiting for the others', async () => {
    const { deviceOf, server, client, therapist, say, id } = chatScene();
    const desk = await deviceOf(therapist, { open: false });
    desk.setOnline(false);
    say(client, 'opened');
    for (const body of numbered(20)) {
      const other = server.addClient();
      server.seedMessage(server.addConnection(other, therapist, { status: 'active' }), other, body);
    }
    desk.network.hold('listMessages', { times: 4 });
    desk.setOnline(true);
    await eventually(() => desk.calls('listMessages')).toHaveLength(4);

    await desk.openThread();
    await eventually(() => desk.bodies(id)).toEqual(['opened']);
    expect(desk.calls('listMessages')).toHaveLength(5);
  });

  it('starts over when a restore has turned the server’s counters back', async () => {
    const { deviceOf, server, connection, client, therapist, say, id, stored } = chatScene();
    say(therapist, ...numbered(5));
    const phone = await deviceOf(client);
    await eventually(() => phone.bodies(id)).toHaveLength(5);
    phone.setOnline(false);
    phone.engine.watch(id);
    phone.engine.markRead(id, 5);
    await phone.write(id, 'queued');

    connection.messages.length = 1;
    server.state.epoch = 'restored';
    say(therapist, 'after the restore');
    phone.setOnline(true);

    await eventually(() => phone.bodies(id)).toEqual(['m1', 'after the restore', 'queued']);
    await eventually(phone.connection).toMatchObject({ last_seq: 3, unread_count: 2 });
    expect(connection.client_read_seq).toBe(0);
    await phone.restart();
    await phone.openThread();
    expect(phone.bodies(id)).toEqual(stored());
  });
});
