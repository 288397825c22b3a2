import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { SearchResult } from '@/components/chat/SearchResult';
import { RetryNotice, UnreachableNotice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { StackList, StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useConnection } from '@/hooks/useConnections';
import { useConversationSearch } from '@/hooks/useConversationSearch';
import { Unreachable } from '@/lib/api/api';
import { searchWords } from '@/lib/chat/search';
import type { ThreadMessage } from '@/lib/chat/state';
import { chat, useChat } from '@/stores/chat';

const NOT_ALL_HERE =
  'Some older messages aren’t on this device yet. They’ll be searched once you’re back online.';

function describeResults(count: number | undefined, isLoading: boolean): string {
  if (count === undefined)
    return isLoading ? 'Getting your messages…' : 'Searches stay on this device.';
  const found =
    count === 1 ? '1 message' : `${count === 0 ? 'No' : count.toLocaleString()} messages`;
  return isLoading ? `${found} so far…` : `${found} found`;
}

function Search({ connectionId }: { connectionId: string }) {
  const navigation = useNavigation();
  const peer = useConnection(connectionId)?.peer;
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const { results, isLoading, error, retry } = useConversationSearch(connectionId, words);

  function show(message: ThreadMessage) {
    if (connectionId in useChat.getState().threads) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Conversation', { connectionId }));
    chat().moveThread(connectionId, message);
  }

  return (
    <>
      <View className="gap-2 px-6 pb-2">
        <SearchField label="Search messages" value={search} onChange={setSearch} autoFocus />
        {error instanceof Unreachable ? (
          <UnreachableNotice text={NOT_ALL_HERE} />
        ) : (
          error && <RetryNotice text="Some messages couldn’t be searched." onRetry={retry} />
        )}
        <Text variant="caption" tone="quiet" aria-live="polite">
          {describeResults(results?.length, isLoading)}
        </Text>
      </View>
      <StackList
        data={results}
        extraData={search}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        renderItem={({ item }) => (
          <SearchResult
            entry={item}
            author={item.message.sender_id === peer?.id ? peer.display_name : 'You'}
            words={words}
            onPress={() => show(item.message)}
          />
        )}
      />
    </>
  );
}

export function SearchConversationScreen({ route }: ScreenProps<'SearchConversation'>) {
  return (
    <StackScreen title="Search this conversation" scroll={false}>
      {useChat(({ loaded }) => loaded) && <Search {...route.params} />}
    </StackScreen>
  );
}
