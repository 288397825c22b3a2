import path from 'node:path';

import { APP, CACHE } from './paths';
import { runQuietly } from './processes';

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // By default, every checkout on the machine shares one cache in the temporary folder.
  EXPO_METRO_CACHE_OUTPUT_DIR: path.join(CACHE, 'metro'),
};

/** Run one at a time: NativeWind empties its compiled styles whenever a bundler starts. */
export async function exportApp(folder: string, flags: string[], env: Record<string, string> = {}) {
  await runQuietly('expo', ['export', '--output-dir', folder, ...flags], {
    cwd: APP,
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production', ...env },
  });
}
