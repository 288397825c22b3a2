import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createTestData } from '../../../test/databases';
import { spawnServer } from '../../../test/server-process';
import { soon } from '../../../test/soon';
import { startTestServer } from '../../../test/test-server';

const data = await createTestData();
const server = await startTestServer({}, data);
afterAll(() => server.close().then(data.remove));

/** Stops a server process with `signal` while ten senders are in full flow. */
async function interruptTraffic(signal: NodeJS.Signals) {
  const { id, client } = await server.activePair();
  const acknowledged = [];
  const inDoubt: string[] = [];
  let exitCode;

  await server.restart(async () => {
    const child = await spawnServer(data.env);
    onTestFinished(() => child.stop('SIGKILL'));
    const phone = await child.as(client).connect();
    const senders = Array.from({ length: 10 }, async (_, sender) => {
      for (let count = 0; phone.socket.connected; count++) {
        const text = `${sender}-${count}`;
        const reply = await phone.send(id, text, text).catch(() => null);
        if (!reply) inDoubt.push(text);
        else if (reply.error) return expect(reply.error.code).toBe('unavailable');
        else acknowledged.push(reply);
      }
    });
    await soon(() => expect(acknowledged.length).toBeGreaterThan(300));
    exitCode = await child.stop(signal);
    await Promise.all(senders);
  });

  const history = async () => {
    const all = [];
    for (let isWhole = false; !isWhole;) {
      const query = { connection_id: id, after: all.at(-1)?.seq ?? 0, limit: 200 };
      const { items, next } = await client.call('listMessages', { query });
      all.push(...items);
      isWhole = !next;
    }
    return all;
  };
  acknowledged.sort((one, other) => one.seq - other.seq);
  return { id, client, acknowledged, inDoubt, exitCode, history };
}

test(
  'SIGKILL loses no acknowledged message, and retries double none',
  { timeout: 180_000 },
  async () => {
    const { id, client, acknowledged, inDoubt, history } = await interruptTraffic('SIGKILL');
    const phone = await client.connect();
    const retried = await Promise.all(inDoubt.map((text) => phone.send(id, text, text)));
    const stored = await history();
    expect(stored).toEqual([...acknowledged, ...retried].sort((one, other) => one.seq - other.seq));
    expect(stored.at(-1).seq).toBe(stored.length);
  },
);

test(
  'SIGTERM acknowledges all that it stored, then exits cleanly',
  { timeout: 180_000 },
  async () => {
    const { acknowledged, exitCode, history } = await interruptTraffic('SIGTERM');
    expect(await history()).toEqual(acknowledged);
    expect(exitCode).toBe(0);
  },
);
