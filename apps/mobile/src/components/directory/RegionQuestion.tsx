import { regionName } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCountry } from '@/hooks/useRegion';
import { chooseRegion } from '@/stores/region';

/** Countries where a licence is for one part, so that the country alone is no answer. */
const LICENSED_BY: Partial<Record<string, string>> = { US: 'state', CA: 'province', CH: 'canton' };

/** Asked once. The device's country is offered, and never assumed. */
export function RegionQuestion({ onChoose }: { onChoose(): void }) {
  const guess = useCountry();
  const part = guess && LICENSED_BY[guess];
  return (
    <View className="gap-2 rounded-md bg-sage-wash px-4 py-3">
      <Text variant="caption" tone="sage" className="pr-7">
        <Text variant="captionStrong" tone="sage">
          Where are you?
        </Text>{' '}
        A therapist has to be licensed there.
      </Text>
      <View className="flex-row flex-wrap gap-x-1">
        {guess && !part ? (
          <>
            <Button
              label={regionName(guess)}
              compact
              className="max-w-full"
              onPress={() => chooseRegion(guess)}
            />
            <Button label="Elsewhere" variant="plain" compact onPress={onChoose} />
          </>
        ) : (
          <Button
            label={`Choose your ${part ?? 'country'}`}
            compact
            className="max-w-full"
            onPress={onChoose}
          />
        )}
      </View>
      <IconButton
        icon="close"
        label="Don’t say where I am"
        variant="tinted"
        className="absolute right-0 top-0"
        onPress={() => chooseRegion()}
      />
    </View>
  );
}
