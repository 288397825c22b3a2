import { randomLcg } from 'd3-random';

/** The same seed gives the same sound, so a recipe is its own master copy. */
export function seededRandom(seed: number) {
  const unit = randomLcg(seed);
  const between = (low: number, high: number) => low + (high - low) * unit();
  return {
    between,
    chance: (probability: number) => unit() < probability,
    pick: <T>(choices: readonly T[]) => choices[Math.floor(unit() * choices.length)]!,
    /** Even across octaves, as pitches and sizes are. */
    scale: (low: number, high: number) => low * (high / low) ** unit(),
    /** The wait for the next of events that come independently, `rate` times a second. */
    wait: (rate: number) => -Math.log(1 - unit()) / rate,
    /**
     * The level of an event somewhere on the ground, from 1 to `reach` times the nearest distance:
     * many are faint, a few are close, and none is louder than 1.
     */
    nearness: (reach: number) => 1 / Math.sqrt(between(1, reach * reach)),
  };
}

export type Random = ReturnType<typeof seededRandom>;
