// Covers are 600 units square. Cards crop them to the band from y = 100 to y = 500, so each
// subject stays inside that band.
export const SIZE = 600;

/** SVG text, or shapes in the order in which they are painted. */
export type Art = string | Art[];

const markup = (art: Art): string => (typeof art === 'string' ? art : art.map(markup).join(''));

export const shape = (outline: string, fill: string) => `<path d="${outline}" fill="${fill}"/>`;

export const line = (course: string, colour: string, width: number) =>
  `<path d="${course}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  oval(x, y, radius, radius, fill);

export const ring = (x: number, y: number, across: number, down: number, colour: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="none" stroke="${colour}" stroke-width="3"/>`;

export const box = (x: number, y: number, width: number, height: number, fill: string, round = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

export const faded = (opacity: number, ...art: Art[]) =>
  `<g opacity="${opacity}">${markup(art)}</g>`;

interface Placement {
  x: number;
  y: number;
  scale?: number;
  /** Degrees, clockwise. */
  turn?: number;
  mirror?: boolean;
}

/** Puts art that was drawn around the origin somewhere on the cover. */
export const place = ({ x, y, scale = 1, turn = 0, mirror = false }: Placement, ...art: Art[]) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${mirror ? -scale : scale} ${scale})">${markup(art)}</g>`;

/** Shows the art only inside the outline. A cover may use this once. */
export const within = (outline: string, ...art: Art[]) =>
  `<clipPath id="opening"><path d="${outline}"/></clipPath><g clip-path="url(#opening)">${markup(art)}</g>`;

export const repeat = (count: number, draw: (index: number) => Art): Art =>
  Array.from({ length: count }, (_, index) => draw(index));

/** The Halton sequence: numbers from 0 to 1 that look random and never clump. */
const spread = (index: number, base: number): number =>
  index === 0 ? 0 : ((index % base) + spread(Math.floor(index / base), base)) / base;

/** Strews things across the cover between two heights. `size` varies from 0 to 1. */
export const scatter = (
  count: number,
  [top, bottom]: [number, number],
  draw: (x: number, y: number, size: number) => Art,
) =>
  repeat(count, (index) => {
    // Starting from the count gives different covers different patterns.
    const step = index + count * 7;
    return draw(spread(step, 2) * SIZE, top + spread(step, 3) * (bottom - top), spread(step, 7));
  });

/** A whole cover: the art, over a backdrop that shades from one colour down to another. */
export function cover([top, bottom]: readonly [string, string], ...art: Art[]): string {
  const backdrop = `<linearGradient id="backdrop" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="0.7" stop-color="${bottom}"/></linearGradient>`;
  const body = markup([backdrop, box(0, 0, SIZE, SIZE, 'url(#backdrop)'), art]);
  // Rounded, so that the text and its fingerprint are the same on every processor.
  const rounded = body.replace(/-?\d+\.\d{3,}(e-\d+)?/g, (long) => `${+Number(long).toFixed(2)}`);
  // The stated size is above any rendered size, so the picture is only ever scaled down.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1536" height="1536" viewBox="0 0 ${SIZE} ${SIZE}">${rounded}</svg>`;
}
