import { installChromium } from '../lib/chromium';
import { APP } from '../lib/paths';
import { run } from '../lib/processes';
import { runTasks } from '../lib/tasks';
import { build } from './build';

/** Each runner fails when it finds no tests. */
const SUITES: Record<string, (args: string[]) => Promise<unknown>> = {
  vitest: (args) => run('vitest', ['run', ...args]),
  jest: (args) => run('jest', args, { cwd: APP }),
  async playwright(args) {
    await installChromium();
    await build();
    await run('playwright', ['test', ...args]);
  },
};

/** `npm test` runs every suite. `npm test -- playwright chat` passes arguments to one. */
export async function main([name, ...args]: string[]) {
  if (!name) {
    const all = Object.entries(SUITES).map(([name, suite]) => ({ name, run: () => suite([]) }));
    return runTasks([all]);
  }
  const suite = SUITES[name];
  if (!suite) throw new Error(`No suite is named ${name}: ${Object.keys(SUITES).join(', ')}.`);
  await suite(args);
}
