import type { RefObject } from 'react';

/** A phone has only the pad on its screen. */
export function usePinKeys(_pad: RefObject<unknown>, _onKey: (key: string) => void): void {}
