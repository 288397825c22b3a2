import type { Connection } from '@therapist-finder/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EndedWithUnseen } from '@/components/connections/EndedWithUnseen';
import { explainClosing } from '@/components/connections/explain-closing';
import { ClosingNote } from '@/components/connections/Quote';
import { ReplyBar } from '@/components/connections/ReplyBar';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useMarkSeen } from '@/hooks/useOnScreen';
import { useThread } from '@/hooks/useThread';
import { isClientIn } from '@/lib/chat/selectors';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';
import { ThreadNotices } from './ThreadNotices';

interface Props {
  connection: Connection;
  /** It fills a tab, is pushed over the tabs, or is a pane beside the list of clients. */
  place?: 'tab' | 'pushed' | 'pane';
  /** What to do next, shown once the connection has ended. */
  afterEnding?: ReactNode;
}

/** A thread with its header and composer, for either role. Give it the connection's id as key. */
export function Conversation({ connection, place = 'tab', afterEnding }: Props) {
  const { thread, rows, watched } = useThread(connection);
  const insets = useSafeAreaInsets();
  const homeBar = place === 'pushed' ? Math.max(insets.bottom, 8) : 0;
  const active = connection.status === 'active';
  useMarkSeen(connection, connection.note_unseen);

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
        <ThreadHeader connection={connection} place={place} />
        <ThreadNotices connection={connection} />
        {thread ? (
          <MessageList connection={connection} thread={thread} rows={rows} watched={watched}>
            {!active && (
              <View className="gap-3 px-4 pt-2">
                <Notice role="status" text={explainClosing(connection)} />
                <ClosingNote connection={connection} />
                {afterEnding}
              </View>
            )}
          </MessageList>
        ) : (
          <View className="flex-1" />
        )}
        {!isClientIn(connection) && <ReplyBar connection={connection} />}
        {place === 'tab' && <EndedWithUnseen insideId={connection.id} />}
        <Composer connectionId={connection.id} enabled={active} autoFocus={place === 'pane'} />
        <View style={{ height: homeBar }} />
      </Page>
    </KeyboardAvoidingView>
  );
}
