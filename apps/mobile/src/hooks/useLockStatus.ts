import { createContext, use } from 'react';

import type { LockStatus } from '@/stores/app-lock';

/** Provided around what the app lock covers. The lock's own screen is outside it, and so `open`. */
export const LockStatusContext = createContext<LockStatus>('open');

export const useLockStatus = () => use(LockStatusContext);
