import { expect, test } from 'vitest';

import { initialsOf } from './initials';

test.each([
  ['Dr. Tess Müller', 'TM'],
  ['dr tess müller', 'TM'],
  ['Dr.Tess Müller', 'TM'],
  ['Prof. Dr. med. Tess Müller', 'TM'],
  ['Dipl.-Psych. Tess Müller', 'TM'],
  ['Tess Müller Jr., LCSW', 'TM'],
  ['Tess Müller PhD (she/her)', 'TM'],
  ['Drew van Kirk', 'DK'],
  ['J. Sample', 'JS'],
  ['Dr. Lee', 'L'],
  ['Sam.', 'S'],
  ['🌙', '🌙'],
])('%s has the initials %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
