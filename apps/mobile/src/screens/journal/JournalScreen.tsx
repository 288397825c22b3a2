import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import { SyncNotice } from '@/components/diary/SyncNotice';
import { EntryCard } from '@/components/journal/EntryCard';
import { EmptyState, LoadingOrError } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { TabList } from '@/components/ui/TabScreen';
import { NEW_ENTRY } from '@/constants/routes';
import { ONLY_FOR_YOU } from '@/constants/wording';
import { useSyncOnFocus } from '@/hooks/useDiary';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import type { EntrySummary } from '@/lib/journal/entries';
import { journalDiary } from '@/stores/diaries';

export function JournalScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const { entries, error, isLoading, isWhole, retry, loadMore } = useJournal(search);
  const list = useRef<FlashListRef<EntrySummary>>(null);
  useSyncOnFocus(journalDiary);

  function startEntry() {
    setSearch('');
    list.current?.scrollToOffset({ offset: 0, animated: false });
    navigation.navigate('JournalEntry', { entryId: NEW_ENTRY });
  }

  const inPlaceOfList = isLoading ? (
    <LoadingOrError error={error} onRetry={retry} />
  ) : !isWhole ? (
    <EmptyState
      icon="book-outline"
      title="Not synced yet"
      text="Anything you wrote before will appear here. You can write meanwhile."
      action={{ label: 'Write an entry', onPress: startEntry }}
    />
  ) : search ? (
    <EmptyState icon="search-outline" title="No entries match" text="Try fewer words." />
  ) : (
    <EmptyState
      icon="book-outline"
      title="A place for your thoughts"
      text="Write a line or a page. It stays private, even from your therapist."
      action={{ label: 'Write your first entry', onPress: startEntry }}
    />
  );

  return (
    <TabList
      ref={list}
      title="Journal"
      subtitle={ONLY_FOR_YOU}
      action={<IconButton icon="add" label="New entry" variant="filled" onPress={startEntry} />}
      header={
        <>
          <SearchField label="Search your journal" value={search} onChange={setSearch} />
          <SyncNotice diary={journalDiary} />
        </>
      }
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EntryCard entry={item} today={today} />}
      onEndReachedThreshold={2}
      onEndReached={loadMore}
      ListEmptyComponent={inPlaceOfList}
    />
  );
}
