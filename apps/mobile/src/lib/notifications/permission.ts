import * as Notifications from 'expo-notifications';

/** Once `denied`, the system no longer asks, and only its settings can allow notifications. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

function simplify(answer: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'askable' : 'denied';
}

export async function readNotificationPermission(): Promise<NotificationPermission> {
  return simplify(await Notifications.getPermissionsAsync());
}

/** Shows the system's question, if it may still be asked. Call it from a tap. */
export async function askNotificationPermission(): Promise<NotificationPermission> {
  return simplify(await Notifications.requestPermissionsAsync());
}
