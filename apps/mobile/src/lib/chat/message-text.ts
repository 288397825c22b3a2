import { LinkifyIt, type Match } from 'linkify-it';

import { findPhoneNumbers } from './phone-numbers';

const linkFinder = new LinkifyIt({ fuzzyLink: true })
  .tlds(['app', 'health', 'int', 'ngo', 'scot', 'wales'], true)
  .add('ftp:', null)
  .add('//', null);

/** "tired.so" is far more often a missing space than an address. */
const MISSING_SPACE = /^[^.]+\.(?:am|as|at|be|by|do|id|im|in|is|it|me|my|no|so|to|us)$/i;
/** These can make an address read as another one. */
const DIRECTION_OVERRIDE = /[\u202d\u202e]/;

export interface TextPart {
  text: string;
  /** Where it leads, if it is a link. */
  url?: string;
}

function urlOf({ schema, raw, url }: Match): string | undefined {
  if (schema === '') return MISSING_SPACE.test(raw) ? undefined : `https://${raw}`;
  // In "https://example.org@example.com", the host is not the one that people read.
  return /^https?:\/\/[^/]*@/i.test(raw) ? undefined : url;
}

function withPhoneNumbers(text: string): TextPart[] {
  return split(text, findPhoneNumbers(text), (rest) => [{ text: rest }]);
}

function split(
  text: string,
  found: (TextPart & { index: number })[],
  splitRest: (rest: string) => TextPart[],
): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const { index, ...part } of found) {
    parts.push(...splitRest(text.slice(done, index)), part);
    done = index + part.text.length;
  }
  return [...parts, ...splitRest(text.slice(done))];
}

/** Finds web addresses, email addresses and phone numbers. A link's text is where it leads. */
export function splitLinks(body: string): TextPart[] {
  if (DIRECTION_OVERRIDE.test(body)) return [{ text: body }];
  const addresses = ((/\.\S|:\/\//.test(body) && linkFinder.match(body)) || []).map((match) => ({
    index: match.index,
    text: match.raw,
    url: urlOf(match),
  }));
  return split(body, addresses, withPhoneNumbers).filter(({ text }) => text);
}

/** A text runs the way of its first letter. */
export function isRightToLeft(text: string): boolean {
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(/\p{L}/u.exec(text)?.[0] ?? '');
}
