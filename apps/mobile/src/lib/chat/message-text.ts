import { LinkifyIt } from 'linkify-it';

const linkFinder = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false });

export interface TextPart {
  text: string;
  isLink: boolean;
}

/** Only a written-out http(s) address is a link, so a link always shows where it leads. */
export function splitLinks(body: string): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const { index, lastIndex, raw } of (body.includes('://') && linkFinder.match(body)) || []) {
    if (!/^https?:\/\//i.test(raw)) continue;
    parts.push({ text: body.slice(done, index), isLink: false }, { text: raw, isLink: true });
    done = lastIndex;
  }
  return [...parts, { text: body.slice(done), isLink: false }].filter(({ text }) => text);
}

/** A text runs the way of its first letter. */
export function isRightToLeft(text: string): boolean {
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(/\p{L}/u.exec(text)?.[0] ?? '');
}
