// Digits in groups, not joined to a word, a time, a fraction or a longer number.
const CANDIDATE =
  /(?<![\p{L}\d+/]|\d[.,:])(?:\+|\((?=\+?\d+\))\+?)?\d(?:[ \u00a0.\u2010-\u2013()-]{0,2}\d){2,}(?![\p{L}\d%]|[.,:/]\d)/gu;

const CURRENCY = '\\p{Sc}|\\b(?:usd|eur|gbp|chf|kr|dollars?|euros?|pounds?)\\b';
const CURRENCY_BEFORE = new RegExp(`(?:${CURRENCY})\\s?$`, 'iu');
const CURRENCY_AFTER = new RegExp(`^\\s?(?:${CURRENCY})`, 'iu');

const NOT_PHONE_NUMBERS = [
  // Dates, perhaps with an hour or a second date after them.
  /^(?:19|20)\d\d([ .-])[01]?\d\1[0-3]?\d(?!\d)/,
  /^[0-3]?\d([ .-])[0-3]?\d\1(?:19|20)\d\d(?!\d)/,
  // Times such as 09.30-10.30, lists of years, thousands, decimals and IP addresses.
  /^\d\d?\.\d\d ?[\u2013-]/,
  /^(?:(?:19|20)\d\d\D*)+$/,
  /^[1-9]\d{0,2}(?:\.\d{1,3})+$/,
  /^\d+\.\d+$/,
];

/** "call 988" and "text HOME to 741741": only such words make a short number a phone number. */
const CALL_BEFORE = /\b(?:call|dial|ring|phone|tel)[.:]? $/i;
const TEXT_BEFORE = /\btext:? (?:\S+ to )?$/i;
/** Europe keeps these for help lines. */
const HELP_LINE = /^116 ?\d{3}$/;

function isFullNumber(written: string, digitCount: number): boolean {
  if (written.includes('+')) return digitCount >= 7;
  // A row of small numbers, such as a week of scores, has no trunk prefix and no long group.
  return digitCount >= 9 && /^\(|^0\d|\d{3}/.test(written);
}

/** Phone numbers as people write them, and no dates, times or prices. */
export function findPhoneNumbers(text: string): { index: number; text: string; url: string }[] {
  return [...text.matchAll(CANDIDATE)].flatMap(({ 0: written, index }) => {
    const before = text.slice(Math.max(0, index - 40), index);
    const after = text.slice(index + written.length, index + written.length + 10);
    // In "+44 (0)20", the zero is only dialled from inside the country.
    const dialled = written.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^\d+]/g, '');
    const digitCount = dialled.replace('+', '').length;
    const isOther =
      digitCount > 15 ||
      CURRENCY_BEFORE.test(before) ||
      CURRENCY_AFTER.test(after) ||
      NOT_PHONE_NUMBERS.some((pattern) => pattern.test(written));
    if (isOther) return [];

    const scheme = TEXT_BEFORE.test(before) ? 'sms' : 'tel';
    const isIntroduced = scheme === 'sms' || CALL_BEFORE.test(before);
    if (!isIntroduced && !HELP_LINE.test(written) && !isFullNumber(written, digitCount)) return [];
    return [{ index, text: written, url: `${scheme}:${dialled}` }];
  });
}
