const BUGS = [TypeError, RangeError, ReferenceError, SyntaxError];
const STACK_FRAME = /^\s+at |@.*:\d+$/;

/**
 * Logs `error` if it is a programming error, which no retry will cure, and says whether it was. The
 * message is left out, since it can quote what someone wrote.
 */
export function reportIfBug(error: unknown): boolean {
  if (!BUGS.some((kind) => error instanceof kind)) return false;
  const { name, message, stack = '' } = error as Error;
  const lines = stack.replace(`${name}: ${message}`, '').split('\n');
  console.error([name, ...lines.filter((line) => STACK_FRAME.test(line))].join('\n'));
  return true;
}
