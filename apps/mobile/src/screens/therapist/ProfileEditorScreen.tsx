import { useState } from 'react';
import { View } from 'react-native';

import { Availability } from '@/components/therapist/Availability';
import { AwayNotice } from '@/components/therapist/AwayNotice';
import { PhotoEditor } from '@/components/therapist/PhotoEditor';
import { ProfileFields } from '@/components/therapist/ProfileFields';
import { RegionsPrompt } from '@/components/therapist/RegionsPrompt';
import { VerificationStatus } from '@/components/therapist/VerificationStatus';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useAccount';
import { useProfileEditor } from '@/hooks/useProfileEditor';

export function ProfileEditorScreen() {
  const { display_name, therapist } = useProfile();
  const editor = useProfileEditor();
  const [discarding, setDiscarding] = useState(false);
  if (!therapist) return null;

  const saveBar = (
    <>
      <ErrorNotice error={editor.saving.error} onRetry={editor.saving.submit} />
      {editor.hasFieldErrors && (
        <Text variant="caption" tone="error">
          Fix what is marked in red, then save.
        </Text>
      )}
      <View className="flex-row gap-3">
        <Button
          label="Discard"
          variant="secondary"
          compact
          className="flex-1"
          onPress={() => setDiscarding(true)}
        />
        <Button
          label="Save"
          compact
          className="flex-1"
          busy={editor.saving.busy}
          onPress={editor.saving.submit}
        />
      </View>
    </>
  );

  return (
    <TabScreen
      title="Profile"
      subtitle={editor.isDirty ? 'Unsaved changes' : 'All changes saved'}
      footer={editor.isDirty && saveBar}
    >
      <OfflineNotice text="You’re offline. Your edits stay on this device until you can save them." />
      <VerificationStatus therapist={therapist} resubmitting={editor.resubmitting} />
      <AwayNotice />
      <RegionsPrompt />
      <PhotoEditor name={display_name} photoUrl={therapist.photo_url} />
      <Availability therapist={therapist} />
      <ProfileFields control={editor.control} />
      {editor.warning && (
        <ConfirmSheet
          title="This needs a new review"
          text="You changed your name, title, credentials or where you’re licensed. Until they are verified again, you won’t appear in Find and can’t accept requests. Your current chats go on."
          confirmLabel="Save and send for review"
          {...editor.warning}
        />
      )}
      {discarding && (
        <ConfirmSheet
          title="Discard your changes?"
          text="Your profile goes back to what was last saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          danger
          onConfirm={editor.discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </TabScreen>
  );
}
