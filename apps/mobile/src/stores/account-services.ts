import type { AccountService } from '@/lib/account/account';

import { appLockService } from './app-lock';
import { chatService } from './chat';
import { dataExportService } from './data-export';
import { journalDiary, moodDiary } from './diaries';
import { formDraftsService } from './form-drafts';
import { lastTabService } from './last-tab';
import { profileService } from './profile';
import { regionService } from './region';
import { reminderService } from './reminder';
import { serverReadsService } from './server-reads';
import { wellbeingService } from './wellbeing';

/** Started in this order at sign-in, for both roles. */
export const accountServices: AccountService[] = [
  appLockService,
  profileService,
  serverReadsService,
  formDraftsService,
  regionService,
  chatService,
  wellbeingService,
  moodDiary.service,
  journalDiary.service,
  reminderService,
  dataExportService,
  lastTabService,
];
