import type { ContentItem } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Cover } from '@/components/wellbeing/Cover';
import { useOpenItem } from '@/hooks/useOpenItem';
import { opensInPlayer } from '@/lib/audio/selection';
import { itemSummary } from '@/lib/catalog/labels';

export function ItemPreview({ item }: { item: ContentItem }) {
  const openItem = useOpenItem();
  return (
    <View className="gap-3">
      <Cover item={item} className="h-40 rounded-lg" />
      <View>
        <Text variant="heading">{item.title}</Text>
        <Text variant="caption" tone="quiet">
          {itemSummary(item)}
        </Text>
      </View>
      {item.description ? <Text tone="second">{item.description}</Text> : null}
      <Button
        label={opensInPlayer(item) ? 'Listen' : 'Try it'}
        icon={opensInPlayer(item) ? 'play' : undefined}
        variant="secondary"
        compact
        className="max-w-full self-start"
        onPress={() => openItem(item)}
      />
    </View>
  );
}
