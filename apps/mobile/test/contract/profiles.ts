import { BYTE_LIMITS } from '@therapist-finder/contract';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { expectRefusal, freshEmail } from './people';

export function profiles(backend, people, itOnRealServer) {
  it('starts a therapist pending, with an empty application', async () => {
    const { therapist } = await people.signIn(freshEmail(), {
      role: 'therapist',
      display_name: 'A',
    });
    expect(therapist).toMatchObject({
      verification: 'pending',
      title: '',
      specialties: [],
      accepting: true,
      photo_url: null,
    });
  });

  it('tidies what it saves, and names each field that it refuses', async () => {
    const { api } = await people.applicant();
    await api.updateMe({
      body: {
        display_name: ' Two\nLines ',
        reminder_time: '20:30',
        therapist: { format: ['In person'] },
      },
    });
    expect(await api.getMe()).toMatchObject({
      display_name: 'Two Lines',
      reminder_time: '20:30',
      therapist: { format: ['in_person'], title: 'Counsellor' },
    });

    const body = { display_name: ' ', therapist: { bio: 'x'.repeat(2001) } };
    await expectRefusal(api.updateMe({ body }), 'invalid', ['display_name', 'therapist.bio']);
    const promotion = { therapist: { verification: 'verified' } };
    await expectRefusal(api.updateMe({ body: promotion }), 'invalid');
  });

  it('returns a therapist to review only when a credential changes', async () => {
    const { api } = await people.therapist();
    const verificationAfter = async (therapist) =>
      (await api.updateMe({ body: { therapist } })).therapist.verification;
    expect(await verificationAfter({ bio: 'New', title: 'Counsellor' })).toBe('verified');
    expect(await verificationAfter({ title: 'Psychiatrist' })).toBe('pending');
  });

  itOnRealServer('shows the reason for a rejection, and takes one resubmission', async () => {
    const applicant = await people.applicant();
    await backend.reject(applicant, 'The licence has lapsed.');
    expect((await applicant.api.getMe()).therapist).toMatchObject({
      verification: 'rejected',
      rejection_reason: 'The licence has lapsed.',
    });
    expect((await applicant.api.resubmit()).therapist).toMatchObject({
      verification: 'pending',
      rejection_reason: null,
    });
  });

  itOnRealServer('sets and removes a photo, for therapists only', async () => {
    const create = { width: 300, height: 300, channels: 3, background: 'teal' };
    const body = new Uint8Array(await sharp({ create }).png().toBuffer()).buffer;
    const { api } = await people.therapist();

    expect((await api.setPhoto({ body })).therapist.photo_url).toMatch(/^\/\w/);
    await expectRefusal(
      api.setPhoto({ body: new ArrayBuffer(BYTE_LIMITS.photo + 1) }),
      'too_large',
    );
    expect((await api.removePhoto()).therapist.photo_url).toBeNull();

    const client = await people.client();
    await expectRefusal(client.api.setPhoto({ body }), 'wrong_role');
    await expectRefusal(client.api.updateMe({ body: { therapist: { bio: 'x' } } }), 'wrong_role');
  });
}
