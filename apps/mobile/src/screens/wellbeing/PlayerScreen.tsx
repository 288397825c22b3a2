import { useNavigation } from '@react-navigation/native';
import type { ContentItem } from '@therapist-finder/contract';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { AfterStory } from '@/components/sleep/AfterStory';
import { Backdrop } from '@/components/sleep/Backdrop';
import { DownloadButton } from '@/components/sleep/DownloadButton';
import { FavouriteButton } from '@/components/sleep/FavouriteButton';
import { IdleDimmer } from '@/components/sleep/IdleDimmer';
import { Mixer } from '@/components/sleep/Mixer';
import { PlaybackNotice } from '@/components/sleep/PlaybackNotice';
import { Scrubber } from '@/components/sleep/Scrubber';
import { TimerCard } from '@/components/sleep/TimerCard';
import { Transcript } from '@/components/sleep/Transcript';
import { Transport } from '@/components/sleep/Transport';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Later } from '@/components/ui/Later';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Covers } from '@/components/wellbeing/Cover';
import { PAGE_MARGIN } from '@/constants/theme';
import { useBrowseWellbeing } from '@/hooks/useBrowseWellbeing';
import { usePlayback } from '@/hooks/usePlayback';
import { mainItemsOf, titleOf } from '@/lib/audio/selection';

// What the header, title, controls, timer and mixer's heading take. The cover gets the rest.
const CONTROLS_HEIGHT = 580;

function notesOn(item: ContentItem | undefined): string {
  if (!item) return 'Mix · loops until stopped';
  const { category, synthetic_voice, loop } = item;
  const notes = [category, synthetic_voice && 'synthetic voice', loop && 'loops until stopped'];
  return notes.filter(Boolean).join(' · ');
}

function NowPlaying({ title, items }: { title: string; items: ContentItem[] }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = height - top - bottom - CONTROLS_HEIGHT;
  const side = Math.max(136, Math.min(room, width - 96, 340));
  const item = items.length === 1 ? items[0] : undefined;
  const seekable = !!item && !item.loop;
  return (
    <ScrollView
      contentContainerStyle={{
        gap: 12,
        paddingHorizontal: PAGE_MARGIN,
        paddingBottom: bottom + 24,
      }}
    >
      <Covers
        items={items}
        className="self-center rounded-xl"
        style={{ width: side, height: side }}
      />
      <View className="mt-1 gap-0.5">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="caption" tone="quiet" className="text-center">
          {notesOn(item)}
        </Text>
      </View>
      <PlaybackNotice items={items} />
      <View className="mb-1 gap-2">
        {seekable && <Scrubber />}
        <Transport seekable={seekable} />
      </View>
      <TimerCard />
      <Later>
        <Mixer />
        {seekable && item.kind === 'story' && <AfterStory />}
        {item?.transcript ? <Transcript title={title} text={item.transcript} /> : null}
        {item?.description ? (
          <Text variant="caption" tone="quiet" className="text-center">
            {item.description}
          </Text>
        ) : null}
      </Later>
    </ScrollView>
  );
}

export function PlayerScreen() {
  const navigation = useNavigation();
  const browse = useBrowseWellbeing();
  const title = usePlayback(titleOf);
  const items = usePlayback(useShallow(mainItemsOf));
  const [first, second] = items;
  const { top } = useSafeAreaInsets();
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <IdleDimmer>
        <View className="flex-1 bg-page" style={{ paddingTop: top }}>
          <Later>
            <Backdrop coverPath={first?.cover_url} />
          </Later>
          <View className="min-h-14 flex-row items-center gap-1 px-3">
            <IconButton icon="chevron-down" label="Close the player" onPress={navigation.goBack} />
            <View className="flex-1" />
            {first && !second && <FavouriteButton id={first.id} />}
            {first && <DownloadButton title={title} ids={items.map(({ id }) => id)} />}
          </View>
          {first ? (
            <NowPlaying title={title} items={items} />
          ) : (
            <EmptyState icon="moon-outline" title="Nothing is playing" action={browse} />
          )}
        </View>
      </IdleDimmer>
    </ThemeScope>
  );
}
