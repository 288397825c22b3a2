import type { BrowserContext } from '@playwright/test';

declare const reportViolation: (description: string) => void;

/** Collects what must never happen in the app, whatever a test is about. */
export async function watchForFaults(context: BrowserContext, appUrl: string): Promise<string[]> {
  const faults: string[] = [];
  const { host } = new URL(appUrl);

  function checkHost(address: string) {
    // blob: and data: addresses have no host, and never leave the browser.
    if (![host, ''].includes(new URL(address).host))
      faults.push(`Call to another host: ${address}`);
  }

  context.on('weberror', (fault) => faults.push(`Page error: ${fault.error().stack}`));
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));

  await context.exposeFunction('reportViolation', (description: string) => {
    faults.push(`Content policy violation: ${description}`);
  });
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', (event) => {
      const source = `${event.sourceFile}:${event.lineNumber}`;
      reportViolation(`${event.effectiveDirective} blocked ${event.blockedURI} in ${source}`);
    });
  });
  return faults;
}
