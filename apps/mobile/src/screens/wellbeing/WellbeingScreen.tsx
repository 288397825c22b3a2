import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Later } from '@/components/ui/Later';
import { UnreachableNotice } from '@/components/ui/Notice';
import { TabList } from '@/components/ui/TabScreen';
import { CatalogPlaceholder } from '@/components/wellbeing/CatalogPlaceholder';
import { ContinueListening } from '@/components/wellbeing/ContinueListening';
import { LastNight } from '@/components/wellbeing/LastNight';
import { MixShelf } from '@/components/wellbeing/MixShelf';
import { Shelf } from '@/components/wellbeing/Shelf';
import { useCardGrid } from '@/components/wellbeing/useCardGrid';
import { COLLECTION_TITLES } from '@/constants/collections';
import { useCatalog, useCollection } from '@/hooks/useCatalog';
import { useCanReachServer } from '@/hooks/useDownloads';
import { useOnline } from '@/hooks/useConditions';
import { refreshCatalog } from '@/stores/catalog';

const SECTIONS = ['sleep', 'meditation', 'breathing', 'exercises'] as const;

function SleepShelves() {
  const { items } = useCatalog();
  if (!items?.some(({ kind }) => kind === 'story' || kind === 'sleep_sound')) {
    return <CatalogPlaceholder />;
  }
  return (
    <View className="-mt-3 gap-1">
      <LastNight />
      <ContinueListening />
      <Shelf collection="favourites" />
      <Shelf collection="stories" />
      <Shelf collection="sounds" />
      <MixShelf />
      <Later>
        <Shelf collection="music" />
      </Later>
    </View>
  );
}

function ReachNotice() {
  const cause = useOnline() ? 'The server can’t be reached.' : 'You’re offline.';
  const { items } = useCatalog();
  if (useCanReachServer() || !items) return null;
  return (
    <UnreachableNotice
      className="mb-1"
      text={`${cause} What you have played or downloaded still works.`}
    />
  );
}

const refreshOnFocus = () => void refreshCatalog();

export function WellbeingScreen() {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('sleep');
  const items = useCollection(section === 'sleep' ? 'stories' : section);
  useFocusEffect(refreshOnFocus);

  return (
    <TabList
      {...useCardGrid()}
      title="Wellbeing"
      data={section === 'sleep' ? [] : items}
      ListEmptyComponent={section === 'sleep' ? SleepShelves : CatalogPlaceholder}
      header={
        <>
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Section"
            showsHorizontalScrollIndicator={false}
            className="-mx-6"
            contentContainerClassName="gap-2 px-6"
          >
            {SECTIONS.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={name === 'sleep' ? 'Sleep' : COLLECTION_TITLES[name]}
                selected={name === section}
                onPress={() => setSection(name)}
              />
            ))}
          </ScrollView>
          <ReachNotice />
        </>
      }
    />
  );
}
