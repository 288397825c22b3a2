import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { ErrorNotice } from '@/components/ui/Notice';
import { pickPhoto } from '@/lib/photo/pick-photo';
import { changeProfile } from '@/stores/profile';

export function PhotoEditor({ name, photoUrl }: { name: string; photoUrl: string | null }) {
  const [removing, setRemoving] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn() {
      const body = await pickPhoto();
      return body && changeProfile((api) => api.setPhoto({ body }));
    },
  });

  return (
    <>
      <View className="flex-row items-center gap-4">
        <Avatar name={name} photoUrl={photoUrl} size={72} />
        <View className="flex-1 flex-row flex-wrap gap-1">
          <Button
            label={photoUrl ? 'Change photo' : 'Add a photo'}
            variant="secondary"
            compact
            className="max-w-full"
            busy={isPending}
            onPress={mutate}
          />
          {photoUrl ? (
            <Button
              label="Remove"
              aria-label="Remove photo"
              variant="plain"
              compact
              onPress={() => setRemoving(true)}
            />
          ) : null}
        </View>
      </View>
      <ErrorNotice error={error} onRetry={mutate} />
      {removing && (
        <ConfirmSheet
          title="Remove your photo?"
          text="Clients will see your initials instead. To get the photo back, you’d have to add it again."
          confirmLabel="Remove it"
          cancelLabel="Keep photo"
          danger
          onConfirm={() => changeProfile((api) => api.removePhoto()).then(reset)}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
