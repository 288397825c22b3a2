import { ROLES, type Role } from '@therapist-finder/contract';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ErrorText, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const CHOICES: Record<Role, { icon: IconName; title: string; text: string }> = {
  client: {
    icon: 'leaf-outline',
    title: 'I’m looking for support',
    text: 'Find a therapist, sleep better and keep track of how you feel.',
  },
  therapist: {
    icon: 'ribbon-outline',
    title: 'I’m a therapist',
    text: 'Have your credentials verified, then message your clients.',
  },
};

interface Props {
  value: Role | undefined;
  error?: string;
  onChange(role: Role): void;
}

export function RoleChoice({ value, error, onChange }: Props) {
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Your role" className="gap-3">
        {ROLES.map((role) => {
          const { icon, title, text } = CHOICES[role];
          const chosen = role === value;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(role)}
              className={clsx(
                'flex-row items-center gap-3 rounded-lg border p-4',
                chosen ? 'border-action bg-sage-wash' : 'border-outline bg-card',
              )}
            >
              <Icon name={icon} size={26} color="sage" />
              <View className="flex-1">
                <Text variant="strong">{title}</Text>
                <Text variant="caption" tone="second">
                  {text}
                </Text>
              </View>
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={chosen ? 'action' : 'quiet'}
              />
            </Touchable>
          );
        })}
      </View>
      <ErrorText text={error} />
    </View>
  );
}
