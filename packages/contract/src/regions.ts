import * as z from 'zod';

import { REGION_NAMES } from './region-names';

export const REGION_CODES = Object.keys(REGION_NAMES);

const REGION_ERROR =
  'Use an ISO 3166 country code such as IE, or a state’s code in AU, CA, CH, GB or US, such as US-TX.';

/** A country or a state, as an ISO 3166 code in either letter case. */
export const regionSchema = z
  .string({ error: REGION_ERROR })
  .trim()
  .toUpperCase()
  .refine((code) => Object.hasOwn(REGION_NAMES, code), REGION_ERROR)
  .describe('An ISO 3166 code, such as IE or US-TX');

/** A code that this release doesn't know is shown as it is. */
export const regionName = (code: string): string => REGION_NAMES[code] ?? code;

export const countryOf = (code: string): string => code.slice(0, 2);

/**
 * - `covered`: licensed in the region, or for its whole country.
 * - `partly`: the region is a country, and they are licensed in some of its states.
 * - `unstated`: they have chosen no regions, so nothing is known.
 */
export type Coverage = 'covered' | 'partly' | 'outside' | 'unstated';

export function licenceCoverage(licensedIn: readonly string[], region: string): Coverage {
  if (licensedIn.length === 0) return 'unstated';
  if (licensedIn.includes(region) || licensedIn.includes(countryOf(region))) return 'covered';
  return licensedIn.some((code) => countryOf(code) === region) ? 'partly' : 'outside';
}
