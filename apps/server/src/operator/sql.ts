import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { OperatorError } from '../platform/operator-error';
import type { Command } from '../platform/commands/command';
import { counted, formatRows, type Field } from '../platform/commands/terminal';

// SET ROLE alone would not hold a statement, which could simply set it back. Inside a security
// definer function PostgreSQL forbids that. A role can alter a function it owns, so each statement
// gets a new one, which is gone before the transaction ends.
const sandbox = (schema: string, role: string) => `
  create schema ${schema};
  create function ${schema}.run(statement text, out result json, out affected bigint)
  language plpgsql security definer set search_path = public as $run$
  declare
    rows refcursor;
    found_row record;
    found_rows json[] := '{}';
  begin
    begin
      open rows for execute statement;
    exception when invalid_cursor_definition then
      if sqlerrm like '%multi%' then raise 'Give one statement at a time.'; end if;
      rows := null;
    end;
    if rows is null then
      execute statement;
      get diagnostics affected = row_count;
    else
      loop
        fetch rows into found_row;
        exit when not found;
        -- As pairs of text, since columns can share a name and a number can outgrow JavaScript's.
        found_rows := found_rows || (
          select coalesce(json_agg(array[key, value]), '[]') from json_each_text(to_json(found_row))
        );
      end loop;
      result := to_json(found_rows);
    end if;
    -- A held cursor would run at commit, outside this function.
    execute 'close all';
  end $run$;
  grant create on schema ${schema} to ${role};
  alter function ${schema}.run owner to ${role};
  revoke create on schema ${schema} from ${role};`;

interface Outcome {
  result: Field[][] | null;
  affected: string | null;
}

export const sqlCommand: Command = {
  usage: '"STATEMENT"',
  summary: 'Run one SQL statement on profiles, the catalog or reports',
  takes: [1, 1],
  async run({ db, print }, statement) {
    const schema = `operator_${randomBytes(8).toString('hex')}`;
    const { result, affected } = await db.transaction(async ({ $client: client }) => {
      await client.query(sandbox(schema, pg.escapeIdentifier(db.roles.operator)));
      const { rows } = await client
        .query<Outcome>(`select * from ${schema}.run($1)`, [statement])
        .catch((cause: Error) => {
          throw new OperatorError(`Nothing was changed. ${cause.message}`, { cause });
        });
      await client.query(`drop schema ${schema} cascade`);
      return rows[0]!;
    });
    if (result?.length) print(`${formatRows(result)}\n`);
    print(result ? counted(result.length, 'row') : `${counted(Number(affected), 'row')} changed`);
  },
};
