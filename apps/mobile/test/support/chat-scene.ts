import { expect, onTestFinished } from 'vitest';

import { createFakeServer } from '../fakes/fake-server';
import { startChatDevice } from './chat-device';

export const eventually = <Value>(read: () => Value) =>
  expect.poll(read, { interval: 2, timeout: 20_000 });

export const numbered = (count: number, label = 'm') =>
  Array.from({ length: count }, (_, index) => `${label}${index + 1}`);

/** A client and a therapist on the fake server, with one connection between them. */
export function chatScene({ status = 'active', ...settings } = {}) {
  const server = createFakeServer({ timeoutMs: 5, ...settings });
  const client = server.addClient();
  const therapist = server.addTherapist();
  const connection = server.addConnection(client, therapist, { status });
  const { id } = connection;

  return {
    server,
    client,
    therapist,
    connection,
    id,
    stored: () => connection.messages.map(({ body }) => body),
    say(sender, ...bodies: string[]) {
      for (const body of bodies) server.seedMessage(connection, sender, body);
    },

    /** Starts one more device for this person, live, with the thread open but not yet looked at. */
    async deviceOf(person, { open = true, ...options } = {}) {
      const { api, transport, network } = server.anotherDevice(person);
      const { role } = person.profile;
      const device = await startChatDevice({ id: person.id, role, api, transport, ...options });
      onTestFinished(device.kill);
      const live = () => eventually(() => device.state.socket).toBe('live');
      async function openThread() {
        device.engine.openThread(id);
        await eventually(() => device.state.threads[id]).toBeDefined();
      }
      await live();
      if (open) await openThread();

      return Object.assign(device, {
        network,
        live,
        openThread,
        calls: (name: string) => network.calls.filter((call) => call.name === name),
        connection: () => device.state.connections[id],
        setOnline(online: boolean) {
          network.setOnline(online);
          device.conditions.setState({ online });
        },
      });
    },
  };
}
