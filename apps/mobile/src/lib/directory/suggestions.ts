import {
  foldForSearch,
  LANGUAGES,
  regionName,
  SESSION_FORMATS,
  SPECIALTIES,
  type DirectoryFilters,
  type Specialty,
} from '@therapist-finder/contract';

import { FORMAT_LABELS } from '@/constants/wording';

import { searchRegions } from './regions';

export interface Suggestion {
  label: string;
  filter: DirectoryFilters;
  /** What stays in the search field once this is chosen. */
  rest: string;
}

const EVERYDAY_WORDS: Partial<Record<Specialty, string>> = {
  Addiction: 'alcohol drinking drugs gambling',
  Anger: 'angry',
  Anxiety: 'anxious panic phobia worrying',
  Autism: 'autistic',
  'Chronic illness': 'pain',
  Depression: 'depressed',
  'Eating disorders': 'anorexia binge bulimia',
  Grief: 'bereavement grieving loss',
  'LGBTQ+': 'gay lesbian bisexual transgender queer',
  'Pregnancy and birth': 'perinatal postnatal postpartum pregnant',
  Relationships: 'couples divorce marriage',
  'Self-esteem': 'confidence',
  Sleep: 'insomnia nightmares',
  Stress: 'stressed',
  Trauma: 'abuse ptsd',
};

/** Fewer letters than this are more likely the start of a name. */
export const SHORTEST_HINT = 3;
const MOST_SUGGESTIONS = 4;
const MOST_REGIONS = 2;

function filtersNamed(typed: string, homeCountry?: string): Omit<Suggestion, 'rest'>[] {
  const text = foldForSearch(typed);
  const isLongEnough = text.replace(/\P{L}/gu, '').length >= SHORTEST_HINT;
  const names = (words: string) => isLongEnough && ` ${foldForSearch(words)}`.includes(` ${text}`);
  const isAbbreviation = /^[A-Z]{2}$/.test(typed);
  const regions = isLongEnough || isAbbreviation ? searchRegions(typed, homeCountry) : [];
  return [
    ...SPECIALTIES.filter((name) => names(`${name} ${EVERYDAY_WORDS[name] ?? ''}`)).map((name) => ({
      label: `Helps with ${name}`,
      filter: { specialty: [name] },
    })),
    ...LANGUAGES.filter(names).map((language) => ({
      label: `Works in ${language}`,
      filter: { language },
    })),
    ...SESSION_FORMATS.filter((format) => names(FORMAT_LABELS[format])).map((format) => ({
      label: `${FORMAT_LABELS[format]} sessions`,
      filter: { format },
    })),
    ...regions.slice(0, MOST_REGIONS).map((region) => ({
      label: `Licensed in ${regionName(region)}`,
      filter: { region },
    })),
  ];
}

/** The filters that a search names, as a whole or else word by word ("anxiety help in Texas"). */
export function suggestFilters(search: string, homeCountry?: string): Suggestion[] {
  const whole = filtersNamed(search.trim(), homeCountry);
  if (whole.length > 0)
    return whole.slice(0, MOST_SUGGESTIONS).map((one) => ({ ...one, rest: '' }));

  const words = search.split(/[\s,]+/).filter((word) => !/^(and|the|new|in|of)?$/i.test(word));
  const named = words.flatMap((word) =>
    filtersNamed(word, homeCountry)
      .slice(0, 1)
      .map((best) => ({ ...best, word })),
  );
  return named
    .filter((one, index) => named.findIndex(({ label }) => label === one.label) === index)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ label, filter }, _, all) => ({
      label,
      filter,
      rest: all.flatMap((other) => (other.label === label ? [] : other.word)).join(', '),
    }));
}

/** Specialties add up. Any other filter replaces the one before. */
export function withFilter(filters: DirectoryFilters, added: DirectoryFilters): DirectoryFilters {
  const specialty = [...new Set([...(filters.specialty ?? []), ...(added.specialty ?? [])])];
  return { ...filters, ...added, specialty: specialty.length > 0 ? specialty : undefined };
}
