import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import path from 'node:path';

import { routes } from '@therapist-finder/contract';
import { Mutex } from 'async-mutex';
import { watch } from 'chokidar';
import { build } from 'esbuild';
import getPort from 'get-port';
import { createProxyServer } from 'http-proxy-3';

import { bundleOptions, serverBundle } from '../build/server';
import { buildIfChanged } from '../build/step';
import { prepareDemo, printDemoAddresses } from '../demo/prepare';
import { EXPO_ENVIRONMENT } from '../lib/expo';
import { APP, CACHE, ROOT } from '../lib/paths';
import { run } from '../lib/processes';

const DEV_BUILD = path.join(CACHE, 'dev-server');
const SERVER_SOURCES = ['apps/server/src', 'packages/contract/src'];
const NODE_FLAGS = ['--watch', '--watch-preserve-output', '--enable-source-maps', '--no-warnings'];

const firstSegment = (url = '') => url.split(/[/?]/)[1];

const SERVER_PATHS = new Set([
  ...Object.values(routes).map(({ path }) => firstSegment(path)),
  ...['media', 'photos', 'privacy', 'openapi.json', 'socket.io'],
]);

/** One address for both, as in a release: the server's paths go to it, and the rest to Metro. */
async function startProxy(port: string, ports: { server: number; metro: number }) {
  const proxy = createProxyServer();
  // While either restarts, the app sees a dropped connection, and retries.
  proxy.on('error', (_error, _request, response) => response.destroy());
  const route = ({ url }: IncomingMessage) => ({
    target: SERVER_PATHS.has(firstSegment(url))
      ? `http://127.0.0.1:${ports.server}`
      : `http://localhost:${ports.metro}`,
  });
  const front = createServer((request, response) => proxy.web(request, response, route(request)));
  front.on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, route(request)));
  await once(front.listen(Number(port), '127.0.0.1'), 'listening');
  front.unref();
}

/** A bundle starts a second sooner than the source does. esbuild's own watch takes up to two. */
async function bundleOnChange() {
  await rm(DEV_BUILD, { recursive: true, force: true });
  const bundle = () => build({ ...bundleOptions(DEV_BUILD), sourcemap: true });
  await bundle();
  const turns = new Mutex();
  return watch(SERVER_SOURCES, { cwd: ROOT, ignoreInitial: true }).on('all', () => {
    // One waiting build covers any number of changes.
    turns.cancel();
    // esbuild prints its errors, and the last good build goes on running.
    turns.runExclusive(bundle).catch(() => undefined);
  });
}

/** The demo from source: the server restarts on a change, and the browser app reloads in place. */
export async function main() {
  // Not the demo's port, where a browser's service worker would answer with the last build.
  const port = process.env.PORT ?? '4001';
  const ports = { server: await getPort(), metro: await getPort() };
  await buildIfChanged(serverBundle);
  const env = await prepareDemo(String(ports.server));
  const watcher = await bundleOnChange();
  await startProxy(port, ports);
  printDemoAddresses(port);

  const inBackground = run({ stdio: ['ignore', 'inherit', 'inherit'] });
  const processes = [
    inBackground(process.execPath, [...NODE_FLAGS, path.join(DEV_BUILD, 'main.js')], {
      env,
      extendEnv: false,
    }),
    inBackground('expo', ['start', '--localhost', '--port', String(ports.metro)], {
      cwd: APP,
      // Otherwise it downloads a debugger for phones.
      env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
    }),
  ];
  try {
    await Promise.race(processes);
  } finally {
    for (const child of processes) child.kill();
    await watcher.close();
  }
}
