import * as z from 'zod';

import { idSchema, timestampSchema } from './common';
import { connectionSchema } from './connections';
import { journalEntrySchema } from './journal';
import { messageSchema } from './messages';
import { moodEntrySchema } from './mood';
import { profileSchema } from './profiles';

export const dataExportSchema = z.object({
  format: z.literal(1),
  exported_at: timestampSchema,
  profile: profileSchema,
  connections: z.array(connectionSchema),
  messages: z.array(messageSchema),
  reports: z
    .array(z.object({ connection_id: idSchema, reason: z.string(), created_at: timestampSchema }))
    .describe('Those that the caller made'),
  mood: z.array(moodEntrySchema),
  journal: z.array(journalEntrySchema),
});

export type DataExport = z.infer<typeof dataExportSchema>;
