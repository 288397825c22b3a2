import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { pickPhoto } from '@/lib/photo/pick-photo';
import { changeProfile } from '@/stores/profile';

export function PhotoEditor({ name, photoUrl }: { name: string; photoUrl: string | null }) {
  const { mutate, isPending, error, variables } = useMutation({
    async mutationFn(change: 'choose' | 'remove') {
      if (change === 'remove') return changeProfile((api) => api.removePhoto());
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
            onPress={() => mutate('choose')}
          />
          {photoUrl ? (
            <Button
              label="Remove"
              aria-label="Remove photo"
              variant="plain"
              compact
              onPress={() => mutate('remove')}
            />
          ) : null}
        </View>
      </View>
      <ErrorNotice error={error} onRetry={() => mutate(variables ?? 'choose')} />
    </>
  );
}
