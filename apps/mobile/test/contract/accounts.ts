import { createHash } from 'node:crypto';

import { SIGN_IN_LIMITS } from '@therapist-finder/contract';
import { expect, it } from 'vitest';

import { eventually, expectRefusal, freshEmail } from './people';

const NEW_CLIENT = { role: 'client', display_name: 'Sample Client' };
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

export function accounts(backend, people, itOnRealServer) {
  const signIn = (body) => backend.connectApi().signIn({ body });

  it('asks a new address for a role and a name, and then takes the code once', async () => {
    const email = freshEmail();
    const code = await people.mailedCode(email);
    await expectRefusal(signIn({ email, code }), 'invalid', ['display_name', 'role']);
    await expectRefusal(signIn({ email, code: otherThan(code) }), 'invalid', ['code']);

    const pasted = ` ${code.slice(0, 3)} ${code.slice(3)} `;
    const { profile } = await signIn({ email, code: pasted, ...NEW_CLIENT });
    expect(profile).toMatchObject({ ...NEW_CLIENT, email, email_alerts: true, therapist: null });
    await expectRefusal(signIn({ email, code }), 'invalid', ['code']);
  });

  it('keeps one account for an address however it is typed, and keeps its role', async () => {
    const { id, email } = await people.client();
    const again = await people.signIn(` ${email.toUpperCase()} `, { role: 'therapist' });
    expect(again).toMatchObject({ id, role: 'client' });
  });

  it('gives the profile the same epoch as the lists', async () => {
    const { api, epoch } = await people.client();
    expect((await api.listConnections({ query: {} })).epoch).toBe(epoch);
  });

  itOnRealServer('spoils a code after too many guesses', async () => {
    const email = freshEmail();
    const code = await people.mailedCode(email);
    for (let guess = 0; guess < SIGN_IN_LIMITS.guessesPerCode; guess++) {
      await expectRefusal(signIn({ email, code: otherThan(code) }), 'invalid', ['code']);
    }
    await expectRefusal(signIn({ email, code, ...NEW_CLIENT }), 'invalid', ['code']);
  });

  it('ends one token by its hash, which opens nothing, and takes a repeat', async () => {
    const phone = await people.client();
    const tablet = await people.signIn(phone.email);
    const socket = await phone.connect();
    const token_sha256 = createHash('sha256').update(phone.credentials.token).digest('hex');
    const stranger = backend.connectApi({ token: token_sha256, onRejected() {} });
    await expectRefusal(stranger.getMe(), 'unauthorized');
    await stranger.finishSignOut({ body: { token_sha256 } });
    await stranger.finishSignOut({ body: { token_sha256 } });

    await eventually(() => expect(socket.closings).toHaveLength(1));
    await expectRefusal(phone.api.getMe(), 'unauthorized');
    expect((await tablet.api.getMe()).id).toBe(phone.id);
  });

  it('signs out one device only, and closes its socket', async () => {
    const phone = await people.client();
    const tablet = await people.signIn(phone.email);
    const socket = await phone.connect();
    await phone.api.signOut();

    await eventually(() => expect(socket.closings).toHaveLength(1));
    await expectRefusal(phone.api.getMe(), 'unauthorized');
    expect(phone.credentials.onRejected).toHaveBeenCalledOnce();
    expect((await phone.connect()).closings[0].detail.code).toBe('unauthorized');
    expect((await tablet.api.getMe()).id).toBe(phone.id);
  });

  itOnRealServer('ends a suspended person’s connection and stops their sign-in', async () => {
    const { client, therapist, id } = await people.activePair();
    await backend.suspend(therapist);

    const ended = await client.api.getConnection({ params: { id } });
    expect(ended).toMatchObject({ status: 'ended', ended_by: null });
    await expectRefusal(therapist.api.getMe(), 'account_suspended');
    await expectRefusal(people.signIn(therapist.email), 'account_suspended');
  });
}
