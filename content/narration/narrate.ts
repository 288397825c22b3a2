import { type Pacing, planCues } from './pacing';
import { perform } from './perform';
import { type Script, transcriptOf } from './script';

interface Direction {
  pacing: Pacing;
  /** Over the whole, pauses included. Without it, pauses last as long as they are marked. */
  wordsAMinute?: number;
}

export type NarratedKind = 'story' | 'meditation';

const DIRECTIONS: Record<NarratedKind, Direction> = {
  story: {
    pacing: [
      { rate: 84, phrase: 1.4, sentence: 1.6, paragraph: 3.2 },
      { rate: 78, phrase: 1.7, sentence: 2.2, paragraph: 4.5 },
    ],
    wordsAMinute: 110,
  },
  meditation: {
    pacing: [
      { rate: 82, phrase: 1.5, sentence: 2, paragraph: 3.5 },
      { rate: 80, phrase: 1.7, sentence: 2.4, paragraph: 4 },
    ],
  },
};

export function narrate(script: Script, kind: NarratedKind) {
  const { pacing, wordsAMinute } = DIRECTIONS[kind];
  const words = transcriptOf(script).split(/\s+/).length;
  const seconds = wordsAMinute && (words / wordsAMinute) * 60;
  return perform(planCues(script.passages, pacing), script.narrator, seconds);
}
