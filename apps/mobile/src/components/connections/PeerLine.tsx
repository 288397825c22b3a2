import type { Connection } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';

import { ConnectionMenuButton } from './ConnectionMenu';

/** The top of a request's card: who the other person is, and the menu. */
export function PeerLine({ request, detail }: { request: Connection; detail: string }) {
  const { display_name, photo_url } = request.peer;
  return (
    <View className="-mr-2 flex-row items-start">
      <View className="flex-1 flex-row items-center gap-3">
        {!useLargeText() && <Avatar name={display_name} photoUrl={photo_url} />}
        <View className="flex-1">
          <Text variant="heading">{display_name}</Text>
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        </View>
      </View>
      <ConnectionMenuButton connection={request} />
    </View>
  );
}
