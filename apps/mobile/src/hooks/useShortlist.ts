import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Therapist } from '@therapist-finder/contract';

import { useAccount } from './useAccount';

export const SHORTLIST = ['shortlist'];

export function useShortlist() {
  const { api } = useAccount();
  return useQuery({
    queryKey: SHORTLIST,
    queryFn: async () => (await api.listShortlist()).items,
    enabled: useIsFocused(),
  });
}

/** Whether a therapist is on the shortlist. A change shows at once, and is undone if it fails. */
export function useSaved(therapist: Therapist) {
  const { api } = useAccount();
  const cache = useQueryClient();
  const params = { id: therapist.id };
  const wasSaved = useShortlist().data?.some(({ id }) => id === therapist.id) ?? false;
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(save: boolean) {
      await (save ? api.saveTherapist({ params }) : api.unsaveTherapist({ params }));
      await cache.cancelQueries({ queryKey: SHORTLIST });
      cache.setQueryData<Therapist[]>(SHORTLIST, (before = []) => [
        ...(save ? [therapist] : []),
        ...before.filter(({ id }) => id !== therapist.id),
      ]);
    },
    // Quick toggles reach the server in order.
    scope: { id: 'shortlist' },
  });
  const saved = isPending ? variables : wasSaved;
  return { saved, toggle: () => mutate(!saved), error };
}
