import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSideBySide } from './useSideBySide';

/** Opens a thread beside the list of clients if there is room, and otherwise over the tabs. */
export function useOpenConversation(): (connectionId: string) => void {
  const navigation = useNavigation();
  const sideBySide = useSideBySide();
  return useCallback(
    (connectionId) => {
      const params = { connectionId };
      if (sideBySide) navigation.navigate('Tabs', { screen: 'Clients', params }, { pop: true });
      else navigation.navigate('Conversation', params, { pop: true });
    },
    [navigation, sideBySide],
  );
}
