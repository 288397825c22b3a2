import type { Profile } from '@therapist-finder/contract';

import { ErrorNotice, Notice } from '@/components/ui/Notice';
import type { useSubmit } from '@/hooks/useSubmit';
import { useVerificationWatch } from '@/hooks/useVerificationWatch';

type OwnDetails = NonNullable<Profile['therapist']>;

interface Props {
  therapist: OwnDetails;
  /** Saves any corrections, then asks for another review. */
  resubmitting: ReturnType<typeof useSubmit>;
}

const ADD_SPECIALTY = 'To appear in Find, choose at least one specialty.';

function describeMissing(therapist: OwnDetails): string | undefined {
  const names = therapist.missing_for_review.map((field) => field.replaceAll('_', ' '));
  if (names.length === 0) return undefined;
  return `To be reviewed, add and save your ${names.join(', ').replace(/, (?=[^,]*$)/, ' and ')}.`;
}

function Rejected({ therapist, resubmitting: { submit, busy, error } }: Props) {
  const nextStep =
    describeMissing(therapist) ?? 'Make any corrections below, then ask for another review.';
  return (
    <>
      <Notice
        variant="error"
        title="Verification rejected"
        text={[therapist.rejection_reason, nextStep].filter(Boolean).join('\n')}
        action={{ label: 'Ask for another review', busy, onPress: submit }}
      />
      <ErrorNotice error={error} onRetry={submit} />
    </>
  );
}

/** Where the application stands, and what happens next. */
export function VerificationStatus({ therapist, resubmitting }: Props) {
  useVerificationWatch();

  switch (therapist.verification) {
    case 'rejected':
      return <Rejected therapist={therapist} resubmitting={resubmitting} />;
    case 'verified':
      return therapist.listed ? (
        <Notice variant="sage" title="Verified" text="Clients can see you in Find." />
      ) : (
        <Notice
          variant="caution"
          icon="eye-off-outline"
          title="Verified, but not listed yet"
          text={ADD_SPECIALTY}
        />
      );
    case 'pending': {
      const nextStep =
        describeMissing(therapist) ??
        'Your credentials are waiting for review. We’ll email you the decision.';
      const text = therapist.specialties.length > 0 ? nextStep : `${nextStep} ${ADD_SPECIALTY}`;
      return <Notice variant="waiting" title="Verification pending" text={text} />;
    }
  }
}
