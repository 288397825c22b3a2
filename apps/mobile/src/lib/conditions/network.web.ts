// In Chromium, netinfo listens only for a change of connection type and can miss going offline.
export function watchNetwork(report: (online: boolean) => void): void {
  const reportNow = () => report(navigator.onLine);
  window.addEventListener('online', reportNow);
  window.addEventListener('offline', reportNow);
  reportNow();
}
