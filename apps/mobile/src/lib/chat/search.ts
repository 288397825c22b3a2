import { foldForSearch } from '@therapist-finder/contract';

import { readSharedItem } from './shared-items';
import type { ThreadMessage } from './state';

const WORDS_BEFORE_MATCH = 4;

export type TitleOf = (itemId: string) => string | undefined;

export interface SearchEntry {
  message: ThreadMessage;
  /** A shared item is found by its title. */
  text: string;
  folded: string;
}

export function toSearchEntry(message: ThreadMessage, titleOf: TitleOf): SearchEntry {
  const { itemId, note } = readSharedItem(message.body);
  const text = itemId ? `${titleOf(itemId) ?? 'Something to try'}\n${note}` : note;
  return { message, text, folded: foldForSearch(text) };
}

export function searchWords(search: string): string[] {
  return foldForSearch(search).split(' ').filter(Boolean);
}

export function findEntries(entries: SearchEntry[], words: string[]): SearchEntry[] {
  return entries.filter(({ folded }) => words.every((word) => folded.includes(word)));
}

/** The text from just before its first match, with each matching word marked. */
export function excerpt(text: string, words: string[]): { text: string; isMatch: boolean }[] {
  // Languages that use no spaces are cut into short pieces instead.
  const pieces = (text.match(/\S{1,40}\s*/gu) ?? []).map((piece) => {
    const folded = foldForSearch(piece);
    return { text: piece.replace(/\s+$/, ' '), isMatch: words.some((it) => folded.includes(it)) };
  });
  const start = Math.max(0, pieces.findIndex(({ isMatch }) => isMatch) - WORDS_BEFORE_MATCH);
  return [
    ...(start > 0 ? [{ text: '…', isMatch: false }] : []),
    ...pieces.slice(start, start + 40),
  ];
}
