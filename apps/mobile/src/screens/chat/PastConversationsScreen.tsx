import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OnceKnown } from '@/components/connections/ConnectionsStatus';
import { ConversationCard } from '@/components/connections/ConversationCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell } from '@/components/ui/ListCell';
import { StackScreen } from '@/components/ui/StackScreen';
import { PAGE_MARGIN } from '@/constants/theme';
import { usePastConversations } from '@/hooks/useConnections';

export function PastConversationsScreen() {
  const { bottom } = useSafeAreaInsets();
  return (
    <StackScreen title="Past conversations" scroll={false}>
      <FlashList
        data={usePastConversations()}
        CellRendererComponent={ListCell}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <ConversationCard connection={item} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: bottom }}
        ListEmptyComponent={
          <OnceKnown>
            <EmptyState
              icon="time-outline"
              title="No past conversations"
              text="When a connection ends, you can still read it here."
            />
          </OnceKnown>
        }
      />
    </StackScreen>
  );
}
