import { useMutation } from '@tanstack/react-query';
import type { TherapistDetails } from '@therapist-finder/contract';

import { ErrorNotice } from '@/components/ui/Notice';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { NOT_ACCEPTING } from '@/constants/wording';
import { updateProfile } from '@/stores/profile';

import { AwayRow } from './AwayRow';

/** Unlike the rest of the editor, these take effect at once. */
export function Availability({ therapist }: { therapist: TherapistDetails }) {
  const saved = therapist.accepting;
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (accepting: boolean) => updateProfile({ therapist: { accepting } }),
    // Quick toggles reach the server in order.
    scope: { id: 'accepting' },
  });
  const accepting = isPending ? variables : saved;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="person-add-outline"
          label="Accepting new clients"
          detail={accepting ? undefined : `Your profile says “${NOT_ACCEPTING}”.`}
          value={accepting}
          onChange={mutate}
        />
        <AwayRow awayUntil={therapist.away_until} />
      </RowGroup>
      <ErrorNotice error={error} onRetry={() => mutate(variables ?? saved)} />
    </>
  );
}
