/** A browser can't schedule a notification for when the page is closed. */
export const remindersWorkHere = false;

export async function prepareReminders(): Promise<void> {}

export async function setDailyReminder(): Promise<void> {}

export const onReminderTapped = () => () => {};
