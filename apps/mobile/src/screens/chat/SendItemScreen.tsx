import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { countCharacters, TEXT_LIMITS, tooLongError } from '@therapist-finder/contract';

import { ItemPreview } from '@/components/chat/ItemPreview';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextField } from '@/components/ui/TextField';
import { MissingItem } from '@/components/wellbeing/MissingItem';
import type { ScreenProps } from '@/constants/routes';
import { useCatalogItem } from '@/hooks/useCatalog';
import { useConnection } from '@/hooks/useConnections';
import { serverUrl } from '@/lib/api/server-url';
import { itemLink } from '@/lib/chat/shared-items';
import { chat, useChat } from '@/stores/chat';

/** The note is the thread's draft, so it survives a preview, going back and a restart. */
export function SendItemScreen({ route }: ScreenProps<'SendItem'>) {
  const { connectionId, itemId } = route.params;
  const navigation = useNavigation();
  const item = useCatalogItem(itemId);
  const isActive = useConnection(connectionId)?.status === 'active';
  const note = useChat(({ drafts }) => drafts[connectionId] ?? '');
  const link = itemLink(serverUrl, itemId);
  const sending = useMutation({
    mutationFn: () => chat().sendDraft(connectionId, link),
    onSuccess: () => navigation.dispatch(StackActions.pop(2)),
  });
  if (!item) return <MissingItem />;

  const limit = TEXT_LIMITS.messageBody - `\n${link}`.length;
  const isTooLong = countCharacters(note.trim()) > limit;
  return (
    <StackScreen
      title="Share something to try"
      footer={
        <Button
          label={isActive ? 'Send' : 'Messaging is closed'}
          disabled={!isActive || isTooLong}
          busy={sending.isPending || sending.isSuccess}
          onPress={sending.mutate}
        />
      }
    >
      <ItemPreview item={item} />
      <TextField
        label="Note (optional)"
        hint="Whether they try it stays private to them."
        multiline
        value={note}
        limit={limit}
        error={isTooLong ? tooLongError(limit)() : undefined}
        onChangeText={(text) => chat().editDraft(connectionId, text)}
      />
      <ErrorNotice error={sending.error} onRetry={sending.mutate} />
    </StackScreen>
  );
}
