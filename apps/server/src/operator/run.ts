import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { openStore, requireExistingData } from '../system/store';
import { COMMANDS } from './commands';
import { forTerminal } from './terminal';

function help(): string {
  const rows = Object.entries(COMMANDS).map(([name, { usage, summary }]) => ({
    call: `${name} ${usage}`,
    summary,
  }));
  return [
    'Operator commands:',
    ...rows.map((row) => `  ${row.call.padEnd(25)} ${row.summary}`),
  ].join('\n');
}

export async function runOperator(
  settings: Settings,
  [name = 'help', ...args]: string[],
  write: (text: string) => void = console.log,
): Promise<void> {
  if (['help', '--help', '-h'].includes(name)) return write(help());
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new OperatorError(`There is no command "${name}".\n\n${help()}`);
  const [min, max] = command.takes;
  if (args.length < min || args.length > max) {
    throw new OperatorError(`Usage: operator ${name} ${command.usage}`);
  }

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
