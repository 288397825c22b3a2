import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Account, AccountService } from '@/lib/account/account';
import { onReturn } from '@/lib/conditions/conditions';
import { storedValue } from '@/lib/database/stored-value';
import {
  askNotificationPermission,
  readNotificationPermission,
} from '@/lib/notifications/permission';
import {
  prepareReminders,
  remindersWorkHere,
  setDailyReminder,
} from '@/lib/reminder/daily-reminder';

import { updateProfile } from './profile';
import { useSession } from './session';

/** Whether the system lets the app notify. Unknown until it has answered. */
export const reminderAllowed = createStore<boolean | undefined>(() => undefined);

interface Choice {
  time: string | null;
}

/** A choice that the server doesn't have yet. On this phone it stands in place of the account's. */
export const unsentReminder = createStore<Choice | undefined>(() => undefined);

const savedUnsent = storedValue<Choice>('reminder.unsent');
const sending = new Mutex();
const hasAsked = storedValue<true>('reminder.asked');
const turns = new Mutex();

function chosenTime(session = useSession.getState()): string | null {
  const unsent = unsentReminder.getState();
  if (unsent) return unsent.time;
  return session.status === 'signed-in' ? session.profile.reminder_time : null;
}

async function askPermission(): Promise<boolean> {
  await prepareReminders();
  const isAllowed = (await askNotificationPermission()) === 'granted';
  reminderAllowed.setState(isAllowed);
  return isAllowed;
}

/** Makes this phone's schedule agree with the account's time and the system's permission. */
function followSettings({ db, signal }: Account): Promise<void> {
  return turns.runExclusive(async () => {
    const permission = await readNotificationPermission();
    reminderAllowed.setState(permission === 'granted');
    // A reminder set on another phone needs this one's permission. That is asked for once.
    if (chosenTime() && permission === 'askable' && !(await hasAsked.read(db))) {
      await hasAsked.write(db, true);
      await askPermission();
    }
    if (!signal.aborted) await setDailyReminder(reminderAllowed.getState() ? chosenTime() : null);
  });
}

function sendChoice({ db, signal }: Account): Promise<void> {
  return sending.runExclusive(async () => {
    const choice = unsentReminder.getState();
    if (!choice || signal.aborted) return;
    await updateProfile({ reminder_time: choice.time });
    if (unsentReminder.getState() !== choice) return;
    unsentReminder.setState(undefined, true);
    await savedUnsent.remove(db);
  });
}

/** Sets the reminder to `HH:MM`, or turns it off. Without permission it changes nothing. */
export async function chooseReminder(account: Account, time: string | null): Promise<void> {
  if (time && !(await askPermission())) return;
  unsentReminder.setState({ time }, true);
  await savedUnsent.write(account.db, { time });
  await followSettings(account);
  // If it fails, it is sent when the network or the person comes back.
  await sendChoice(account).catch(() => undefined);
}

export const reminderService: AccountService = {
  start(account) {
    if (!remindersWorkHere || account.role !== 'client') return () => {};
    const loaded = savedUnsent.read(account.db).then((choice) => {
      if (choice && !account.signal.aborted) unsentReminder.setState(choice, true);
    });
    // If it fails, the next return to the app tries again.
    const follow = () =>
      void loaded
        .then(() => followSettings(account))
        .then(() => sendChoice(account))
        .catch(() => undefined);
    const stopOnReturn = onReturn(account.conditions, follow);
    const stopOnChange = useSession.subscribe((now, before) => {
      if (now.status !== 'signed-in') return;
      if (before.status !== 'signed-in' || chosenTime(now) !== chosenTime(before)) follow();
    });
    return () => {
      stopOnReturn();
      stopOnChange();
      unsentReminder.setState(undefined, true);
    };
  },
  erase: () => turns.runExclusive(() => setDailyReminder(null)),
};
