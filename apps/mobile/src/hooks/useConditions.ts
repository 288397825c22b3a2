import { useStore } from 'zustand';

import { deviceConditions } from '@/lib/conditions/device-conditions';

export const useOnline = () => useStore(deviceConditions, ({ online }) => online);
export const useForeground = () => useStore(deviceConditions, ({ foreground }) => foreground);
