import { queryOptions, useQuery } from '@tanstack/react-query';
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

const aboutQuery = queryOptions({
  queryKey: [KEY],
  queryFn: fetchAbout,
  initialData: (): About => JSON.parse(preferences.getItem(KEY) ?? '{}'),
  initialDataUpdatedAt: 0,
  staleTime: 3_600_000,
});

/** Keeps the clinic's name and contacts on the device, since a crisis line must work offline. */
export function useAboutRefresh(enabled: boolean): void {
  useQuery({ ...aboutQuery, enabled });
}

/** Asks the server nothing, so it can't tell that Help now was opened. */
export function useAbout(): About {
  return useQuery({ ...aboutQuery, enabled: false }).data;
}
