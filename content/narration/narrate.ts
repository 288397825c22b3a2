import { type Pacing, planCues } from './pacing';
import { perform } from './perform';
import type { Script } from './script';

export const PACINGS = {
  story: [
    { rate: 70, comma: 0.35, sentence: 1.3, paragraph: 2.8 },
    { rate: 64, comma: 0.6, sentence: 2.2, paragraph: 5 },
  ],
  meditation: [
    { rate: 70, comma: 0.4, sentence: 1.8, paragraph: 3 },
    { rate: 67, comma: 0.5, sentence: 2.2, paragraph: 4 },
  ],
} satisfies Record<string, Pacing>;

export type NarratedKind = keyof typeof PACINGS;

export const narrate = ({ passages }: Script, kind: NarratedKind) =>
  perform(planCues(passages, PACINGS[kind]));
