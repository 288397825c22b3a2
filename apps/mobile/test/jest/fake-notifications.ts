// A fake of expo-notifications, after its types. It shows what the app asks of the system.

type Permission = 'granted' | 'undetermined' | 'denied';

const fresh = () => ({
  permission: 'undetermined' as Permission,
  /** What the person will choose when the system asks. */
  answer: 'granted' as Permission,
  timesAsked: 0,
  /** Shown or scheduled, by identifier. */
  requests: new Map(),
  lastResponse: null,
});

const tapListeners = new Set();

export const notifications = {
  ...fresh(),
  reset: () => Object.assign(notifications, fresh()),
  tap(identifier: string) {
    notifications.lastResponse = {
      notification: { request: notifications.requests.get(identifier) },
    };
    for (const listener of tapListeners) listener(notifications.lastResponse);
  },
};

export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };

export const getPermissionsAsync = async () => ({
  status: notifications.permission,
  granted: notifications.permission === 'granted',
  canAskAgain: notifications.permission !== 'denied',
});

export async function requestPermissionsAsync() {
  if (notifications.permission === 'undetermined') {
    notifications.timesAsked += 1;
    notifications.permission = notifications.answer;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  notifications.requests.set(request.identifier, request);
  return request.identifier;
}

const remove = async (identifier) => void notifications.requests.delete(identifier);
export const dismissNotificationAsync = remove;
export const cancelScheduledNotificationAsync = remove;

export const setNotificationChannelAsync = jest.fn(async () => null);
export const getLastNotificationResponse = () => notifications.lastResponse;
export const clearLastNotificationResponse = () => void (notifications.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
