import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { APP } from '../lib/paths';

const CREAM = '#FAFAF8';

interface Icon {
  file: string;
  pixels: number;
  /** The mark's colour, and its share of the width. */
  colour: string;
  scale: number;
  /** Sage behind the mark, in place of transparency. */
  ground?: true;
}

const ICONS: Icon[] = [
  { file: 'assets/icon.png', pixels: 1024, colour: CREAM, scale: 0.6, ground: true },
  // Android shows the middle two thirds of these, cut to any shape, and tints the monochrome one.
  { file: 'assets/adaptive-foreground.png', pixels: 1024, colour: CREAM, scale: 0.4 },
  { file: 'assets/adaptive-background.png', pixels: 1024, colour: CREAM, scale: 0, ground: true },
  { file: 'assets/adaptive-monochrome.png', pixels: 1024, colour: '#000000', scale: 0.4 },
  { file: 'assets/notification.png', pixels: 96, colour: '#FFFFFF', scale: 0.88 },
  // Android cuts the splash image to a circle, which the bubble's corner has to stay inside.
  { file: 'assets/splash.png', pixels: 768, colour: '#7BA393', scale: 0.62 },
  { file: 'public/favicon.png', pixels: 64, colour: '#5B8A72', scale: 1 },
  { file: 'public/icon-192.png', pixels: 192, colour: CREAM, scale: 0.58, ground: true },
  { file: 'public/icon-512.png', pixels: 512, colour: CREAM, scale: 0.58, ground: true },
];

const GROUND = `
  <linearGradient id="sage" x2="0" y2="1">
    <stop stop-color="#6B9B83" /><stop offset="1" stop-color="#3D6B54" />
  </linearGradient>
  <rect width="100" height="100" fill="url(#sage)" />`;

/** `npm run icons` draws every icon and splash image from assets/mark.svg. */
export async function main() {
  const mark = await readFile(path.join(APP, 'assets/mark.svg'), 'utf8');
  for (const { file, pixels, colour, scale, ground } of ICONS) {
    const margin = 50 * (1 - scale);
    const drawing = `
      <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
        ${ground ? GROUND : ''}
        <g color="${colour}" transform="translate(${margin} ${margin}) scale(${scale})">${mark}</g>
      </svg>`;
    const image = sharp(Buffer.from(drawing));
    // The App Store refuses an icon with an alpha channel.
    if (ground) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(APP, file));
  }
}
