import type { SessionFormat } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FORMAT_LABELS } from '@/constants/wording';

interface Props {
  icon: IconName;
  text: string;
  small?: boolean;
}

/** One line about a therapist. Shows nothing for a field they left empty. */
export function Fact({ icon, text, small }: Props) {
  if (!text) return null;
  return (
    <View className={small ? 'max-w-full flex-row gap-1.5' : 'flex-row gap-3'}>
      <View className="pt-0.5">
        <Icon name={icon} size={small ? 16 : 20} color={small ? 'quiet' : 'action'} />
      </View>
      <Text variant={small ? 'caption' : 'body'} tone={small ? 'quiet' : 'main'} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function formatFact(formats: SessionFormat[]): Omit<Props, 'small'> {
  const labels = formats.map((format) => FORMAT_LABELS[format]);
  return {
    icon: formats.includes('online') ? 'videocam-outline' : 'location-outline',
    text: labels.map((label, index) => (index ? label.toLowerCase() : label)).join(', '),
  };
}
