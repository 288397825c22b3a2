import { describe, expect, it, vi } from 'vitest';

import { Unreachable } from '@/lib/api/api';
import { SocketClosed, NoAnswer } from '@/lib/chat/transport';

import { eventually, expectRefusal, openSocket } from '../contract/people';
import { createFakeServer } from './fake-server';

async function scene() {
  const server = createFakeServer();
  const [client, therapist] = [server.addClient(), server.addTherapist()];
  const connection = server.addConnection(client, therapist);
  const socket = await openSocket(client.transport);
  return {
    ...client,
    ...socket,
    send: (body) => socket.link.send({ connection_id: connection.id, body, client_temp_id: body }),
    receive: (body) => server.seedMessage(connection, therapist, body),
    stored: () => connection.messages.map(({ body }) => body),
  };
}

it('answers a route that it lacks from a stub, whose reply must fit the contract', async () => {
  const server = createFakeServer();
  const api = server.connectApi();
  await expectRefusal(api.health(), 'not_found');
  server.stub('health', { status: 'ok' });
  expect(await api.health()).toEqual({ status: 'ok' });
  server.stub('health', () => ({ status: 42 }));
  await expect(api.health()).rejects.toThrow(/status/);
});

describe('the switches', () => {
  it('drop a call, or only its answer', async () => {
    const { api, network, send, stored } = await scene();
    network.drop('*', { times: 2 });
    await expect(api.getMe()).rejects.toThrow(Unreachable);
    await expect(send('never arrives')).rejects.toThrow(NoAnswer);
    network.dropReply('message:send');
    await expect(send('arrives')).rejects.toThrow(NoAnswer);
    expect(stored()).toEqual(['arrives']);
  });

  it('refuse until they are turned off', async () => {
    const { network, send } = await scene();
    const turnOff = network.refuse('message:send');
    await expectRefusal(send('a'), 'internal');
    turnOff();
    expect((await send('a')).seq).toBe(1);
  });

  it('drop and delay pushes without reordering them', async () => {
    const { network, heard, receive } = await scene();
    network.drop('push message:new', { times: 1 });
    receive('dropped');
    network.delay('push message:new', 30, { times: 1 });
    receive('late');
    receive('prompt');
    await eventually(() =>
      expect(heard['message:new'].map(({ body }) => body)).toEqual(['late', 'prompt']),
    );
  });

  it('hold an answer until it is released', async () => {
    const { network, send, stored } = await scene();
    const release = network.hold('message:send', { reply: true });
    const answered = vi.fn();
    const sending = send('a').then(answered);
    await eventually(() => expect(stored()).toEqual(['a']));
    expect(answered).not.toHaveBeenCalled();
    release();
    await sending;
  });

  it('close sockets and fail calls while offline', async () => {
    const { api, network, transport, closings, send } = await scene();
    const sending = send('a');
    network.setOnline(false);
    await expect(sending).rejects.toThrow(SocketClosed);
    await expect(api.getMe()).rejects.toThrow(Unreachable);
    expect([closings, (await openSocket(transport)).closings]).toEqual([[undefined], [undefined]]);
  });
});
