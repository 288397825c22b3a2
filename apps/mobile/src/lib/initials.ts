// A known title, or any abbreviation longer than an initial, such as "Dipl.-Psych." or "Jr.".
const TITLE_OR_SUFFIX =
  /^(dra?|prof|mrs?|ms|mx|miss|rev|jr|sr|iii?|phd|psyd|md|\S*\p{L}{2}\.\S*)$/iu;

/** The first letters of a person's first and last names. */
export function initialsOf(name: string): string {
  const words = name.replace(/\(.*?\)|,.*/g, '').match(/\p{L}(?:[^\s.]|\.-)*\.?/gu) ?? [name];
  const names = words.filter((word) => !TITLE_OR_SUFFIX.test(word));
  const [first = '', ...rest] = names.length > 0 ? names : words;
  return [first, ...rest.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
