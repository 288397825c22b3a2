import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { createHttpApi } from '@/lib/api/http-api';
import { createSocketTransport } from '@/lib/chat/socket-transport';
import { hasFailed, type ChatState } from '@/lib/chat/state';

import { startTestServer } from '../../server/test/test-server';
import { startChatDevice } from './support/chat-device';
import { FATES, unreliableNetwork } from './support/unreliable-network';

const SEED = 20_300_131;
const SCHEDULES_PER_PAIR = 10;
const PAIRS = 20;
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

const server = await startTestServer();
afterAll(server.close);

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

async function startPlayer(person, id: string, itsFates: string[], faults: string[]) {
  const network = unreliableNetwork(
    createHttpApi(server.url, { token: person.token, onRejected() {} }),
    createSocketTransport({ url: server.url, token: person.token }),
    [...itsFates],
  );
  const backoffMs = (failures: number) => Math.min(2 ** failures, 100);
  const device = await startChatDevice({ ...person, ...network, backoffMs });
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

async function play(client, therapist, { steps, fates }, midway?: () => Promise<void>) {
  const { id } = await client.call('requestConnection', { body: { therapist_id: therapist.id } });
  await therapist.call('changeConnection', { params: { id }, body: { status: 'active' } });
  const faults: string[] = [];
  const players = await Promise.all(
    [client, client, therapist].map((who, index) => startPlayer(who, id, fates[index], faults)),
  );
  const until = (check: () => unknown) => vi.waitFor(check, { interval: 20, timeout: 30_000 });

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

    const { items } = await client.call('listMessages', { query: { connection_id: id } });
    const stored = items.map(({ body }) => body);
    expect(stored.toSorted()).toEqual(players.flatMap(({ written }) => written).toSorted());
    for (const { written, everFailed } of players) {
      const inOrder = written.filter((body) => !everFailed.has(body));
      expect(stored.filter((body) => inOrder.includes(body))).toEqual(inOrder);
    }
    for (const { person, device } of players) {
      await until(async () => {
        expect(device.bodies(id)).toEqual(stored);
        const truth = await person.call('getConnection', { params: { id } });
        expect({ ...device.state.connections[id], last_message: null }).toEqual({
          ...truth,
          last_message: null,
        });
      });
    }
    expect(faults).toEqual([]);
  } finally {
    await Promise.all(players.map(({ device }) => device.kill()));
  }
  await client.call('changeConnection', { params: { id }, body: { status: 'ended' } });
}

async function playSchedules(seed: number, numRuns: number, midway?: () => Promise<void>) {
  const [client, therapist] = await Promise.all([
    server.signUp('client'),
    server.listedTherapist(),
  ]);
  await fc.assert(
    fc.asyncProperty(schedule, (next) => play(client, therapist, next, midway)),
    // Real timing differs from run to run, so shrinking would mislead.
    { seed, numRuns, endOnFailure: true },
  );
}

describe('each message ends up exactly once, in one order on three devices', () => {
  it.concurrent.each(Array.from({ length: PAIRS }, (_, index) => SEED + index))(
    'through drops, delays, duplicates and restarts (seed %i)',
    (seed) => playSchedules(seed, SCHEDULES_PER_PAIR),
    300_000,
  );

  it('also when the server restarts', () => playSchedules(SEED - 1, 2, () => server.restart()));
});
