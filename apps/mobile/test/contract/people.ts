import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, vi } from 'vitest';

const APPLICATION = {
  title: 'Counsellor',
  credentials: 'Sample licence 1234',
  licence_region: 'Ontario',
  specialties: ['Anxiety'],
};

export const freshEmail = () => `${randomUUID()}@example.org`;

export async function expectRefusal(call: Promise<unknown>, code: string, fields?: string[]) {
  const refusal = await call.then(
    () => expect.unreachable(`Expected the refusal ${code}`),
    (error) => error,
  );
  expect(refusal.detail?.code ?? refusal).toBe(code);
  if (fields) expect(Object.keys(refusal.detail.fields).sort()).toEqual(fields);
  return refusal;
}

export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 10 });

/** Opens a socket that records what it hears, and waits until it is open or has failed. */
export async function openSocket(transport) {
  const heard = {
    'message:new': [],
    'message:read': [],
    'message:typing': [],
    'connection:updated': [],
  };
  const socket = { heard, closings: [] };
  await new Promise((settled) => {
    socket.link = transport.open({
      events: Object.fromEntries(
        Object.entries(heard).map(([event, payloads]) => [event, (sent) => payloads.push(sent)]),
      ),
      opened: settled,
      closed: (refusal) => settled(socket.closings.push(refusal)),
    });
  });
  onTestFinished(() => socket.link.close());
  return socket;
}

/** People who reach a backend only as the app does, so that the same steps run on any backend. */
export function peopleOf(backend) {
  async function mailedCode(email: string) {
    await backend.connectApi().requestCode({ body: { email } });
    return backend.lastCode(email.trim().toLowerCase());
  }

  async function signIn(email: string, newAccount?) {
    const code = await mailedCode(email);
    const { token, profile } = await backend
      .connectApi()
      .signIn({ body: { email, code, ...newAccount } });
    const credentials = { token, onRejected: vi.fn() };
    return {
      ...profile,
      credentials,
      api: backend.connectApi(credentials),
      connect: () => openSocket(backend.connectChat(credentials)),
    };
  }

  const client = (display_name = 'Sample Client') =>
    signIn(freshEmail(), { role: 'client', display_name });

  async function applicant({ display_name = 'Sample Therapist', ...details } = {}) {
    const person = await signIn(freshEmail(), { role: 'therapist', display_name });
    await person.api.updateMe({ body: { therapist: { ...APPLICATION, ...details } } });
    return person;
  }

  async function therapist(details?) {
    const person = await applicant(details);
    await backend.verify(person);
    return person;
  }

  async function pendingPair() {
    const pair = { client: await client(), therapist: await therapist() };
    const request = () =>
      pair.client.api.requestConnection({ body: { therapist_id: pair.therapist.id } });
    const { id } = await request();
    const change = (member, status) =>
      member.api.changeConnection({ params: { id }, body: { status } });
    return { ...pair, id, params: { id }, request, change };
  }

  async function activePair() {
    const pair = await pendingPair();
    await pair.change(pair.therapist, 'active');
    return pair;
  }

  return { mailedCode, signIn, client, applicant, therapist, pendingPair, activePair };
}
