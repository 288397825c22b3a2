import { expect, test } from 'vitest';

import { suggestFilters, withFilter } from './suggestions';

test.each([
  [' ANXIETY ', { specialty: ['Anxiety'] }],
  ['ptsd', { specialty: ['Trauma'] }],
  ['self esteem', { specialty: ['Self-esteem'] }],
  ['span', { language: 'Spanish' }],
  ['in-person', { format: 'in_person' }],
  ['Texas', { region: 'US-TX' }],
  ['TX', { region: 'US-TX' }],
  ['therapist in new york', { region: 'US-NY' }],
])('“%s” offers %j first, and leaves nothing to search for', (text, filter) => {
  expect(suggestFilters(text, 'US')[0]).toMatchObject({ filter, rest: '' });
});

test.each(['', 'Al', 'Tess Müller', '%%%', '...', '()('])('“%s” offers nothing', (text) => {
  expect(suggestFilters(text, 'US')).toEqual([]);
});

test('a sentence offers each filter once, and the others stay on offer', () => {
  expect(suggestFilters('help with panic and anxiety in Texas')).toMatchObject([
    { label: 'Helps with Anxiety', rest: 'Texas' },
    { label: 'Licensed in Texas', rest: 'panic' },
  ]);
});

test('a specialty joins those already chosen', () => {
  const filters = { specialty: ['Grief', 'Sleep'], language: 'Thai' };
  expect(withFilter(filters, { specialty: ['Sleep', 'Anger'] })).toEqual({
    specialty: ['Grief', 'Sleep', 'Anger'],
    language: 'Thai',
  });
});
