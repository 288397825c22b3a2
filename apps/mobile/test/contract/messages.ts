import { expect, it } from 'vitest';

import { eventually, expectRefusal } from './people';

export function messages(_backend, people) {
  async function thread() {
    const pair = await people.activePair();
    const connection_id = pair.id;
    return {
      ...pair,
      connection_id,
      clientSocket: await pair.client.connect(),
      therapistSocket: await pair.therapist.connect(),
      send: ({ link }, body, client_temp_id = body) =>
        link.send({ connection_id, body, client_temp_id }),
      history: (member, query?) => member.api.listMessages({ query: { connection_id, ...query } }),
    };
  }

  it('pushes a message to the peer and to the sender’s other devices, not back', async () => {
    const { client, clientSocket, therapistSocket, send } = await thread();
    const tablet = await client.connect();
    const hello = await send(clientSocket, ' Hello ', 'a');
    expect(hello).toMatchObject({ body: 'Hello', seq: 1, sender_id: client.id, read_at: null });
    const answer = await send(therapistSocket, 'Hi');

    await eventually(() => expect(tablet.heard['message:new']).toEqual([hello, answer]));
    await eventually(() => expect(therapistSocket.heard['message:new']).toEqual([hello]));
    await eventually(() => expect(clientSocket.heard['message:new']).toEqual([answer]));
  });

  it('stores a retry once, even after the connection has ended', async () => {
    const { client, therapist, clientSocket, therapistSocket, send, change, history } =
      await thread();
    const first = await send(clientSocket, 'Hello', 'same');
    expect(await send(clientSocket, 'Hello', 'same')).toEqual(first);
    expect((await send(therapistSocket, 'Hi', 'same')).seq).toBe(2);

    await change(therapist, 'ended');
    expect(await send(clientSocket, 'Hello', 'same')).toEqual(first);
    await expectRefusal(send(clientSocket, 'More'), 'not_active');
    expect((await history(client)).items.map(({ body }) => body)).toEqual(['Hello', 'Hi']);
  });

  it('does not push a retry of a message that it has pushed', async () => {
    const { clientSocket, therapistSocket, send } = await thread();
    for (const body of ['a', 'a', 'b']) await send(clientSocket, body);
    await eventually(() =>
      expect(therapistSocket.heard['message:new'].map(({ seq }) => seq)).toEqual([1, 2]),
    );
  });

  it('counts a body in code points, and keeps strangers out', async () => {
    const { connection_id, clientSocket, send, history } = await thread();
    expect((await send(clientSocket, '🌙'.repeat(4000), 'a')).body).toHaveLength(8000);
    await expectRefusal(send(clientSocket, '🌙'.repeat(4001), 'b'), 'invalid', ['body']);
    await expectRefusal(send(clientSocket, ' \n', 'c'), 'invalid', ['body']);

    const stranger = await people.client();
    const socket = await stranger.connect();
    await expectRefusal(send(socket, 'Hello'), 'not_found');
    await expectRefusal(socket.link.markRead({ connection_id, up_to: 1 }), 'not_found');
    await expectRefusal(history(stranger), 'not_found');
  });

  it('moves a read position forward only, and no further than the last message', async () => {
    const { client, therapist, connection_id, clientSocket, therapistSocket, ...chat } =
      await thread();
    const read = async (up_to) =>
      (await therapistSocket.link.markRead({ connection_id, up_to })).up_to;
    for (const body of ['a', 'b', 'c']) await chat.send(clientSocket, body);

    expect([await read(2), await read(1)]).toEqual([2, 2]);
    expect(await therapist.api.getConnection({ params: { id: connection_id } })).toMatchObject({
      last_seq: 3,
      therapist_read_seq: 2,
      unread_count: 1,
      last_message: { body: 'c' },
    });
    const { items } = await chat.history(client);
    expect(items.map(({ read_at }) => read_at !== null)).toEqual([true, true, false]);

    await chat.change(client, 'ended');
    expect(await read(99)).toBe(3);
    const relayed = { connection_id, up_to: 3, reader_id: therapist.id };
    await eventually(() => expect(clientSocket.heard['message:read'].at(-1)).toEqual(relayed));
  });

  it('pages history both ways in ascending order', async () => {
    const { client, clientSocket, send, history } = await thread();
    for (const body of ['a', 'b', 'c', 'd', 'e']) await send(clientSocket, body);
    async function pages(query) {
      const { items, next } = await history(client, { ...query, limit: 2 });
      const seqs = items.map(({ seq }) => seq);
      return next ? [seqs, ...(await pages({ ...query, cursor: next }))] : [seqs];
    }

    expect(await pages({})).toEqual([[4, 5], [2, 3], [1]]);
    expect(await pages({ before: 5 })).toEqual([
      [3, 4],
      [1, 2],
    ]);
    expect(await pages({ after: 1 })).toEqual([
      [2, 3],
      [4, 5],
    ]);
    expect(await pages({ after: 5 })).toEqual([[]]);
    await expectRefusal(history(client, { limit: 201 }), 'invalid', ['limit']);
  });

  it('relays typing to the peer', async () => {
    const { connection_id, clientSocket, therapistSocket } = await thread();
    clientSocket.link.signalTyping({ connection_id });
    await eventually(() =>
      expect(therapistSocket.heard['message:typing']).toEqual([{ connection_id }]),
    );
  });
}
