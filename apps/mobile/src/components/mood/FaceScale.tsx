import { clsx } from 'clsx';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { describeScore, MOOD_SCORES } from '@/constants/mood';

import { Face } from './Face';

interface Props {
  score: number | null;
  onChange(score: number): void;
}

export function FaceScale({ score, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Mood" className="-mx-1 flex-row justify-between gap-0.5">
      {MOOD_SCORES.map((choice) => (
        <Touchable
          key={choice}
          role="radio"
          aria-label={describeScore(choice)}
          aria-checked={choice === score}
          className={clsx(
            'aspect-square max-w-16 flex-1 rounded-full border-[2.5px] p-0.5',
            choice === score ? 'border-action' : 'border-transparent',
          )}
          onPress={() => onChange(choice)}
        >
          <Face score={choice} />
        </Touchable>
      ))}
    </View>
  );
}
