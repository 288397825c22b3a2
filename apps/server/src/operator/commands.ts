import type { Command } from './command';
import { sqlCommand } from './sql';

export const COMMANDS: Record<string, Command> = {
  sql: sqlCommand,
};
