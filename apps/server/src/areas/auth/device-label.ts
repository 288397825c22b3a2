import Bowser from 'bowser';

/** Such as "Firefox on Windows". The header itself is not kept, since it can identify a device. */
export function labelFor(userAgent?: string): string | undefined {
  if (!userAgent?.startsWith('Mozilla/')) return undefined;
  const { browser, os } = Bowser.parse(userAgent.slice(0, 300));
  return [browser.name?.slice(0, 30) || 'A browser', os.name].filter(Boolean).join(' on ');
}
