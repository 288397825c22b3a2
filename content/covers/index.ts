/** Each item's cover as SVG text, by slug. */
export const covers: Record<string, () => string> = {};
