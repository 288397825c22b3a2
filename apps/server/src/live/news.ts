import type { RelayedReadPosition, Typing } from '@therapist-finder/contract';

import type { MessagePlace } from '../chat/queries';

/** What one process tells the others, for the people in `to`. It carries ids, and never text. */
export type News = { to: string[] } & (
  | { kind: 'message'; place: MessagePlace }
  | { kind: 'read'; position: RelayedReadPosition }
  | { kind: 'typing'; typing: Typing }
  | { kind: 'connection'; id: string }
  | { kind: 'sign_out'; tokenHash?: string }
);
