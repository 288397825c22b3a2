import { withPostgres } from '../lib/postgres';
import { run } from '../lib/processes';

/** `npm run postgres -- COMMAND...` runs a command beside a throwaway PostgreSQL. */
export async function main([program, ...args]: string[]) {
  if (!program) throw new Error('Name a command, as in: npm run postgres -- vitest run');
  await withPostgres((env) => run(program, args, { env }));
}
