import { prepareDemo, printDemoAddresses } from '../demo/prepare';
import { SERVER_BUNDLE } from '../lib/paths';
import { run } from '../lib/processes';
import { build } from './build';

/** `npm run demo` serves sample data on loopback. `npm run demo -- operator ...` acts on that data. */
export async function main(args: string[]) {
  await build();
  const port = process.env.PORT ?? '4000';
  const env = await prepareDemo(port);
  if (args.length === 0) printDemoAddresses(port);
  const { exitCode } = await run(process.execPath, [SERVER_BUNDLE, ...args], {
    env,
    extendEnv: false,
    reject: false,
  });
  process.exitCode = exitCode;
}
