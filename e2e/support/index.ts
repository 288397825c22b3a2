import { test as base, expect } from '@playwright/test';

import { openDevice, type Device, type DeviceOptions } from './device';
import { peopleOf, type People, type Person } from './people';
import { startServer, type Server } from './server';

interface Fixtures {
  /** Set with `test.use({ settings })`: environment variables for the server. */
  settings: Record<string, string>;
  /** This test's own server, with the starter catalog and nobody signed up. */
  server: Server;
  people: People;
  /** Opens the app on a new device: signed in as `person`, or at Welcome without one. */
  open(person?: Person, options?: DeviceOptions): Promise<Device>;
}

export const test = base.extend<Fixtures, { freshData: string }>({
  // Copying a data folder is much quicker than making one.
  freshData: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const first = await startServer();
      await first.stop();
      await use(first.dataDir);
      await first.dispose();
    },
    { scope: 'worker' },
  ],

  settings: [{}, { option: true }],

  async server({ freshData, settings }, use, testInfo) {
    const server = await startServer({ template: freshData, settings });
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.log() });
    }
    await server.dispose();
  },

  people: ({ server }, use) => use(peopleOf(server)),

  async open({ browser, server }, use) {
    const devices: Device[] = [];
    await use(async (person, options) => {
      const device = await openDevice(browser, server, person, options);
      devices.push(device);
      return device;
    });
    const faults = devices.flatMap((device) => device.faults);
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(faults, 'page errors, policy violations and calls to other hosts').toEqual([]);
  },

  // Playwright's own page and context would escape the check above.
  // eslint-disable-next-line no-empty-pattern
  context({}, _use) {
    throw new Error('Get a page from the `open` fixture: const { page } = await open(person).');
  },
});

export { expect };
export { expectAccessible, screenshot } from './looks';
export { OPERATOR_EMAIL } from './server';
export { signIn } from './sign-in';
export { doubleTap } from './taps';
export type { Device, Person };
