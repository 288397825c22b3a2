import { useMutation } from '@tanstack/react-query';
import {
  isListed,
  missingForReview,
  type Profile,
  type ReviewedField,
} from '@therapist-finder/contract';

import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useVerificationWatch } from '@/hooks/useVerificationWatch';
import { changeProfile } from '@/stores/profile';

type OwnDetails = NonNullable<Profile['therapist']>;

const ADD_SPECIALTY = 'To appear in Find, choose at least one specialty.';
const FIELD_NAMES: Record<ReviewedField, string> = {
  title: 'title',
  credentials: 'credentials',
  licence_region: 'licence region',
};

function describeMissing(therapist: OwnDetails): string | undefined {
  const names = missingForReview(therapist).map((field) => FIELD_NAMES[field]);
  if (names.length === 0) return undefined;
  return `To be reviewed, add and save your ${names.join(', ').replace(/, (?=[^,]*$)/, ' and ')}.`;
}

function Rejected({ therapist }: { therapist: OwnDetails }) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => changeProfile((api) => api.resubmit()),
  });
  const nextStep =
    describeMissing(therapist) ?? 'Save any corrections below, then ask for another review.';
  return (
    <>
      <Notice
        variant="error"
        title="Verification rejected"
        text={[therapist.rejection_reason, nextStep].filter(Boolean).join('\n')}
        action={{ label: 'Ask for another review', busy: isPending, onPress: mutate }}
      />
      <ErrorNotice error={error} onRetry={mutate} />
    </>
  );
}

/** Where the application stands, and what happens next. */
export function VerificationStatus({ therapist }: { therapist: OwnDetails }) {
  useVerificationWatch();

  switch (therapist.verification) {
    case 'rejected':
      return <Rejected therapist={therapist} />;
    case 'verified':
      return isListed(therapist) ? (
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
      return (
        <Notice variant="caution" icon="time-outline" title="Verification pending" text={text} />
      );
    }
  }
}
