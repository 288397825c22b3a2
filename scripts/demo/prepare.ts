import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '../lib/paths';
import { withoutServerSettings } from '../lib/settings';
import { CLIENT, THERAPIST_EMAIL } from './samples';
import { seedDemo } from './seed';

const DATA_DIR = path.join(ROOT, 'data-demo');

/** Makes the demo's data if there is none, and returns the environment of a server for it. */
export async function prepareDemo(port: string) {
  if (!existsSync(DATA_DIR)) {
    console.error('Adding the sample therapists…');
    await seedDemo(DATA_DIR);
  }
  return { ...withoutServerSettings(process.env), HOST: '127.0.0.1', PORT: port, DATA_DIR };
}

/** A browser keeps the two addresses' data apart, so they behave as two phones. */
export function printDemoAddresses(port: string) {
  console.log(`
The demo holds sample people only, and nobody answers unless you do. Open both side by side:

  Client      http://localhost:${port}   sign in as ${CLIENT.email}
  Therapist   http://127.0.0.1:${port}   sign in as ${THERAPIST_EMAIL}

Two more clients: waiting@example.org has no answer yet, and declined@example.org was declined.
Sign-in codes appear below. To start afresh, stop the demo and delete ${path.basename(DATA_DIR)}/.
`);
}
