import * as z from 'zod';

import { signedInDeviceSchema } from './auth';
import { idSchema, timestampSchema } from './common';
import { blockSchema, connectionSchema } from './connections';
import { journalEntrySchema } from './journal';
import { messageSchema } from './messages';
import { moodEntrySchema } from './mood';
import { profileSchema } from './profiles';

export const dataExportSchema = z.object({
  format: z.literal(1),
  exported_at: timestampSchema,
  profile: profileSchema,
  photo: z.string().nullable().describe('A therapist’s photo, as a data URL'),
  connections: z.array(connectionSchema),
  messages: z.array(messageSchema),
  reports: z
    .array(z.object({ reason: z.string(), created_at: timestampSchema }))
    .describe('Those that the caller made'),
  devices: z.array(signedInDeviceSchema),
  blocks: z.array(blockSchema),
  shortlist: z.array(
    z.object({ id: idSchema, display_name: z.string(), saved_at: timestampSchema }),
  ),
  review: z
    .object({
      shown_credentials: z.record(z.string(), z.string()).nullable(),
      last_rejection: z.string().nullable(),
    })
    .nullable()
    .describe('What the operator last saw of a therapist, and why they last rejected them'),
  mood: z.array(moodEntrySchema),
  journal: z.array(journalEntrySchema),
});

export type DataExport = z.infer<typeof dataExportSchema>;
