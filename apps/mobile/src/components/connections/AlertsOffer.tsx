import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { chooseAlerts, useAlertSettings } from '@/stores/chat-alerts';

/** Put where an alert first matters. Once answered, it is gone for good, and Settings has the switch. */
export function AlertsOffer({ reason }: { reason: string }) {
  const due = useAlertSettings(({ permission, choice }) => permission === 'askable' && !choice);
  const { mutate } = useMutation({ mutationFn: chooseAlerts });
  if (!due) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-md border border-divider bg-card pl-3">
      <View className="shrink grow basis-[7rem] flex-row items-center gap-2 py-2">
        <Icon name="notifications-outline" size={18} color="sage" />
        <Text variant="small" tone="second" className="flex-1">
          {reason}
        </Text>
      </View>
      <View className="flex-row items-center">
        <Button label="Turn on" variant="plain" compact onPress={() => mutate('on')} />
        <IconButton icon="close" label="Not now" variant="quiet" onPress={() => mutate('off')} />
      </View>
    </View>
  );
}
