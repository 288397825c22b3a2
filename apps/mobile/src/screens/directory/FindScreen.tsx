import { useNavigation } from '@react-navigation/native';
import { regionName } from '@therapist-finder/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { FilterBar } from '@/components/directory/FilterBar';
import { RegionQuestion } from '@/components/directory/RegionQuestion';
import { RegionSheet } from '@/components/directory/RegionSheet';
import { Suggestions } from '@/components/directory/Suggestions';
import { TherapistCard } from '@/components/directory/TherapistCard';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingOrError } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { ErrorNotice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { TabList } from '@/components/ui/TabScreen';
import { useFind } from '@/hooks/useFind';

type Find = ReturnType<typeof useFind>;

function describeResults({ therapists = [], query, isSearching }: Find): string {
  const count = therapists.length;
  if (isSearching) return 'Searching…';
  if (count === 0) return 'Every therapist here is verified';
  return `${count}${query.hasNextPage ? '+' : ''} verified ${count === 1 ? 'therapist' : 'therapists'}`;
}

function explainNoMatch({ searchProblem, isNarrowed, filters: { region } }: Find): string {
  if (searchProblem) return searchProblem;
  if (isNarrowed) return 'Try fewer filters, or another spelling.';
  return region
    ? `Nobody here is licensed in ${regionName(region)} yet. Clear the filters to see everyone.`
    : 'Therapists appear here once their credentials are verified.';
}

export function FindScreen() {
  const navigation = useNavigation();
  const find = useFind();
  const { therapists, filters } = find;
  const {
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
  } = find.query;
  const [choosingRegion, setChoosingRegion] = useState(false);
  const chooseRegion = () => setChoosingRegion(true);

  const inPlaceOfList = therapists ? (
    <EmptyState
      icon="search-outline"
      title="No therapists match these filters"
      text={explainNoMatch(find)}
      action={{ label: 'Clear filters', onPress: find.clear }}
    />
  ) : (
    <LoadingOrError error={error} onRetry={find.refresh} />
  );

  return (
    <>
      <TabList
        title="Find"
        subtitle={describeResults(find)}
        action={
          <IconButton
            icon="bookmark-outline"
            label="Shortlist"
            variant="tinted"
            onPress={() => navigation.navigate('Shortlist')}
          />
        }
        header={
          <>
            <SearchField
              label="Search by name or topic"
              value={find.search}
              onChange={find.setSearch}
            />
            {find.q && <Suggestions search={find.q} onPick={find.takeSuggestion} />}
            <FilterBar filters={filters} onChange={find.setFilters} onChooseRegion={chooseRegion} />
            {find.shouldAskRegion && <RegionQuestion onChoose={chooseRegion} />}
            {therapists && !isFetchNextPageError && (
              <ErrorNotice error={error} onRetry={find.refresh} />
            )}
          </>
        }
        data={therapists}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TherapistCard therapist={item} wanted={filters.specialty} />}
        refreshing={find.isRefreshing}
        onRefresh={find.refresh}
        onEndReachedThreshold={2}
        onEndReached={() => hasNextPage && !isFetchingNextPage && fetchNextPage()}
        ListEmptyComponent={inPlaceOfList}
        ListFooterComponent={
          <View className="pt-3">
            {isFetchNextPageError && !isFetching && (
              <ErrorNotice error={error} onRetry={fetchNextPage} />
            )}
            {isFetchingNextPage && <LoadingCards count={1} />}
            {Boolean(therapists?.length) && !hasNextPage && (
              <Button
                label="Refresh"
                icon="refresh"
                variant="plain"
                compact
                busy={find.isRefreshing}
                onPress={find.refresh}
              />
            )}
          </View>
        }
      />
      {choosingRegion && <RegionSheet onClose={() => setChoosingRegion(false)} />}
    </>
  );
}
