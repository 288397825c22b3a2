import type { NotificationPermission } from './permission';

export async function readNotificationPermission(): Promise<NotificationPermission> {
  // Safari on an iPhone has no notifications in an ordinary tab.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

export async function askNotificationPermission(): Promise<NotificationPermission> {
  if ((await readNotificationPermission()) === 'askable') await Notification.requestPermission();
  return readNotificationPermission();
}
