import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const PIN_DIGITS = 4;

/** The hash keeps a PIN out of plain sight. Whoever can read the database can read the rest too. */
export interface HashedPin {
  salt: string;
  hash: string;
}

export async function hashPin(pin: string, salt: string = randomUUID()): Promise<HashedPin> {
  return { salt, hash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin) };
}

export async function isPin(typed: string, { salt, hash }: HashedPin): Promise<boolean> {
  return (await hashPin(typed, salt)).hash === hash;
}
