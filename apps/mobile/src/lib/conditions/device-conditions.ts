import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ConditionsState } from './conditions';
import { watchNetwork } from './network';

const screen = { isActive: AppState.currentState !== 'background', isCovered: false };

export const deviceConditions = createStore<ConditionsState>(() => ({
  online: true,
  foreground: screen.isActive,
}));

function changeScreen(change: Partial<typeof screen>): void {
  const { isActive, isCovered } = Object.assign(screen, change);
  deviceConditions.setState({ foreground: isActive && !isCovered });
}

/** Under the app lock, everything behaves as it does in the background. */
export function setCovered(isCovered: boolean): void {
  if (isCovered !== screen.isCovered) changeScreen({ isCovered });
}

watchNetwork((network) => deviceConditions.setState(network));
AppState.addEventListener('change', (state) => changeScreen({ isActive: state === 'active' }));
