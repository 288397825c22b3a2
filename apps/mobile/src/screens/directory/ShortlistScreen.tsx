import { TherapistCard } from '@/components/directory/TherapistCard';
import { EmptyState, LoadingOrError } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useShortlist } from '@/hooks/useShortlist';

export function ShortlistScreen() {
  const { data: therapists, error, refetch } = useShortlist();
  return (
    <StackScreen title="Shortlist">
      {!therapists ? (
        <LoadingOrError error={error} onRetry={refetch} />
      ) : therapists.length === 0 ? (
        <EmptyState
          icon="bookmark-outline"
          title="Nobody saved yet"
          text="Tap the bookmark on a profile to keep it here while you decide. The therapist isn’t told."
        />
      ) : (
        <>
          <Text variant="caption" tone="second">
            Only you can see this. Anyone who has left Find is hidden until they return.
          </Text>
          <ErrorNotice error={error} onRetry={refetch} />
          {therapists.map((therapist) => (
            <TherapistCard key={therapist.id} therapist={therapist} />
          ))}
        </>
      )}
    </StackScreen>
  );
}
