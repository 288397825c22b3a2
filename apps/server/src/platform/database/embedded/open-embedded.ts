import { Socket } from 'node:net';
import { join } from 'node:path';

import type { PoolConfig } from 'pg';

import { OperatorError } from '../../operator-error';
import { startEngine } from './engine';
import { claimFolder, type ProcessKind } from './folder-lock';
import { createSessionGate } from './session-gate';

/** Settings that take pg to the folder's socket, whatever PG* variables the environment holds. */
export function connectionTo(socketPath: string): PoolConfig {
  return {
    user: 'postgres',
    ssl: false,
    max: 1,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 60_000,
    stream() {
      const socket = new Socket();
      const connect = socket.connect.bind(socket);
      return Object.assign(socket, { connect: () => connect(socketPath) });
    },
  };
}

/**
 * Makes the embedded database reachable by the ordinary pg driver. A command that finds a server
 * running uses that server's database, and `engine` is then null.
 */
export async function openEmbedded(dataDir: string, processKind: ProcessKind) {
  const { socketPath, listener, release } = await claimFolder(dataDir, processKind);
  const connection = connectionTo(socketPath);
  if (!listener && processKind === 'command') return { connection, engine: null, close: release };
  if (!listener) {
    await release();
    throw new OperatorError(
      `Another server is using ${dataDir}. Stop it, or set another DATA_DIR.`,
    );
  }

  const folder = join(dataDir, 'database');
  const starting = startEngine(folder);
  const gate = createSessionGate(starting);
  listener.on('connection', gate.serve);
  const engine = await starting.catch(async (cause: Error) => {
    await release();
    throw new OperatorError(
      `The database did not open (${cause.message}).\n` +
        `If the disk is not full, it may be damaged: move ${folder} aside and restore a backup.`,
      { cause },
    );
  });
  return {
    connection,
    engine,
    async close() {
      await gate.close();
      await engine.close();
      await release();
    },
  };
}
