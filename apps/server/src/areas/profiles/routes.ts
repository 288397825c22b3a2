import { RATE_LIMITS, type Profile } from '@therapist-finder/contract';

import { requireRole } from '../auth/sessions';
import type { Queryable } from '../../platform/database/database';
import type { Api } from '../../platform/http/api';
import { notFound } from '../../platform/http/refusals';
import type { Services } from '../../platform/services';
import { personalLimit } from '../../platform/limits/limits';
import { findPhoto, PHOTO_PATH, reencodePhoto, savePhoto } from './photo';
import { editProfile, readProfile, resubmit } from './queries';

export function profileRoutes(api: Api, services: Services): void {
  const { db } = services;
  const photoLimit = personalLimit(
    services,
    { key: 'photos', wording: 'photos' },
    RATE_LIMITS.photos,
  );

  /** Triggers queue the word to the person's peers. This sends it without waiting for the poll. */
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

  api.handle('setPhoto', async ({ caller, request }) => {
    requireRole(caller, 'therapist');
    await db.transaction(photoLimit(caller.id).spend);
    const jpeg = await reencodePhoto(request);
    return change((tx) => savePhoto(tx, caller.id, jpeg));
  });

  api.handle('removePhoto', ({ caller }) => {
    requireRole(caller, 'therapist');
    return change((tx) => savePhoto(tx, caller.id, null));
  });

  // An image element cannot send a token, so a photo's name is unguessable instead.
  api.app.get<{ Params: { name: string } }>(`${PHOTO_PATH}/:name`, async (request, reply) => {
    const jpeg = await findPhoto(db.owner, request.params.name);
    if (!jpeg) throw notFound('photo');
    reply.type('image/jpeg').header('cache-control', 'private, max-age=31536000, immutable');
    return jpeg;
  });
}
