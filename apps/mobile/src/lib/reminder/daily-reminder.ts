import * as Notifications from 'expo-notifications';

import { onNotificationTapped } from '../notifications/taps';

export const remindersWorkHere = true;

const ID = 'mood-reminder';

/** Android asks for permission only once the app has a channel. */
export async function prepareReminders(): Promise<void> {
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(ID, { name: 'Daily reminder', importance });
}

/** Replaces the one daily reminder with one at `HH:MM`, or with none. */
export async function setDailyReminder(time: string | null): Promise<void> {
  if (!time) return Notifications.cancelScheduledNotificationAsync(ID);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  await prepareReminders();
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    // Anyone nearby can read a locked screen.
    content: { title: 'A moment for you', body: 'How was today?' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: ID,
      hour,
      minute,
    },
  });
}

export const onReminderTapped = (open: () => void) => onNotificationTapped(ID, open);
