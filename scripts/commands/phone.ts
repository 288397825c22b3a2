import { networkInterfaces } from 'node:os';

import { prepareDemo } from '../demo/prepare';
import { CLIENT, THERAPIST_EMAIL } from '../demo/samples';
import { EXPO_ENVIRONMENT } from '../lib/expo';
import { APP, SERVER_BUNDLE } from '../lib/paths';
import { run } from '../lib/processes';
import { build } from './build';

function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // The usual Wi-Fi ranges, ahead of those that containers and VPNs take. Never a public address.
  const [address] = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./].flatMap((range) =>
    addresses.filter((candidate) => range.test(candidate)),
  );
  if (!address) throw new Error('No local network found. Join the phone’s Wi-Fi, or set HOST.');
  return address;
}

/** The demo and Expo's dev server, both open to the local network. Arguments go to Expo. */
export async function main(args: string[]) {
  const port = process.env.PORT ?? '4000';
  const address = process.env.HOST ?? localNetworkAddress();
  const url = `http://${address}:${port}`;
  await build();
  const env = await prepareDemo(port);
  console.log(`The phone will use ${url} (set HOST to choose another address).`);
  console.log('That is plain http, so it serves the demo’s sample people. Enter no real data.');
  console.log(`Sign in as ${CLIENT.email} or ${THERAPIST_EMAIL}.\n`);

  // Only Expo reads the keyboard. Sign-in codes still appear here.
  const server = run(process.execPath, [SERVER_BUNDLE], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...env, HOST: address },
    extendEnv: false,
  });
  const expo = run('expo', ['start', ...args], {
    cwd: APP,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  });
  try {
    await Promise.race([server, expo]);
  } finally {
    server.kill();
    expo.kill();
  }
}
