import { finished } from 'node:stream';

import { CONCURRENCY_LIMITS, RATE_LIMITS, type Profile } from '@therapist-finder/contract';

import { requireRole } from '../auth/sessions';
import type { Queryable } from '../../platform/database/database';
import type { Api } from '../../platform/http/api';
import { notFound } from '../../platform/http/refusals';
import type { Services } from '../../platform/services';
import { createPersonalLimit } from '../../platform/limits/limits';
import { createQueues } from '../../platform/limits/queues';
import { findPhoto, PHOTO_PATH, reencodePhoto, savePhoto } from './photo';
import { editProfile, readProfile, resubmit } from './queries';

/** Uploads held in memory at once. The others wait unread. */
const UPLOADS_AT_ONCE = 8;

export function profileRoutes(api: Api, services: Services): void {
  const { db } = services;
  const limitPhotos = createPersonalLimit(
    services,
    { key: 'photos', wording: 'photos' },
    RATE_LIMITS.photos,
  );
  const ownUploads = createQueues(1, CONCURRENCY_LIMITS.inFlight);
  const allUploads = createQueues(UPLOADS_AT_ONCE);

  /** Triggers queue a job that tells the person's peers. This runs it without waiting for the poll. */
  async function change(work: (tx: Queryable) => Promise<Profile>): Promise<Profile> {
    const profile = await db.transaction(work);
    void services.background.runNow('announcements');
    return profile;
  }

  api.handle('getMe', ({ caller }) => readProfile(db.owner, caller.id));

  api.handle('updateMe', ({ caller, body }) => {
    if (body.therapist) requireRole(caller, 'therapist');
    return change((tx) => editProfile(tx, caller.id, body));
  });

  api.handle('resubmit', ({ caller }) => {
    requireRole(caller, 'therapist');
    return change((tx) => resubmit(tx, caller.id));
  });

  api.handle(
    'setPhoto',
    async ({ caller, request }) => {
      const jpeg = await reencodePhoto(request);
      return change((tx) => savePhoto(tx, caller.id, jpeg));
    },
    async function beforeBody(caller, reply) {
      requireRole(caller, 'therapist');
      finished(reply.raw, await ownUploads.acquire(caller.id));
      await db.transaction((tx) => limitPhotos(tx, caller.id));
      finished(reply.raw, await allUploads.acquire('all'));
    },
  );

  api.handle('removePhoto', ({ caller }) => {
    requireRole(caller, 'therapist');
    return change((tx) => savePhoto(tx, caller.id, null));
  });

  // An image element cannot send a token, so a photo's name is unguessable instead.
  api.app.get<{ Params: { name: string } }>(`${PHOTO_PATH}/:name`, async (request, reply) => {
    const jpeg = await api.queueByNetwork(request, () => findPhoto(db.owner, request.params.name));
    if (!jpeg) throw notFound('photo');
    // A browser's cache would outlast a sign-out, and show who someone's therapist is.
    reply.type('image/jpeg').header('cache-control', 'no-store');
    return jpeg;
  });
}
