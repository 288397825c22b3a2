import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { ItemSummary } from '@/components/chat/ItemSummary';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { StackList, StackScreen } from '@/components/ui/StackScreen';
import { CatalogPlaceholder } from '@/components/wellbeing/CatalogPlaceholder';
import { COLLECTION_TITLES, type CollectionName } from '@/constants/collections';
import type { ScreenProps } from '@/constants/routes';
import { useCollection } from '@/hooks/useCatalog';

const COLLECTIONS = ['breathing', 'meditation', 'exercises', 'sounds', 'stories', 'music'] as const;

export function ChooseItemScreen({ route: { params } }: ScreenProps<'ChooseItem'>) {
  const navigation = useNavigation();
  const [collection, setCollection] = useState<CollectionName>('breathing');
  return (
    <StackScreen title="Share something to try" scroll={false}>
      <StackList
        data={useCollection(collection)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="pb-3">
            <ChipGroup<CollectionName>
              single
              label="Kind"
              options={COLLECTIONS}
              chosen={[collection]}
              labelOf={(name) => COLLECTION_TITLES[name]}
              onChange={([chosen = collection]) => setCollection(chosen)}
            />
          </View>
        }
        ListEmptyComponent={<CatalogPlaceholder />}
        renderItem={({ item }) => (
          <Card
            flush
            className="mb-2"
            onPress={() => navigation.navigate('SendItem', { ...params, itemId: item.id })}
          >
            <ItemSummary item={item} icon="chevron-forward" />
          </Card>
        )}
      />
    </StackScreen>
  );
}
