import * as z from 'zod';

import {
  codeConfirmationSchema,
  codeRequestSchema,
  codeSentSchema,
  sessionSchema,
  signedInDeviceSchema,
  signInSchema,
} from './auth';
import { cursorQuerySchema, epochSchema, idParamsSchema, pageOf } from './common';
import {
  blockSchema,
  connectionRequestSchema,
  connectionSchema,
  reportSchema,
  statusChangeSchema,
  waveOffSchema,
} from './connections';
import { contentItemSchema } from './content';
import { directoryQuerySchema, searchTextSchema, therapistSchema } from './directory';
import { dataExportSchema } from './export';
import {
  journalChangeSchema,
  journalRemovalSchema,
  journalWriteReplySchema,
  journalWriteSchema,
} from './journal';
import { historyQuerySchema, messageSchema } from './messages';
import {
  dayParamsSchema,
  moodChangeSchema,
  moodEntrySchema,
  moodRangeSchema,
  moodStampSchema,
  moodWriteSchema,
} from './mood';
import { profileEditsSchema, profileSchema } from './profiles';
import { changesOf, changesQuerySchema } from './sync';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Needs no token. */
  public?: true;
  /**
   * Outside the limits that someone else can use up: a network's, or those a person's devices share.
   * Nobody on the same network, or holding a lost phone, may keep a person from signing in or out.
   */
  unmetered?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is an image's bytes, not JSON. */
  upload?: true;
  /** Without one, success is a 204. */
  reply?: z.ZodType;
}

