import { randomUUID } from 'node:crypto';

import type { Connection, Message, Role, TherapistEdits } from '@therapist-finder/contract';

import { openSocket } from '../../apps/server/test/client';
import { apiOf, type Api } from './api';
import type { Server } from './server';

export interface Person {
  id: string;
  name: string;
  email: string;
  token: string;
  api: Api;
}

interface Identity {
  name?: string;
  email?: string;
}

export type TherapistOptions = Identity & Partial<TherapistEdits> & { verified?: boolean };

const COMPLETE_PROFILE: Partial<TherapistEdits> = {
  title: 'Clinical psychologist',
  credentials: 'PsyD',
  licence_region: 'California',
  licensed_in: ['US-CA'],
  bio: 'I work with adults who feel stuck in worry.',
  approach: 'Practical and collaborative.',
  specialties: ['Anxiety', 'Sleep'],
  languages: ['English'],
  format: ['online'],
  accepting: true,
};

/** Sets people up the way the app does: through the API, the socket and the operator's commands. */
export function peopleOf(server: Server) {
  async function signUp(role: Role, name: string, email = `${randomUUID()}@example.org`) {
    const anyone = apiOf(server);
    await anyone.requestCode({ body: { email } });
    const code = await server.mailbox.code(email);
    const { token, profile } = await anyone.signIn({
      body: { email, code, role, display_name: name },
    });
    return { id: profile.id, name, email, token, api: apiOf(server, token) };
  }

  const people = {
    client: ({ name = 'Sam Sample', email }: Identity = {}): Promise<Person> =>
      signUp('client', name, email),

    /** With a complete profile, and listed in Find unless `verified` is false. */
    async therapist(options: TherapistOptions = {}): Promise<Person> {
      const { name = 'Alex Example', email, verified = true, ...edits } = options;
      const person = await signUp('therapist', name, email);
      await person.api.updateMe({ body: { therapist: { ...COMPLETE_PROFILE, ...edits } } });
      if (verified) await server.operator('verify', person.email);
      return person;
    },

    /** The same account with a token of its own, as on a second device. */
    again: (person: Person): Promise<Person> => signUp('client', person.name, person.email),

    request: (client: Person, therapist: Person, message?: string): Promise<Connection> =>
      client.api.requestConnection({
        body: { therapist_id: therapist.id, request_message: message },
      }),

    async connect(client: Person, therapist: Person, message?: string): Promise<Connection> {
      const { id } = await people.request(client, therapist, message);
      return therapist.api.changeConnection({ params: { id }, body: { status: 'active' } });
    },

    /** A new client and a new therapist with an active connection. */
    async pair() {
      const [client, therapist] = await Promise.all([people.client(), people.therapist()]);
      return { client, therapist, connection: await people.connect(client, therapist) };
    },

    /** A connected socket, which the caller closes. */
    socket: ({ token }: Pick<Person, 'token'>) => openSocket(server.url, token),

    /** Sends each text in turn. */
    async say(sender: Person, connection: { id: string }, ...texts: string[]): Promise<Message[]> {
      const socket = await people.socket(sender);
      const stored: Message[] = [];
      try {
        for (const body of texts) {
          const message = { connection_id: connection.id, body, client_temp_id: randomUUID() };
          const reply = await socket.emitWithAck('message:send', message);
          if ('error' in reply) throw new Error(reply.error.message);
          stored.push(reply);
        }
      } finally {
        socket.close();
      }
      return stored;
    },
  };
  return people;
}

export type People = ReturnType<typeof peopleOf>;
