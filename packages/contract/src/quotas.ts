// Far above real use. They bound what one person can make a server store or do.

const DAY_MS = 86_400_000;

export const QUOTAS = {
  /** All of one person's titles and bodies, as UTF-8. */
  journalBytes: 100e6,
  messages: { max: 5000, windowMs: DAY_MS },
  /** Of everything but messages and photos. */
  writtenBytes: { max: 300e6, windowMs: DAY_MS },
  newAccountsPerNetwork: { max: 100, windowMs: DAY_MS },
  furtherAccountsPerNetwork: { max: 1, windowMs: 5 * 60_000 },
  /** Of any kind, refused ones too. Past this the socket is closed. */
  socketEvents: { max: 3000, windowMs: 60_000 },
} as const;

/** For one person, in one server process. */
export const CONCURRENCY_LIMITS = {
  sockets: 20,
  /** Requests running or waiting. */
  inFlight: 250,
  running: 4,
  runningPerNetwork: 8,
} as const;
