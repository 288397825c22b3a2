import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Tag({ label, icon }: { label: string; icon?: IconName }) {
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-md bg-sage-wash px-2.5 py-1">
      {icon && <Icon name={icon} size={14} color="sage" />}
      <Text variant="smallStrong" tone="sage" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function TagList({ labels }: { labels: readonly string[] }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {labels.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}
