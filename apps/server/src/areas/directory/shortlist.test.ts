import { SHORTLIST_LIMIT } from '@therapist-finder/contract';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const save = (client, { id }) => client.attempt('saveTherapist', { params: { id } });
const savedBy = async (client) => (await client.call('listShortlist')).items.map(({ id }) => id);

test('a shortlist holds each therapist once, newest first, while they are in that client’s Find', async () => {
  const { client, therapist: first, params } = await server.activePair();
  const second = await server.listedTherapist();
  for (const therapist of [first, second, first]) await save(client, therapist);
  expect(await savedBy(client)).toEqual([second.id, first.id]);

  await server.operator('reject', second.email, 'Lapsed');
  await first.call('blockPeer', { params });
  expect(await savedBy(client)).toEqual([]);
  await server.operator('verify', second.email);
  expect(await savedBy(client)).toEqual([second.id]);
  await client.call('unsaveTherapist', { params: { id: second.id } });
  expect(await savedBy(client)).toEqual([]);
});

test('only a client saves, and only someone they can see', async () => {
  const [client, applicant] = [await server.signUp('client'), await server.signUp('therapist')];
  expect((await save(client, applicant)).status).toBe(404);
  expect((await save(applicant, await server.listedTherapist())).status).toBe(403);
});

test('a full shortlist says so', async () => {
  const [client, last] = [await server.signUp('client'), await server.listedTherapist()];
  const others = await server.query(
    `with people as (
       insert into profiles (role, display_name, email)
       select 'therapist', 'Sample', gen_random_uuid() from generate_series(1, $1::int) returning id)
     insert into therapist_profiles (user_id, verification, specialties)
     select id, 'verified', '{Grief}' from people returning user_id as id`,
    SHORTLIST_LIMIT,
  );
  for (const other of [...others, others[0]]) expect((await save(client, other)).status).toBe(204);
  expect((await save(client, last)).body.error.message).toContain('Remove one');
});

test('shortlists and reviews are exported to their subjects, and go with the account', async () => {
  const [client, leaver] = [await server.signUp('client'), await server.signUp('client')];
  const therapist = await server.listedTherapist({ town: 'Cork', licensed_in: ['IE'] });
  for (const one of [client, leaver]) await save(one, therapist);
  await server.operator('pending', therapist.email);
  await server.operator('reject', therapist.email, 'Lapsed');

  expect(await client.call('exportMe')).toMatchObject({
    shortlist: [{ id: therapist.id, display_name: 'Sample therapist' }],
    review: null,
  });
  expect(await therapist.call('exportMe')).toMatchObject({
    profile: { therapist: { town: 'Cork', licensed_in: ['IE'] } },
    review: { last_rejection: 'Lapsed', shown_credentials: { licensed_in: 'Ireland' } },
    shortlist: [],
  });

  await server.operator('verify', therapist.email);
  const rowsLeft = () =>
    server.query(
      `select from shortlists where therapist_id = $1
       union all select from reviews where user_id = $1
       union all select from listings where user_id = $1`,
      therapist.id,
    );
  expect(await rowsLeft()).toHaveLength(4);
  await leaver.call('deleteMe');
  expect(await rowsLeft()).toHaveLength(3);
  await therapist.call('deleteMe');
  expect(await rowsLeft()).toEqual([]);
});
