import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';

import { startChatEngine, type ChatEngine } from '@/lib/chat/engine';
import { openDeviceStorage } from '@/lib/database/device-database';

import { memorySqlDriver } from './memory-sql';

/** A phone running the real chat engine. Its database outlives `restart`, and nothing else does. */
export async function startChatDevice({ id, role, api, transport, backoffMs = () => 1 }) {
  const sqlite = await memorySqlDriver();
  let life: AbortController;
  let diskFull = false;

  const device = {
    id,
    engine: undefined as ChatEngine,
    conditions: createStore(() => ({ online: true, foreground: true })),
    sqlite,
    statements: [] as string[],
    alerts: [],
    rejections: [],
    get state() {
      return device.engine.store.getState();
    },
    setDiskFull: (full: boolean) => void (diskFull = full),

    /** As when the app is killed: nothing is flushed, and an open transaction is lost. */
    async kill() {
      life.abort();
      await sqlite('rollback', []).catch(() => undefined);
    },

    async start() {
      const { signal } = (life = new AbortController());
      const storage = await openDeviceStorage(async (sql, params) => {
        if (signal.aborted) throw new Error('The app was killed.');
        if (diskFull && /^(insert|update)/.test(sql)) throw new Error('The disk is full.');
        device.statements.push(sql);
        return sqlite(sql, params);
      });
      const credentials = { token: '', onRejected: (refusal) => device.rejections.push(refusal) };
      const { conditions } = device;
      device.engine = startChatEngine({
        account: { id, role, api, credentials, conditions, signal, db: storage.connect(signal) },
        transport,
        backoffMs,
        newId: randomUUID,
        onAlert: (alert) => device.alerts.push(alert),
      });
      await device.engine.ready;
    },

    async restart() {
      await device.kill();
      await device.start();
    },

    async write(connectionId: string, ...texts: string[]) {
      for (const text of texts) {
        device.engine.editDraft(connectionId, text);
        await device.engine.sendDraft(connectionId);
      }
    },

    bodies: (connectionId: string) =>
      device.state.threads[connectionId]?.messages.map(({ body }) => body),
  };
  await device.start();
  return device;
}
