import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import type { AccountService } from '@/lib/account/account';
import { deviceConditions } from '@/lib/conditions/device-conditions';

// Calls always go out and fail at once, so a screen shows its retry button instead of waiting.
export const serverReads = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

deviceConditions.subscribe(({ online, foreground }) => {
  onlineManager.setOnline(online);
  focusManager.setFocused(foreground);
});

export const serverReadsService: AccountService = { start: () => () => serverReads.clear() };
