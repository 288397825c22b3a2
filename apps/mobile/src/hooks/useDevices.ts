import { useQuery } from '@tanstack/react-query';

import { useAccount } from './useAccount';

export function useDevices() {
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['sessions'],
    queryFn: () => api.listSessions(),
  });
  return {
    devices: data?.items,
    error,
    reload: () => void refetch(),

    /** Signs out the device with this id, or all but this one. */
    async signOut(id?: string) {
      await (id ? api.revokeSession({ params: { id } }) : api.revokeOtherSessions());
      await refetch();
    },
  };
}
