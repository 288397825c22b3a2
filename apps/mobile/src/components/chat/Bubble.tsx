import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import type { BubbleRow } from '@/lib/chat/thread-rows';
import { formatTime } from '@/lib/dates';

import { MessageText } from './MessageText';

export const BUBBLE_SHAPE = 'rounded-[18px] px-3.5 py-2';

export const useBubbleWidth = () => (useLargeText() ? 'max-w-[95%]' : 'max-w-[78%]');

type Props = Pick<BubbleRow, 'body' | 'createdAt' | 'delivery' | 'endsGroup'> & {
  peerName: string;
};

export const Bubble = memo(function Bubble(props: Props) {
  const { body, createdAt, delivery, endsGroup, peerName } = props;
  const own = delivery !== 'received';
  const width = useBubbleWidth();
  const author = own ? 'You' : peerName;
  return (
    <View
      testID="message"
      role="article"
      aria-label={author}
      className={clsx('px-4 pt-[3px]', own ? 'items-end' : 'items-start')}
    >
      <View
        className={clsx(
          BUBBLE_SHAPE,
          width,
          own ? 'bg-action' : 'bg-raised',
          endsGroup && (own ? 'rounded-br-xs' : 'rounded-bl-xs'),
        )}
      >
        <MessageText body={body} author={author} tone={own ? 'on-action' : 'main'} />
      </View>
      {endsGroup && (
        <View className="flex-row items-center gap-1 pb-1.5 pt-1">
          <Text variant="small" tone="quiet">
            {delivery === 'sending' ? 'Sending…' : formatTime(createdAt)}
          </Text>
          {delivery === 'sent' && <Icon name="checkmark" size={14} color="quiet" label="Sent" />}
          {delivery === 'read' && (
            <Icon name="checkmark-done" size={14} color="action" label="Read" />
          )}
        </View>
      )}
    </View>
  );
});
