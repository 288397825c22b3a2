import { randomBytes } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { open, rename, type FileHandle } from 'node:fs/promises';

import { OperatorError } from '../platform/operator-error';

export const DRAFT_SUFFIX = '.partial';

export function refuseToOverwrite(path: string): void {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Choose a new file name.`);
}

/** Writes a private file, which gets its name once it is whole. A failure or Ctrl-C leaves nothing. */
export async function writeNewFile<Result>(
  path: string,
  fill: (file: FileHandle) => Promise<Result>,
) {
  const draft = `${path}.${randomBytes(4).toString('hex')}${DRAFT_SUFFIX}`;
  const removeDraft = () => rmSync(draft, { force: true });
  const file = await open(draft, 'wx+', 0o600);
  process.once('exit', removeDraft);
  try {
    const result = await fill(file).finally(() => file.close());
    refuseToOverwrite(path);
    await rename(draft, path);
    return result;
  } finally {
    process.off('exit', removeDraft);
    removeDraft();
  }
}
