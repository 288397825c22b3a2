import { useState } from 'react';

import { preferences } from '@/lib/preferences/storage';

import { useCountry } from './useRegion';

/** The country whose numbers Help now shows. A change lasts until the usual country changes. */
export function useHelpCountry() {
  const usual = useCountry();
  const key = `help-country.instead-of.${usual}`;
  const [chosen, setChosen] = useState(() => preferences.getItem(key));
  return {
    country: chosen ?? usual,
    choose(country: string) {
      setChosen(country);
      preferences.setItem(key, country);
    },
  };
}
