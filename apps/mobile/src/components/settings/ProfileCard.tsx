import { zodResolver } from '@hookform/resolvers/zod';
import { newAccountSchema, TEXT_LIMITS } from '@therapist-finder/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useAccount';
import { useLargeText } from '@/hooks/useLargeText';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useSubmit } from '@/hooks/useSubmit';
import { updateProfile } from '@/stores/profile';

const nameSchema = newAccountSchema.pick({ display_name: true });

/** Holds the form, so that closing the sheet drops what was typed. */
function NameSheet({ onClose }: { onClose(): void }) {
  const { display_name } = useProfile();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { display_name } });
  const { submit, busy, error } = useSubmit(form, (edits) => updateProfile(edits).then(onClose));
  return (
    <Sheet
      title="Your profile"
      onClose={onClose}
      footer={<Button label="Save" busy={busy} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="display_name"
        label="Your name"
        hint="Nobody else sees your email address."
        limit={TEXT_LIMITS.displayName}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} onRetry={submit} />
    </Sheet>
  );
}

export function ProfileCard() {
  const { display_name, email, therapist } = useProfile();
  const openTab = useOpenTab();
  const largeText = useLargeText();
  const [renaming, setRenaming] = useState(false);

  // A therapist's name is part of what is verified, so it is changed in their editor.
  const edit = () => (therapist ? openTab('Profile') : setRenaming(true));

  return (
    <>
      <Card
        className="flex-row items-center gap-3"
        aria-label={`Edit profile: ${display_name}, ${email}`}
        onPress={edit}
      >
        {!largeText && <Avatar name={display_name} photoUrl={therapist?.photo_url} size={56} />}
        <View className="flex-1">
          <Text variant="heading">{display_name}</Text>
          <Text variant="caption" tone="quiet">
            {email}
          </Text>
        </View>
        <Icon name="create-outline" size={22} color="sage" />
      </Card>
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </>
  );
}
