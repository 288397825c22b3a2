import { afterAll, expect, test } from 'vitest';

import { soon } from '../../test/soon';
import { COMPLETE_PROFILE, startTestServer } from '../../test/test-server';

const OPERATOR = 'operator@example.org';
const server = await startTestServer({ CONTACT_EMAIL: OPERATOR });
afterAll(server.close);

async function newMailTo(address: string) {
  await server.settle();
  const mail = server.mailTo(address);
  server.mail.length = 0;
  return mail.map(({ text }) => text);
}

test('an application is announced, rejected with a reason, resubmitted and verified', async () => {
  const therapist = await server.signUp('therapist');
  const edit = (edits) => therapist.call('updateMe', { body: { therapist: edits } });
  await edit({ title: 'Counsellor' });
  expect(await server.operator('pending')).toContain('no credentials, licence_region yet');
  expect(await newMailTo(OPERATOR)).toEqual([]);

  await edit(COMPLETE_PROFILE);
  await edit({ bio: 'A later edit' });
  expect(await newMailTo(OPERATOR)).toEqual([expect.stringContaining('pending')]);
  expect(await server.operator('pending')).toContain('Sample licence 1');

  await server.operator('reject', ` ${therapist.email.toUpperCase()}`, 'Licence', 'not', 'found');
  expect(await newMailTo(therapist.email)).toEqual([expect.stringContaining('Licence not found')]);
  await therapist.call('resubmit');
  expect((await therapist.attempt('resubmit')).status).toBe(409);
  expect(await newMailTo(OPERATOR)).toHaveLength(1);

  await server.operator('verify', therapist.email);
  await server.operator('verify', therapist.email);
  expect(await newMailTo(therapist.email)).toEqual([expect.stringContaining('verified')]);
  expect(await server.operator('pending')).toBe('0 therapists pending');
});

test('plain SQL is enough to verify, email included', async () => {
  const { id, email } = await server.signUp('therapist');
  await server.operator(
    'sql',
    `update therapist_profiles set verification = 'verified' where user_id = '${id}'`,
  );
  expect(await newMailTo(email)).toContainEqual(expect.stringContaining('Add a specialty'));
});

test('a rejection ends waiting requests, so that nobody waits in silence, but no active chat', async () => {
  const { therapist, params } = await server.activePair();
  const waiting = await server.signUp('client');
  await waiting.call('requestConnection', { body: { therapist_id: therapist.id } });
  const phone = await waiting.connect();
  await server.operator(
    'sql',
    `update therapist_profiles set verification = 'rejected' where user_id = '${therapist.id}'`,
  );
  await soon(() => expect(phone.heard('connection:updated').at(-1).status).toBe('ended'));
  expect((await therapist.call('getConnection', { params })).status).toBe('active');
});

test('a request outlasts a change of credentials, and the operator sees that it waits', async () => {
  const { client, therapist, change } = await server.pendingPair();
  await therapist.call('updateMe', { body: { therapist: { title: 'Psychotherapist' } } });
  expect((await change(therapist, 'active')).body.error.code).toBe('not_verified');
  const seen = await client.call('getTherapist', { params: { id: therapist.id } });
  expect(seen.verification).toBe('pending');
  expect(await server.operator('pending')).toMatch(/waiting +1 client,/);

  await server.operator('verify', therapist.email);
  expect((await change(therapist, 'active')).body.status).toBe('active');
});

test('a suspended therapist can be let in for their data without being listed again', async () => {
  const therapist = await server.listedTherapist({ name: 'Sample leaver' });
  const client = await server.signUp('client');
  await server.operator('suspend', therapist.email);
  await server.operator('reject', therapist.email, 'Suspended');
  expect(await server.operator('reinstate', therapist.email)).not.toContain('Find');

  const again = await server.signUp('therapist', therapist);
  expect((await client.call('listTherapists', { query: { q: 'leaver' } })).items).toEqual([]);
  expect((await again.call('exportMe')).profile.id).toBe(therapist.id);
});

test('a report reaches the operator, who suspends, resolves and reinstates', async () => {
  const { client, therapist, params } = await server.activePair();
  const [phone, desk] = [await client.connect(), await therapist.connect()];
  await newMailTo(OPERATOR);
  await client.call('reportPeer', { params, body: { reason: 'Threats\u001b[2J' } });
  expect(await newMailTo(OPERATOR)).toEqual([expect.not.stringContaining('Threats')]);
  const listing = await server.operator('reports');
  expect(listing).toContain(`about   ${therapist.email}`);
  expect(listing).toContain('Threats\\u001b[2J');

  await server.operator('suspend', therapist.email);
  await soon(() => expect(desk.socket.connected).toBe(false));
  await soon(() => expect(phone.heard('connection:updated').at(-1).status).toBe('ended'));
  expect((await therapist.attempt('getMe')).body.error.code).toBe('account_suspended');
  await expect(server.signUp('therapist', therapist)).rejects.toThrow(`write to ${OPERATOR}`);
  const { items } = await client.call('listTherapists');
  expect(items.map(({ id }) => id)).not.toContain(therapist.id);

  await server.operator('resolve', listing.match(/^id +(\S+)/)[1]);
  expect(await server.operator('reports')).toBe('0 open reports');
  expect(await server.operator('reinstate', therapist.email)).toContain('back in Find');
  expect((await server.signUp('therapist', therapist)).id).toBe(therapist.id);
});

test('a report outlives the account that it is about, until it is resolved', async () => {
  const { client, therapist, params } = await server.activePair();
  const reportsKept = async () => {
    await server.services.background.runNow('upkeep');
    return (await client.call('exportMe')).reports;
  };
  await client.call('reportPeer', { params, body: { reason: 'Threats' } });
  await therapist.call('deleteMe');
  expect(await reportsKept()).toHaveLength(1);
  const listing = await server.operator('reports');
  expect(listing).toContain('about   a deleted account');

  await server.operator('resolve', listing.match(/^id +(\S+)/)[1]);
  expect(await reportsKept()).toEqual([]);
});

test('asking for help runs nothing', async () => {
  expect(await server.operator('backup', '--help')).toMatch(/^Usage: operator backup FILE/);
  expect(await server.operator('help', 'Publish')).toContain('--transcript FILE');
});

test('a mistake is named', async () => {
  const { email } = await server.signUp('client');
  for (const [args, message] of [
    [['verify', email], 'is a client'],
    [['verify', 'nobody@example.org'], 'No account'],
    [['verify', 'nobody'], 'EMAIL: Enter an email address'],
    [['reject', email], 'Usage: operator reject EMAIL REASON'],
    [['resolve', crypto.randomUUID()], 'No open report'],
    [['constructor'], 'There is no command'],
  ]) {
    await expect(server.operator(...args)).rejects.toThrow(message);
  }
});
