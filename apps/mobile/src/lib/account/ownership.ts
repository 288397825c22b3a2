import type { Profile } from '@therapist-finder/contract';

/**
 * Whether the data that a device holds for `owner` belongs to the person signing in. Someone who
 * joined after the server's last backup has to join again after a restore, under a new id, and
 * their device then holds the only copy of their journal.
 */
export function isSamePerson(owner: Profile, arriving: Profile): boolean {
  if (owner.id === arriving.id) return true;
  const wasRestored = owner.epoch !== arriving.epoch;
  return wasRestored && owner.email === arriving.email && owner.role === arriving.role;
}
