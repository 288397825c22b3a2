import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { soon } from '../../../test/soon';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const picture = (width = 900, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

test.each([
  [{ display_name: 'Sample other' }, 'pending'],
  [{ therapist: { credentials: 'Other' } }, 'pending'],
  [{ therapist: { licensed_in: ['ie'] } }, 'pending'],
  [{ therapist: { town: 'Cork', fees: '€60 an hour' }, keep_verification: true }, 'verified'],
  [
    { display_name: ' Sample  therapist ', therapist: { bio: 'New', accepting: false } },
    'verified',
  ],
  [{}, 'verified'],
])('after the edit %j a therapist is %s', async (body, verification) => {
  const therapist = await server.listedTherapist();
  expect((await therapist.call('updateMe', { body })).therapist.verification).toBe(verification);
});

test.each([
  { role: 'client' },
  { email: 'other@example.org' },
  { therapist: { verification: 'verified' } },
  { therapist: { listed: true } },
  { therapist: { licensed_in: ['Texas'] } },
  { therapist: { away_until: '2001-01-31' } },
  { therapist: { away_until: '9999-01-31' } },
  { therapist: { photo_url: 'https://example.org/photo.jpg' } },
])('%j cannot be set', async (body) => {
  const therapist = await server.signUp('therapist');
  expect((await therapist.attempt('updateMe', { body })).status).toBe(422);
});

test('the same regions, in another order or case, are no change', async () => {
  const therapist = await server.listedTherapist({ licensed_in: ['US-TX', 'IE'] });
  const body = { therapist: { licensed_in: ['ie', ' us-tx', 'IE'] } };
  expect((await therapist.call('updateMe', { body })).therapist).toMatchObject({
    licensed_in: ['IE', 'US-TX'],
    verification: 'verified',
  });
});

test('a refused edit changes nothing, and costs no verification', async () => {
  const therapist = await server.listedTherapist();
  const before = await therapist.call('getMe');
  const refusal = async (body) => (await therapist.attempt('updateMe', { body })).body.error;

  const { fields } = await refusal({ therapist: { bio: 'New', title: ' ', licence_region: '' } });
  expect(Object.keys(fields ?? {})).toEqual(['therapist.title', 'therapist.licence_region']);
  const rename = { display_name: 'Other', therapist: { bio: 'New' }, keep_verification: true };
  expect((await refusal(rename)).code).toBe('needs_review');
  expect(await therapist.call('getMe')).toEqual(before);
});

test('chosen regions do in place of a licence region in words', async () => {
  const therapist = await server.listedTherapist();
  const body = { therapist: { licence_region: '', licensed_in: ['IE'] } };
  expect((await therapist.call('updateMe', { body })).therapist.missing_for_review).toEqual([]);
});

test('an away date reaches clients, and clears itself', async () => {
  const { client, therapist, params } = await server.activePair();
  const seen = async () => [
    (await therapist.call('getMe')).therapist.away_until,
    (await client.call('getTherapist', { params: { id: therapist.id } })).away_until,
    (await client.call('getConnection', { params })).peer.away_until,
  ];
  const phone = await client.connect();
  const away_until = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  await therapist.call('updateMe', { body: { therapist: { away_until } } });
  await soon(() =>
    expect(phone.heard('connection:updated').at(-1).peer.away_until).toBe(away_until),
  );
  expect(await seen()).toEqual([away_until, away_until, away_until]);

  await server.query('update therapist_profiles set away_until = away_until - 4');
  expect(await seen()).toEqual([null, null, null]);
});

describe('a photo', () => {
  test('is served without its metadata, and the one it replaces is gone', async () => {
    const therapist = await server.signUp('therapist');
    const upload = async (body) => (await therapist.call('setPhoto', { body })).therapist.photo_url;
    const tagged = picture().withExif({ IFD0: { Copyright: 'Home address' } });
    const first = await upload(await tagged.jpeg().toBuffer());

    const served = Buffer.from(await (await fetch(server.url + first)).arrayBuffer());
    expect(await sharp(served).metadata()).toMatchObject({ format: 'jpeg', width: 640 });
    expect(served.includes('Home address')).toBe(false);
    await upload(await picture().png().toBuffer());
    expect((await fetch(server.url + first)).status).toBe(404);
  });

  test('may not be stored by a browser', async () => {
    const therapist = await server.signUp('therapist');
    const profile = await therapist.call('setPhoto', { body: await picture().jpeg().toBuffer() });
    const { status, headers } = await fetch(server.url + profile.therapist.photo_url);
    expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
  });

  test('is refused with the reason if it is no photo, cut short or too big', async () => {
    const therapist = await server.signUp('therapist');
    const refusal = async (body) =>
      (await therapist.attempt('setPhoto', { body })).body.error.message;
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const png = await picture().png().toBuffer();
    for (const body of [Buffer.from('text'), Buffer.from(svg), png.subarray(0, png.length / 2)]) {
      expect(await refusal(body)).toContain('could not be read');
    }
    expect(await refusal(await picture(9000, 8000).jpeg().toBuffer())).toContain('megapixels');
    expect(await refusal(Buffer.alloc(10 * 2 ** 20 + 1))).toContain('10 MB');
  });
});
