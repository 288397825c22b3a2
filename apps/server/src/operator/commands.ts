import { publishCommand } from '../content/publish';
import type { Command } from './command';
import {
  pendingCommand,
  reinstateCommand,
  rejectCommand,
  suspendCommand,
  verifyCommand,
} from './people';
import { reportsCommand, resolveCommand } from './reports';
import { sqlCommand } from './sql';

export const COMMANDS: Record<string, Command> = {
  publish: publishCommand,
  pending: pendingCommand,
  verify: verifyCommand,
  reject: rejectCommand,
  suspend: suspendCommand,
  reinstate: reinstateCommand,
  reports: reportsCommand,
  resolve: resolveCommand,
  sql: sqlCommand,
};
