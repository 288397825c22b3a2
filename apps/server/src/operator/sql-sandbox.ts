import { randomBytes } from 'node:crypto';

import pg from 'pg';

import type { Field } from '../platform/commands/terminal';
import type { Queryable } from '../platform/database/database';
import { OperatorError } from '../platform/operator-error';

export const ROW_LIMIT = 10_000;
export const TIME_LIMIT_MS = 5000;

const QUERY_CANCELED = '57014';

// SET ROLE alone would not hold a statement, which could simply set it back. Inside a security
// definer function PostgreSQL forbids that. A role can alter a function it owns, so each statement
// gets a new one, which is gone before the transaction ends.
const sandbox = (schema: string, role: string) => `
  create schema ${schema};
  create function ${schema}.run(statement text) returns table (result json, affected bigint)
  language plpgsql security definer set search_path = public as $run$
  declare
    rows refcursor;
    found_row record;
  begin
    begin
      open rows no scroll for execute statement;
    exception when invalid_cursor_definition then
      if sqlerrm like '%multi%' then raise 'Give one statement at a time.'; end if;
      rows := null;
    end;
    if rows is null then
      execute statement;
      get diagnostics affected = row_count;
      return next;
    else
      -- One more than is shown, to learn whether there are more.
      for count in 0..${ROW_LIMIT} loop
        fetch rows into found_row;
        exit when not found;
        result := to_json(found_row);
        return next;
      end loop;
    end if;
    -- A held cursor would run at commit, outside this function.
    execute 'close all';
  end $run$;
  grant create on schema ${schema} to ${role};
  alter function ${schema}.run owner to ${role};
  revoke create on schema ${schema} from ${role};
  set local statement_timeout = ${TIME_LIMIT_MS};`;

// As pairs of text, since columns can share a name and a number can outgrow JavaScript's.
const FIELDS = `(select coalesce(json_agg(array[key, value]), '[]') from json_each_text(result))`;

/** The rows that a statement returned, or else how many it changed. */
export type Outcome = Field[][] | number;

export const tookTooLong = () =>
  new OperatorError(
    `Nothing was changed. The statement was stopped after ${TIME_LIMIT_MS / 1000} seconds.`,
  );

/** Runs a statement with no more than `role` may do. Only PostgreSQL keeps to the time limit. */
export async function runInSandbox(
  { $client: client }: Queryable,
  role: string,
  statement: string,
): Promise<Outcome> {
  const schema = `operator_${randomBytes(8).toString('hex')}`;
  await client.query(sandbox(schema, pg.escapeIdentifier(role)));
  const { rows } = await client
    .query<{ fields: Field[]; affected: string | null }>(
      `select ${FIELDS} as fields, affected from ${schema}.run($1)`,
      [statement],
    )
    .catch((cause: pg.DatabaseError) => {
      if (cause.code === QUERY_CANCELED) throw tookTooLong();
      throw new OperatorError(`Nothing was changed. ${cause.message}`, { cause });
    });
  await client.query(`drop schema ${schema} cascade`);
  return rows[0]?.affected ? Number(rows[0].affected) : rows.map(({ fields }) => fields);
}
