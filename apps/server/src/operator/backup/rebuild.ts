import pg from 'pg';

import type { Queryable } from '../../platform/database/database';
import { migrate, schemaScripts } from '../../platform/database/migrate';
import type { RoleNames } from '../../platform/database/roles';
import { OperatorError } from '../../platform/operator-error';
import type { Manifest } from './archive';
import { listMigrations, listTables } from './tables';

export async function holdsData(tx: Queryable): Promise<boolean> {
  for (const table of (await listTables(tx)).keys()) {
    const { rowCount } = await tx.$client.query(
      `select from ${pg.escapeIdentifier(table)} limit 1`,
    );
    if (rowCount) return true;
  }
  return false;
}

/** The schema itself stays, since it may belong to someone else, and so do extensions. */
async function dropEverything({ $client: client }: Queryable): Promise<void> {
  const { rows } = await client.query<{ statement: string }>(`
    select format('drop %s if exists %s cascade', type, identity) as statement
    from pg_depend, pg_identify_object(classid, objid, 0)
    where refclassid = 'pg_namespace'::regclass and refobjid = 'public'::regnamespace
      and type in ('table', 'view', 'sequence', 'type', 'function', 'procedure')
      and identity <> 'public.applied_migrations'
      and (classid, objid) not in (select classid, objid from pg_depend where deptype = 'e')
    order by type = 'table' desc`);
  for (const { statement } of rows) await client.query(statement);
}

/** Lets tables be loaded in any order, and checks each key once instead of once a row. */
async function withoutForeignKeys({ $client: client }: Queryable, work: () => Promise<void>) {
  const { rows: keys } = await client.query<{ remove: string; add: string }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { remove } of keys) await client.query(remove);
  await work();
  for (const { add } of keys) await client.query(add);
}

/**
 * Replaces the database with empty tables as they were when the backup was made, has `load` fill
 * them, and then migrates. So an old backup is upgraded exactly as its database would have been,
 * and no trigger exists while rows go in.
 */
export async function rebuildDatabase(
  tx: Queryable,
  roles: RoleNames,
  { migrations }: Manifest,
  load: () => Promise<void>,
): Promise<void> {
  const known = await listMigrations(tx);
  if (Object.entries(migrations).some(([name, hash]) => known[name] !== hash)) {
    throw new OperatorError('A newer or different release made this backup. Restore it with that.');
  }

  await dropEverything(tx);
  await tx.$client.query('delete from applied_migrations where name <> all($1)', [
    Object.keys(migrations),
  ]);
  for (const [name, script] of schemaScripts(roles)) {
    if (name in migrations) await tx.$client.query(script);
  }
  await withoutForeignKeys(tx, async () => {
    // A migration may have put rows in, and the backup has those too.
    const tables = [...(await listTables(tx)).keys()].map(pg.escapeIdentifier);
    await tx.$client.query(`truncate ${tables.join()}`);
    await load();
  });
  await migrate(tx, roles);
  await tx.$client.query('analyze');
}
