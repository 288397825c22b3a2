import * as z from 'zod';

import { foldForSearch } from './text';

export const SPECIALTIES = [
  'Addiction',
  'ADHD',
  'Anger',
  'Anxiety',
  'Autism',
  'Bipolar disorder',
  'Burnout',
  'Chronic illness',
  'Depression',
  'Eating disorders',
  'Family',
  'Grief',
  'LGBTQ+',
  'Life changes',
  'OCD',
  'Parenting',
  'Pregnancy and birth',
  'Relationships',
  'Self-esteem',
  'Sleep',
  'Stress',
  'Trauma',
] as const;

export const LANGUAGES = [
  'American Sign Language',
  'Arabic',
  'Bengali',
  'British Sign Language',
  'Cantonese',
  'Czech',
  'Danish',
  'Dutch',
  'English',
  'Finnish',
  'French',
  'German',
  'Greek',
  'Hebrew',
  'Hindi',
  'Hungarian',
  'Indonesian',
  'Italian',
  'Japanese',
  'Korean',
  'Mandarin',
  'Norwegian',
  'Persian',
  'Polish',
  'Portuguese',
  'Punjabi',
  'Romanian',
  'Russian',
  'Spanish',
  'Swahili',
  'Swedish',
  'Tagalog',
  'Tamil',
  'Thai',
  'Turkish',
  'Ukrainian',
  'Urdu',
  'Vietnamese',
] as const;

export const SESSION_FORMATS = ['online', 'in_person'] as const;
export const REPLY_TIMES = ['hours', 'day', 'few_days', 'week'] as const;
export const ROLES = ['client', 'therapist'] as const;
export const VERIFICATIONS = ['pending', 'verified', 'rejected'] as const;

export type Specialty = (typeof SPECIALTIES)[number];
export type SessionFormat = (typeof SESSION_FORMATS)[number];
export type ReplyTime = (typeof REPLY_TIMES)[number];
export type Role = (typeof ROLES)[number];

/** One of a fixed list, however it is cased or spaced: "In person" reads as `in_person`. */
export function choiceOf<const Choice extends string>(choices: readonly Choice[]) {
  const fold = (text: string) => foldForSearch(text.replaceAll('_', ' '));
  const bySpelling = new Map(choices.map((choice) => [fold(choice), choice]));
  const error = `Choose one of: ${choices.join(', ')}.`;
  return z.preprocess(
    (value: Choice) => (typeof value === 'string' ? (bySpelling.get(fold(value)) ?? value) : value),
    z.enum(choices, { error }),
  );
}

/** Any number of a fixed list's entries, each once, in the order given. */
export function choicesOf<const Choice extends string>(choices: readonly Choice[]) {
  return z.array(choiceOf(choices)).overwrite((chosen) => [...new Set(chosen)]);
}
