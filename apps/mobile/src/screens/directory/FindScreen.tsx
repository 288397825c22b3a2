import type { DirectoryFilters } from '@therapist-finder/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { FilterBar } from '@/components/directory/FilterBar';
import { TherapistCard } from '@/components/directory/TherapistCard';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { ErrorNotice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { TabList } from '@/components/ui/TabScreen';
import { useDirectory } from '@/hooks/useDirectory';

const TYPING_PAUSE_MS = 120;

function describeCount(count: number, more: boolean): string {
  if (count === 0) return 'Every therapist here is verified';
  return `${count}${more ? '+' : ''} verified ${count === 1 ? 'therapist' : 'therapists'}`;
}

export function FindScreen() {
  const [filters, setFilters] = useState<DirectoryFilters>({});
  const [search, setSearch] = useState('');
  const [q] = useDebounce(search.trim() || undefined, TYPING_PAUSE_MS);
  const { query, therapists } = useDirectory({ ...filters, q });
  const {
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = query;
  const narrowed = Boolean(q) || Object.values(filters).some(Boolean);

  function clearFilters() {
    setFilters({});
    setSearch('');
    if (!narrowed) void refetch();
  }

  const inPlaceOfList = therapists ? (
    <EmptyState
      icon="search-outline"
      title="No therapists match these filters"
      text={
        narrowed
          ? 'Try fewer filters, or another spelling.'
          : 'Therapists appear here once their credentials are verified.'
      }
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <LoadingCards />
  );

  return (
    <TabList
      title="Find"
      subtitle={describeCount(therapists?.length ?? 0, hasNextPage)}
      header={
        <>
          <SearchField label="Search by name" value={search} onChange={setSearch} />
          <FilterBar filters={filters} onChange={setFilters} />
          {therapists && !isFetchNextPageError && <ErrorNotice error={error} onRetry={refetch} />}
        </>
      }
      data={therapists}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TherapistCard therapist={item} wanted={filters.specialty} />}
      onEndReachedThreshold={2}
      onEndReached={() => hasNextPage && !isFetchingNextPage && fetchNextPage()}
      ListEmptyComponent={inPlaceOfList}
      ListFooterComponent={
        <View className="pt-3">
          {isFetchNextPageError && !isFetching && (
            <ErrorNotice error={error} onRetry={fetchNextPage} />
          )}
          {isFetchingNextPage && <LoadingCards count={1} />}
        </View>
      }
    />
  );
}
