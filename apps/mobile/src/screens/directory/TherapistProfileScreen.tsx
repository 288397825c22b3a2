import { Refusal } from '@therapist-finder/contract';

import { ConnectAction } from '@/components/directory/ConnectAction';
import { TherapistDetails } from '@/components/directory/TherapistDetails';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { useTherapist } from '@/hooks/useDirectory';

export function TherapistProfileScreen({ route }: ScreenProps<'TherapistProfile'>) {
  const { data: therapist, error, refetch } = useTherapist(route.params.therapistId);

  if (error instanceof Refusal && !error.isTemporary) {
    return (
      <StackScreen>
        <EmptyState
          icon="person-outline"
          title="This profile is no longer available"
          text="Go back to look for another therapist."
        />
      </StackScreen>
    );
  }
  if (!therapist) {
    return (
      <StackScreen>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingCards />}
      </StackScreen>
    );
  }
  return (
    <StackScreen footer={<ConnectAction therapist={therapist} />}>
      <TherapistDetails therapist={therapist} />
    </StackScreen>
  );
}
