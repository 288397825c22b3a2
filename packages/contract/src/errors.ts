import * as z from 'zod';

/** Every error code, with the HTTP status that carries it. */
const ERROR_STATUS = {
  malformed: 400,
  unauthorized: 401,
  account_deleted: 401,
  account_suspended: 403,
  wrong_role: 403,
  not_found: 404,
  already_connected: 409,
  request_pending: 409,
  not_accepting: 409,
  not_verified: 409,
  not_active: 409,
  needs_review: 409,
  wrong_state: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorDetailSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retry_after: z.number().optional().describe('Seconds to wait, with rate_limited'),
  long_code: z
    .boolean()
    .optional()
    .describe('With rate_limited: a mailed long code still signs in'),
  erase: z.boolean().optional().describe('With unauthorized: erase what this device holds'),
});
export const errorReplySchema = z.object({ error: errorDetailSchema });

export type ErrorDetail = z.infer<typeof errorDetailSchema>;
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** Zod lays the fields that it does not know at the door of the object that holds them. */
function perField(issue: z.core.$ZodIssue): { path: PropertyKey[]; message: string }[] {
  if (issue.code !== 'unrecognized_keys') return [issue];
  return issue.keys.map((key) => ({
    path: [...issue.path, key],
    message: `"${key}" cannot be set.`,
  }));
}

/** The server's "no": thrown by its handlers, and again by the app's client on receiving it. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly detail: ErrorDetail;

  constructor(code: ErrorCode, message: string, extra?: Omit<ErrorDetail, 'code' | 'message'>) {
    super(message);
    this.detail = { code, message, ...extra };
  }

  get status(): number {
    return ERROR_STATUS[this.detail.code];
  }

  /** Whether the same call can succeed later. */
  get isTemporary(): boolean {
    return this.status === 429 || this.status >= 500;
  }

  /** Whether the token that made the call is of no further use. */
  get endsSession(): boolean {
    return this.status === 401 || this.detail.code === 'account_suspended';
  }

  static from({ code, message, ...extra }: ErrorDetail): Refusal {
    return new Refusal(code, message, extra);
  }

  static ofFields(fields: Record<string, string>): Refusal {
    return new Refusal('invalid', [...new Set(Object.values(fields))].join(' '), { fields });
  }
}

/** Keeps each field's first problem. A nested field is named by its path, as `therapist.bio`. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = new Map<string, string>();
  for (const { path, message } of result.error.issues.flatMap(perField)) {
    const name = path.filter((step) => typeof step === 'string').join('.') || 'request';
    if (!fields.has(name)) fields.set(name, message);
  }
  throw Refusal.ofFields(Object.fromEntries(fields));
}
