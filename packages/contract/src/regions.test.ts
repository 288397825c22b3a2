import { iso31661, iso31662 } from 'iso-3166';
import { expect, test } from 'vitest';

import { licenceCoverage, REGION_CODES, regionName, regionSchema } from './regions';

test('the list has every ISO 3166 country, only real states, and no name twice', () => {
  const states = new Set(iso31662.map(({ code }) => code));
  const countries = iso31661.map(({ alpha2 }) => alpha2);
  expect(REGION_CODES.filter((code) => !states.has(code))).toEqual(countries.sort());
  expect(new Set(REGION_CODES.map(regionName)).size).toBe(REGION_CODES.length);
});

test('a code is read in either case, and anything else is refused with an example', () => {
  expect(regionSchema.parse(' us-tx ')).toBe('US-TX');
  for (const input of ['Texas', 'US-ZZ', 'ZZ', '', 7]) {
    expect(regionSchema.safeParse(input).error.issues[0].message).toContain('US-TX');
  }
});

test.each([
  [['US-TX'], 'US-TX', 'covered'],
  [['IE', 'US'], 'US-TX', 'covered'],
  [['US-TX'], 'US', 'partly'],
  [['US-CA'], 'US-TX', 'outside'],
  [['US-CA'], 'CA', 'outside'],
  [[], 'IE', 'unstated'],
])('licences %j for a client in %s: %s', (licensedIn, region, coverage) => {
  expect(licenceCoverage(licensedIn, region)).toBe(coverage);
});
