import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useListening, usePlayback } from '@/hooks/usePlayback';
import { AFTER_STORY } from '@/lib/audio/listening';
import { playback } from '@/stores/playback';

import { PlayerLink } from './PlayerLink';

const CHOICES = {
  silence: { label: 'Silence', detail: 'Any sounds fade out as the story ends.' },
  sounds: { label: 'Sounds only', detail: 'They go on until you pause or the timer ends.' },
  next: {
    label: 'Next story',
    detail: 'Unheard ones first, until the timer ends. With no timer, for an hour at most.',
  },
};

export function AfterStory() {
  const [isChoosing, setChoosing] = useState(false);
  const chosen = useListening((state) => state.afterStory);
  const hasSounds = usePlayback(({ sounds }) => sounds.length > 0);
  return (
    <>
      <PlayerLink
        icon="play-skip-forward-outline"
        label="After the story"
        value={CHOICES[chosen === 'sounds' && !hasSounds ? 'silence' : chosen].label}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="After the story" onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label="After the story">
            {AFTER_STORY.map((choice) => (
              <Touchable
                key={choice}
                role="radio"
                aria-checked={choice === chosen}
                className="flex-row items-center gap-3 py-3"
                onPress={() => playback.setAfterStory(choice)}
              >
                <View className="flex-1">
                  <Text tone={choice === chosen ? 'sage' : 'main'}>{CHOICES[choice].label}</Text>
                  <Text variant="caption" tone="quiet">
                    {choice === 'sounds' && !hasSounds
                      ? 'None is added yet, so silence follows.'
                      : CHOICES[choice].detail}
                  </Text>
                </View>
                <Icon
                  name={choice === chosen ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                  color={choice === chosen ? 'action' : 'quiet'}
                />
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
