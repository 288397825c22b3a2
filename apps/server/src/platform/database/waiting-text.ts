import pg from 'pg';

import type { Cipher } from '../cipher';
import { lockNames, type Queryable } from './database';
import { waitingText } from './schema';

const BATCH_ROWS = 1000;

type Waiting = typeof waitingText.$inferSelect;

/**
 * Encrypts what migrations have left in `waiting_text`, and puts each value in its place. Call it
 * in a transaction, once the key is known to be the data's own.
 */
export async function encryptWaitingText(tx: Queryable, cipher: Cipher): Promise<void> {
  await lockNames(tx, 'migrations');
  const { table_name, column_name } = waitingText;
  const targets = await tx.selectDistinct({ table_name, column_name }).from(waitingText);
  if (targets.length === 0) return;

  const { $client: client } = tx;
  for (const { table_name, column_name } of targets) {
    await client.query(
      `declare waiting no scroll cursor for
       select * from waiting_text where table_name = $1 and column_name = $2`,
      [table_name, column_name],
    );
    for (;;) {
      const { rows } = await client.query<Waiting>(`fetch ${BATCH_ROWS} waiting`);
      if (rows.length === 0) break;
      await client.query(
        `update ${pg.escapeIdentifier(table_name)} set ${pg.escapeIdentifier(column_name)} = encrypted
         from unnest($1::uuid[], $2::text[]) as batch (row_id, encrypted) where id = row_id`,
        [rows.map((row) => row.row_id), rows.map((row) => cipher.encrypt(row.text, row.context))],
      );
    }
    await client.query('close waiting');
  }
  // Unlike a delete, this removes the file that held the text.
  await client.query('truncate waiting_text');
}
