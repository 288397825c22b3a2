import { TherapistCard } from '@/components/directory/TherapistCard';
import { Section } from '@/components/ui/Section';
import { useOtherTherapists } from '@/hooks/useOtherTherapists';

/** For a client whose request or connection has closed. The link to Find beside it always shows. */
export function OtherTherapists({ insteadOf, most = 3 }: { insteadOf: string; most?: number }) {
  const { therapists, wanted } = useOtherTherapists(insteadOf);
  if (therapists.length === 0) return null;
  return (
    <Section title="Others who may fit">
      {therapists.slice(0, most).map((therapist) => (
        <TherapistCard key={therapist.id} therapist={therapist} wanted={wanted} />
      ))}
    </Section>
  );
}
