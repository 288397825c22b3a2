import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryFields } from '@/components/journal/EntryFields';
import { UnsavedGuard } from '@/components/journal/UnsavedGuard';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { NEW_ENTRY, type ScreenProps } from '@/constants/routes';
import { useJournalDraft } from '@/hooks/useJournalDraft';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/lib/dates';
import type { DraftState } from '@/lib/journal/draft';

const RECOVERED =
  'This text was changed or deleted on another device at the same time, so it was kept as an entry of its own.';

function describeSaving({ saved, failure }: Pick<DraftState, 'saved' | 'failure'>): string {
  if (failure) return 'Not saved';
  if (!saved) return 'Saves as you write';
  return saved.syncState === 'synced' ? 'Saved and synced' : 'Saved on this device';
}

export function EntryScreen({ route: { params } }: ScreenProps<'JournalEntry'>) {
  const navigation = useNavigation();
  const today = useToday();
  const { bottom } = useSafeAreaInsets();
  const { draft, phase, text, loads, saved, failure } = useJournalDraft(
    params.entryId === NEW_ENTRY ? undefined : params.entryId,
  );
  const [isDeleting, setDeleting] = useState(false);

  // So that reloading the browser comes back to what was written.
  const entryId = saved?.id;
  useEffect(() => {
    if (entryId) navigation.setParams({ entryId } as never);
  }, [navigation, entryId]);

  async function deleteAndLeave() {
    if (!(await draft.remove())) throw draft.state.getState().failure;
    navigation.goBack();
  }

  const isOpen = phase === 'open';
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label="Delete entry"
      variant="quiet"
      onPress={() => setDeleting(true)}
    />
  );

  return (
    <StackScreen
      title={saved ? formatDay(saved.createdAt, today, 'long') : isOpen ? 'New entry' : 'Journal'}
      action={isOpen && saved && deleteButton}
      scroll={false}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <View className="flex-1 gap-2 px-6" style={{ paddingBottom: bottom + 8 }}>
          <ErrorNotice error={failure} onRetry={isOpen ? draft.save : draft.refresh} />
          {isOpen && (
            <>
              {saved?.recovered && <Notice icon="git-branch-outline" text={RECOVERED} />}
              <EntryFields key={loads} text={text} onChange={draft.edit} />
              <Text variant="small" tone={failure ? 'error' : 'quiet'} className="text-center">
                {describeSaving({ saved, failure })}
              </Text>
              {failure !== undefined && <UnsavedGuard />}
            </>
          )}
          {phase === 'gone' && !isDeleting && (
            <EmptyState
              icon="book-outline"
              title="This entry isn’t here"
              text="It may have been deleted on another device."
              action={{ label: 'Back to your journal', onPress: () => navigation.goBack() }}
            />
          )}
        </View>
      </KeyboardAvoidingView>
      {isDeleting && (
        <ConfirmSheet
          title="Delete this entry?"
          text="It will be removed from all your devices. This can’t be undone."
          confirmLabel="Delete"
          danger
          onConfirm={deleteAndLeave}
          onClose={() => setDeleting(false)}
        />
      )}
    </StackScreen>
  );
}
