import which from 'which';

import type { Tool } from './item';

/** Stops before any work is done, naming every missing program at once. */
export function requireTools(tools: Tool[]): void {
  const byCommand = new Map(tools.map((tool) => [tool.command, tool]));
  const missing = [...byCommand.values()].filter(
    ({ command }) => !which.sync(command, { nothrow: true }),
  );
  if (missing.length === 0) return;
  const lines = missing.map(({ command, install }) => `  ${command}: ${install}`);
  throw new Error(['Rendering needs programs that are not installed:', ...lines].join('\n'));
}
