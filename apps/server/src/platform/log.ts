export interface Log {
  /** `event` is fixed wording. Nothing a user sent belongs in it. */
  failure(event: string, error: unknown): void;
}

/** An error and what caused it, outermost first. */
export function causesOf(error: unknown): (Error & { code?: string })[] {
  return error instanceof Error ? [error, ...causesOf(error.cause)] : [];
}

// An error's message is left out, since drivers and mail servers quote the values they were given.
function describe(error: Error & { code?: string }) {
  const stack = error.stack ?? '';
  const frames = stack.slice(stack.indexOf(error.message) + error.message.length);
  return {
    type: error.constructor.name,
    code: error.code,
    at: frames.match(/(?<=^ {4}at ).+/gm)?.slice(0, 6),
  };
}

/** One JSON line per failure. Requests are not logged: who asked for what is itself private. */
export function createLog(write: (line: string) => void = console.error): Log {
  return {
    failure: (event, error) =>
      write(JSON.stringify({ time: new Date(), event, errors: causesOf(error).map(describe) })),
  };
}
