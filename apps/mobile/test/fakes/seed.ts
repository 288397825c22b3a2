import { createAccount, issueToken } from './areas/accounts';
import { addConnection, setStatus } from './areas/connections';
import { appendToThread, moveReadPosition } from './areas/messages';
import { closeRevokedSockets } from './state';

const LISTED_THERAPIST = {
  title: 'Clinical psychologist',
  bio: 'A sample biography.',
  credentials: 'Sample licence 1234',
  licence_region: 'Ontario',
  licensed_in: ['CA-ON'],
  specialties: ['Anxiety', 'Sleep'],
  languages: ['English'],
  format: ['online'],
  approach: 'A sample approach.',
  verification: 'verified',
};

/** Shortcuts that set up a test. They skip validation, but do push events to open sockets. */
export function createSeeds(state, deviceFor) {
  let people = 0;
  const stored = ({ id }) => state.connections.find((connection) => connection.id === id);

  function addPerson(role, display_name, email = `${role}${++people}@example.org`) {
    const profile = createAccount(state, { email, role, display_name });
    return { id: profile.id, email, profile, ...anotherDevice(profile) };
  }

  function anotherDevice({ id }) {
    const token = issueToken(state, id);
    return { token, session: { token, profile: state.profiles.get(id) }, ...deviceFor(token) };
  }

  return {
    /** A person is `{id, email, profile, token, session}` with a device: `{api, transport, network}`. */
    addClient: ({ display_name = 'Sample Client', email } = {}) =>
      addPerson('client', display_name, email),

    /** Verified and listed, unless `details` say otherwise. */
    addTherapist({ display_name = 'Sample Therapist', email, ...details } = {}) {
      const person = addPerson('therapist', display_name, email);
      Object.assign(person.profile.therapist, LISTED_THERAPIST, details);
      return person;
    },

    anotherDevice,

    addConnection(client, therapist, { status = 'active', request_message } = {}) {
      const ids = { client_id: client.id, therapist_id: therapist.id };
      const connection = addConnection(state, { ...ids, request_message });
      if (status === 'ended') setStatus(state, connection, 'active');
      if (status !== 'pending') setStatus(state, connection, status, 'client');
      return connection;
    },

    seedMessage: (connection, sender, body: string, fields?) =>
      appendToThread(state, stored(connection), { sender_id: sender.id, body, ...fields }),

    markRead: (connection, reader, seq = Infinity) =>
      moveReadPosition(state, stored(connection), reader.id, seq),

    /** The newest sign-in code mailed to an address, or to anyone. */
    lastCode: (email?: string): string | undefined =>
      state.codes.findLast((sent) => !email || sent.email === email)?.code,

    /** As the operator's `verify` command. */
    verify: ({ id }) => void (state.profiles.get(id).therapist.verification = 'verified'),

    /** Every device of this person meets a 401. */
    expireTokens({ id }) {
      for (const [token, owner] of state.tokens) if (owner === id) state.tokens.delete(token);
      closeRevokedSockets(state);
    },
  };
}
