export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;

const SCORE_NAMES = ['Very low', 'Low', 'Okay', 'Good', 'Very good'];
export const describeScore = (score: number) => `${SCORE_NAMES[score - 1]}, ${score} of 5`;

/** The first few are always on show. */
export const EMOTIONS = [
  'Calm',
  'Tired',
  'Sad',
  'Hopeful',
  'Anxious',
  'Happy',
  'Stressed',
  'Grateful',
  'Lonely',
  'Angry',
  'Proud',
  'Numb',
];

export const TREND_PERIODS = [7, 30, 90] as const;
