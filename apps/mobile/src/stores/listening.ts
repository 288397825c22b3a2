import type { ContentItem } from '@therapist-finder/contract';

import type { Account } from '@/lib/account/account';
import {
  createListeningStore,
  NO_LISTENING,
  upgradeListening,
  type Listening,
  type ListeningV1,
} from '@/lib/audio/listening';
import { saveOnChange } from '@/lib/database/save-on-change';
import { storedValue } from '@/lib/database/stored-value';

export const listening = createListeningStore();

const stored = storedValue<Listening | ListeningV1>('listening');

export async function loadListening(account: Account, cachedItems: ContentItem[]): Promise<void> {
  const saved = (await stored.read(account.db)) ?? NO_LISTENING;
  if (account.signal.aborted) return;
  listening.setState(upgradeListening(saved, cachedItems));
  const save = saveOnChange(account, listening, stored, (state) => state);
  if (saved.version === 1) await save();
}
