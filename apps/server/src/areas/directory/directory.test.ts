import { foldForSearch, SESSION_FORMATS, SPECIALTIES } from '@therapist-finder/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';
import { Roster } from './roster';

const server = await startTestServer();
afterAll(server.close);
const client = await server.signUp('client');
const find = async (query, asker = client) =>
  (await asker.call('listTherapists', { query })).items.map(({ id }) => id);

test('the directory follows every change at once, plain SQL included', async () => {
  const { id } = await server.listedTherapist({ name: 'Zoë Sámple-Łuk' });
  const after = async (change: string, query: object) => {
    await server.query(change, id);
    return find(query);
  };
  const edit = (set: string) => `update therapist_profiles set ${set} where user_id = $1`;

  expect(await find({ q: ' luk  ZOE' })).toEqual([id]);
  expect(await after(edit(`verification = 'pending'`), { q: 'zoe' })).toEqual([]);
  expect(await after(edit(`verification = 'verified'`), { q: 'zoe' })).toEqual([id]);
  expect(await after(edit(`specialties = '{}'`), { q: 'zoe' })).toEqual([]);
  expect(await after(edit(`specialties = '{grief}'`), { specialty: 'Grief' })).toEqual([id]);
  const rename = `update profiles set display_name = 'Sample Ørn' where id = $1`;
  expect(await after(rename, { q: 'orn' })).toEqual([id]);
  expect(await after('delete from profiles where id = $1', { q: 'orn' })).toEqual([]);
});

test('a block takes the therapist out of that client’s Find only', async () => {
  const { client: blocked, therapist, params } = await server.activePair();
  await therapist.call('blockPeer', { params });
  expect(await find({}, blocked)).not.toContain(therapist.id);
  expect(await find({})).toContain(therapist.id);
});

test('to the blocked a block reads as a full list, and the blocker is reminded of it', async () => {
  const { client: asker, therapist, params } = await server.activePair();
  const ask = () => asker.call('requestConnection', { body: { therapist_id: therapist.id } });
  await therapist.call('blockPeer', { params });
  const profile = await asker.call('getTherapist', { params: { id: therapist.id } });
  expect(profile.accepting).toBe(false);
  await expect(ask()).rejects.toThrow('not taking new clients');

  await therapist.call('unblockPeer', { params });
  await asker.call('blockPeer', { params });
  await expect(ask()).rejects.toThrow('You blocked this therapist');
});

test('paging through any search gives what sorting the whole list would', () => {
  const someSpecialties = fc.subarray([...SPECIALTIES.slice(0, 3), SPECIALTIES.at(-1)]);
  const words = fc.string({ unit: fc.constantFrom('a', 'É', 'e', ' ', '%'), maxLength: 4 });
  const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
  const listing = fc.record({
    display_name: words,
    specialties: someSpecialties,
    languages: fc.subarray(['Thai', 'Urdu']),
    format: fc.subarray([...SESSION_FORMATS]),
    accepting: fc.boolean(),
  });
  const search = fc.record({
    specialty: someSpecialties,
    language: maybe(fc.constant('Thai')),
    format: maybe(fc.constantFrom(...SESSION_FORMATS)),
    accepting: maybe(fc.boolean()),
    q: maybe(words),
  });

  const property = fc.property(fc.array(listing, { size: 'medium' }), search, (drafts, filters) => {
    const { specialty, language, format, accepting, q = '' } = filters;
    const listings = drafts.map((draft, index) => ({ ...draft, id: String(1000 + index) }));
    const overlap = (one) => one.specialties.filter((name) => specialty.includes(name)).length;
    const name = (one) => foldForSearch(one.display_name);
    const expected = listings
      .filter((one) => specialty.length === 0 || overlap(one) > 0)
      .filter((one) => !language || one.languages.includes(language))
      .filter((one) => !format || one.format.includes(format))
      .filter((one) => (accepting ?? one.accepting) === one.accepting)
      .filter((one) =>
        foldForSearch(q)
          .split(' ')
          .every((word) => name(one).includes(word)),
      )
      .sort(
        (a, b) => overlap(b) - overlap(a) || Number(name(a) > name(b)) - Number(name(a) < name(b)),
      );

    const roster = new Roster();
    roster.update([], listings);
    const found = [];
    do {
      const page = roster.search(filters, { count: 3, after: found.at(-1), hidden: new Set() });
      if (page.length === 0) break;
      found.push(...page);
    } while (found.length <= listings.length);
    expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
