import { regionSchema } from '@therapist-finder/contract';
import { getLocales } from 'expo-localization';

/** The country in the device's settings. It is only a guess at where the person is. */
export function deviceCountry(): string | undefined {
  return getLocales()
    .map(({ regionCode }) => regionSchema.safeParse(regionCode).data)
    .find(Boolean);
}
