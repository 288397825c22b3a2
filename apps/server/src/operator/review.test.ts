import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { COMPLETE_PROFILE, startTestServer } from '../../test/test-server';
import { runOperator } from './run';

const server = await startTestServer();
afterAll(server.close);

async function applicant() {
  const person = await server.signUp('therapist');
  const edit = async (body) => (await person.call('updateMe', { body })).therapist;
  await edit({ therapist: COMPLETE_PROFILE });
  return { ...person, edit, verification: async () => (await edit({})).verification };
}

test.each([
  [
    { therapist: { credentials: 'Other' } },
    'credentials was "Sample licence 1", and is now "Other"',
  ],
  [{ display_name: 'Other' }, 'name was "Sample therapist", and is now "Other"'],
  [{ therapist: { licensed_in: ['US-TX'] } }, 'licensed_in was "", and is now "Texas"'],
])('verify refuses the edit %j until pending has shown it', async (edits, change) => {
  const { email, edit, verification } = await applicant();
  await server.operator('pending');
  await edit(edits);
  await expect(server.operator('verify', email)).rejects.toThrow(change);
  await expect(server.operator('verify', email)).rejects.toThrow(change);
  expect(await verification()).toBe('pending');

  expect(await server.operator('pending')).toContain(change);
  await edit({ therapist: { bio: 'Not a credential' } });
  await server.operator('verify', email);
  expect(await verification()).toBe('verified');
});

test('pending shows the bio, the photo, and a rejection that no edit wipes', async () => {
  const { email, edit, call } = await applicant();
  const create = { width: 9, height: 9, channels: 3, background: 'teal' };
  await call('setPhoto', { body: await sharp({ create }).png().toBuffer() });
  await server.operator('reject', email, 'Struck off in 2019');
  const edited = await edit({ display_name: 'New name', therapist: { bio: 'One\nemail  two' } });
  expect(edited).toMatchObject({
    verification: 'rejected',
    rejection_reason: 'Struck off in 2019',
  });

  await call('resubmit');
  await edit({ display_name: 'Newer name' });
  async function listAt(publicUrl: string) {
    let printed = '';
    const settings = { ...server.settings, publicUrl };
    await runOperator(settings, ['pending'], (text) => (printed += `${text}\n`));
    return printed;
  }
  const listing = await listAt('https://clinic.example.org');
  expect(listing).toMatch(/^rejected_before +Struck off in 2019$/m);
  expect(listing).toMatch(/^bio +One\n +\| email {2}two$/m);
  expect(listing).toContain(`https://clinic.example.org${edited.photo_url}`);
  expect(await listAt('https://clinic.example.org/')).toBe(listing);
});

test('a therapist who is not pending can be shown, and then verified', async () => {
  const { email, edit, verification } = await applicant();
  await server.operator('pending');
  await server.operator('reject', email, 'Wrong number');
  await edit({ therapist: { credentials: 'Corrected' } });
  await expect(server.operator('verify', email)).rejects.toThrow(`pending ${email}`);
  expect(await server.operator('pending', email)).toMatch(/Corrected.*They are rejected/s);
  await server.operator('verify', email);
  expect(await verification()).toBe('verified');
});
