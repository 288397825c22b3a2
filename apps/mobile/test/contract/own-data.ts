import { randomUUID } from 'node:crypto';

import { dataExportSchema, DELETED_USER_NAME } from '@therapist-finder/contract';
import { expect, it } from 'vitest';

import { eventually, expectRefusal } from './people';

const STAMP = '2030-01-15T10:00:00.000Z';

export function ownData(_backend, people, itOnRealServer) {
  async function pairWithHistory() {
    const pair = await people.activePair();
    const { api } = pair.client;
    const socket = await pair.client.connect();
    await socket.link.send({ connection_id: pair.id, body: 'Hello', client_temp_id: 'first' });
    await api.putMood({ params: { day: '2030-01-15' }, body: { score: 2, note: 'A note' } });
    await api.putJournalEntry({
      body: { id: randomUUID(), body: 'An entry', created_at: STAMP, updated_at: STAMP },
    });
    return { ...pair, socket };
  }

  itOnRealServer(
    'exports all of the caller’s data, and nothing private of their peer’s',
    async () => {
      const { client, therapist, id } = await pairWithHistory();
      await client.api.reportPeer({ params: { id }, body: { reason: 'A report' } });
      expect(dataExportSchema.parse(await client.api.exportMe())).toMatchObject({
        profile: { email: client.email },
        connections: [{ id }],
        messages: [{ body: 'Hello' }],
        reports: [{ reason: 'A report' }],
        mood: [{ score: 2, note: 'A note' }],
        journal: [{ body: 'An entry' }],
      });
      const theirs = await therapist.api.exportMe();
      expect(theirs).toMatchObject({
        messages: [{ body: 'Hello' }],
        reports: [],
        mood: [],
        journal: [],
      });
      expect(JSON.stringify(theirs)).not.toContain(client.email);
    },
  );

  it('on deletion, cuts off every device and tells the other member live', async () => {
    const { client, therapist, id, socket } = await pairWithHistory();
    const tablet = await people.signIn(client.email);
    const { heard } = await therapist.connect();
    await client.api.deleteMe();

    await eventually(() => expect(socket.closings).not.toEqual([]));
    await expectRefusal(tablet.api.getMe(), 'account_deleted');
    await eventually(() =>
      expect(heard['connection:updated'].at(-1)).toMatchObject({
        status: 'ended',
        peer: { display_name: DELETED_USER_NAME, deleted: true },
      }),
    );
    const { items } = await therapist.api.listMessages({ query: { connection_id: id } });
    expect(items).toMatchObject([{ body: 'Hello' }]);
  });

  itOnRealServer('gives a deleted account’s address a fresh start', async () => {
    const { client } = await pairWithHistory();
    await client.api.deleteMe();
    const { api } = await people.signIn(client.email, { role: 'client', display_name: 'Again' });
    expect(await api.exportMe()).toMatchObject({ connections: [], mood: [], journal: [] });
  });
}
