import { existsSync } from 'node:fs';

import { chromium } from '@playwright/test';
import which from 'which';

import { installDebianPackage } from './debian';
import { run } from './processes';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome-stable', 'google-chrome'];

export function findChromium(): string | undefined {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) throw new Error(`CHROMIUM_PATH names no file: ${chosen}`);
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true }) ?? '');
  return chosen || [...onPath, chromium.executablePath()].find((file) => existsSync(file));
}

export async function installChromium(): Promise<void> {
  if (findChromium()) return;
  if ((await installDebianPackage('chromium')) && findChromium()) return;
  await run('playwright', ['install', '--no-shell', 'chromium']);
}
