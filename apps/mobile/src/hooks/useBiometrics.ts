import { useQuery } from '@tanstack/react-query';

import { findBiometrics } from '@/lib/lock/biometrics';

/** What this phone calls its biometrics, once it is known to have some set up. */
export function useBiometrics(): string | undefined {
  return useQuery({ queryKey: ['biometrics'], queryFn: findBiometrics }).data ?? undefined;
}
