import type { Message } from '@therapist-finder/contract';

import type { Cipher } from '../../platform/cipher';
import type { MessageRow } from './schema';

type Identity = Pick<MessageRow, 'id' | 'connection_id' | 'sender_id'>;

const contextOf = ({ id, connection_id, sender_id }: Identity) =>
  `message:${connection_id}:${sender_id}:${id}`;

export function encryptMessage(cipher: Cipher, message: Identity & { body: string }): string {
  return cipher.encrypt(message.body, contextOf(message));
}

export function decryptMessage(cipher: Cipher, row: MessageRow): Message {
  return { ...row, body: cipher.decrypt(row.body, contextOf(row)) };
}
