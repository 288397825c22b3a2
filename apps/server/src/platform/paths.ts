import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// In the bundle too, import.meta.url is this source file's place in the package.
const root = fileURLToPath(new URL('../../../..', import.meta.url));
const isCheckout = existsSync(join(root, 'scripts'));

/** Where the files that ship with the server are. */
export const paths = {
  root,
  migrations: join(root, 'apps/server/migrations'),
  routines: join(root, 'apps/server/routines'),
  databaseWorker: join(root, 'apps/server/src/platform/database/embedded/engine-thread.js'),
  databaseCopyWorker: join(root, 'apps/server/src/platform/database/embedded/copy-thread.js'),
  web: join(root, 'dist/web'),
  content: join(root, 'content'),
  defaultData: isCheckout ? join(root, 'data') : join(homedir(), '.therapist-finder'),
};
