export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const KB = 1024;

/** Longest texts, in Unicode code points. */
export const TEXT_LIMITS = {
  email: 254,
  displayName: 60,
  profileField: 200,
  profileEssay: 2000,
  search: 60,
  requestMessage: 500,
  closingNote: 1000,
  referral: 300,
  messageBody: 4000,
  reportReason: 2000,
  moodNote: 280,
  journalTitle: 120,
  journalBody: 20_000,
} as const;

export const BYTE_LIMITS = {
  requestBody: 256 * KB,
  socketFrame: 64 * KB,
  photo: 10 * KB * KB,
} as const;

export const SIGN_IN_LIMITS = {
  codeDigits: 6,
  /** Too many to guess, so wrong guesses need not cancel such a code. */
  longCodeDigits: 18,
  codeLifetimeMs: 10 * MINUTE_MS,
  guessesPerCode: 5,
  unusedCodes: { max: 5, windowMs: HOUR_MS },
  unusedCodesPerNetwork: { max: 200, windowMs: HOUR_MS },
  furtherCodesPerNetwork: { max: 1, windowMs: 15_000 },
  wrongGuesses: { max: 20, windowMs: DAY_MS },
  tokenIdleMs: 30 * DAY_MS,
} as const;

export const RATE_LIMITS = {
  messages: { max: 120, windowMs: MINUTE_MS },
  connectionRequests: { max: 10, windowMs: DAY_MS },
  reports: { max: 10, windowMs: DAY_MS },
  exports: { max: 10, windowMs: HOUR_MS },
  photos: { max: 30, windowMs: HOUR_MS },
  /** Read positions and typing, each. */
  chatSignals: { max: 600, windowMs: MINUTE_MS },
  /** Those without a valid token, signing in and out aside. Each device has as many again. */
  requestsPerNetwork: { max: 6000, windowMs: MINUTE_MS },
} as const;

export const PAGE_LIMITS = {
  therapists: 20,
  connections: 100,
  messages: 50,
  messagesMax: 200,
} as const;

/** Real failures, not counting time offline, before a message shows as not sent. */
export const SEND_ATTEMPTS = 3;

/** How long a change stays unseen before the server sends its one neutral email. */
export const UNSEEN_EMAIL_DELAY_MS = 15 * MINUTE_MS;

/** How long a request waits before the client is told so, and the therapist reminded. */
export const REQUEST_OVERDUE_MS = 3 * DAY_MS;

/** Far above real use. They bound what one person can make a server store or do. */
export const QUOTAS = {
  /** All of one person's titles and bodies, as UTF-8. */
  journalBytes: 100e6,
  messages: { max: 5000, windowMs: DAY_MS },
  /** Of everything but messages and photos. */
  writtenBytes: { max: 300e6, windowMs: DAY_MS },
  newAccountsPerNetwork: { max: 100, windowMs: DAY_MS },
  furtherAccountsPerNetwork: { max: 1, windowMs: 5 * MINUTE_MS },
  /** Of any kind, refused ones too. Past this the socket is closed. */
  socketEvents: { max: 3000, windowMs: MINUTE_MS },
} as const;

/** For one person, in one server process. */
export const CONCURRENCY_LIMITS = {
  sockets: 20,
  /** Requests running or waiting. */
  inFlight: 250,
  running: 4,
  runningPerNetwork: 8,
} as const;
