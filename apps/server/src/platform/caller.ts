import type { Role } from '@therapist-finder/contract';

/** Whoever sent a request or opened a socket. */
export interface Caller {
  id: string;
  role: Role;
  tokenHash: string;
}

/** Throws a `Refusal` if the token is not a signed-in person's. */
export type Authenticate = (token: unknown, network: string) => Promise<Caller>;
