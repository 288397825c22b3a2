import type { ComponentProps } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useProfile } from '@/hooks/useAccount';

/** Asks a verified therapist whose licence is only in their own words to choose from the list. */
export function RegionsPrompt({ action }: Pick<ComponentProps<typeof Notice>, 'action'>) {
  const { therapist } = useProfile();
  if (therapist?.verification !== 'verified' || therapist.licensed_in.length > 0) return null;
  return (
    <Notice
      icon="earth-outline"
      title="Choose where you’re licensed"
      text="Clients search by where they are, and see you after those who have chosen. Add yours under “Licensed in”. It is reviewed like your other credentials."
      action={action}
    />
  );
}
