import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { SPECIALTIES } from '@therapist-finder/contract';

import { useChat } from '@/stores/chat';

import { useAccount } from './useAccount';
import { useTherapist } from './useDirectory';
import { useRegion } from './useRegion';

/**
 * Those who take clients, share a specialty and a language with the therapist `insteadOf`, may
 * work where the client is, and have not been asked before.
 */
export function useOtherTherapists(insteadOf: string) {
  const { api } = useAccount();
  const region = useRegion();
  // If that therapist is gone, the region is all there is to go by.
  const { data: earlier, isPending } = useTherapist(insteadOf);
  const specialty = SPECIALTIES.filter((it) => earlier?.specialties.includes(it));
  const query = { region, specialty, accepting: true };
  const { data } = useQuery({
    queryKey: ['other therapists', query],
    queryFn: () => api.listTherapists({ query }),
    enabled: useIsFocused() && !isPending,
  });
  const asked = Object.values(useChat((state) => state.connections)).map(({ peer }) => peer.id);
  const spoken = earlier?.languages ?? [];
  const therapists = (data?.items ?? []).filter(
    ({ id, languages }) =>
      !asked.includes(id) &&
      (spoken.length === 0 || languages.some((language) => spoken.includes(language))),
  );
  return { therapists, wanted: specialty };
}
