import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryFields } from '@/components/journal/EntryFields';
import { LeaveGuard } from '@/components/journal/LeaveGuard';
import { Confirmation, ConfirmSheet } from '@/components/ui/Confirmation';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { NEW_ENTRY, type ScreenProps } from '@/constants/routes';
import { useJournalDraft } from '@/hooks/useJournalDraft';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/lib/dates';
import { isBlank, type DraftState } from '@/lib/journal/draft';

const RECOVERED =
  'This text was changed or deleted on another device at the same time, so it was kept as an entry of its own.';

const ELSEWHERE = {
  edited: 'This now shows the changes made on another device.',
  'edited-too':
    'This was also edited on another device. That text is in your journal, marked Recovered.',
  deleted: 'This was deleted on another device. If you go on writing, it is kept as a new entry.',
};

const DELETING = {
  title: 'Delete this entry?',
  text: 'It will be removed from all your devices. This can’t be undone.',
  confirmLabel: 'Delete',
  danger: true,
};

function describeSaving({ saved, failure, elsewhere, text }: DraftState): string {
  if (failure || elsewhere === 'deleted') return 'Not saved';
  if (!saved) return 'Saves as you write';
  if (isBlank(text)) return 'Empty, so your earlier text is kept';
  return saved.syncState === 'synced' ? 'Saved and synced' : 'Saved on this device';
}

export function EntryScreen({ route: { params } }: ScreenProps<'JournalEntry'>) {
  const navigation = useNavigation();
  const today = useToday();
  const { bottom } = useSafeAreaInsets();
  const { draft, ...state } = useJournalDraft(
    params.entryId === NEW_ENTRY ? undefined : params.entryId,
  );
  const { phase, text, loads, saved, failure, elsewhere } = state;
  const [isDeleting, setDeleting] = useState(false);

  // So that reloading the browser comes back to what was written.
  const entryId = saved?.id;
  useEffect(() => {
    if (entryId) navigation.setParams({ entryId } as never);
  }, [navigation, entryId]);

  async function deleteEntry() {
    if (!(await draft.remove())) throw draft.state.getState().failure;
  }

  const isOpen = phase === 'open';
  const notice = elsewhere ? ELSEWHERE[elsewhere] : saved?.recovered && RECOVERED;
  const isErased = isBlank(text) && saved && elsewhere !== 'deleted';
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
              {notice && <Notice role="status" icon="git-branch-outline" text={notice} />}
              <EntryFields key={loads} text={text} onChange={draft.edit} />
              <Text variant="small" tone={failure ? 'error' : 'quiet'} className="text-center">
                {describeSaving(state)}
              </Text>
            </>
          )}
          {phase === 'gone' && !isDeleting && !isErased && (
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
          {...DELETING}
          onConfirm={() => deleteEntry().then(navigation.goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
      {!isDeleting && (isErased || (isOpen && failure !== undefined)) && (
        <LeaveGuard>
          {({ leave, stay }) =>
            isErased ? (
              <Sheet title={DELETING.title} onClose={stay}>
                <Confirmation
                  {...DELETING}
                  text={`You erased its text. ${DELETING.text}`}
                  cancelLabel="Keep the earlier text"
                  onConfirm={deleteEntry}
                  onClose={leave}
                />
              </Sheet>
            ) : (
              <ConfirmSheet
                title="Leave without saving?"
                text="This device couldn’t save your latest changes. Its storage may be full."
                confirmLabel="Leave anyway"
                cancelLabel="Stay"
                danger
                onConfirm={leave}
                onClose={stay}
              />
            )
          }
        </LeaveGuard>
      )}
    </StackScreen>
  );
}
