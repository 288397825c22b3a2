import { countryOf } from '@therapist-finder/contract';

import { deviceCountry } from '@/lib/directory/device-country';
import { useRegionStore } from '@/stores/region';

/** Where the client said they are. Never a guess. */
export const useRegion = () => useRegionStore((state) => state.region);

/** The country of that choice, or else the device's. Works while signed out. */
export function useCountry(): string | undefined {
  const region = useRegion();
  return region ? countryOf(region) : deviceCountry();
}
