import { Refusal, type Therapist } from '@therapist-finder/contract';

import { ConnectAction } from '@/components/directory/ConnectAction';
import { TherapistDetails } from '@/components/directory/TherapistDetails';
import { EmptyState, LoadingOrError } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { useTherapist } from '@/hooks/useDirectory';
import { useSaved } from '@/hooks/useShortlist';

interface ProfileProps {
  therapist: Therapist;
  /** Set when what is shown may be out of date. */
  refreshError: unknown;
  onRetry(): void;
}

function Profile({ therapist, refreshError, onRetry }: ProfileProps) {
  const { saved, toggle, error } = useSaved(therapist);
  return (
    <StackScreen
      action={
        therapist.listed && (
          <IconButton
            icon={saved ? 'bookmark' : 'bookmark-outline'}
            label={saved ? 'Remove from shortlist' : 'Save to shortlist'}
            onPress={toggle}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={refreshError ?? error} onRetry={refreshError ? onRetry : toggle} />
          <ConnectAction therapist={therapist} stale={Boolean(refreshError)} />
        </>
      }
    >
      <TherapistDetails therapist={therapist} />
    </StackScreen>
  );
}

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
        <LoadingOrError error={error} onRetry={refetch} />
      </StackScreen>
    );
  }
  return <Profile therapist={therapist} refreshError={error} onRetry={refetch} />;
}
