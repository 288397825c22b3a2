import type { Account, AccountService } from '@/lib/account/account';
import { localDay } from '@/lib/dates';
import { discardOfferedFiles, offerFile } from '@/lib/export/export-file';

import { journalDiary, moodDiary } from './diaries';

/** Returns whether some moods or entries are only on this device, and so not in the file. */
export async function exportMyData({ api, db }: Account): Promise<{ isMissingSome: boolean }> {
  const diaries = [moodDiary, journalDiary];
  await Promise.all(diaries.map((diary) => diary.sync()));
  const unsent = await Promise.all(diaries.map(({ service }) => service.hasUnsentWork?.(db)));
  const json = JSON.stringify(await api.exportMe(), null, 2);
  await offerFile(`therapist-finder-${localDay(new Date())}.json`, json, 'application/json');
  return { isMissingSome: unsent.includes(true) };
}

export const dataExportService: AccountService = {
  // An export is not encrypted, so it doesn't outlast a restart.
  start: () => void discardOfferedFiles(),
  erase: discardOfferedFiles,
};
