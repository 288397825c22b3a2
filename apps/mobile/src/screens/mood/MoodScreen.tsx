import { useDeferredValue, useState } from 'react';

import { SyncNotice } from '@/components/diary/SyncNotice';
import { EditMoodSheet } from '@/components/mood/EditMoodSheet';
import { MissedDaySheet } from '@/components/mood/MissedDaySheet';
import { MoodForm } from '@/components/mood/MoodForm';
import { PastMood } from '@/components/mood/PastMood';
import { TrendCard } from '@/components/mood/TrendCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState, LoadingOrError } from '@/components/ui/EmptyState';
import { KeyboardAwareScrollView } from '@/components/ui/keyboard';
import { TabList } from '@/components/ui/TabScreen';
import { ONLY_FOR_YOU } from '@/constants/wording';
import { useDiaryRead, useSyncOnFocus } from '@/hooks/useDiary';
import { useMoodDay } from '@/hooks/useMoodDay';
import { formatDay } from '@/lib/dates';
import { listMoods } from '@/lib/mood/mood-log';
import { missedDays } from '@/lib/mood/trend';
import { moodDiary } from '@/stores/diaries';

/** The list would draw a screenful of days at first, though the form and chart leave room for these. */
const IN_VIEW_AT_FIRST = 2;

export function MoodScreen() {
  const { today, day, hold, release } = useMoodDay();
  const { data: moods, error, isLoading, isWhole, retry } = useDiaryRead(moodDiary, listMoods);
  const [editedDay, setEditedDay] = useState<string>();
  const [isChoosingDay, setChoosingDay] = useState(false);
  const missed = missedDays(moods ?? [], today);
  const showsAll = useDeferredValue(moods !== undefined);
  useSyncOnFocus(moodDiary);

  const inPlaceOfList = isLoading ? (
    <LoadingOrError error={error} onRetry={retry} cards={2} />
  ) : !isWhole ? (
    <EmptyState
      icon="analytics-outline"
      title="Not synced yet"
      text="Moods that you logged before will appear here."
    />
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
              <MoodForm
                key={day}
                day={day}
                title={day === today ? 'How was today?' : formatDay(day, today, 'long')}
                onEdit={hold}
              />
            </Card>
            {day !== today ? (
              <Button label="Log today" variant="secondary" compact onPress={release} />
            ) : (
              moods &&
              missed.length > 0 && (
                <Button
                  label="Log a missed day"
                  variant="plain"
                  compact
                  onPress={() => setChoosingDay(true)}
                />
              )
            )}
            <SyncNotice diary={moodDiary} />
            {moods?.length ? <TrendCard moods={moods} today={today} /> : null}
          </>
        }
        renderScrollComponent={KeyboardAwareScrollView}
        data={showsAll ? moods : moods?.slice(0, IN_VIEW_AT_FIRST)}
        keyExtractor={(mood) => mood.day}
        renderItem={({ item }) => (
          <PastMood
            mood={item}
            dayName={formatDay(item.day, today, 'long')}
            onPress={() => setEditedDay(item.day)}
          />
        )}
        ListEmptyComponent={inPlaceOfList}
      />
      {isChoosingDay && (
        <MissedDaySheet days={missed} today={today} onClose={() => setChoosingDay(false)} />
      )}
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
