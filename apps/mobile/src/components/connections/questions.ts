import type { Connection } from '@therapist-finder/contract';

import { isClientIn } from '@/lib/chat/selectors';
import { chat } from '@/stores/chat';

// What is asked before a change that cannot be taken back. Each is a `ConfirmSheet`'s props.

export function endingQuestion(connection: Connection) {
  const { id, status, peer } = connection;
  const next = isClientIn(connection) ? ' You can then connect with another therapist.' : '';
  return {
    danger: true,
    onConfirm: () => chat().setStatus(id, 'ended'),
    ...(status === 'pending'
      ? {
          title: 'Cancel your request?',
          text: `${peer.display_name} will no longer see it.${next}`,
          confirmLabel: 'Cancel request',
          cancelLabel: 'Keep waiting',
        }
      : {
          title: 'End this connection?',
          text: `You and ${peer.display_name} won’t be able to message each other, but you can both still read your conversation.${next}`,
          confirmLabel: 'End connection',
          cancelLabel: 'Stay connected',
        }),
  };
}

export function decliningQuestion({ id, peer }: Connection) {
  return {
    title: 'Decline this request?',
    text: `${peer.display_name} will be told, kindly, that you can’t take them on, and can then ask another therapist.`,
    confirmLabel: 'Decline request',
    danger: true,
    onConfirm: () => chat().setStatus(id, 'declined'),
  };
}

export function blockingQuestion({ id, peer, blocked }: Connection) {
  const name = peer.display_name;
  return {
    title: blocked ? `Unblock ${name}?` : `Block ${name}?`,
    text: blocked
      ? 'New requests between you become possible again. Your old connection stays ended.'
      : 'This ends any connection between you and prevents new requests. They aren’t told that you blocked them, and you can unblock them later.',
    confirmLabel: blocked ? 'Unblock' : 'Block',
    danger: !blocked,
    onConfirm: () => chat().setBlocked(id, !blocked),
  };
}
