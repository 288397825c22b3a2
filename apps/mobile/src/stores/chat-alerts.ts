import { create } from 'zustand';

import type { Account } from '@/lib/account/account';
import { announce } from '@/lib/announce';
import type { AlertKind } from '@/lib/chat/connection-rules';
import type { ConnectionAlert } from '@/lib/chat/connections';
import type { ChatEngine } from '@/lib/chat/engine';
import { awaitingAttention } from '@/lib/chat/selectors';
import { onReturn } from '@/lib/conditions/conditions';
import { deviceConditions } from '@/lib/conditions/device-conditions';
import { storedValue } from '@/lib/database/stored-value';
import { dismissChatAlert, showChatAlert } from '@/lib/notifications/chat-alerts';
import {
  askNotificationPermission,
  readNotificationPermission,
  type NotificationPermission,
} from '@/lib/notifications/permission';

import { playback } from './playback';
import { currentAccount } from './session';

// Anyone can read a lock screen, so an alert names nobody and quotes nothing.
const WORDING: Record<AlertKind, { title: string; body: string }> = {
  message: { title: 'New message', body: 'Open the app to read it.' },
  request: { title: 'New request', body: 'Open the app to answer it.' },
  answer: { title: 'Your request has an answer', body: 'Open the app to see it.' },
};

type Choice = 'on' | 'off';
const storedChoice = storedValue<Choice>('chat.alerts');

interface AlertSettings {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** Null until the person has been asked on this device. */
  choice: Choice | null;
}

const UNKNOWN: AlertSettings = { permission: null, choice: null };
export const useAlertSettings = create(() => UNKNOWN);

export function alertsAreOn({ permission, choice }: AlertSettings): boolean {
  return permission === 'granted' && choice !== 'off';
}

/** Resolves with whether alerts are on now: turning them on takes the system's permission. */
export async function chooseAlerts(choice: Choice): Promise<boolean> {
  const { db } = currentAccount();
  if (choice === 'on') useAlertSettings.setState({ permission: await askNotificationPermission() });
  await storedChoice.write(db, choice);
  useAlertSettings.setState({ choice });
  return alertsAreOn(useAlertSettings.getState());
}

// An alert that the system will not show or remove leaves the badges and the email to do the job.
const ignore = () => undefined;

export function showAlert({ kind, connectionId }: ConnectionAlert): void {
  if (alertsAreOn(useAlertSettings.getState())) {
    const silent = playback.state.getState().playing;
    showChatAlert({ connectionId, ...WORDING[kind], silent }).catch(ignore);
  } else if (deviceConditions.getState().foreground) {
    // Otherwise only a badge would change, which a screen reader passes over.
    announce(WORDING[kind].title);
  }
}

/** Follows the permission, and takes an alert away once it has been dealt with on any device. */
export function startAlerts(
  { db, conditions, signal }: Account,
  { store }: ChatEngine,
): () => void {
  async function readSettings() {
    const [permission, choice = null] = await Promise.all([
      readNotificationPermission(),
      storedChoice.read(db),
    ]);
    if (!signal.aborted) useAlertSettings.setState({ permission, choice });
  }
  readSettings().catch(ignore);

  const dismiss = (id: string) => void dismissChatAlert(id).catch(ignore);
  const stopFollowing = onReturn(conditions, () => readSettings().catch(ignore));
  const stopDismissing = store.subscribe((now, before) => {
    if (now.connections === before.connections && now.unseenAnswer === before.unseenAnswer) return;
    const still = new Set(awaitingAttention(now));
    for (const id of awaitingAttention(before)) if (!still.has(id)) dismiss(id);
  });

  return () => {
    stopFollowing();
    stopDismissing();
    awaitingAttention(store.getState()).forEach(dismiss);
    useAlertSettings.setState(UNKNOWN);
  };
}
