import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { SERVER_BUNDLE } from '../../scripts/lib/paths';
import { withoutServerSettings } from '../../scripts/lib/settings';
import { startMailbox } from './mailbox';

export const OPERATOR_EMAIL = 'operator@example.org';

const RUNNING_AT = /^Therapist Finder is running at (\S+)\n/m;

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
    PORT: '0',
    DATA_DIR: path.join(folder, 'data'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'app@example.org',
    CONTACT_EMAIL: OPERATOR_EMAIL,
    RATE_LIMIT_SCALE: '1000',
    ...options.settings,
  };
  if (options.template) await cp(options.template, env.DATA_DIR, { recursive: true });

  const launch = execa({ cwd: folder, env, extendEnv: false, stdin: 'ignore' });
  const spawn = () => launch(program, args, { all: true, buffer: false, reject: false });
  let child: ReturnType<typeof spawn>;
  let log = '';
  let url: string;

  const server = {
    get url() {
      return url;
    },
    get port() {
      return Number(new URL(url).port);
    },
    dataDir: env.DATA_DIR,
    mailbox,
    pid: () => child.pid!,
    /** All that it has printed. */
    log: () => log,

    /** Runs an operator command and returns what it prints. Rejects if it fails. */
    async operator(...words: string[]): Promise<string> {
      return (await launch(program, [...args, 'operator', ...words])).stdout;
    },

    /** Starts it again after `stop`, on the same data. Devices and people follow its new port. */
    async start() {
      child = spawn();
      const from = log.length;
      url = await new Promise((resolve, reject) => {
        child.all.on('data', (text) => {
          log += text;
          const address = RUNNING_AT.exec(log.slice(from))?.[1];
          if (address) resolve(address);
        });
        void child.then(() => reject(new Error(`The server stopped while starting:\n${log}`)));
      });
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
