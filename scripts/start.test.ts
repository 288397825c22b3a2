import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';

import { scripts } from '../package.json';

// If no signal comes it ends by itself, so that a failure leaves nothing running.
const SLOW_TO_DRAIN = `
  const idle = setTimeout(() => console.log('never told'), 20_000);
  process.on('SIGTERM', () => setTimeout(() => (clearTimeout(idle), console.log('drained')), 200));
  console.log('running');`;

test('SIGTERM to `npm start` reaches the server, and npm waits for it to drain', async () => {
  const cwd = await mkdtemp(path.join(tmpdir(), 'tf-start-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await mkdir(path.join(cwd, 'dist'));
  await writeFile(path.join(cwd, 'dist/main.js'), SLOW_TO_DRAIN);
  const manifest = { scripts: { start: scripts.start } };
  await writeFile(path.join(cwd, 'package.json'), JSON.stringify(manifest));

  const npm = execa('npm', ['start', '--silent'], {
    cwd,
    reject: false,
    forceKillAfterDelay: false,
  });
  await once(npm.stdout, 'data');
  npm.kill('SIGTERM');
  expect(await npm).toMatchObject({ stdout: 'running\ndrained', exitCode: 0 });
});
