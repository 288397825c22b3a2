// A sign-out that the server has yet to confirm is kept as its token's hash, which opens nothing.
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { connectApi } from '../backend';
import { onReturn } from '../conditions/conditions';
import { deviceConditions } from '../conditions/device-conditions';
import { createJob } from '../jobs';
import { preferences } from '../preferences/storage';
import { tokenVault } from './token-vault';

const KEY = 'unfinished-sign-outs';

const hashOf = (token: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
const unfinished = (): string[] => preferences.getItem(KEY)?.match(/\w+/g) ?? [];

const finishing = createJob(
  { signal: new AbortController().signal },
  async (hash) => {
    await connectApi().finishSignOut({ body: { token_sha256: hash } });
    // While the token is still here, its hash is what tells a start to finish the erasing.
    const held = await tokenVault.read();
    if (held && (await hashOf(held)) === hash) return;
    const rest = unfinished().filter((other) => other !== hash);
    if (rest.length > 0) preferences.setItem(KEY, rest.join());
    else preferences.removeItem(KEY);
  },
  () => deviceConditions.getState().online,
);

export function finishSignOuts(): void {
  for (const hash of unfinished()) void finishing.request(hash);
}

onReturn(deviceConditions, finishSignOuts);

export async function isBeingRevoked(token: string): Promise<boolean> {
  return unfinished().length > 0 && unfinished().includes(await hashOf(token));
}

/** Ends `token` on the server, now or once it is in reach. A restart during `erase` can tell. */
export async function revokeToken(token: string, erase?: () => Promise<void>): Promise<void> {
  const hash = await hashOf(token);
  preferences.setItem(KEY, [...unfinished(), hash].join());
  await erase?.();
  void finishing.request(hash);
}