/** The HTTP API. The server's routes, the app's client and the OpenAPI document all come from it. */
export const routes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the database answers',
    public: true,
    reply: z.object({ status: z.literal('ok') }),
  },
  about: {
    method: 'GET',
    path: '/about',
    summary: 'How to reach the operator',
    public: true,
    reply: z.object({
      contact_email: z.string().nullable(),
      clinic_name: z.string().nullable(),
      crisis_phone: z.string().nullable(),
    }),
  },

  requestCode: {
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Email a sign-in code',
    public: true,
    unmetered: true,
    body: codeRequestSchema,
    reply: codeSentSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a code for a token, creating the account if it is new',
    public: true,
    unmetered: true,
    body: signInSchema,
    reply: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token and close its sockets',
  },
  finishSignOut: {
    method: 'POST',
    path: '/auth/finish-sign-out',
    summary: 'The same by the token’s hash, for a device that no longer holds the token',
    public: true,
    unmetered: true,
    body: z.object({
      token_sha256: z.string().regex(/^[\da-f]{64}$/i, 'Give the token’s SHA-256, in hex.'),
    }),
  },
  confirmCode: {
    method: 'POST',
    path: '/auth/confirm-code',
    summary: 'Use up a code that was mailed to the caller, to show that they can read that mailbox',
    body: codeConfirmationSchema,
  },
  listSessions: {
    method: 'GET',
    path: '/me/sessions',
    summary: 'The caller’s signed-in devices, the last used first',
    unmetered: true,
    reply: pageOf(signedInDeviceSchema),
  },
  revokeSession: {
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'Sign out one device, which then erases its data',
    unmetered: true,
    params: idParamsSchema,
  },
  revokeOtherSessions: {
    method: 'DELETE',
    path: '/me/sessions',
    summary: 'Sign out every device but this one',
    unmetered: true,
  },

  getMe: { method: 'GET', path: '/me', summary: 'The caller’s profile', reply: profileSchema },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the caller’s profile',
    body: profileEditsSchema,
    reply: profileSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the caller’s account, end their connections and revoke their tokens',
  },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: 'All of the caller’s data',
    reply: dataExportSchema,
  },
  setPhoto: {
    method: 'PUT',
    path: '/me/photo',
    summary: 'Set a therapist’s photo',
    upload: true,
    reply: profileSchema,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Remove a therapist’s photo',
    reply: profileSchema,
  },
  resubmit: {
    method: 'POST',
    path: '/me/resubmit',
    summary: 'Ask for another review after a rejection',
    reply: profileSchema,
  },

  listTherapists: {
    method: 'GET',
    path: '/therapists',
    summary: 'Search the directory',
    query: directoryQuerySchema,
    reply: pageOf(therapistSchema),
  },
  getTherapist: {
    method: 'GET',
    path: '/therapists/:id',
    summary: 'A listed therapist, or one the caller has a connection with',
    params: idParamsSchema,
    reply: therapistSchema,
  },
  listTowns: {
    method: 'GET',
    path: '/towns',
    summary: 'A few towns that begin with the text, where listed therapists work in person',
    query: z.object({ q: searchTextSchema }),
    reply: pageOf(z.string()),
  },
  listShortlist: {
    method: 'GET',
    path: '/me/shortlist',
    summary: 'The listed therapists whom the caller has saved, whole and newest first',
    reply: pageOf(therapistSchema),
  },
  saveTherapist: {
    method: 'PUT',
    path: '/me/shortlist/:id',
    summary: 'Save a therapist to the caller’s shortlist',
    params: idParamsSchema,
  },
  unsaveTherapist: {
    method: 'DELETE',
    path: '/me/shortlist/:id',
    summary: 'Take a therapist off the caller’s shortlist',
    params: idParamsSchema,
  },

  listConnections: {
    method: 'GET',
    path: '/connections',
    summary: 'The caller’s connections, newest first',
    query: cursorQuerySchema,
    reply: pageOf(connectionSchema).extend({ epoch: epochSchema }),
  },
  getConnection: {
    method: 'GET',
    path: '/connections/:id',
    summary: 'One connection',
    params: idParamsSchema,
    reply: connectionSchema,
  },
  requestConnection: {
    method: 'POST',
    path: '/connections',
    summary: 'Ask a therapist to connect',
    body: connectionRequestSchema,
    reply: connectionSchema,
  },
  changeConnection: {
    method: 'PATCH',
    path: '/connections/:id',
    summary: 'Accept, decline, cancel or end',
    params: idParamsSchema,
    body: statusChangeSchema,
    reply: connectionSchema,
  },
  markConnectionSeen: {
    method: 'POST',
    path: '/connections/:id/seen',
    summary: 'The caller has seen the request, its answer or a closing note, so no email is due',
    params: idParamsSchema,
  },
  waveOff: {
    method: 'POST',
    path: '/connections/:id/no-reply-needed',
    summary: 'The therapist has no need to answer what the client has written so far',
    params: idParamsSchema,
    body: waveOffSchema,
    reply: connectionSchema,
  },
  reportPeer: {
    method: 'POST',
    path: '/connections/:id/report',
    summary: 'Report the other member to the operator',
    params: idParamsSchema,
    body: reportSchema,
  },
  blockPeer: {
    method: 'PUT',
    path: '/connections/:id/block',
    summary: 'End any open connection between the two and prevent new requests',
    params: idParamsSchema,
    reply: connectionSchema,
  },
  unblockPeer: {
    method: 'DELETE',
    path: '/connections/:id/block',
    summary: 'Lift the caller’s block',
    params: idParamsSchema,
    reply: connectionSchema,
  },
  listBlocks: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people whom the caller has blocked, whole and newest first',
    reply: pageOf(blockSchema),
  },
  removeBlock: {
    method: 'DELETE',
    path: '/me/blocks/:id',
    summary: 'Lift the caller’s block on a person in that list',
    params: idParamsSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/messages',
    summary: 'A page of a thread in ascending seq, the newest by default',
    query: historyQuerySchema,
    reply: pageOf(messageSchema),
  },

  listContent: {
    method: 'GET',
    path: '/content',
    summary: 'The published catalog, whole and in shelf order, with an ETag',
    reply: pageOf(contentItemSchema),
  },

  listMoods: {
    method: 'GET',
    path: '/mood',
    summary: 'The caller’s moods between two days, both included, oldest first',
    query: moodRangeSchema,
    reply: pageOf(moodEntrySchema),
  },
  listMoodChanges: {
    method: 'GET',
    path: '/mood/changes',
    summary: 'The moods logged, edited or deleted since the cursor',
    query: changesQuerySchema,
    reply: changesOf(moodChangeSchema),
  },
  putMood: {
    method: 'PUT',
    path: '/mood/:day',
    summary: 'Log or edit a day’s one mood, and get what then stands',
    params: dayParamsSchema,
    body: moodWriteSchema,
    reply: moodChangeSchema,
  },
  deleteMood: {
    method: 'DELETE',
    path: '/mood/:day',
    summary: 'Delete a day’s mood, unless it is newer than the deletion',
    params: dayParamsSchema,
    query: moodStampSchema,
  },

  listJournalChanges: {
    method: 'GET',
    path: '/journal',
    summary: 'The entries written or deleted since the cursor',
    query: changesQuerySchema,
    reply: changesOf(journalChangeSchema),
  },
  putJournalEntry: {
    method: 'PUT',
    path: '/journal',
    summary: 'Write one entry, and get what then stands. A repeat changes nothing.',
    body: journalWriteSchema,
    reply: journalWriteReplySchema,
  },
  deleteJournalEntry: {
    method: 'DELETE',
    path: '/journal/:id',
    summary: 'Delete an entry for good',
    params: idParamsSchema,
    query: journalRemovalSchema,
  },
} as const satisfies Record<string, Route>;

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<Name extends RouteName> = {
  [P in Part & keyof Routes[Name]]: z.input<Routes[Name][P]>;
} & (Routes[Name] extends { upload: true } ? { body: ArrayBuffer } : unknown);

/** What a handler receives, once validated and tidied. */
export type RouteRequest<Name extends RouteName> = {
  [P in Part & keyof Routes[Name]]: z.output<Routes[Name][P]>;
};

export type RouteReply<Name extends RouteName> = Routes[Name] extends { reply: infer Reply }
  ? z.output<Reply>
  : void;
