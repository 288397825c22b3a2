import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { hasFailed, type ChatState } from '@/lib/chat/state';

import { peopleOf } from './contract/people';
import { createFakeServer } from './fakes/fake-server';
import { startChatDevice } from './support/chat-device';
import { memorySqlDriver } from './support/memory-sql';
import { startRealServer } from './support/real-server';
import { FATES, sleep, unreliableNetwork } from './support/unreliable-network';

const SEED = 20_300_131;
const SCHEDULES = 200;
const ACTIONS = [
  ...Array(5).fill('write'),
  ...['read', 'read', 'wait', 'wait', 'retry', 'restart', 'toggle network', 'toggle foreground'],
];

const fate = fc.constantFrom(...FATES, ...FATES.map(() => 'fine'));
const fates = fc.array(fate, { maxLength: 40, size: 'max' });
const schedule = fc.record({
  steps: fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...ACTIONS)), {
    minLength: 8,
    maxLength: 24,
  }),
  fates: fc.tuple(fates, fates, fates),
});

async function until(check: () => unknown) {
  for (let triesLeft = 1500; ; triesLeft--) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await sleep(20);
    }
  }
}

/** What must hold at every moment, not only at the end. */
function faultsBetween(before: ChatState, now: ChatState, id: string): string[] {
  const messages = now.threads[id]?.messages ?? [];
  const [was, is] = [before.connections[id], now.connections[id]];
  const shown = [...messages, ...now.outbox].map(({ body }) => body);
  return [
    messages.some(({ seq }, index) => seq !== messages[0].seq + index) && 'a hole',
    new Set(shown).size < shown.length && 'a message shown twice',
    before.outbox.some(({ body }) => now.threads[id] && !shown.includes(body)) && 'a message gone',
    ['last_seq', 'client_read_seq', 'therapist_read_seq'].some((key) => is?.[key] < was?.[key]) &&
      'a counter going back',
  ].filter(Boolean);
}

async function startPlayer(backend, person, id: string, itsFates: string[], faults: string[]) {
  const network = unreliableNetwork(
    backend.connectApi(person.credentials),
    backend.connectChat(person.credentials),
    [...itsFates],
  );
  const backoffMs = (failures: number) => Math.min(2 ** failures, 100);
  const device = await startChatDevice({
    id: person.id,
    role: person.role,
    ...network,
    backoffMs,
  });
  const written: string[] = [];
  const everFailed = new Set<string>();

  function openThread() {
    device.engine.openThread(id);
    device.engine.watch(id);
    device.engine.store.subscribe((now, before) => {
      faults.push(...faultsBetween(before, now, id));
      for (const { body } of now.outbox.filter(hasFailed)) everFailed.add(body);
    });
  }
  function setOnline(online: boolean) {
    network.setOnline(online);
    device.conditions.setState({ online });
  }
  openThread();

  const actions = {
    async write(text: string) {
      await device.write(id, text);
      written.push(text);
    },
    read: () => device.engine.markRead(id, device.state.threads[id]?.messages.at(-1)?.seq ?? 0),
    wait: () => sleep(10),
    retry: () =>
      Promise.all(device.state.outbox.map((it) => device.engine.retry(it.client_temp_id))),
    restart: () => device.restart().then(openThread),
    'toggle network': () => setOnline(!device.conditions.getState().online),
    'toggle foreground': () =>
      device.conditions.setState(({ foreground }) => ({ foreground: !foreground })),
  };
  return { person, device, network, actions, written, everFailed, setOnline };
}

/** Plays a schedule on a client's two devices and a therapist's one. Returns the thread. */
async function play(backend, { steps, fates }, midway?: () => Promise<void>) {
  const { client, therapist, id } = await peopleOf(backend).activePair();
  const faults: string[] = [];
  const players = await Promise.all(
    [client, client, therapist].map((who, index) =>
      startPlayer(backend, who, id, fates[index], faults),
    ),
  );

  try {
    await until(() =>
      expect(players.map(({ device }) => device.state.socket)).not.toContain('connecting'),
    );
    for (const [index, [player, action]] of steps.entries()) {
      await players[player].actions[action](`message ${index}`);
      await sleep(1);
      if (index === 6) await midway?.();
    }

    // The network heals, and each person taps whatever says "Not sent".
    await Promise.all(players.map(({ network }) => network.mend()));
    for (const player of players) player.setOnline(true);
    await until(async () => {
      for (const { actions } of players) await actions.retry();
      expect(players.flatMap(({ device }) => device.state.outbox)).toEqual([]);
    });
    // A push that was dropped with nothing after it is noticed on returning to the app.
    await Promise.all(players.map(({ device }) => device.engine.refresh()));

    const { items } = await client.api.listMessages({ query: { connection_id: id } });
    const stored = items.map(({ body }) => body);
    expect(stored.toSorted()).toEqual(players.flatMap(({ written }) => written).toSorted());
    for (const { written, everFailed } of players) {
      const inOrder = written.filter((body) => !everFailed.has(body));
      expect(stored.filter((body) => inOrder.includes(body))).toEqual(inOrder);
    }
    for (const { person, device } of players) {
      await until(async () => {
        expect(device.bodies(id)).toEqual(stored);
        const truth = await person.api.getConnection({ params: { id } });
        expect({ ...device.state.connections[id], last_message: null }).toEqual({
          ...truth,
          last_message: null,
        });
      });
    }
    expect(faults).toEqual([]);
    return items.map(({ body, created_at }) => ({ body, created_at }));
  } finally {
    await Promise.all(players.map(({ device }) => device.kill()));
  }
}

describe('each message ends up exactly once, in one order on three devices', () => {
  // With the server in memory and a virtual clock, a schedule decides everything that happens.
  describe('through drops, delays, duplicates and restarts', () => {
    beforeEach(async () => {
      // Loading SQLite is the one step that takes real time.
      await memorySqlDriver();
      vi.useFakeTimers();
    });
    afterEach(() => void vi.useRealTimers());

    async function simulate(next) {
      vi.clearAllTimers().setSystemTime('2030-01-31');
      let isOver = false;
      const playing = play(createFakeServer(), next);
      void Promise.allSettled([playing]).then(() => (isOver = true));
      while (!isOver) await vi.advanceTimersToNextTimerAsync();
      return playing;
    }

    it(`in ${SCHEDULES} schedules`, async () => {
      const holds = fc.asyncProperty(schedule, async (next) => void (await simulate(next)));
      await fc.assert(holds, { seed: SEED, numRuns: SCHEDULES });
    }, 300_000);

    it('and a schedule replays to the millisecond', async () => {
      for (const next of fc.sample(schedule, { seed: SEED, numRuns: 10 })) {
        expect(await simulate(next)).toEqual(await simulate(next));
      }
    });
  });

  it('on the real server, through every kind of fault and a restart of the server', async () => {
    const backend = await startRealServer();
    onTestFinished(backend.stop);
    const steps = ACTIONS.flatMap((action, index) => [
      [index % 3, action],
      [(index + 1) % 3, 'write'],
    ]);
    const faults = [...FATES, ...FATES].flatMap((fault) => ['fine', fault]);
    const fates = [faults, faults.slice(1), faults.toReversed()];
    await play(backend, { steps, fates }, () => backend.server.restart());
  });
});
