import { codeLifetimeMs, Refusal } from '@therapist-finder/contract';

import type { Api } from '../api/api';

/** What the device knows of the code that it last asked for. */
export interface SentCode {
  sentAt: number;
  expiresAt: number;
  isLong: boolean;
  /** Set when a limit refused the request, and says which email to use instead. */
  refusal?: string;
}

export async function askForCode(api: Api, email: string): Promise<SentCode> {
  const sentCode = (isLong: boolean) => {
    const sentAt = Date.now();
    return { sentAt, expiresAt: sentAt + codeLifetimeMs(isLong), isLong };
  };
  try {
    const reply = await api.requestCode({ body: { email } });
    return sentCode(reply.long_code === true);
  } catch (error) {
    if (!(error instanceof Refusal && error.detail.long_code)) throw error;
    return { ...sentCode(true), refusal: error.message };
  }
}
