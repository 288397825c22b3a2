import { publishCommand } from '../content/publish';
import type { Command } from './command';
import { sqlCommand } from './sql';

export const COMMANDS: Record<string, Command> = {
  publish: publishCommand,
  sql: sqlCommand,
};
