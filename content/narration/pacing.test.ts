import { expect, it } from 'vitest';

import { planCues } from './pacing';

const brisk = { rate: 80, phrase: 1.2, sentence: 1, paragraph: 3 };
const drowsy = { rate: 60, phrase: 1.6, sentence: 2, paragraph: 5 };

it('rests longer after a paragraph than after a sentence, and exactly as long as a mark says', () => {
  const passages = [{ text: 'Is it cold? It is.' }, { text: 'Rest.' }, { pause: 20 }, { pause: 5 }];
  expect(planCues(passages, [brisk, brisk]).map(({ text, rest }) => [text, rest])).toEqual([
    ['Is it cold?', 1],
    ['It is.', 3],
    ['Rest.', 25],
  ]);
});

it('slows down, mostly near the end', () => {
  const cues = planCues([{ text: 'One. Two. Three.' }], [brisk, drowsy]);
  expect(cues.map(({ rate }) => rate)).toEqual([80, 76, 60]);
  expect(cues.map(({ rest }) => rest)).toEqual([1, 1.25, 5]);
});

it('gives the voice a word’s respelling', () => {
  const [{ text }] = planCues([{ text: '{Close|Cloze} your eyes.' }], [brisk, brisk]);
  expect(text).toBe('Cloze your eyes.');
});

it('paces a script of one sentence', () => {
  expect(planCues([{ text: 'Rest.' }], [brisk, drowsy])).toMatchObject([{ rate: 80, rest: 3 }]);
});
