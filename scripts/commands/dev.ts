import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';

import { routes } from '@therapist-finder/contract';
import getPort from 'get-port';
import { createProxyServer } from 'http-proxy-3';

import { serverBundle } from '../build/server';
import { buildIfChanged } from '../build/step';
import { prepareDemo, printDemoAddresses } from '../demo/prepare';
import { EXPO_ENVIRONMENT } from '../lib/expo';
import { APP } from '../lib/paths';
import { run } from '../lib/processes';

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

/** The demo from source: the server restarts on a change, and the browser app reloads in place. */
export async function main() {
  // Not the demo's port, where a browser's service worker would answer with the last build.
  const port = process.env.PORT ?? '4001';
  const ports = { server: await getPort(), metro: await getPort() };
  await buildIfChanged(serverBundle);
  const env = await prepareDemo(String(ports.server));
  await startProxy(port, ports);
  printDemoAddresses(port);

  const inBackground = run({ stdio: ['ignore', 'inherit', 'inherit'] });
  const processes = [
    inBackground('tsx', ['watch', '--clear-screen=false', 'apps/server/src/main.ts'], {
      env,
      extendEnv: false,
    }),
    inBackground('expo', ['start', '--localhost', '--port', String(ports.metro)], {
      cwd: APP,
      env: EXPO_ENVIRONMENT,
    }),
  ];
  try {
    await Promise.race(processes);
  } finally {
    for (const child of processes) child.kill();
  }
}
