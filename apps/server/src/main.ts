import { constants } from 'node:os';

import { isOutage } from './platform/database/database';
import { createLog } from './platform/log';
import { OperatorError } from './platform/operator-error';
import { forTerminal } from './platform/commands/terminal';
import { readSettings, type Settings } from './platform/settings';
import { openStore } from './platform/store/store';

const USAGE = `Usage:
  therapist-finder               Start the server
  therapist-finder operator ...  Run an operator command; "operator help" lists them`;

/** Exiting after this long is safe, since whatever was acknowledged is on disk. */
const SHUTDOWN_MS = 20_000;

async function serve(settings: Settings): Promise<void> {
  const log = createLog();
  // The embedded database starts on its own thread while the rest of the server loads.
  const [store, { startServer }] = await Promise.all([
    openStore(settings, 'server', log),
    import('./server'),
  ]);
  const server = await startServer(settings, store, log);
  // A terminal and a parent process may both pass on one Ctrl-C, so repeats are ignored.
  const stopped = new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  console.log(`Therapist Finder is running at ${server.url}`);
  if (!settings.smtpUrl) console.log('SMTP_URL is not set, so emails and codes are printed here.');
  await stopped;
  setTimeout(() => crash(new OperatorError('The server did not stop in time.')), SHUTDOWN_MS);
  await server.close();
  // A phone that has lost its signal never finishes closing its socket.
  process.exit(0);
}

async function main([mode, ...args]: string[]): Promise<void> {
  if (mode === undefined) return serve(readSettings(process.env));
  if (['help', '--help', '-h'].includes(mode)) return console.log(USAGE);
  if (mode !== 'operator') throw new OperatorError(USAGE);
  // Exiting runs the handlers that remove half-made files. Dying of the signal would not.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  const { runOperator } = await import('./operator/run');
  await runOperator(readSettings(process.env), args);
}

function crash(error: unknown): never {
  if (error instanceof OperatorError) console.error(forTerminal(error.message));
  else createLog().failure(isOutage(error) ? 'a connection or file failed' : 'fatal', error);
  process.exit(1);
}

// Node's own report would print the error's message, which can quote private text.
process.on('uncaughtException', crash);
await main(process.argv.slice(2)).catch(crash);
