import type { Connection } from '@therapist-finder/contract';

import { chat } from '@/stores/chat';

// Each is a `ConfirmSheet`'s props.

export function unblockingQuestion(name: string) {
  return {
    title: `Unblock ${name}?`,
    text: 'New requests between you become possible again. Your old connection stays ended.',
    confirmLabel: 'Unblock',
  };
}

export function blockingQuestion({ id, peer, blocked }: Connection) {
  const onConfirm = () => chat().setBlocked(id, !blocked);
  if (blocked) return { ...unblockingQuestion(peer.display_name), onConfirm };
  return {
    title: `Block ${peer.display_name}?`,
    text: 'This ends any connection between you and prevents new requests. They aren’t told that you blocked them, and you can unblock them in Settings.',
    confirmLabel: 'Block',
    danger: true,
    onConfirm,
  };
}
