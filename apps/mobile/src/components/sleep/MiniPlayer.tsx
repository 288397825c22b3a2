import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Covers } from '@/components/wellbeing/Cover';
import { SHADOWS } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useMinutesUntil, usePlayback } from '@/hooks/usePlayback';
import { failedTitleOf, type PlaybackState } from '@/lib/audio/playback-state';
import { hasSelection, mainItemsOf, soundTitles, subtitleOf, titleOf } from '@/lib/audio/selection';
import { playback } from '@/stores/playback';

function StopsIn({ time, isEarly }: { time: number; isEarly: boolean }) {
  return `${isEarly ? 'Ends' : 'Stops'} in ${useMinutesUntil(time)} min`;
}

/** What matters more than the timer, if anything does. */
function statusOf(state: PlaybackState): string | null {
  const { playing, buffering, outcome, stoppedByTimer } = state;
  if (outcome === 'failed') return 'This wouldn’t play';
  if (stoppedByTimer) return 'Stopped by the timer';
  const failedTitle = failedTitleOf(state);
  if (failedTitle) return `${failedTitle} wouldn’t play`;
  if (!playing) return outcome === 'ended' ? 'Finished' : 'Paused';
  return buffering ? 'Loading…' : null;
}

function noteFor(state: PlaybackState): string {
  return state.outcome === 'ended' ? `Finished · ${soundTitles(state.sounds)}` : subtitleOf(state);
}

/** Sits at the foot of a screen while anything is open in the Player. */
export function MiniPlayer() {
  const navigation = useNavigation();
  const state = usePlayback((whole) => whole);
  const { playing, runsOutAt } = state;
  const title = titleOf(state);
  const status = statusOf(state);
  const stopsAt = status === null ? (runsOutAt ?? state.stopsAt) : null;
  const largeText = useLargeText();
  if (!hasSelection(state)) return null;
  return (
    <View className="bg-page px-2 pb-2 pt-1">
      <View
        role="group"
        aria-label="Now playing"
        className="flex-row items-center rounded-lg bg-raised pr-1"
        style={SHADOWS.floating}
      >
        <Touchable
          aria-label={`Open the player: ${title}`}
          className={clsx(
            'min-h-11 flex-1 flex-row items-center gap-3 rounded-lg',
            largeText ? 'pl-3' : 'p-2',
          )}
          onPress={() => navigation.navigate('Player')}
        >
          {!largeText && <Covers items={mainItemsOf(state)} className="h-11 w-11 rounded-sm" />}
          <View className="flex-1">
            <Text variant={largeText ? 'small' : 'body'} numberOfLines={1} className="font-medium">
              {title}
            </Text>
            <View className="flex-row items-center gap-1">
              {stopsAt !== null && <Icon name="moon" size={11} color="second" />}
              <Text variant="small" tone="second" numberOfLines={1} className="flex-1">
                {stopsAt === null ? (
                  (status ?? noteFor(state))
                ) : (
                  <StopsIn time={stopsAt} isEarly={runsOutAt !== null} />
                )}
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
