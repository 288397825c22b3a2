// Writes a migration for changed device tables, then gathers all of them into the one JSON file
// that the app bundles, since a phone has no migrations folder to read.
import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const FOLDER = 'apps/mobile/src/lib/database';
const migrationsFolder = `${FOLDER}/migrations`;

execSync(
  `drizzle-kit generate --dialect sqlite --schema ${FOLDER}/tables.ts --out ${migrationsFolder} --name tables`,
  { stdio: 'inherit' },
);

const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(`${FOLDER}/migrations.json`, `${JSON.stringify(statements, null, 2)}\n`);
