import { fromDecibels } from '../pipeline/loudness';
import { SAMPLE_RATE } from './voice';

const FRAME = SAMPLE_RATE / 100;
/** How far below the sentence's loudest frame a silent one is. */
const SILENT_DB = -42;

// These are in frames. The hush before a "t" or a "k" lasts up to about 12.
const SHORTEST_BREAK = 17;
const MARGIN = 8;
const FADE = 3;

function soundingFrames(speech: Float32Array): number[] {
  const levels = Array.from({ length: Math.floor(speech.length / FRAME) }, (_, frame) =>
    Math.hypot(...speech.subarray(frame * FRAME, (frame + 1) * FRAME)),
  );
  const threshold = Math.max(...levels) * fromDecibels(SILENT_DB);
  return levels.flatMap((level, frame) => (level > threshold ? [frame] : []));
}

const fadeEdges = (samples: Float32Array) =>
  samples.map((x, i) => x * Math.min(1, Math.min(i, samples.length - 1 - i) / (FADE * FRAME)));

export interface Phrase {
  /** They begin and end at zero, so that a join can't click. */
  samples: Float32Array;
  /** The seconds for which the voice paused after it. The last phrase has none. */
  pause?: number;
}

/** Cuts a sentence wherever the voice paused by itself, and trims the silence around it. */
export function phrasesOf(speech: Float32Array): Phrase[] {
  const spans: { first: number; last: number }[] = [];
  for (const frame of soundingFrames(speech)) {
    const span = spans.at(-1);
    if (span && frame - span.last <= SHORTEST_BREAK) span.last = frame;
    else spans.push({ first: frame, last: frame });
  }
  return spans.map(({ first, last }, index) => {
    const [start, end] = [Math.max(0, first - MARGIN), last + 1 + MARGIN];
    const next = spans[index + 1];
    return {
      samples: fadeEdges(speech.subarray(start * FRAME, end * FRAME)),
      pause: next && ((next.first - last) * FRAME) / SAMPLE_RATE,
    };
  });
}
