import { useQuery } from '@tanstack/react-query';
import type { RouteReply } from '@therapist-finder/contract';

import { connectApi } from '@/lib/backend';
import { preferences } from '@/lib/preferences/storage';

type About = Partial<RouteReply<'about'>>;

const KEY = 'about';

async function fetchAbout(): Promise<About> {
  const about = await connectApi().about();
  preferences.setItem(KEY, JSON.stringify(about));
  return about;
}

/** The clinic's name and contacts. They are kept on the device, since a crisis line must work offline. */
export function useAbout(): About {
  return useQuery({
    queryKey: [KEY],
    queryFn: fetchAbout,
    initialData: (): About => JSON.parse(preferences.getItem(KEY) ?? '{}'),
    initialDataUpdatedAt: 0,
    staleTime: 3_600_000,
  }).data;
}
