import { resolve } from 'node:path';

import type * as z from 'zod';

import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import type { Store } from '../store/store';

export interface CommandContext extends Store {
  settings: Settings;
  /** Writes to the terminal, with control codes made harmless. */
  print(text: string): void;
}

export interface Command {
  /** Its arguments, as in `FILE [--replace]`. One in brackets may be left out. */
  usage: string;
  summary: string;
  /** What `--help` prints, where the usage and the summary are not enough. */
  help?: string;
  /** The fewest and most arguments it takes, if not those of its usage. */
  takes?: [min: number, max: number];
  standalone?: false;
  /** Throws an `OperatorError` to fail with a plain message. */
  run(context: CommandContext, ...args: string[]): Promise<void>;
}

export function parseArgument<Value>(name: string, schema: z.ZodType<Value>, typed?: string) {
  const result = schema.safeParse(typed);
  if (!result.success) throw new OperatorError(`${name}: ${result.error.issues[0]?.message}`);
  return result.data;
}

/** `npm run` moves to the project's folder, and leaves the one it was typed in as `INIT_CWD`. */
export const resolveTypedPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

/** A command that opens the data itself, since opening it creates whatever is missing. */
export interface StandaloneCommand extends Omit<Command, 'run' | 'standalone'> {
  standalone: true;
  run(context: Omit<CommandContext, keyof Store>, ...args: string[]): Promise<void>;
}
