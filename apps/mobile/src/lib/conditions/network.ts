import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(report: (online: boolean) => void): void {
  // Left on, the reachability check polls a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
