import type { Specialty } from '@therapist-finder/contract';

/** What someone might say, and the specialties of those who often help with it. Not a diagnosis. */
export const CONCERNS: Record<string, Specialty[]> = {
  'I can’t stop worrying': ['Anxiety'],
  'I feel low, or nothing interests me': ['Depression'],
  'I can’t sleep': ['Sleep'],
  'I’m worn out': ['Stress', 'Burnout'],
  'I’ve lost someone': ['Grief'],
  'I’m hard on myself': ['Self-esteem'],
  'Something that happened won’t leave me': ['Trauma'],
  'Things are hard at home': ['Relationships', 'Family'],
  'I lose my temper': ['Anger'],
  'A lot is changing': ['Life changes'],
  'I drink or use more than I want to': ['Addiction'],
  'Food takes up my thoughts': ['Eating disorders'],
};
