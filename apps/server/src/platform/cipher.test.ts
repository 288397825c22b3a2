import { expect, test } from 'vitest';

import { createCipher } from './cipher';

const cipher = createCipher('a sample key of at least 32 characters');

test('the same text never encrypts the same way twice', () => {
  const stored = Array.from({ length: 1000 }, () => cipher.encrypt('The same words', 'row 1'));
  expect(new Set(stored).size).toBe(stored.length);
  for (const value of stored) expect(cipher.decrypt(value, 'row 1')).toBe('The same words');
});

test('a value does not decrypt in another row', () => {
  expect(() => cipher.decrypt(cipher.encrypt('Private', 'row 1'), 'row 2')).toThrow();
});
