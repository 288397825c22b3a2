import { expect, test } from 'vitest';

import { searchRegions } from './regions';

test.each([
  [' TEXAS ', 'US-TX'],
  ['tx', 'US-TX'],
  ['us-tx', 'US-TX'],
  ['québec', 'CA-QC'],
  ['cote divoire', 'CI'],
  ['uk', 'GB'],
  ['the Netherlands', 'NL'],
  ['york', 'US-NY'],
])('“%s” finds %s first', (text, code) => {
  expect(searchRegions(text)[0]).toBe(code);
});

test('the device’s country and its states lead', () => {
  expect(searchRegions('', 'CA').slice(0, 3)).toEqual(['CA', 'CA-AB', 'CA-BC']);
  expect(searchRegions('georgia', 'US').slice(0, 2)).toEqual(['US-GA', 'GE']);
});
