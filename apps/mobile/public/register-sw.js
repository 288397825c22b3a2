// The service worker lets the app open offline. Browsers offer it on https and loopback only.
if ('serviceWorker' in navigator) {
  // After loading, so that filling the cache doesn't compete with the first screen.
  addEventListener('load', () => navigator.serviceWorker.register('/sw.js').catch(console.warn));

  // This page came from the cache, so a new worker means that it is an old build. Once someone is
  // typing or listening, the new one waits for the next start.
  if (navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener('controllerchange', () => {
      if (!navigator.userActivation.hasBeenActive) location.reload();
    });
  }
}
