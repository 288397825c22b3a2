import type { ChatAlert } from './chat-alerts';

const shown = new Map<string, Notification>();
const listeners = new Set<(connectionId: string) => void>();

export async function showChatAlert({ connectionId, title, body, silent }: ChatAlert) {
  await dismissChatAlert(connectionId);
  const notification = new Notification(title, { body, silent });
  notification.onclick = () => {
    window.focus();
    notification.close();
    for (const open of listeners) open(connectionId);
  };
  shown.set(connectionId, notification);
}

export async function dismissChatAlert(connectionId: string): Promise<void> {
  shown.get(connectionId)?.close();
  shown.delete(connectionId);
}

export function onChatAlertOpened(open: (connectionId: string) => void): () => void {
  listeners.add(open);
  return () => listeners.delete(open);
}
