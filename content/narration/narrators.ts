interface Casting {
  /** Kokoro's name for it. */
  voice: string;
  /** Added to every sentence's rate, so that all narrators keep a similar pace. */
  extraRate: number;
  /**
   * The seconds that pass before its first sound, at ordinary speed. A slowed voice can let slip a
   * faint "uh" in that time, so it is cut off.
   */
  onset: number;
  /** The seconds to cut from the end, in which it would add a stray syllable to a short sentence. */
  tail: number;
}

export const NARRATORS = {
  heart: { voice: 'af_heart', extraRate: 0, onset: 0.28, tail: 0 },
  emma: { voice: 'bf_emma', extraRate: 0, onset: 0.26, tail: 0.84 },
  michael: { voice: 'am_michael', extraRate: 6, onset: 0.3, tail: 0 },
} satisfies Record<string, Casting>;

export type Narrator = keyof typeof NARRATORS;
