import { getSystemErrorMap } from 'node:util';

import { causesOf } from '../../platform/log';
import { OperatorError } from '../../platform/operator-error';

/** Rethrows an error as `outcome`, with the reason that the disk or the database gave. */
export function explainFailure(outcome: string) {
  return (error: unknown): never => {
    const cause: NodeJS.ErrnoException | undefined =
      error instanceof OperatorError ? error : causesOf(error).at(-1);
    const reason = getSystemErrorMap().get(cause?.errno ?? 0)?.[1] ?? cause?.message;
    throw new OperatorError(`${outcome}: ${reason}`, { cause: error });
  };
}
