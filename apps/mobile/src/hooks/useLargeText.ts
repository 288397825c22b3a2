import { useWindowDimensions } from 'react-native';

import { useTextScale } from './useTextScale';

/** A screen that holds no more text than one this wide would at the usual size is short of room. */
const NARROWEST = 260;

/** Whether text is so large for the screen that pictures and columns should give way to it. */
export function useLargeText(): boolean {
  const scale = useTextScale();
  return useWindowDimensions().width / scale <= NARROWEST;
}
