import * as z from 'zod';

import { idSchema, timestampSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { messageSchema } from './messages';
import { therapistDetailsSchema } from './profiles';
import { optionalText, trimmedText } from './text';
import { choiceOf, ROLES, type Role } from './vocabulary';

export const CONNECTION_STATUSES = ['pending', 'active', 'declined', 'ended'] as const;
export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];

/** Every legal change of status, and who may make it. */
const TRANSITIONS: readonly { from: ConnectionStatus; to: ConnectionStatus; by: Role }[] = [
  { from: 'pending', to: 'active', by: 'therapist' },
  { from: 'pending', to: 'declined', by: 'therapist' },
  { from: 'pending', to: 'ended', by: 'client' },
  { from: 'active', to: 'ended', by: 'client' },
  { from: 'active', to: 'ended', by: 'therapist' },
];

export function canTransition(from: ConnectionStatus, to: ConnectionStatus, by: Role): boolean {
  return TRANSITIONS.some((legal) => legal.from === from && legal.to === to && legal.by === by);
}

/** A client has at most one open connection. */
export function isOpen({ status }: { status: ConnectionStatus }): boolean {
  return status === 'pending' || status === 'active';
}

const peerSchema = therapistDetailsSchema
  .pick({ photo_url: true, reply_time: true, away_note: true })
  .extend({ id: idSchema, display_name: z.string(), deleted: z.boolean() });

/** A connection as one of its two members sees it. */
export const connectionSchema = z.object({
  id: idSchema,
  client_id: idSchema,
  therapist_id: idSchema,
  request_message: z.string().nullable(),
  status: z.enum(CONNECTION_STATUSES),
  created_at: timestampSchema,
  updated_at: timestampSchema.describe('The last change of status'),
  accepted_at: timestampSchema.nullable().describe('Null if it never became active'),
  ended_by: z.enum(ROLES).nullable().describe('Null unless a member ended it'),
  blocked: z.boolean().describe('Whether the caller has blocked the peer'),
  peer: peerSchema,
  last_seq: z.int(),
  client_read_seq: z.int(),
  therapist_read_seq: z.int(),
  unread_count: z.int().describe('The peer’s messages past the caller’s read position'),
  last_message: messageSchema.nullable(),
});

export const connectionRequestSchema = z.object({
  therapist_id: idSchema,
  request_message: optionalText(trimmedText(TEXT_LIMITS.requestMessage)),
});

export const statusChangeSchema = z.object({ status: choiceOf(CONNECTION_STATUSES) });

export const reportSchema = z.object({
  reason: trimmedText(TEXT_LIMITS.reportReason).min(1, 'Say what happened.'),
});

export type Connection = z.infer<typeof connectionSchema>;
export type Peer = z.infer<typeof peerSchema>;
