import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { execa } from 'execa';
import getPort from 'get-port';

import { SERVER_BUNDLE } from '../../scripts/lib/paths';
import { withoutServerSettings } from '../../scripts/lib/settings';
import { startMailbox } from './mailbox';

export const OPERATOR_EMAIL = 'operator@example.org';

export interface ServerOptions {
  /** Environment variables, over the defaults below. */
  settings?: Record<string, string>;
  /** A data folder to start from a copy of. */
  template?: string;
  /** The program to run, if not this checkout's build. */
  command?: [string, ...string[]];
}

/** The built server in a process of its own, with its own port, data folder and mail server. */
export async function startServer(options: ServerOptions = {}) {
  const [program, ...args] = options.command ?? [process.execPath, SERVER_BUNDLE];
  const folder = await mkdtemp(path.join(tmpdir(), 'therapist-finder-'));
  const mailbox = await startMailbox();
  const env = {
    ...withoutServerSettings(process.env),
    HOST: '127.0.0.1',
    PORT: String(await getPort({ host: '127.0.0.1' })),
    DATA_DIR: path.join(folder, 'data'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'app@example.org',
    CONTACT_EMAIL: OPERATOR_EMAIL,
    RATE_LIMIT_SCALE: '1000',
    ...options.settings,
  };
  if (options.template) await cp(options.template, env.DATA_DIR, { recursive: true });

  const url = `http://${env.HOST}:${env.PORT}`;
  const launch = execa({ cwd: folder, env, extendEnv: false, stdin: 'ignore' });
  const spawn = () => launch(program, args, { all: true, buffer: false, reject: false });
  let child: ReturnType<typeof spawn>;
  let log = '';

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );

  const server = {
    url,
    port: Number(env.PORT),
    dataDir: env.DATA_DIR,
    mailbox,
    pid: () => child.pid!,
    /** All that it has printed. */
    log: () => log,

    /** Runs an operator command and returns what it prints. Rejects if it fails. */
    async operator(...words: string[]): Promise<string> {
      return (await launch(program, [...args, 'operator', ...words])).stdout;
    },

    /** Starts it again after `stop`, on the same port and data. */
    async start() {
      child = spawn();
      child.all.on('data', (text) => (log += text));
      while (!(await isHealthy())) {
        if (child.exitCode !== null || child.signalCode) {
          throw new Error(`The server stopped while starting:\n${log}`);
        }
        await sleep(25);
      }
    },

    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await child;
    },

    /** Stops it and deletes its temporary folder. */
    async dispose() {
      await server.stop();
      await mailbox.stop();
      await rm(folder, { recursive: true });
    },
  };

  await server.start().catch(async (error: unknown) => {
    await server.dispose();
    throw error;
  });
  return server;
}

export type Server = Awaited<ReturnType<typeof startServer>>;
