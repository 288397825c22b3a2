import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ConditionsState } from './conditions';
import { watchNetwork } from './network';

export const deviceConditions = createStore<ConditionsState>(() => ({
  online: true,
  foreground: AppState.currentState !== 'background',
}));

watchNetwork((network) => deviceConditions.setState(network));
AppState.addEventListener('change', (state) =>
  deviceConditions.setState({ foreground: state === 'active' }),
);
