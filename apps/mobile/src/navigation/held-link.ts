import { Linking } from 'react-native';

import { useAppLock } from '@/stores/app-lock';

// On a phone, a link that arrives under the app lock is followed only once the lock is open.

let held: string | undefined;

function takeHeldLink(): string | undefined {
  if (useAppLock.getState().status !== 'open') return undefined;
  const url = held;
  held = undefined;
  return url;
}

/** Keeps the latest link, also while no navigator exists. Returns how to stop. */
export function holdLinks(): () => void {
  const links = Linking.addEventListener('url', ({ url }) => {
    if (useAppLock.getState().status !== 'open') held = url;
  });
  return () => {
    links.remove();
    held = undefined;
  };
}

export const firstLink = () => takeHeldLink() ?? Linking.getInitialURL();

export function subscribeToLinks(follow: (url: string) => void): () => void {
  const links = Linking.addEventListener('url', ({ url }) => {
    if (useAppLock.getState().status === 'open') follow(url);
  });
  const stopWatchingLock = useAppLock.subscribe(() => {
    const url = takeHeldLink();
    if (url) follow(url);
  });
  return () => {
    links.remove();
    stopWatchingLock();
  };
}
