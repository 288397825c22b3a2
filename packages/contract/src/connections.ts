import * as z from 'zod';

import { idSchema, timestampSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { messageSchema } from './messages';
import { therapistDetailsSchema } from './profiles';
import { regionSchema } from './regions';
import { optionalText, trimmedText } from './text';
import { choiceOf, ROLES, VERIFICATIONS, type Role } from './vocabulary';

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

/** The member who declined, cancelled or ended it, if one did. */
export function closedBy({ status, ended_by }: Pick<Connection, 'status' | 'ended_by'>) {
  return status === 'declined' ? 'therapist' : ended_by;
}

/** A client has at most one open connection. */
export function isOpen({ status }: { status: ConnectionStatus }): boolean {
  return status === 'pending' || status === 'active';
}

const peerSchema = therapistDetailsSchema
  .pick({ photo_url: true, reply_time: true, away_note: true, away_until: true })
  .extend({
    id: idSchema,
    display_name: z.string(),
    deleted: z.boolean(),
    verification: z.enum(VERIFICATIONS).nullable().describe('Null unless they are a therapist'),
  });

/** A connection as one of its two members sees it. */
export const connectionSchema = z.object({
  id: idSchema,
  client_id: idSchema,
  therapist_id: idSchema,
  request_message: z.string().nullable(),
  region: z.string().nullable().describe('Where the client will be, if they chose to say'),
  status: z.enum(CONNECTION_STATUSES),
  created_at: timestampSchema,
  updated_at: timestampSchema.describe('The last change of status'),
  accepted_at: timestampSchema.nullable().describe('Null if it never became active'),
  ended_by: z.enum(ROLES).nullable().describe('Null unless a member ended it'),
  note: z.string().nullable().describe('The reason for a decline, or a closing message'),
  referral: z.string().nullable().describe('Who else might help'),
  note_unseen: z.boolean().describe('The peer ended it with a note that the caller has not seen'),
  waiting_since: timestampSchema
    .nullable()
    .describe(
      'For the therapist only: the time of the oldest client message, an accepted request’s included, that they have neither answered nor waved off',
    ),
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
  region: regionSchema.nullish(),
});

export const closingWordsSchema = z.object({
  note: optionalText(trimmedText(TEXT_LIMITS.closingNote)),
  referral: optionalText(trimmedText(TEXT_LIMITS.referral)),
});

export const statusChangeSchema = closingWordsSchema
  .extend({
    status: choiceOf(CONNECTION_STATUSES),
    from: choiceOf(CONNECTION_STATUSES).optional().describe('A 409 unless this is the status now'),
  })
  .refine((change) => !isOpen(change) || !(change.note || change.referral), {
    path: ['note'],
    error: 'A note or a referral goes only with a decline or an ending.',
  });

export const waveOffSchema = z.object({
  up_to: z.int().min(0).optional().describe('The last `seq` seen; by default the newest'),
});

/** Someone whom the caller has blocked, as they knew them. */
export const blockSchema = peerSchema.pick({ id: true, display_name: true, deleted: true }).extend({
  created_at: timestampSchema.nullable().describe('Null for a block from before this was kept'),
});

export const reportSchema = z.object({
  reason: trimmedText(TEXT_LIMITS.reportReason).min(1, 'Say what happened.'),
});

export type Connection = z.infer<typeof connectionSchema>;
export type Block = z.infer<typeof blockSchema>;
export type StatusChange = z.input<typeof statusChangeSchema>;
