import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  isListed,
  missingForReview,
  type Profile,
  type ReviewedField,
} from '@therapist-finder/contract';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useForeground } from '@/hooks/useConditions';
import { changeProfile, refreshProfile } from '@/stores/profile';

type OwnDetails = NonNullable<Profile['therapist']>;

const LOOK_AGAIN_MS = 10_000;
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
      >
        <Button
          label="Ask for another review"
          variant="secondary"
          compact
          className="mt-1"
          busy={isPending}
          onPress={mutate}
        />
      </Notice>
      <ErrorNotice error={error} onRetry={mutate} />
    </>
  );
}

/** Where the application stands, and what happens next. */
export function VerificationStatus({ therapist }: { therapist: OwnDetails }) {
  const focused = useIsFocused();
  const onScreen = useForeground() && focused;
  // The operator decides outside the app, possibly in plain SQL, so nothing announces it.
  useEffect(() => {
    if (!onScreen) return;
    void refreshProfile();
    const timer = setInterval(refreshProfile, LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [onScreen]);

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
