import type { Connection } from '@therapist-finder/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { explainClosing } from '@/components/connections/explain-closing';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useThread } from '@/hooks/useThread';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';
import { ThreadNotices } from './ThreadNotices';

interface Props {
  connection: Connection;
  /** Over the tabs, with a way back, and not inside one. */
  pushed?: boolean;
  /** What to do next, shown once the connection has ended. */
  afterEnding?: ReactNode;
}

/** A thread with its header and composer, for either role. Give it the connection's id as key. */
export function Conversation({ connection, pushed = false, afterEnding }: Props) {
  const { thread, rows, watched } = useThread(connection);
  const insets = useSafeAreaInsets();
  const homeBar = pushed ? Math.max(insets.bottom, 8) : 0;
  const active = connection.status === 'active';

  // The view pads itself by as much of it as the keyboard covers, which allows for a tab bar
  // below it. The keyboard also covers the home bar, so that room is given back.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-homeBar}
      style={{ flex: 1 }}
    >
      <Page>
        <ThreadHeader connection={connection} pushed={pushed} />
        <ThreadNotices connection={connection} />
        {thread ? (
          <MessageList connection={connection} thread={thread} rows={rows} watched={watched}>
            {!active && (
              <View className="gap-3 px-4 pt-2">
                <Notice role="status" text={explainClosing(connection)} />
                {afterEnding}
              </View>
            )}
          </MessageList>
        ) : (
          <View className="flex-1" />
        )}
        <Composer connectionId={connection.id} enabled={active} />
        <View style={{ height: homeBar }} />
      </Page>
    </KeyboardAvoidingView>
  );
}
