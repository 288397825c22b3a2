import { TEXT_LIMITS } from '@therapist-finder/contract';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { describeHeld } from '@/constants/wording';
import { useMoodForm } from '@/hooks/useMoodForm';

import { EmotionTags } from './EmotionTags';
import { FaceScale } from './FaceScale';

const NOTE_HEIGHTS = { empty: 48, written: 96 };

interface Props {
  day: string;
  title?: string;
  onEdit?(): void;
}

export function MoodForm({ day, title, onEdit }: Props) {
  const { mood, noteProblem, error, change } = useMoodForm(day, onEdit);
  const needsScore = mood.score === null && (mood.tags.length > 0 || mood.note !== '');
  const isSaved = mood.score !== null && !error;
  return (
    <View className="gap-2">
      {title && (
        <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" aria-level={2} variant="heading" className="shrink">
            {title}
          </Text>
          <Text aria-live="polite" variant="caption" tone="quiet">
            {isSaved ? 'Saved' : ''}
          </Text>
        </View>
      )}
      <FaceScale score={mood.score} onChange={(score) => change({ score })} />
      <EmotionTags tags={mood.tags} onChange={(tags) => change({ tags })} />
      <TextField
        label="Note"
        hideLabel
        placeholder="Add a note"
        multiline
        style={{ minHeight: 0, height: NOTE_HEIGHTS[mood.note ? 'written' : 'empty'] }}
        value={mood.note}
        limit={TEXT_LIMITS.moodNote}
        hint={needsScore ? 'Choose a face to save this.' : undefined}
        error={noteProblem && describeHeld(noteProblem)}
        onChangeText={(note) => change({ note })}
      />
      <ErrorNotice error={error} onRetry={() => change({})} />
    </View>
  );
}
