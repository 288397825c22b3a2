import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { meditations, stories } from '.';

const STOCK_PHRASE_WORDS = 7;

const wordsOf = (transcript) => transcript.toLowerCase().match(/[a-z']+/g);

it.each(stories)('$title has at least 1,200 words', ({ transcript }) => {
  expect(wordsOf(transcript).length).toBeGreaterThanOrEqual(1200);
});

// The voice picks one pronunciation of these whatever the sentence, and a recogniser won't notice.
const TWO_WAYS = /(?<!\{)\b(bows?|close|leads?|lives?|read|sow|tears?|use|winds?|wound)\b(?!\})/gi;

it.each([...stories, ...meditations])('$title respells each word that has two sounds', (item) => {
  const [, ...paragraphs] = readFileSync(item.audio.inputs[0], 'utf8').split('\n\n');
  expect(paragraphs.join(' ').match(TWO_WAYS)).toBeNull();
});

it('no two stories share a phrase', () => {
  const phrases = stories.flatMap(({ transcript }) => {
    const words = wordsOf(transcript);
    const runs = words.map((_, start) => words.slice(start, start + STOCK_PHRASE_WORDS).join(' '));
    return [...new Set(runs.slice(0, 1 - STOCK_PHRASE_WORDS))];
  });
  expect(phrases.sort().filter((phrase, index) => phrase === phrases[index - 1])).toEqual([]);
});
