import type { Therapist } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeFormat } from '@/constants/wording';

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

/** "Online, in person in Cork" */
export function formatFact({ format, town }: Therapist): Omit<Props, 'small'> {
  const onlineFirst = [...format].sort((a, b) => Number(b === 'online') - Number(a === 'online'));
  const labels = onlineFirst.map((one, index) => {
    const label = index ? describeFormat(one).toLowerCase() : describeFormat(one);
    return one === 'in_person' && town ? `${label} in ${town}` : label;
  });
  return {
    icon: format.includes('online') ? 'videocam-outline' : 'location-outline',
    text: labels.join(', '),
  };
}
