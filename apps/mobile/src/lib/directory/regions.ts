import { countryOf, foldForSearch, REGION_CODES, regionName } from '@therapist-finder/contract';

const OTHER_NAMES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA, United States of America',
  'US-DC': 'Washington D.C.',
};

const fold = (text: string) => foldForSearch(text.replace(/[()]/g, ' '));

function indexRegions() {
  return REGION_CODES.map((code) => ({
    code,
    name: fold(regionName(code)),
    allNames: ` ${fold(`${regionName(code)} ${OTHER_NAMES[code] ?? ''}`)}`,
  })).sort((a, b) => (a.name < b.name ? -1 : 1));
}

let index: ReturnType<typeof indexRegions> | undefined;

/**
 * Codes of the regions with a word that starts with the text, or with that abbreviation ("TX").
 * The closest matches come first, then regions in `homeCountry`, then the rest by name.
 */
export function searchRegions(text: string, homeCountry?: string): string[] {
  const typed = fold(text).replace(/^the /, '');
  const codeEnding = `-${typed.toUpperCase().replace(' ', '-')}`;
  index ??= indexRegions();
  return index
    .map(({ code, name, allNames }) => ({
      code,
      match:
        name === typed || `-${code}`.endsWith(codeEnding)
          ? 3
          : Number(allNames.includes(` ${typed}`)) + Number(`${allNames} `.includes(` ${typed} `)),
      nearness: Number(countryOf(code) === homeCountry) + Number(code === homeCountry),
    }))
    .filter(({ match }) => match > 0)
    .sort((a, b) => b.match - a.match || b.nearness - a.nearness)
    .map(({ code }) => code);
}
