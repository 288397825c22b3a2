import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Cover } from '@/components/wellbeing/Cover';
import { SHADOWS } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useMinutesUntil, usePlayback } from '@/hooks/usePlayback';
import type { PlaybackState } from '@/lib/audio/playback-state';
import { playback } from '@/stores/playback';

function StopsIn({ time }: { time: number }) {
  return `Stops in ${useMinutesUntil(time)} min`;
}

function noteFor({ item, background, playing, outcome, stoppedByTimer }: PlaybackState) {
  if (stoppedByTimer) return 'Stopped by the timer';
  if (outcome === 'failed') return 'This wouldn’t play';
  if (!playing) return outcome === 'ended' ? 'Finished' : 'Paused';
  if (!background) return item?.category;
  return outcome === 'ended' ? `Finished · ${background.title}` : `With ${background.title}`;
}

/** Sits above the tabs while anything is open in the Player. */
export function MiniPlayer() {
  const navigation = useNavigation();
  const state = usePlayback((whole) => whole);
  const { item, playing } = state;
  const stopsAt = playing ? state.stopsAt : null;
  const largeText = useLargeText();
  if (!item) return null;
  return (
    <View className="bg-page px-2 pb-2 pt-1">
      <View
        role="group"
        aria-label="Now playing"
        className="flex-row items-center rounded-lg bg-raised pr-1"
        style={SHADOWS.floating}
      >
        <Touchable
          aria-label={`Open the player: ${item.title}`}
          className={clsx(
            'min-h-11 flex-1 flex-row items-center gap-3 rounded-lg',
            largeText ? 'pl-3' : 'p-2',
          )}
          onPress={() => navigation.navigate('Player')}
        >
          {!largeText && <Cover item={item} className="h-11 w-11 rounded-sm" />}
          <View className="flex-1">
            <Text variant={largeText ? 'small' : 'body'} numberOfLines={1} className="font-medium">
              {item.title}
            </Text>
            <View className="flex-row items-center gap-1">
              {stopsAt !== null && <Icon name="moon" size={11} color="second" />}
              <Text variant="small" tone="second" numberOfLines={1} className="flex-1">
                {stopsAt === null ? noteFor(state) : <StopsIn time={stopsAt} />}
              </Text>
            </View>
          </View>
        </Touchable>
        <IconButton
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          onPress={() => playback.toggle()}
        />
        <IconButton icon="close" label="Stop" variant="quiet" onPress={() => playback.stop()} />
      </View>
    </View>
  );
}
