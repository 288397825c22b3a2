import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkState } from './conditions';

export function watchNetwork(report: (network: NetworkState) => void): void {
  // Left on, the reachability check polls a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) =>
    report({ online: isConnected !== false, networkType: type }),
  );
  // On iOS, NetInfo misses changes that happen while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
}
