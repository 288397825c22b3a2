import { licenceCoverage, regionName, type Therapist } from '@therapist-finder/contract';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/hooks/useRegion';

const CAUTIONS = {
  partly: (place: string) => `Licensed in only part of ${place}`,
  unstated: (place: string) => `Licence not confirmed for ${place}`,
  outside: (place: string) => `No licence listed for ${place}`,
};

/** Shows nothing if the therapist's licence covers the client, or the client hasn't said where they are. */
export function LicenceCaution({ therapist, small }: { therapist: Therapist; small?: boolean }) {
  const region = useRegion();
  if (!region) return null;
  const coverage = licenceCoverage(therapist.licensed_in, region);
  if (coverage === 'covered') return null;
  const caution = CAUTIONS[coverage](regionName(region));
  return small ? (
    <Text variant="caption" tone="caution">
      {caution}
    </Text>
  ) : (
    <Notice
      variant="caution"
      icon="earth-outline"
      text={`${caution}. Ask whether they can see you.`}
    />
  );
}
