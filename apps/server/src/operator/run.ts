import { createLog } from '../platform/log';
import { OperatorError } from '../platform/operator-error';
import type { Settings } from '../platform/settings';
import { requireExistingData } from '../platform/store/data-dir';
import { openStore } from '../platform/store/store';
import { COMMANDS } from './commands';
import { forTerminal } from '../platform/commands/terminal';

const HELP_FLAGS = ['--help', '-h'];

function help(): string {
  const lines = Object.entries(COMMANDS).map(
    ([name, { usage, summary }]) => `  ${`${name} ${usage}`.padEnd(25)} ${summary}`,
  );
  return ['Operator commands:', ...lines].join('\n');
}

export async function runOperator(
  settings: Settings,
  [typed = 'help', ...args]: string[],
  write: (text: string) => void = console.log,
): Promise<void> {
  const name = typed.toLowerCase();
  if (name === 'help' && args[0]) return runOperator(settings, [args[0], '--help'], write);
  if (['help', ...HELP_FLAGS].includes(name)) return write(help());
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new OperatorError(`There is no command "${typed}".\n\n${help()}`);

  const usage = `Usage: operator ${name} ${command.usage}`.trim();
  if (args.some((arg) => HELP_FLAGS.includes(arg))) {
    return write(command.help ?? `${usage}\n\n${command.summary}.`);
  }
  const words = command.usage.split(' ').filter(Boolean);
  const required = words.filter((word) => !word.startsWith('['));
  const [min, max] = command.takes ?? [required.length, words.length];
  if (args.length < min || args.length > max) throw new OperatorError(usage);

  const context = { settings, print: (text: string) => write(forTerminal(text)) };
  if (command.standalone) return command.run(context, ...args);
  requireExistingData(settings);
  const store = await openStore(settings, 'command', createLog());
  try {
    await command.run({ ...store, ...context }, ...args);
  } finally {
    await store.db.close();
  }
}
