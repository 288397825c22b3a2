import { existsSync } from 'node:fs';
import path from 'node:path';

import { CLIENT, THERAPIST_EMAIL } from '../demo/samples';
import { seedDemo } from '../demo/seed';
import { ROOT, SERVER_BUNDLE } from '../lib/paths';
import { run } from '../lib/processes';
import { withoutServerSettings } from '../lib/settings';
import { build } from './build';

const DATA_DIR = path.join(ROOT, 'data-demo');

/** `npm run demo` serves sample data on loopback. `npm run demo -- operator ...` acts on that data. */
export async function main(args: string[]) {
  await build();
  if (!existsSync(DATA_DIR)) {
    console.error('Adding the sample therapists…');
    await seedDemo(DATA_DIR);
  }

  const port = process.env.PORT ?? '4000';
  // A browser keeps the two addresses' data apart, so they behave as two phones.
  if (args.length === 0) {
    console.log(`
The demo holds sample people only, and nobody answers unless you do. Open both side by side:

  Client      http://localhost:${port}   sign in as ${CLIENT.email}
  Therapist   http://127.0.0.1:${port}   sign in as ${THERAPIST_EMAIL}

Sign-in codes appear below. To start afresh, stop the demo and delete ${path.basename(DATA_DIR)}/.
`);
  }
  const { exitCode } = await run(process.execPath, [SERVER_BUNDLE, ...args], {
    env: { ...withoutServerSettings(process.env), HOST: '127.0.0.1', PORT: port, DATA_DIR },
    extendEnv: false,
    reject: false,
  });
  process.exitCode = exitCode;
}
