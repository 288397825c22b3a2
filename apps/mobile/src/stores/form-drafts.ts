import type { ProfileEdits } from '@therapist-finder/contract';

import type { AccountService } from '@/lib/account/account';
import { storedValue } from '@/lib/database/stored-value';

export const profileDraft = storedValue<ProfileEdits>('profile-draft');

/** One for all therapists: someone who changes their mind about whom to ask keeps their words. */
export const requestDraft = storedValue<{ request_message?: string | null }>('request-draft');

export const formDraftsService: AccountService = {
  hasUnsentWork: async (db) =>
    Boolean((await profileDraft.read(db)) ?? (await requestDraft.read(db))),
};
