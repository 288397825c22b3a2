/** A finger drags an inverted list the right way by itself. Returns how to stop. */
export function correctInvertedScrolling(_scroller: unknown): (() => void) | undefined {
  return undefined;
}
