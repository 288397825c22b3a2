import type { Cipher } from '../../platform/cipher';
import type { ConnectionRow } from './schema';

/** Each encrypted column of a connection, and the name that its ciphertext is bound to. */
const CONTEXTS = {
  request_message: 'request message',
  region: 'request region',
  note: 'closing note',
  referral: 'referral',
};

type Column = keyof typeof CONTEXTS;

export function encryptText(cipher: Cipher, id: string, column: Column, text?: string | null) {
  return text ? cipher.encrypt(text, `${CONTEXTS[column]}:${id}`) : null;
}

export function decryptTexts(cipher: Cipher, row: ConnectionRow) {
  const decrypt = (column: Column) =>
    row[column] && cipher.decrypt(row[column], `${CONTEXTS[column]}:${row.id}`);
  return {
    request_message: decrypt('request_message'),
    region: decrypt('region'),
    note: decrypt('note'),
    referral: decrypt('referral'),
  };
}
