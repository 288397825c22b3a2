import { publishCommand } from '../areas/content/publish';
import { backupCommand } from './backup/backup';
import { restoreCommand } from './backup/restore';
import type { Command, StandaloneCommand } from '../platform/commands/command';
import { reinstateCommand, rejectCommand, suspendCommand } from './people';
import { reportsCommand, resolveCommand } from './reports';
import { pendingCommand, verifyCommand } from './review';
import { sqlCommand } from './sql';

export const COMMANDS: Record<string, Command | StandaloneCommand> = {
  publish: publishCommand,
  pending: pendingCommand,
  verify: verifyCommand,
  reject: rejectCommand,
  suspend: suspendCommand,
  reinstate: reinstateCommand,
  reports: reportsCommand,
  resolve: resolveCommand,
  sql: sqlCommand,
  backup: backupCommand,
  restore: restoreCommand,
};
