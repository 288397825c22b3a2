import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackgroundSound } from '@/components/sleep/BackgroundSound';
import { DownloadButton } from '@/components/sleep/DownloadButton';
import { FavouriteButton } from '@/components/sleep/FavouriteButton';
import { PlaybackNotice } from '@/components/sleep/PlaybackNotice';
import { Scrubber } from '@/components/sleep/Scrubber';
import { TimerCard } from '@/components/sleep/TimerCard';
import { Transcript } from '@/components/sleep/Transcript';
import { Transport } from '@/components/sleep/Transport';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Cover } from '@/components/wellbeing/Cover';
import { PAGE_MARGIN, PALETTES } from '@/constants/theme';
import { useBrowseWellbeing } from '@/hooks/useBrowseWellbeing';
import { useRecentAudio } from '@/hooks/useCatalog';
import { usePlayback } from '@/hooks/usePlayback';
import type { AudioItem } from '@/lib/audio/layer';
import { takesBackground } from '@/lib/catalog/collections';
import { playback } from '@/stores/playback';

const { night, page } = PALETTES.dark;
// What the header, title, controls and timer take. The cover gets the rest, within limits.
const CONTROLS_HEIGHT = 510;

function NowPlaying({ item }: { item: AudioItem }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = height - top - bottom - CONTROLS_HEIGHT;
  const side = Math.max(136, Math.min(room, width - 96, 340));
  const notes = [
    item.category,
    item.synthetic_voice && 'synthetic voice',
    item.loop && 'loops until stopped',
  ];
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        gap: item.loop ? 24 : 12,
        paddingHorizontal: PAGE_MARGIN,
        paddingBottom: bottom + 24,
      }}
    >
      <Cover item={item} className="self-center rounded-xl" style={{ width: side, height: side }} />
      <View className="mt-1 gap-0.5">
        <Text role="heading" variant="title" className="text-center">
          {item.title}
        </Text>
        <Text variant="caption" tone="quiet" className="text-center">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <PlaybackNotice item={item} />
      <View className="mb-1 gap-2">
        {!item.loop && <Scrubber />}
        <Transport seekable={!item.loop} />
      </View>
      <TimerCard />
      {takesBackground(item) && <BackgroundSound />}
      {item.transcript ? <Transcript title={item.title} text={item.transcript} /> : null}
      {item.description ? (
        <Text variant="caption" tone="quiet" className="text-center">
          {item.description}
        </Text>
      ) : null}
    </ScrollView>
  );
}

/** Reached by a link or a reload. The last thing heard is made ready, and waits for a tap. */
function NothingPlaying() {
  const browse = useBrowseWellbeing();
  const last = useRecentAudio()[0]?.item;
  useEffect(() => last && playback.cue(last), [last]);
  return <EmptyState icon="moon-outline" title="Nothing is playing" action={browse} />;
}

export function PlayerScreen() {
  const navigation = useNavigation();
  const item = usePlayback((state) => state.item);
  const { top } = useSafeAreaInsets();
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <LinearGradient
        colors={[night, page]}
        locations={[0, 0.6]}
        style={{ flex: 1, paddingTop: top }}
      >
        <View className="min-h-14 flex-row items-center gap-1 px-3">
          <IconButton icon="chevron-down" label="Close the player" onPress={navigation.goBack} />
          <View className="flex-1" />
          {item && <FavouriteButton id={item.id} />}
          {item && <DownloadButton item={item} />}
        </View>
        {item ? <NowPlaying item={item} /> : <NothingPlaying />}
      </LinearGradient>
    </ThemeScope>
  );
}
