import type { Peer } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

export function PeerLine({ peer, detail }: { peer: Peer; detail: string }) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Avatar name={peer.display_name} photoUrl={peer.photo_url} />
      <View className="flex-1">
        <Text variant="heading">{peer.display_name}</Text>
        <Text variant="caption" tone="quiet">
          {detail}
        </Text>
      </View>
    </View>
  );
}
