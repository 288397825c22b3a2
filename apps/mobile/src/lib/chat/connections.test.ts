import { describe, expect, it } from 'vitest';

import { chatScene, eventually, numbered } from '../../../test/support/chat-scene';
import { activeConversations, openConnection } from './selectors';

describe('connections', () => {
  it('shows each change on both sides, and tells whoever did not make it', async () => {
    const { deviceOf, client, therapist } = chatScene({ status: 'declined' });
    const phone = await deviceOf(client, { open: false });
    const desk = await deviceOf(therapist, { open: false });

    const { id } = await phone.engine.request({ therapist_id: therapist.id });
    expect(openConnection(phone.state)).toMatchObject({ id, status: 'pending' });
    await eventually(() => desk.alerts).toEqual([{ kind: 'request', connectionId: id }]);

    await desk.engine.setStatus(id, 'active');
    await eventually(() => phone.alerts).toEqual([{ kind: 'answer', connectionId: id }]);
    await phone.engine.flush();
    await phone.restart();
    expect(phone.state.unseenAnswer).toBe(id);
    phone.engine.markSeen(phone.state.connections[id]);
    phone.engine.markSeen(phone.state.connections[id]);
    expect(phone.state.unseenAnswer).toBeNull();
    await eventually(() => phone.calls('markConnectionSeen')).toHaveLength(1);

    await phone.engine.setStatus(id, 'ended');
    expect(openConnection(phone.state)).toBeUndefined();
    await eventually(() => desk.state.connections[id].status).toBe('ended');
    expect(desk.alerts).toHaveLength(1);
  });

  it('lets no stale reply undo a status, a read position, a count or a block', async () => {
    const { deviceOf, server, connection, client, therapist, say, id } = chatScene();
    say(client, 'mine');
    const phone = await deviceOf(client);
    const listsBefore = phone.calls('listConnections').length;
    const release = phone.network.hold('listConnections', { reply: true, times: 1 });
    const stale = phone.engine.refresh();
    await eventually(() => phone.calls('listConnections').length).toBe(listsBefore + 1);

    server.markRead(connection, therapist);
    say(therapist, 'theirs');
    server.stub('blockPeer', () => {
      connection.blocked = true;
      return client.api.changeConnection({ params: { id }, body: { status: 'ended' } });
    });
    await phone.engine.setBlocked(id, true);
    const now = { status: 'ended', blocked: true, therapist_read_seq: 1, unread_count: 1 };
    await eventually(phone.connection).toMatchObject(now);

    const seen = [];
    phone.engine.store.subscribe(() => seen.push(phone.connection()));
    release();
    await stale;
    expect(seen.length).toBeGreaterThan(0);
    for (const state of seen) expect(state).toMatchObject(now);
  });

  it('learns the outcome of a change whose reply and push were both lost', async () => {
    const { deviceOf, therapist, id } = chatScene({ status: 'pending' });
    const desk = await deviceOf(therapist, { open: false });
    desk.network.dropReply('changeConnection');
    desk.network.drop('push connection:updated');
    await expect(desk.engine.setStatus(id, 'active')).rejects.toThrow();
    await eventually(() => desk.connection().status).toBe('active');
  });

  it('follows a connection into and out of a status that only a newer server knows', async () => {
    const { deviceOf, client } = chatScene();
    const phone = await deviceOf(client);
    const mend = phone.network.rewrite('listConnections', (page) => ({
      ...page,
      items: page.items.map((item) => ({ ...item, status: 'paused' })),
    }));
    await phone.engine.refresh();
    expect(phone.connection().status).toBe('paused');
    mend();
    await phone.engine.refresh();
    expect(phone.connection().status).toBe('active');
  });

  it('lists every page of a large practice, latest activity first', async () => {
    const { deviceOf, server, connection, client, therapist, id } = chatScene();
    for (let count = 0; count < 130; count++) server.addConnection(server.addClient(), therapist);
    const created_at = new Date(Date.now() + 1000).toISOString();
    server.seedMessage(connection, client, 'newest', { created_at });
    const desk = await deviceOf(therapist, { open: false });
    expect(activeConversations(desk.state)).toHaveLength(131);
    expect(activeConversations(desk.state)[0].id).toBe(id);
  });
});

describe('reading', () => {
  it('Case: a message that arrives in an open thread on a locked screen stays unread', async () => {
    const { deviceOf, connection, client, therapist, say, id } = chatScene();
    const phone = await deviceOf(client);
    phone.engine.watch(id);
    phone.conditions.setState({ foreground: false });
    say(therapist, 'Hello');
    await eventually(() => phone.connection().unread_count).toBe(1);
    phone.engine.markRead(id, 1);
    expect(phone.connection()).toMatchObject({ unread_count: 1, client_read_seq: 0 });

    phone.conditions.setState({ foreground: true });
    phone.engine.markRead(id, 1);
    expect(phone.connection().unread_count).toBe(0);
    await eventually(() => connection.client_read_seq).toBe(1);
  });

  it('reports what was read offline after a restart, and a second device agrees', async () => {
    const { deviceOf, client, therapist, say, id } = chatScene();
    say(therapist, 'a');
    say(client, 'b');
    say(therapist, 'c', 'd');
    const [phone, tablet] = [await deviceOf(client), await deviceOf(client)];
    await eventually(() => phone.bodies(id)).toHaveLength(4);
    phone.setOnline(false);
    phone.engine.watch(id);
    phone.engine.markRead(id, 3);
    await eventually(() => phone.connection().unread_count).toBe(1);
    await phone.engine.flush();
    await phone.restart();
    phone.setOnline(true);
    await eventually(tablet.connection).toMatchObject({ client_read_seq: 3, unread_count: 1 });
  });

  it('opens far enough back to reach the first unread message', async () => {
    const { deviceOf, server, connection, client, therapist, say, id } = chatScene();
    say(therapist, ...numbered(400));
    server.markRead(connection, client, 280);
    const phone = await deviceOf(client);
    phone.engine.watch(id);
    expect(phone.state.watched.unreadAfter).toBe(280);
    await eventually(() => phone.bodies(id)).toContain('m280');
  });

  it('raises an alert for a message outside the watched thread only', async () => {
    const { deviceOf, client, therapist, say, id } = chatScene();
    say(therapist, 'waiting at launch');
    const phone = await deviceOf(client);
    const stopWatching = phone.engine.watch(id);
    say(therapist, 'on screen');
    await eventually(() => phone.connection().last_seq).toBe(2);
    stopWatching();
    say(client, 'from another device');
    await eventually(() => phone.connection().last_seq).toBe(3);
    expect(phone.alerts).toEqual([]);

    say(therapist, 'elsewhere');
    await eventually(() => phone.alerts).toEqual([{ kind: 'message', connectionId: id }]);
  });
});
