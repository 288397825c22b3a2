import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

import { sql, type Column } from 'drizzle-orm';

const FORMAT = 'v1';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const KEY_ID_BYTES = 4;
const NONCES_PER_DRAW = 256;

let unusedNonces = Buffer.alloc(0);

/** Asking for random bytes costs the same for one nonce as for hundreds. */
function nextNonce(): Buffer {
  if (unusedNonces.length === 0) unusedNonces = randomBytes(NONCE_BYTES * NONCES_PER_DRAW);
  const nonce = unusedNonces.subarray(0, NONCE_BYTES);
  unusedNonces = unusedNonces.subarray(NONCE_BYTES);
  return nonce;
}

/**
 * Encrypts private text with AES-256-GCM, as `v1.<key id>.<nonce, ciphertext and tag>`.
 * `context` names the row and column, so a value copied anywhere else does not decrypt.
 */
export function createCipher(secret: string) {
  const derive = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const textKey = createSecretKey(derive('private text'));
  const hashKey = createSecretKey(derive('keyed hash'));
  const keyId = derive('key id').toString('hex', 0, KEY_ID_BYTES);
  const prefix = `${FORMAT}.${keyId}.`;

  return {
    keyId,

    encrypt(text: string, context: string): string {
      const nonce = nextNonce();
      const aes = createCipheriv('aes-256-gcm', textKey, nonce).setAAD(Buffer.from(context));
      const parts = [nonce, aes.update(text, 'utf8'), aes.final(), aes.getAuthTag()];
      return prefix + Buffer.concat(parts).toString('base64url');
    },

    decrypt(stored: string, context: string): string {
      if (!stored.startsWith(prefix)) throw new Error('This text was not encrypted with this key.');
      const bytes = Buffer.from(stored.slice(prefix.length), 'base64url');
      const aes = createDecipheriv('aes-256-gcm', textKey, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      aes.setAAD(Buffer.from(context)).setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = aes.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
      aes.final();
      return text.toString();
    },

    /** For values that must be matched but never read back, and are too guessable for a plain hash. */
    keyedHash(...parts: string[]): string {
      return createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('base64url');
    },
  };
}

/** The size that an encrypted column's text has as UTF-8, without reading it. Zero if it is empty. */
export function plainBytesOf(column: Column) {
  const prefixLength = `${FORMAT}..`.length + 2 * KEY_ID_BYTES;
  const overhead = NONCE_BYTES + TAG_BYTES;
  return sql`greatest((octet_length(${column}) - ${prefixLength}) * 3 / 4 - ${overhead}, 0)`;
}

export type Cipher = ReturnType<typeof createCipher>;
