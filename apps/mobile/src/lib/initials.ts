import { isTitle } from '@therapist-finder/contract';

// Any abbreviation longer than an initial, such as "Dipl.-Psych." or "Jr.".
const ABBREVIATION = /\p{L}{2}\./u;

/** The first letters of a person's first and last names. */
export function initialsOf(name: string): string {
  const words = name.replace(/\(.*?\)|,.*/g, '').match(/\p{L}(?:[^\s.]|\.-)*\.?/gu) ?? [name];
  const names = words.filter((word) => !isTitle(word) && !ABBREVIATION.test(word));
  const [first = '', ...rest] = names.length > 0 ? names : words;
  return [first, ...rest.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
