import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { paths } from '../src/platform/paths';
import type { Environment } from '../src/platform/settings';
import { apiClient } from './client';

function spawnMain(env: Environment, ...args: string[]) {
  const main = join(paths.root, 'apps/server/src/main.ts');
  const child = spawn(process.execPath, ['--import=tsx', main, ...args], { cwd: paths.root, env });
  const exited = once(child, 'close');
  return {
    child,
    exited,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** An operator command in a process of its own, so that it can be sent signals. */
export const spawnOperator = (env: Environment, ...args: string[]) =>
  spawnMain(env, 'operator', ...args);

/** The server in a process of its own, so that it can be sent signals. */
export async function spawnServer(env: Environment) {
  const { child, exited, stop } = spawnMain({ PORT: '0', RATE_LIMIT_SCALE: '10000', ...env });
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (text: Buffer) => {
      const address = /running at (\S+)\n/.exec((output += text));
      if (address) resolve(address[1]!);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void exited.then(() => reject(new Error(output)));
  });
  return {
    exited,
    output: () => output,
    as: ({ token }: { token: string }) => apiClient(() => url, token),
    stop,
  };
}
