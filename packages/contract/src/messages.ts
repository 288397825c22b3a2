import * as z from 'zod';

import { idSchema, timestampSchema } from './common';
import { PAGE_LIMITS, TEXT_LIMITS } from './limits';
import { trimmedText } from './text';

const LARGEST_SEQ = 2 ** 31 - 1;
const seqSchema = z.int().min(0).max(LARGEST_SEQ);
const seqInQuerySchema = z.coerce.number<number>().pipe(seqSchema);

export const messageSchema = z.object({
  id: idSchema,
  connection_id: idSchema,
  sender_id: idSchema,
  seq: seqSchema.describe('1, 2, 3 within the connection, in commit order'),
  body: z.string(),
  created_at: timestampSchema,
  read_at: timestampSchema.nullable(),
  client_temp_id: z.string(),
});

export const messageBodySchema = trimmedText(TEXT_LIMITS.messageBody).min(1, 'Write a message.');

export const outgoingMessageSchema = z.object({
  connection_id: idSchema,
  body: messageBodySchema,
  client_temp_id: z.string().regex(/^[ -~]{1,100}$/, 'Use 1 to 100 printable ASCII characters.'),
});

export const readPositionSchema = z.object({ connection_id: idSchema, up_to: z.int().min(0) });
export const typingSchema = z.object({ connection_id: idSchema });

export const historyQuerySchema = z
  .object({
    connection_id: idSchema,
    before: seqInQuerySchema.optional(),
    after: seqInQuerySchema.optional(),
    cursor: z.string().max(100).optional().describe('The last page’s `next`: further the same way'),
    limit: z.coerce.number<number>().int().min(1).max(PAGE_LIMITS.messagesMax).optional(),
  })
  .refine(({ before, after }) => before === undefined || after === undefined, {
    path: ['after'],
    error: 'Give before or after, not both.',
  });

export type Message = z.infer<typeof messageSchema>;
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;
export type ReadPosition = z.infer<typeof readPositionSchema>;
export type Typing = z.infer<typeof typingSchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
