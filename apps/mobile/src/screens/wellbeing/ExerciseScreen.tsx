import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { MiniPlayer } from '@/components/sleep/MiniPlayer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { Cover } from '@/components/wellbeing/Cover';
import { MissingItem } from '@/components/wellbeing/MissingItem';
import type { ScreenProps } from '@/constants/routes';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useCatalogItem } from '@/hooks/useCatalog';
import { useNeedsNetwork } from '@/hooks/useDownloads';
import { usePlayback } from '@/hooks/usePlayback';
import { hasAudio, type AudioItem } from '@/lib/audio/selection';
import { itemSummary } from '@/lib/catalog/labels';
import { playback } from '@/stores/playback';

function Steps({ steps }: { steps: string[] }) {
  return (
    <Card role="list" aria-label="Steps" className="gap-4">
      {steps.map((step, index) => (
        <View key={index} role="listitem" className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-sage-wash px-1">
            <Text variant="captionStrong" tone="sage">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{step}</Text>
        </View>
      ))}
    </Card>
  );
}

/** It plays here, so that the steps stay in view. */
function Recording({ item }: { item: AudioItem }) {
  const isOpen = usePlayback((state) => state.item?.id === item.id);
  const needsNetwork = useNeedsNetwork(item);
  if (isOpen) {
    return (
      <View className="-mx-2">
        <MiniPlayer />
      </View>
    );
  }
  return (
    <Button
      label={needsNetwork ? OFFLINE_AUDIO : 'Listen'}
      icon="play"
      variant="secondary"
      disabled={needsNetwork}
      onPress={() => playback.play(item)}
    />
  );
}

export function ExerciseScreen({ route }: ScreenProps<'Exercise'>) {
  const navigation = useNavigation();
  const item = useCatalogItem(route.params.itemId);
  // The steps are read with the hands busy elsewhere.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!item) return <MissingItem />;
  return (
    <StackScreen>
      <Cover item={item} className="h-40 rounded-xl" />
      <View className="gap-1">
        <Text role="heading" variant="title">
          {item.title}
        </Text>
        <Text variant="caption" tone="quiet">
          {itemSummary(item)}
        </Text>
        <Text tone="second" className="mt-1">
          {item.description}
        </Text>
      </View>
      {hasAudio(item) && <Recording item={item} />}
      {item.steps?.length ? <Steps steps={item.steps} /> : null}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </StackScreen>
  );
}
