import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { OperatorError } from '../operator-error';
import { paths } from '../paths';
import type { Queryable } from './database';
import { rolesScript, type RoleNames } from './roles';

const DEFINITIONS = 'routines and roles';

const fingerprint = (script: string) => createHash('sha256').update(script).digest('hex');

function readScripts(folder: string): Map<string, string> {
  const names = readdirSync(folder).filter((name) => name.endsWith('.sql'));
  const read = (name: string) => readFileSync(join(folder, name), 'utf8').replaceAll('\r\n', '\n');
  return new Map(names.sort().map((name) => [name, read(name)]));
}

/** Each migration, which runs once, then the definitions, which run whenever they have changed. */
export function schemaScripts(roles: RoleNames): Map<string, string> {
  const definitions = [...readScripts(paths.routines).values(), rolesScript(roles)].join('\n');
  return readScripts(paths.migrations).set(DEFINITIONS, definitions);
}

/** Call it in a transaction that holds the migration lock. */
export async function migrate({ $client: client }: Queryable, roles: RoleNames): Promise<void> {
  await client.query(
    'create table if not exists applied_migrations (name text primary key, hash text not null)',
  );
  const { rows } = await client.query<{ name: string; hash: string }>('table applied_migrations');
  const applied = new Map(rows.map(({ name, hash }) => [name, hash]));
  const scripts = schemaScripts(roles);

  for (const [name, hash] of applied) {
    if (name !== DEFINITIONS && fingerprint(scripts.get(name) ?? '') !== hash) {
      throw new OperatorError(`it was set up by a newer or different release (${name}).`);
    }
  }
  for (const [name, script] of scripts) {
    if (applied.get(name) === fingerprint(script)) continue;
    await client.query(script);
    await client.query(
      'insert into applied_migrations values ($1, $2) on conflict (name) do update set hash = $2',
      [name, fingerprint(script)],
    );
  }
}
