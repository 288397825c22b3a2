import path from 'node:path';

import { installChromium } from '../lib/chromium';
import { exportApp } from '../lib/expo';
import { CACHE } from '../lib/paths';
import { installPostgres, withPostgres } from '../lib/postgres';
import { run, runQuietly } from '../lib/processes';
import { runTasks } from '../lib/tasks';
import { build } from './build';

const script = (name: string) => ({ name, run: () => runQuietly('npm', ['run', name]) });

function exportPhoneBundles() {
  // Hermes' compiler has no build for Linux on Arm, and bytecode would prove nothing more here.
  const flags = ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify'];
  return exportApp(path.join(CACHE, 'phone'), flags, {
    EXPO_PUBLIC_API_URL: 'https://app.example.org',
  });
}

function testServerOnPostgres() {
  // Brief, so that an earlier suite's failure stays in sight at the end of the log.
  const flags = ['--project', 'server', '--reporter', 'dot'];
  return withPostgres((env) => run('vitest', ['run', ...flags], { env }));
}

export async function main() {
  // One after the other, since apt takes a lock.
  await installChromium();
  await installPostgres();

  // What has no deadline shares the processor. The suites, whose tests do, then have it to themselves.
  const checks = runTasks([
    [
      { name: 'build', run: build },
      { name: 'iOS and Android bundles', run: exportPhoneBundles },
    ],
    [script('typecheck'), script('lint'), script('format:check')],
  ]);
  await Promise.allSettled([checks]);
  await runTasks([
    [
      { name: 'build, bundles, types, lint and formatting', run: () => checks },
      { name: 'npm test', run: () => run('npm', ['test']) },
      { name: 'server on PostgreSQL', run: testServerOnPostgres },
      { name: 'installed package', run: () => run('npm', ['run', 'test:package']) },
    ],
  ]);
}
