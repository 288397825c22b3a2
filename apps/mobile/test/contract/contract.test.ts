import { afterAll, beforeAll, describe, it } from 'vitest';

import { createFakeServer } from '../fakes/fake-server';
import { startRealServer } from '../support/real-server';
import { accounts } from './accounts';
import { connections } from './connections';
import { content } from './content';
import { directory } from './directory';
import { journal } from './journal';
import { messages } from './messages';
import { mood } from './mood';
import { ownData } from './own-data';
import { peopleOf } from './people';
import { profiles } from './profiles';

const AREAS = {
  accounts,
  profiles,
  directory,
  connections,
  messages,
  content,
  mood,
  journal,
  ownData,
};
const BACKENDS = { 'the fake server': createFakeServer, 'the real server': startRealServer };

// Whatever the app relies on is tested on the real server, and on the fake one too where that has
// the route. An area declares the other tests with `itOnRealServer`.
describe.each(Object.keys(BACKENDS))('%s', (name) => {
  const backend = {};
  beforeAll(async () => void Object.assign(backend, await BACKENDS[name]()));
  afterAll(() => backend.stop?.());
  const itOnRealServer = name === 'the real server' ? it : () => {};

  describe.each(Object.keys(AREAS))('%s', (area) =>
    AREAS[area](backend, peopleOf(backend), itOnRealServer),
  );
});
