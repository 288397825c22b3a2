import { getSystemErrorMap } from 'node:util';

import { causesOf } from '../platform/log';
import { OperatorError } from '../platform/operator-error';

/** The reason that the disk or the database gave. */
export function reasonFor(error: unknown): string | undefined {
  const cause: NodeJS.ErrnoException | undefined =
    error instanceof OperatorError ? error : causesOf(error).at(-1);
  return getSystemErrorMap().get(cause?.errno ?? 0)?.[1] ?? cause?.message;
}

/** Rethrows an error as `outcome`, with its reason. */
export function explainFailure(outcome: string) {
  return (error: unknown): never => {
    throw new OperatorError(`${outcome}: ${reasonFor(error)}`, { cause: error });
  };
}
