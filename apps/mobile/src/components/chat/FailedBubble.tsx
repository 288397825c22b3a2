import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Unsent } from '@/lib/chat/state';
import { chat, useChat } from '@/stores/chat';

import { BUBBLE_SHAPE, useBubbleWidth } from './Bubble';
import { KeptTextActions } from './KeptTextActions';
import { MessageText } from './MessageText';

export function FailedBubble({ unsent }: { unsent: Unsent }) {
  const { client_temp_id, connection_id, body, refusal } = unsent;
  const isActive = useChat((state) => state.connections[connection_id]?.status === 'active');
  const retry = useMutation({ mutationFn: () => chat().retry(client_temp_id) });
  const width = useBubbleWidth();
  const status = refusal ? `Not sent. ${refusal}` : 'Not sent – tap to retry';

  const bubble = (
    <View className="items-end gap-1">
      <View className={`${BUBBLE_SHAPE} ${width} rounded-br-xs border border-error bg-error-wash`}>
        <MessageText body={body} inert={!refusal} />
      </View>
      <View className={`${width} flex-row items-center gap-1`}>
        <Icon name="alert-circle" size={14} color="error" />
        <Text role="alert" variant="smallStrong" tone="error" className="shrink">
          {status}
        </Text>
      </View>
    </View>
  );

  return (
    <View testID="message" className="px-4 pt-[3px]">
      {refusal ? (
        bubble
      ) : (
        <Touchable aria-label={`${body}. ${status}`} onPress={retry.mutate}>
          {bubble}
        </Touchable>
      )}
      <KeptTextActions text={body} onDiscard={() => chat().discard(client_temp_id)}>
        {refusal && isActive ? (
          <Button label="Try again" variant="plain" compact onPress={retry.mutate} />
        ) : null}
      </KeptTextActions>
      <ErrorNotice error={retry.error} onRetry={retry.mutate} />
    </View>
  );
}
