import { statfs } from 'node:fs/promises';

import { formatBytes } from './commands/terminal';
import { OperatorError } from './operator-error';

/** Backups and working copies leave this much free, for the database to grow into. */
export const RESERVED_BYTES = 1e9;

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Throws unless `folder` can take `bytes` and keep the reserve. `what` begins the message. */
export async function requireRoom(folder: string, bytes: number, what: string): Promise<void> {
  const free = await freeBytes(folder);
  if (free >= bytes + RESERVED_BYTES) return;
  throw new OperatorError(
    `${what} needs about ${formatBytes(bytes)} in ${folder}, and ${formatBytes(RESERVED_BYTES)} ` +
      `must stay free. Only ${formatBytes(free)} is free.`,
  );
}
