import * as Notifications from 'expo-notifications';

/**
 * Reports each tap on a notification whose id starts with `prefix`, including one that launched the
 * app, and passes on the rest of the id. Returns how to stop.
 */
export function onNotificationTapped(prefix: string, open: (rest: string) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null) {
    const id = response?.notification.request.identifier;
    if (!id?.startsWith(prefix)) return;
    Notifications.clearLastNotificationResponse();
    open(id.slice(prefix.length));
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
