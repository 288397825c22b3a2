import { licenceCoverage, regionName, type Connection } from '@therapist-finder/contract';

import { Fact } from '@/components/directory/Fact';
import { Notice } from '@/components/ui/Notice';
import { useProfile } from '@/hooks/useAccount';

const WARNINGS = {
  outside: 'That is outside the regions you are licensed in.',
  partly: 'You are licensed in only part of it, so check where they are.',
};

/** Where the client said they will be. A therapist is warned if their licences may not cover it. */
export function SharedRegion({ connection: { region } }: { connection: Connection }) {
  const { therapist } = useProfile();
  if (!region) return null;
  const place = `${therapist ? 'In' : 'You shared that you’re in'} ${regionName(region)}`;
  const coverage = licenceCoverage(therapist?.licensed_in ?? [], region);
  return coverage === 'outside' || coverage === 'partly' ? (
    <Notice variant="caution" icon="alert-circle" title={place} text={WARNINGS[coverage]} />
  ) : (
    <Fact small icon="location-outline" text={place} />
  );
}
