import { promisify } from 'node:util';
import zlib from 'node:zlib';

import pg from 'pg';

import type { Queryable } from '../../platform/database/database';
import type { ArchiveRecord, Manifest } from './archive';

// Tables are found in the database's own catalog, so a new one is backed up with no change here.
// Rows travel as JSON, which every version of PostgreSQL writes and reads alike.

const BATCH_BYTES = 2 ** 20;
const BATCH_ROWS = { first: 16, most: 1000 };
const FAST = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 0 } };

const compress = promisify(zlib.brotliCompress);
const decompress = promisify(zlib.brotliDecompress);

/** Every table, with the SQL for the columns that take a value. */
export async function listTables({ $client: client }: Queryable): Promise<Map<string, string>> {
  const { rows } = await client.query<{ name: string; columns: string }>(`
    select relname as name, string_agg(quote_ident(attname), ', ') as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and relname <> 'applied_migrations' and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return new Map(rows.map(({ name, columns }) => [name, columns]));
}

export async function listMigrations(tx: Queryable): Promise<Manifest['migrations']> {
  const { rows } = await tx.$client.query<{ name: string; hash: string }>(
    `select name, hash from applied_migrations where name like '%.sql'`,
  );
  return Object.fromEntries(rows.map(({ name, hash }) => [name, hash]));
}

async function* dumpTable({ $client: client }: Queryable, table: string) {
  await client.query(
    `declare dump no scroll cursor for select to_json(t.*)::text from ${pg.escapeIdentifier(table)} t`,
  );
  function fetchRows(count: number) {
    const fetching = client.query({ text: `fetch ${count} dump`, rowMode: 'array' });
    // It may fail before it is awaited, or never be if the file fails first.
    fetching.catch(() => {});
    return fetching;
  }

  for (let next = fetchRows(BATCH_ROWS.first); ;) {
    const { rows } = await next;
    if (rows.length === 0) break;
    const json = `[${rows.join()}]`;
    // The database reads the next batch while this one is compressed and written.
    next = fetchRows(
      Math.min(BATCH_ROWS.most, Math.ceil((BATCH_BYTES * rows.length) / json.length)),
    );
    const label = { kind: 'rows', table, count: rows.length } as const;
    yield { label, bytes: await compress(json, FAST) };
  }
  await client.query('close dump');
}

/** The whole database as of one moment. Give it a transaction that has run nothing yet. */
export async function* dumpDatabase(tx: Queryable): AsyncGenerator<ArchiveRecord> {
  // With row-level security off, a policy that would hide rows is an error, not a smaller backup.
  await tx.$client.query(`
    set transaction isolation level repeatable read, read only;
    set local row_security = off`);
  const migrations = await listMigrations(tx);
  yield { label: { kind: 'manifest', made_at: new Date().toISOString(), migrations } };

  for (const table of (await listTables(tx)).keys()) yield* dumpTable(tx, table);

  const { rows: sequences } = await tx.$client.query<{ name: string; value: string }>(`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  for (const sequence of sequences) yield { label: { kind: 'sequence', ...sequence } };
}

export async function loadRows(tx: Queryable, table: string, columns: string, bytes: Buffer) {
  const name = pg.escapeIdentifier(table);
  await tx.$client.query(
    `insert into ${name} (${columns}) overriding system value
     select ${columns} from json_populate_recordset(null::${name}, $1)`,
    [(await decompress(bytes)).toString()],
  );
}

export async function loadSequence(tx: Queryable, name: string, value: string): Promise<void> {
  await tx.$client.query('select setval(to_regclass(quote_ident($1)), $2)', [name, value]);
}
