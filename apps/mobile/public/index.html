<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Therapist Finder</title>
    <meta
      name="description"
      content="Find a verified therapist and stay supported between sessions."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAFAF8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141816" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      /* The page colour, so that nothing flashes white while the app loads. */
      html {
        background: #fafaf8;
      }
      @media (prefers-color-scheme: dark) {
        html:not([data-theme='light']) {
          background: #141816;
        }
      }
      html[data-theme='light'] {
        color-scheme: light;
      }
      html[data-theme='dark'] {
        background: #141816;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The app's mark stays until the first screen, which waits for the device's database. */
      #root:empty,
      main:empty {
        background: url('/favicon.png') center / 48px no-repeat;
      }
    </style>
    <script src="/theme.js"></script>
    <script src="/register-sw.js" defer></script>
  </head>
  <body>
    <noscript>Therapist Finder needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
