import { publishCommand } from '../areas/content/publish';
import { backupCommand } from './backup/backup';
import { restoreCommand } from './backup/restore';
import type { Command, StandaloneCommand } from '../platform/commands/command';
import { deleteCommand, exportCommand } from './own-data';
import { reinstateCommand, rejectCommand, suspendCommand } from './people';
import { reportsCommand, resolveCommand } from './reports';
import { pendingCommand, verifyCommand } from './review';
import { sqlCommand } from './sql';
import { statusCommand } from './status';
import { testMailCommand } from './test-mail';

export const COMMANDS: Record<string, Command | StandaloneCommand> = {
  status: statusCommand,
  publish: publishCommand,
  pending: pendingCommand,
  verify: verifyCommand,
  reject: rejectCommand,
  suspend: suspendCommand,
  reinstate: reinstateCommand,
  export: exportCommand,
  delete: deleteCommand,
  reports: reportsCommand,
  resolve: resolveCommand,
  sql: sqlCommand,
  backup: backupCommand,
  restore: restoreCommand,
  'test-mail': testMailCommand,
};
