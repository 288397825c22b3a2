import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  codeSchema,
  directoryQuerySchema,
  displayNameSchema,
  emailSchema,
  foldForSearch,
  messageBodySchema,
  parseOrRefuse,
  profileEditsSchema,
} from '.';

test.each([
  ' 123 456 ',
  '123-456',
  '123\u00a0456\n',
  '１２３４５６',
  '١٢٣٤٥٦',
  '۱۲۳۴۵۶',
  '\u200e123456',
])('the code %j is 123456', (typed) => {
  expect(codeSchema.parse(typed)).toBe('123456');
});

test.each(['12345', '1234567', '12345a', ''])('%j is not a code', (typed) => {
  expect(codeSchema.safeParse(typed).success).toBe(false);
});

test.each(['Sam@Example.org ', '\tSAM@EXAMPLE.ORG', 'ｓａｍ＠example.org'])(
  '%j is one address',
  (typed) => {
    expect(emailSchema.parse(typed)).toBe('sam@example.org');
  },
);

test.each([
  'sam',
  'sam@example',
  'a@example.org, b@example.org',
  'a@example.org\nBcc: b@example.org',
  'Sam <sam@example.org>',
])('%j is refused as an address', (typed) => {
  expect(emailSchema.safeParse(typed).success).toBe(false);
});

test.each([
  ['Zoë  MÜLLER-Ødegård', 'zoe muller odegard'],
  ['O’Brien', 'obrien'],
  ['Łukasz Weiß', 'lukasz weiss'],
  ['İpek Yılmaz', 'ipek yilmaz'],
  ['أَحمد', 'احمد'],
  ['שָׂרָה', 'שרה'],
])('%j is searched as %j', (name, folded) => {
  expect(foldForSearch(name)).toBe(folded);
});

test('composed and decomposed text are searched alike', () => {
  const same = (text: string) =>
    foldForSearch(text.normalize('NFC')) === foldForSearch(text.normalize('NFD'));
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), same), { seed: 1 });
});

test('a limit counts code points, after trimming', () => {
  expect(messageBodySchema.parse(` ${'🙂'.repeat(4000)}\n`)).toHaveLength(8000);
  for (const body of ['🙂'.repeat(4001), ' \n ', 'a\0b', 'half \ud83d']) {
    expect(messageBodySchema.safeParse(body).success).toBe(false);
  }
});

test('a name is one line, with nothing that reorders the text around it', () => {
  expect(displayNameSchema.parse(' Sam\r\n\u202eSample ')).toBe('Sam Sample');
  expect(displayNameSchema.safeParse('\u200b ').success).toBe(false);
});

test.each([
  '\u3164',
  '\u2800 \u2800',
  '\u200d\ufe0f\u00ad',
  '\uffa0\u0301',
  'Deleted user',
  ' DELETED  USER. ',
  '[Dele\u200dted\u3164user]',
  'Ｄｅｌｅｔｅｄ\u2800usér',
])('%j is refused as a name', (name) => {
  expect(displayNameSchema.safeParse(name).success).toBe(false);
});

test.each(['김', 'می\u200cنا', 'प्रिया', '👩\u200d🚀', 'J.'])('%j is a name', (name) => {
  expect(displayNameSchema.parse(name)).toBe(name);
});

test('filters match however they are cased or spaced', () => {
  const typed = {
    specialty: 'self esteem',
    language: ' SPANISH',
    format: 'In person',
    accepting: 'TRUE',
  };
  expect(directoryQuerySchema.parse(typed)).toEqual({
    specialty: ['Self-esteem'],
    language: 'Spanish',
    format: 'in_person',
    accepting: true,
  });
});

test('a refusal names each field by its path', () => {
  const therapist = { specialties: ['Anxiety', 'Astrology'], verification: 'verified' };
  const edits = { display_name: '', role: 'client', therapist };
  const fields = {
    role: '"role" cannot be set.',
    'therapist.verification': '"verification" cannot be set.',
    display_name: 'Enter a name.',
    'therapist.specialties': expect.stringContaining('Choose one of'),
  };
  expect(() => parseOrRefuse(profileEditsSchema, edits)).toThrow(
    expect.objectContaining({ detail: expect.objectContaining({ fields }) }),
  );
});
