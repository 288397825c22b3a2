import { useMutation } from '@tanstack/react-query';

import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useProfile } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { describeAway } from '@/lib/directory/therapist-wording';
import { updateProfile } from '@/stores/profile';

/** Reminds a therapist of what their clients are being told. Shows nothing unless they are away. */
export function AwayNotice() {
  const { therapist } = useProfile();
  const today = useToday();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => updateProfile({ therapist: { away_until: null } }),
  });
  const away = therapist && describeAway(therapist, today);
  if (!away) return null;
  return (
    <>
      <Notice
        icon="moon-outline"
        text={`Clients see “${away}” in place of your reply time.`}
        action={{ label: 'I’m back', busy: isPending, onPress: mutate }}
      />
      <ErrorNotice error={error} onRetry={mutate} />
    </>
  );
}
