import { clsx } from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/useCopy';
import { useLargeText } from '@/hooks/useLargeText';
import { readSharedItem } from '@/lib/chat/shared-items';
import type { BubbleRow } from '@/lib/chat/thread-rows';
import { formatClockTime } from '@/lib/dates';

import { MessageText } from './MessageText';
import { SharedItemCard } from './SharedItemCard';

export const BUBBLE_SHAPE = 'rounded-[18px] px-3.5 py-2';

export const useBubbleWidth = () => (useLargeText() ? 'max-w-[95%]' : 'max-w-[78%]');

type Props = Omit<BubbleRow, 'key'> & {
  peerName: string;
  /** A search led to it. */
  isFound: boolean;
};

export const Bubble = memo(function Bubble(props: Props) {
  const { body, createdAt, own, delivery, isSaving, endsGroup, peerName, isFound } = props;
  const width = useBubbleWidth();
  const { isCopied, copy } = useCopy(body);
  const { itemId, note } = readSharedItem(body);
  const author = own ? 'You' : peerName;
  // "Sending…" promises that the message survives a restart. Until then a space keeps its line.
  const waiting = isSaving ? '\u00a0' : 'Sending…';
  return (
    <View
      testID="message"
      role="article"
      aria-label={isFound ? `${author}, search result` : author}
      className={clsx(
        'px-4 pt-[3px]',
        own ? 'items-end' : 'items-start',
        isFound && 'bg-caution-wash pb-[3px]',
      )}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        className={clsx(
          'web:cursor-auto web:outline-none',
          itemId ? 'w-72 rounded-[18px] p-1' : BUBBLE_SHAPE,
          width,
          own ? 'bg-own-bubble' : 'bg-bubble',
          endsGroup && (own ? 'rounded-br-xs' : 'rounded-bl-xs'),
        )}
        onLongPress={copy}
      >
        {itemId && <SharedItemCard itemId={itemId} onLongPress={copy} />}
        {note !== '' && (
          <MessageText
            body={note}
            author={author}
            tone={own ? 'on-own-bubble' : 'main'}
            className={itemId && 'px-2.5 py-1.5'}
            onCopy={copy}
          />
        )}
      </Pressable>
      {isCopied && (
        <View
          className={clsx(
            'absolute top-2.5 rounded-full bg-card px-2 py-1',
            own ? 'left-4' : 'right-4',
          )}
        >
          <Text role="status" variant="smallStrong" tone="sage">
            Copied
          </Text>
        </View>
      )}
      {endsGroup && (
        <View className="flex-row items-center gap-1 pb-1.5 pt-1">
          <Text variant="small" tone="quiet">
            {delivery === 'sending' ? waiting : formatClockTime(createdAt)}
            {delivery === 'lost' && ' · Only on this device'}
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
