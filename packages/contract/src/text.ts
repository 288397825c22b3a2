import * as z from 'zod';

/** Length in code points, so that an emoji counts the same on every device and on the server. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, and the Hebrew and Arabic marks that most people do not type.
const ACCENT = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

/** Reduces text to what a search compares: no case, accents, apostrophes or runs of separators. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(/['‘’ʼ`]/g, '')
    .replace(UNDECOMPOSED_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s\u2010-\u2015.,-]+/g, ' ')
    .trim();
}

/** A word that goes before or after a name, such as "Dr" or "PhD", without its full stop. */
export function isTitle(word: string): boolean {
  return /^(dra?|doctor|prof|professor|mrs?|ms|mx|miss|rev|jr|sr|iii?|phd|psyd|md)$/i.test(word);
}

/** Worded only on failure, since the first number that is formatted loads the locale's data. */
export function tooLongError(max: number): () => string {
  return () => `Use ${max.toLocaleString('en')} characters or fewer.`;
}

/** Text that is kept exactly as typed. */
export function verbatimText(max: number, base = z.string({ error: 'Enter some text.' })) {
  return base
    .refine((text) => text.length <= max || countCharacters(text) <= max, {
      error: tooLongError(max),
    })
    .refine(
      // PostgreSQL cannot hold a NUL, and UTF-8 cannot hold half of a surrogate pair.
      (text) => !/[\0\ud800-\udfff]/u.test(text),
      'This text holds a character that cannot be saved. Retype or paste it again.',
    )
    .meta({ maxLength: max });
}

/** Text of any number of lines, without the space around it. */
export function trimmedText(max: number) {
  return verbatimText(max, z.string({ error: 'Enter some text.' }).trim());
}

/** One line of text. Line breaks, control codes and direction overrides become a single space. */
export function lineOfText(max: number) {
  const tidy = (text: string) =>
    text
      .normalize('NFC')
      .replace(/[\s\p{Cc}\u200b\u202a-\u202e\u2066-\u2069]+/gu, ' ')
      .trim();
  return verbatimText(max, z.string({ error: 'Enter some text.' }).overwrite(tidy));
}

/** Text that may be left out. A blank one is stored as null. */
export function optionalText(text: z.ZodString) {
  return text.nullish().transform((value) => value || null);
}
