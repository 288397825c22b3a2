import * as Notifications from 'expo-notifications';

import { onNotificationTapped } from './taps';

export interface ChatAlert {
  connectionId: string;
  title: string;
  body: string;
  silent: boolean;
}

// One alert for each connection: a later one replaces it.
const ID_PREFIX = 'chat:';

// On Android, sound belongs to the channel and cannot change afterwards.
const { HIGH, LOW } = Notifications.AndroidImportance;
const AUDIBLE = { id: 'messages', name: 'Messages', importance: HIGH };
const SILENT = { id: 'messages-silent', name: 'Messages while audio plays', importance: LOW };

export async function showChatAlert({ connectionId, title, body, silent }: ChatAlert) {
  const { id: channelId, ...channel } = silent ? SILENT : AUDIBLE;
  await Notifications.setNotificationChannelAsync(channelId, channel);
  await Notifications.scheduleNotificationAsync({
    identifier: ID_PREFIX + connectionId,
    // A passive alert does not light up the screen.
    content: { title, body, sound: !silent, interruptionLevel: silent ? 'passive' : 'active' },
    trigger: { channelId },
  });
}

export function dismissChatAlert(connectionId: string): Promise<void> {
  return Notifications.dismissNotificationAsync(ID_PREFIX + connectionId);
}

/** Reports each tap on an alert, including one that launched the app. Returns how to stop. */
export function onChatAlertOpened(open: (connectionId: string) => void): () => void {
  return onNotificationTapped(ID_PREFIX, open);
}
