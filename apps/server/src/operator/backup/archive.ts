import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';

import type { Cipher } from '../../platform/cipher';
import { OperatorError } from '../../platform/operator-error';

// A backup file, format 1. Numbers are 32 bits, big-endian.
//
//   header   MAGIC, the format's number, the key's id, a salt, and a SHA-256 of those
//   records  each a length, that many bytes of AES-256-GCM ciphertext, and the tag
//
// A record holds a line of JSON, its label, and then its bytes. Its nonce is its position, so
// records cannot be dropped or moved, and an empty one ends the file, so it cannot be cut short.

const MAGIC = Buffer.from('Therapist Finder backup\n');
const FORMAT = 1;
const NUMBER_BYTES = 4;
const KEY_ID_BYTES = 8;
const SALT_BYTES = 32;
const HASH_BYTES = 32;
const TAG_BYTES = 16;
const NOTHING = Buffer.alloc(0);

export interface Manifest {
  made_at: string;
  /** The hash of each migration that the database had, by name. */
  migrations: Record<string, string>;
}

export type Label =
  /** The first record. */
  | ({ kind: 'manifest' } & Manifest)
  /** Some of a table's rows, as a Brotli-compressed JSON array. */
  | { kind: 'rows'; table: string; count: number }
  | { kind: 'sequence'; name: string; value: string }
  /** A piece of a file of the media folder. */
  | { kind: 'file'; path: string; offset: number };

export interface ArchiveRecord {
  label: Label;
  bytes?: Buffer;
}

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest();

function encodeNumber(value: number, width = NUMBER_BYTES): Buffer {
  const bytes = Buffer.alloc(width);
  bytes.writeUInt32BE(value, width - NUMBER_BYTES);
  return bytes;
}

/** Gives the key, which is this file's alone, and the nonce for each record in turn. */
function recordKeys(cipher: Cipher, salt: Buffer) {
  const key = Buffer.from(cipher.keyedHash('backup', salt.toString('hex')), 'base64url');
  let position = 0;
  return () => [key, encodeNumber(position++, 12)] as const;
}

/** Writes the header. The file is a backup only once `finish` has been called. */
export async function startArchive(file: FileHandle, cipher: Cipher) {
  const salt = randomBytes(SALT_BYTES);
  const nextKeys = recordKeys(cipher, salt);
  const header = Buffer.concat([MAGIC, encodeNumber(FORMAT), Buffer.from(cipher.keyId), salt]);
  await file.appendFile(Buffer.concat([header, sha256(header)]));

  function append(plain: Buffer) {
    const aes = createCipheriv('aes-256-gcm', ...nextKeys());
    const parts = [encodeNumber(plain.length), aes.update(plain), aes.final(), aes.getAuthTag()];
    return file.appendFile(Buffer.concat(parts));
  }

  return {
    add: ({ label, bytes = NOTHING }: ArchiveRecord) =>
      append(Buffer.concat([Buffer.from(`${JSON.stringify(label)}\n`), bytes])),
    finish: () => append(NOTHING).then(() => file.sync()),
  };
}

/** Yields each record once it has proved intact, and throws at the first sign of damage. */
export async function* readArchive(file: FileHandle, cipher: Cipher) {
  const damaged = () => new OperatorError('This backup is damaged or incomplete.');
  const { size } = await file.stat();
  let position = 0;

  async function take(length: number): Promise<Buffer> {
    if (position + length > size) throw damaged();
    const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
    position += length;
    return buffer;
  }

  if (size < MAGIC.length || !MAGIC.equals(await take(MAGIC.length))) {
    throw new OperatorError('This file is not a Therapist Finder backup.');
  }
  const format = await take(NUMBER_BYTES);
  const keyId = await take(KEY_ID_BYTES);
  const salt = await take(SALT_BYTES);
  if (!sha256(Buffer.concat([MAGIC, format, keyId, salt])).equals(await take(HASH_BYTES))) {
    throw damaged();
  }
  if (format.readUInt32BE() !== FORMAT) {
    throw new OperatorError('A newer release made this backup. Upgrade, then restore it.');
  }
  if (keyId.toString() !== cipher.keyId) {
    throw new OperatorError('This backup was made with another key. Set DATA_KEY to that key.');
  }

  const nextKeys = recordKeys(cipher, salt);
  for (;;) {
    const sealed = await take((await take(NUMBER_BYTES)).readUInt32BE());
    const aes = createDecipheriv('aes-256-gcm', ...nextKeys()).setAuthTag(await take(TAG_BYTES));
    const plain = aes.update(sealed);
    try {
      aes.final();
    } catch {
      throw damaged();
    }
    if (plain.length === 0) return;
    const labelEnd = plain.indexOf('\n');
    const label = JSON.parse(plain.toString('utf8', 0, labelEnd)) as Label;
    yield { label, bytes: plain.subarray(labelEnd + 1) };
  }
}
