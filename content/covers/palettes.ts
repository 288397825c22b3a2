/** A sky from top to horizon, then layers of land from the farthest to the nearest. */
export interface Palette {
  sky: readonly [string, string];
  far: string;
  mid: string;
  near: string;
  dark: string;
}

const palette = (
  top: string,
  low: string,
  far: string,
  mid: string,
  near: string,
  dark: string,
): Palette => ({ sky: [top, low], far, mid, near, dark });

export const INDIGO = palette('#1F2452', '#6C6CB2', '#454A8C', '#333873', '#232752', '#151833');
export const PLUM = palette('#55405E', '#DDA07C', '#93627A', '#6E4A66', '#4B3352', '#2E2039');
export const TEAL = palette('#1D4A5A', '#6AAAA8', '#3A8087', '#27636F', '#194857', '#0F2F3C');
export const MOSS = palette('#2C4A43', '#8DB298', '#58866A', '#3F6B54', '#2A4F3E', '#183127');
export const SLATE = palette('#25324A', '#8195B0', '#566B8A', '#3F5270', '#2B3A54', '#1A2438');
export const AMBER = palette('#3A2622', '#8A5638', '#A86C42', '#70432E', '#4A2C23', '#2A1917');
export const ROSE = palette('#5C4472', '#E9B3B4', '#BC839F', '#94648A', '#6B4870', '#432E50');

export const CREAM = '#F7EEDA';
export const LAMPLIGHT = '#F8D58C';
export const GOLD = '#E3A75C';
export const RUST = '#C8664B';
export const SAGE = '#A8D4C2';
export const WOOD = '#9A6A4C';
