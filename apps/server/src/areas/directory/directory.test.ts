import { randomUUID } from 'node:crypto';

import {
  foldForSearch,
  licenceCoverage,
  SESSION_FORMATS,
  SPECIALTIES,
} from '@therapist-finder/contract';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../../../test/test-server';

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

test('a block on a deleted account hides nobody else', async () => {
  const { client: blocker, therapist, params } = await server.activePair();
  const other = await server.listedTherapist({ name: 'Unblocked Sample' });
  await blocker.call('blockPeer', { params });
  await therapist.call('deleteMe');
  expect(await find({ q: 'Unblocked' }, blocker)).toEqual([other.id]);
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

test.each([
  ['Ann Van Kirk', ['vankirk', 'VAN KIRK', 'kirk, ann'], ['nva']],
  ['Tess Müller', ['mueller', 'muller', 'Müller', 'muell'], ['miller']],
  ['Kai Schroeder', ['schröder', 'schroder', 'schroeder'], []],
  ['Søren Håland', ['soeren haaland', 'soren haland'], []],
  ['Bo Lee', ['Dr Lee', 'dr. bo lee', 'Dr.Lee', 'Lee PhD', 'bolee'], ['Dr', 'Dr Li']],
  ['Dr. Ирина Попова', ['dr', 'ирина', 'ПОПОВА'], []],
])('%s is found by %j, and not by %j', async (name, hits, misses) => {
  const { id } = await server.listedTherapist({ name });
  for (const q of hits) expect(await find({ q }), q).toContain(id);
  for (const q of misses) expect(await find({ q }), q).not.toContain(id);
});

test('a town is offered and searched only for those who work there in person', async () => {
  const [format, town] = [['in_person'], 'São Paulo'];
  const local = await server.listedTherapist({ format, town });
  const precise = await server.listedTherapist({ format, town: 'sao paulo, SP' });
  await server.listedTherapist({ format: ['online'], town: 'São Carlos' });
  const towns = async (q) => (await client.call('listTowns', { query: { q } })).items;

  expect(await towns(' SAO')).toEqual([town, 'sao paulo, SP']);
  expect([await towns('%'), await towns('-')]).toEqual([[], []]);
  expect((await find({ town })).sort()).toEqual([local.id, precise.id].sort());
  expect([await find({ town: 'São Carlos' }), await find({ town: 'São Pa' })]).toEqual([[], []]);
});

test('equals come in an order of each client’s own, which stays put', async () => {
  for (const name of 'ABCDEF') await server.listedTherapist({ name, languages: ['Czech'] });
  const order = (asker) => find({ language: 'Czech' }, asker);
  const firsts = new Set();
  // By chance, sixteen clients share a first therapist once in 6^15 runs.
  for (let count = 0; count < 16; count++)
    firsts.add((await order(await server.signUp('client')))[0]);
  expect(firsts.size).toBeGreaterThan(1);
  expect(await order(client)).toEqual(await order(client));
});

test('the database folds a name as the app folds a search', async () => {
  const range = (from, to) =>
    Array.from({ length: to - from }, (_, step) => String.fromCodePoint(from + step));
  const european = [...range(0x20, 0x7f), ...range(0xc0, 0x132), ...range(0x14c, 0x166)];
  const letters = [...european, ...'Łł’–', ...range(0x391, 0x3cf), ...range(0x400, 0x460)];
  const names = [...letters.map((letter) => `A${letter}z`), ' J. - R. ', 'مُحَمَّد', '김민준'];
  const rows = await server.query('select fold_for_search(unnest($1::text[])) as name', names);
  expect(rows.map(({ name }) => name)).toEqual(names.map(foldForSearch));
});

test('paging through any search gives each match once, in order', async () => {
  const own = await startTestServer();
  onTestFinished(own.close);
  const asker = await own.signUp('client');
  const someSpecialties = (minLength) => fc.subarray(SPECIALTIES.slice(0, 4), { minLength });
  const words = fc.string({ unit: fc.constantFrom('b', 'É', 'e', ' ', '%'), maxLength: 3 });
  const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
  const REGIONS = ['CA', 'US', 'US-CA', 'US-TX'];
  const anyTherapist = fc.record({
    display_name: words,
    specialties: someSpecialties(1),
    languages: fc.subarray(['Thai', 'Urdu']),
    format: fc.subarray([...SESSION_FORMATS]),
    accepting: fc.boolean(),
    licensed_in: fc.subarray(REGIONS, { maxLength: 2 }),
  });
  const therapists = fc.sample(anyTherapist, { seed: 1, numRuns: 90 }).map((drawn) => {
    const id = randomUUID();
    return { ...drawn, id, user_id: id, email: id, role: 'therapist', verification: 'verified' };
  });
  for (const [table, columns] of [
    ['profiles', 'id, email, role, display_name'],
    [
      'therapist_profiles',
      'user_id, verification, specialties, languages, format, accepting, licensed_in',
    ],
  ]) {
    await own.query(
      `insert into ${table} (${columns})
       select ${columns} from json_populate_recordset(null::${table}, $1)`,
      JSON.stringify(therapists),
    );
  }

  const anySearch = fc.record({
    specialty: someSpecialties(0),
    language: maybe(fc.constant('Thai')),
    format: maybe(fc.constantFrom(...SESSION_FORMATS)),
    accepting: maybe(fc.boolean()),
    region: maybe(fc.constantFrom(...REGIONS)),
    q: maybe(words),
  });
  const property = fc.asyncProperty(anySearch, async (filters) => {
    const { specialty, language, format, accepting, region, q = '' } = filters;
    const overlap = (one) => one.specialties.filter((name) => specialty.includes(name)).length;
    const licence = ({ licensed_in }) =>
      region ? ['covered', 'partly', 'unstated'].indexOf(licenceCoverage(licensed_in, region)) : 0;
    const rank = (one) => licence(one) * 100 - one.accepting * 10 - overlap(one);
    const isNamed = (one, word) => foldForSearch(one.display_name).includes(word);
    const expected = therapists
      .filter((one) => specialty.length === 0 || overlap(one) > 0)
      .filter((one) => !language || one.languages.includes(language))
      .filter((one) => !format || one.format.includes(format))
      .filter((one) => (accepting ?? one.accepting) === one.accepting)
      .filter((one) =>
        foldForSearch(q)
          .split(' ')
          .every((word) => isNamed(one, word)),
      )
      .filter((one) => licence(one) >= 0)
      .sort((a, b) => rank(a) - rank(b));

    const found = [];
    let cursor;
    do {
      const page = await asker.call('listTherapists', { query: { ...filters, cursor } });
      found.push(...page.items);
      cursor = page.next;
    } while (cursor && found.length <= therapists.length);
    const ids = (list) => list.map(({ id }) => id).sort();
    expect(ids(found)).toEqual(ids(expected));
    expect(found.map(rank)).toEqual(expected.map(rank));
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
