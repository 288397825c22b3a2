import type { BreathingPattern } from '@therapist-finder/contract';

import type { ItemSource } from './pipeline/item';

type Guide = Pick<ItemSource, 'slug' | 'title' | 'description' | 'category'> & BreathingPattern;

const guides: Guide[] = [
  {
    slug: 'even-keel',
    title: 'Even Keel',
    description: 'In for five and out for five, with no hold. A good one to start with.',
    category: 'Steady',
    inhale: 5,
    hold: 0,
    exhale: 5,
    cycles: 18,
  },
  {
    slug: 'the-long-breath-out',
    title: 'The Long Breath Out',
    description: 'A short breath in, then a slow one out, as if blowing the seeds off a dandelion.',
    category: 'Settle',
    inhale: 3,
    hold: 1,
    exhale: 6,
    cycles: 12,
  },
  {
    slug: 'three-equal-sides',
    title: 'Three Equal Sides',
    description: 'In, hold and out, four seconds each. A simple shape for a busy mind to follow.',
    category: 'Focus',
    inhale: 4,
    hold: 4,
    exhale: 4,
    cycles: 15,
  },
  {
    slug: 'falling-feather',
    title: 'Falling Feather',
    description:
      'Four breaths a minute, for lying in bed. If that feels like effort, breathe at your own pace.',
    category: 'Bedtime',
    inhale: 4,
    hold: 3,
    exhale: 8,
    cycles: 16,
  },
];

export const breathingGuides = guides.map(
  ({ inhale, hold, exhale, cycles, ...listing }): ItemSource => ({
    ...listing,
    kind: 'breathing',
    breathing_pattern: { inhale, hold, exhale, cycles },
    duration_sec: (inhale + hold + exhale) * cycles,
  }),
);
