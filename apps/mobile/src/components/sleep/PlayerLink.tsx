import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  onPress(): void;
}

/** A row under the Player's controls that opens a sheet. */
export function PlayerRow({ icon, label, value, onPress }: Props) {
  return (
    <Touchable
      className="flex-row items-center gap-2 rounded-lg p-4 web:-outline-offset-2"
      onPress={onPress}
    >
      <Icon name={icon} size={18} color="action" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text className="shrink font-medium">{label}</Text>
        <Text variant="caption" tone="quiet" className="shrink">
          {value}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="quiet" />
    </Touchable>
  );
}

/** The same, as a card of its own. */
export function PlayerLink(props: Props) {
  return (
    <Card flush>
      <PlayerRow {...props} />
    </Card>
  );
}
