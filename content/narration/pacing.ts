import { asSpoken, type Passage } from './script';

export interface Pace {
  /** A percentage of the voice's ordinary speed. */
  rate: number;
  /** Multiplies the pauses that the voice makes within a sentence. */
  phrase: number;
  /** Seconds of silence after each of these. */
  sentence: number;
  paragraph: number;
}

/** The pace at the first sentence and at the last. In between, it moves from one to the other. */
export type Pacing = readonly [opening: Pace, closing: Pace];

/** One sentence, how to say it, and the seconds of silence that follow. */
export interface Cue extends Pick<Pace, 'rate' | 'phrase'> {
  text: string;
  rest: number;
}

const RATE_STEP = 2;

const sentenceBreaks = new Intl.Segmenter('en', { granularity: 'sentence' });

const sentencesOf = (text: string) =>
  Array.from(sentenceBreaks.segment(text), ({ segment }) => segment.trim());

function paceAt([opening, closing]: Pacing, progress: number): Pace {
  // Squared, so that most of the slowing comes near the end.
  const blend = (key: keyof Pace) => opening[key] + (closing[key] - opening[key]) * progress ** 2;
  return {
    // In steps, so that adding a sentence leaves most others at the rate they were cached at.
    rate: Math.round(blend('rate') / RATE_STEP) * RATE_STEP,
    phrase: blend('phrase'),
    sentence: blend('sentence'),
    paragraph: blend('paragraph'),
  };
}

/** A pause mark takes the place of the rest that would have come there, and marks in a row add up. */
export function planCues(passages: Passage[], pacing: Pacing): Cue[] {
  const sentences: { text: string; endsParagraph: boolean; pause?: number }[] = [];
  for (const passage of passages) {
    if ('text' in passage) {
      const texts = sentencesOf(asSpoken(passage.text));
      sentences.push(...texts.map((text, i) => ({ text, endsParagraph: i === texts.length - 1 })));
    } else {
      const previous = sentences.at(-1)!;
      previous.pause = (previous.pause ?? 0) + passage.pause;
    }
  }
  return sentences.map(({ text, endsParagraph, pause }, index) => {
    const { rate, phrase, sentence, paragraph } = paceAt(
      pacing,
      index / (sentences.length - 1 || 1),
    );
    return { text, rate, phrase, rest: pause ?? (endsParagraph ? paragraph : sentence) };
  });
}
