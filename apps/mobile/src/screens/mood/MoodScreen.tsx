import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SyncNotice } from '@/components/diary/SyncNotice';
import { EditMoodSheet } from '@/components/mood/EditMoodSheet';
import { MoodForm } from '@/components/mood/MoodForm';
import { PastMood } from '@/components/mood/PastMood';
import { TrendCard } from '@/components/mood/TrendCard';
import { Card } from '@/components/ui/Card';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { TabList } from '@/components/ui/TabScreen';
import { ONLY_FOR_YOU } from '@/constants/wording';
import { useDiaryRead, useSyncOnFocus } from '@/hooks/useDiary';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/lib/dates';
import { listMoods } from '@/lib/mood/mood-log';
import { moodDiary } from '@/stores/diaries';

export function MoodScreen() {
  const today = useToday();
  const { data: moods, error, isLoading, retry } = useDiaryRead(moodDiary, listMoods);
  const [editedDay, setEditedDay] = useState<string>();
  useSyncOnFocus(moodDiary);

  const inPlaceOfList = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : isLoading ? (
    <LoadingCards count={2} />
  ) : (
    <EmptyState icon="analytics-outline" title="Log your first mood to see patterns." />
  );

  return (
    <>
      <TabList
        title="Mood"
        subtitle={ONLY_FOR_YOU}
        header={
          <>
            <Card>
              <MoodForm key={today} day={today} title="How was today?" />
            </Card>
            <SyncNotice diary={moodDiary} />
            {moods?.length ? <TrendCard moods={moods} today={today} /> : null}
          </>
        }
        renderScrollComponent={KeyboardAwareScrollView}
        data={moods}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => (
          <PastMood
            mood={item}
            dayName={formatDay(item.day, today, 'long')}
            onPress={() => setEditedDay(item.day)}
          />
        )}
        ListEmptyComponent={inPlaceOfList}
      />
      {editedDay && (
        <EditMoodSheet
          day={editedDay}
          dayName={formatDay(editedDay, today, 'long')}
          onClose={() => setEditedDay(undefined)}
        />
      )}
    </>
  );
}
