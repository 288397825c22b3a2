import { expect, it } from 'vitest';

import { eventually, expectRefusal } from './people';

export function connections(backend, people, itOnRealServer) {
  it('tells both members of a request and of each change, from their own side', async () => {
    const [client, therapist] = [await people.client(), await people.therapist()];
    const sockets = [await client.connect(), await therapist.connect()];
    const updates = (socket) =>
      socket.heard['connection:updated'].map(({ status, peer }) => [status, peer.id]);

    const body = { therapist_id: therapist.id, request_message: ' Hello ' };
    const { id } = await client.api.requestConnection({ body });
    await eventually(() =>
      expect(sockets.map(updates)).toEqual([[['pending', therapist.id]], [['pending', client.id]]]),
    );
    expect(await therapist.api.listConnections({ query: {} })).toEqual({
      items: [expect.objectContaining({ id, request_message: 'Hello', accepted_at: null })],
      next: null,
      epoch: expect.any(String),
    });

    const active = await therapist.api.changeConnection({
      params: { id },
      body: { status: 'active' },
    });
    expect(active).toMatchObject({
      accepted_at: expect.any(String),
      last_seq: 0,
      last_message: null,
    });
    await eventually(() => expect(sockets[1].heard['connection:updated'].at(-1)).toEqual(active));
    await eventually(() => expect(updates(sockets[0]).at(-1)).toEqual(['active', therapist.id]));
  });

  it('allows a client one open connection, and another once it has ended', async () => {
    const { client, therapist, change, id } = await people.pendingPair();
    const body = { therapist_id: (await people.therapist()).id };

    await expectRefusal(client.api.requestConnection({ body }), 'request_pending');
    await change(therapist, 'active');
    await expectRefusal(client.api.requestConnection({ body }), 'already_connected');
    expect(await change(client, 'ended')).toMatchObject({ status: 'ended', ended_by: 'client' });

    const second = await client.api.requestConnection({ body });
    const { items } = await client.api.listConnections({ query: {} });
    expect(items.map((connection) => connection.id)).toEqual([second.id, id]);
  });

  it('refuses a change that is not the caller’s to make', async () => {
    const { client, therapist, change } = await people.pendingPair();
    await expectRefusal(change(client, 'active'), 'wrong_state');
    await expectRefusal(change(therapist, 'ended'), 'wrong_state');
    await expectRefusal(change(await people.therapist(), 'active'), 'not_found');
    await change(therapist, 'declined');
    await expectRefusal(change(therapist, 'active'), 'wrong_state');
  });

  it('changes a status only from the one that was named, and keeps the note', async () => {
    const { client, therapist, change, id } = await people.pendingPair();
    const end = (from) =>
      client.api.changeConnection({ params: { id }, body: { status: 'ended', from, note: 'Bye' } });
    await change(therapist, 'active');
    await expectRefusal(end('pending'), 'wrong_state');
    expect(await end('active')).toMatchObject({ status: 'ended', note: 'Bye', referral: null });
  });

  it('shows the therapist an accepted request’s wait, until it is waved off', async () => {
    const [client, therapist] = [await people.client(), await people.therapist()];
    const body = { therapist_id: therapist.id, request_message: 'Hello', region: 'IE' };
    const { id, created_at } = await client.api.requestConnection({ body });
    const params = { id };
    expect(
      await therapist.api.changeConnection({ params, body: { status: 'active' } }),
    ).toMatchObject({ waiting_since: created_at, region: 'IE' });
    expect((await therapist.api.waveOff({ params, body: {} })).waiting_since).toBeNull();
  });

  it('refuses a request to a therapist who is full or unlisted, or from a therapist', async () => {
    const client = await people.client();
    const full = await people.therapist({ accepting: false });
    const ask = (from, { id }) => from.api.requestConnection({ body: { therapist_id: id } });
    await expectRefusal(ask(client, full), 'not_accepting');
    await expectRefusal(ask(client, await people.applicant()), 'not_found');
    await expectRefusal(ask(full, await people.therapist()), 'wrong_role');
  });

  itOnRealServer(
    'closes the requests of a rejected therapist, whom their client can still see',
    async () => {
      const { client, therapist, change, params } = await people.pendingPair();
      await backend.reject(therapist, 'The licence has lapsed.');
      await expectRefusal(change(therapist, 'active'), 'not_verified');
      const closed = await client.api.getConnection({ params });
      expect(closed).toMatchObject({ status: 'ended', ended_by: null });

      const seen = await client.api.getTherapist({ params: { id: therapist.id } });
      expect(seen.id).toBe(therapist.id);
      expect(seen).not.toHaveProperty('rejection_reason');
    },
  );

  itOnRealServer(
    'ends a connection on a block, without telling the other, until it is lifted',
    async () => {
      const { client, therapist, id, request } = await people.activePair();
      const params = { id };
      await therapist.api.reportPeer({ params, body: { reason: 'Threats' } });
      expect(await therapist.api.blockPeer({ params })).toMatchObject({
        status: 'ended',
        blocked: true,
      });
      expect((await client.api.getConnection({ params })).blocked).toBe(false);
      await expectRefusal(request(), 'not_accepting');

      expect((await therapist.api.unblockPeer({ params })).blocked).toBe(false);
      expect((await request()).status).toBe('pending');
    },
  );

  itOnRealServer('makes a therapist’s block look like a decline and a full list', async () => {
    const display_name = 'Sample Blocker';
    const [client, therapist] = [await people.client(), await people.therapist({ display_name })];
    const { id } = await client.api.requestConnection({ body: { therapist_id: therapist.id } });
    await therapist.api.blockPeer({ params: { id } });

    expect((await client.api.getConnection({ params: { id } })).status).toBe('declined');
    const seenBy = async ({ api }) => ({
      listed: (await api.listTherapists({ query: { q: 'blocker' } })).items.length,
      accepting: (await api.getTherapist({ params: { id: therapist.id } })).accepting,
    });
    expect(await seenBy(client)).toEqual({ listed: 0, accepting: false });
    expect(await seenBy(await people.client())).toEqual({ listed: 1, accepting: true });
  });

  itOnRealServer('lets a client still see a therapist who was suspended', async () => {
    const { client, therapist } = await people.activePair();
    await backend.suspend(therapist);
    const params = { id: therapist.id };
    expect((await client.api.getTherapist({ params })).id).toBe(therapist.id);
    await expectRefusal((await people.client()).api.getTherapist({ params }), 'not_found');
  });

  itOnRealServer(
    'keeps a deleted account’s block but not its unanswered request, and takes no report',
    async () => {
      const [client, therapist] = [await people.client(), await people.therapist()];
      const body = { therapist_id: therapist.id, request_message: 'Private' };
      const params = { id: (await client.api.requestConnection({ body })).id };
      await therapist.api.blockPeer({ params });
      await client.api.deleteMe();

      const left = await therapist.api.getConnection({ params });
      expect(left).toMatchObject({ request_message: null, blocked: true });
      await expectRefusal(therapist.api.blockPeer({ params }), 'wrong_state');
      await expectRefusal(
        therapist.api.reportPeer({ params, body: { reason: 'A' } }),
        'wrong_state',
      );
    },
  );

  it('shows the client a change to the therapist’s away note at once', async () => {
    const { client, therapist } = await people.activePair();
    const { heard } = await client.connect();
    await therapist.api.updateMe({ body: { therapist: { away_note: 'Back on Monday' } } });
    await eventually(() =>
      expect(heard['connection:updated'].at(-1).peer.away_note).toBe('Back on Monday'),
    );
  });
}
