import type { NetworkState } from './conditions';

// In Chromium, netinfo listens only for a change of connection type and can miss going offline.
export function watchNetwork(report: (network: NetworkState) => void): void {
  const reportNow = () => report({ online: navigator.onLine });
  window.addEventListener('online', reportNow);
  window.addEventListener('offline', reportNow);
  reportNow();
}
